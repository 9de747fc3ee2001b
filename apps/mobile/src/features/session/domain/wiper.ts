import type { Ending, SessionPorts } from './session';

/** Gives the function that adds to what Sign-in says, unless the session has moved on by then. */
type Explainer = () => (ending: Ending) => void;

/** Clears the phone after a sign-in, and readies it for the next. It is safe to kill between any two storage calls. */
export function createWiper(ports: SessionPorts, explainer: Explainer) {
  /** Whose work waits on the phone. */
  let awaitedUserId: string | undefined;
  /** The latest erasing. It settles as true once nothing is left. */
  let erasing: Promise<boolean> | undefined;
  /** Repeats an erasing that the storage refused. */
  let redo: (() => Promise<boolean>) | undefined;

  /** Adds the unsent work that the phone holds to what Sign-in says. */
  async function withUnsent({ reason, unsent: known = [], kept }: Ending): Promise<Ending> {
    const explain = explainer();
    const unsent = [...new Set([...known, ...(await ports.findUnsent().catch(() => []))])];
    if (!reason || unsent.length === 0) return { reason };
    explain({ reason, unsent, kept });
    return { reason, unsent };
  }

  async function eraseAll(begun: Ending): Promise<boolean> {
    awaitedUserId = undefined;
    const ending = withUnsent(begun);
    const marked = ending.then((known) => ports.writeMarker({ wiping: true, ...known }));
    // Either one landing is enough for the next launch to finish: the marker, or the missing storage key.
    const [, erased] = await Promise.allSettled([marked, ports.erase()]);
    const known = await ending;
    // The owner may not be the one who saw it happen, so the explanation stays until the next sign-in.
    const lasting = begun.reason === 'signedOut' ? {} : known;
    const done =
      erased.status === 'fulfilled' && (await works(ports.writeMarker({ wiping: false, ...lasting })));
    if (!done) redo = () => eraseAll(known);
    return done;
  }

  async function eraseAllButUnsent(userId: string, { reason }: Ending): Promise<boolean> {
    const explain = explainer();
    // The next launch starts this again for as long as the marker holds the reason.
    const marked = works(ports.writeMarker({ wiping: false, reason }));
    const unsent = await ports.findUnsent().catch(() => undefined);
    await marked;
    if (unsent?.length === 0) return eraseAll({ reason });
    awaitedUserId = userId;
    explain({ reason, unsent, kept: true });
    if (!(await works(ports.eraseAllButUnsent()))) redo = () => eraseAllButUnsent(userId, { reason });
    return false;
  }

  function start(erase: () => Promise<boolean>): Promise<boolean> {
    redo = undefined;
    erasing = erase();
    return erasing;
  }

  const wipe = (ending: Ending = {}) => start(() => eraseAll(ending));

  return {
    wipe,

    keepUnsent: (userId: string, ending: Ending) => start(() => eraseAllButUnsent(userId, ending)),

    /** For a sign-in that merely lapsed. */
    async keepAll(userId: string): Promise<void> {
      awaitedUserId = userId;
      await withUnsent({ reason: 'expired', kept: true });
    },

    async finish(): Promise<void> {
      if (redo) await start(redo);
    },

    /** Opens the storage with what waits for this user, and nothing of anyone else's. Throws if it cannot. */
    async makeRoomFor(userId: string): Promise<void> {
      const isClear = await erasing;
      const returns = userId === awaitedUserId && (!erasing || (await ports.openStorage()));
      if (!returns && !isClear && !(await wipe())) throw new Error('The last sign-in could not be removed');
      erasing = undefined;
      redo = undefined;
      await ports.writeMarker({ wiping: false });
      if (!returns) await ports.createStorage();
    },
  };
}

const works = (step: Promise<unknown>): Promise<boolean> =>
  step.then(
    () => true,
    () => false,
  );
