import type { Tokens } from '@bank/contract/wire/session';
import type { EndReason, Session, SessionPorts } from './session';

/** Who is signed in on this phone, and the wipe. It is safe to kill between any two storage calls. */
export function createSessionMachine(ports: SessionPorts) {
  let session: Session = { status: 'starting' };
  let tokens: Tokens | undefined;
  /** Rotated tokens that the keystore has not taken yet. */
  let unsaved: Tokens | undefined;
  /** Whose passcode and drafts are waiting behind a sign-in that merely lapsed. */
  let lapsedUserId: string | undefined;
  /** The latest wipe. It settles as true once nothing is left. */
  let wiped: Promise<boolean> | undefined;
  let wipeFailed = false;
  let busy = false;

  function become(next: Session): void {
    session = next;
    ports.publish(next);
  }

  function wipe(reason?: EndReason): Promise<boolean> {
    lapsedUserId = undefined;
    wipeFailed = false;
    // Either one landing is enough for the next launch to finish: the marker, or the missing storage key.
    wiped = Promise.allSettled([ports.writeMarker({ wiping: true, reason }), ports.erase()])
      .then(async ([, erased]) => {
        if (erased.status === 'fulfilled') await ports.writeMarker({ wiping: false });
        return erased.status === 'fulfilled';
      })
      .catch(() => false)
      .then((done) => !(wipeFailed = !done));
    return wiped;
  }

  function leave(reason?: EndReason): void {
    tokens = unsaved = undefined;
    ports.cancelCalls();
    become({ status: 'signedOut', reason });
  }

  async function end(reason: EndReason | undefined, refreshToken: string | null | undefined): Promise<void> {
    leave(reason);
    const finished = wipe(reason);
    if (refreshToken) ports.endOnServer(refreshToken);
    await finished;
  }

  async function saveTokens({ refreshToken, accessToken }: Tokens): Promise<void> {
    await Promise.all([
      ports.writeToken('refreshToken', refreshToken),
      ports.writeToken('accessToken', accessToken),
    ]);
  }

  async function saveRotated(): Promise<void> {
    const saving = unsaved;
    if (!saving) return;
    try {
      await saveTokens(saving);
      if (unsaved === saving) unsaved = undefined;
    } catch {
      // They work from memory meanwhile, and `resume` tries again.
    }
  }

  async function readStored() {
    const [marker, hasKey, userId, accessToken, refreshToken] = await Promise.all([
      ports.readMarker(),
      ports.openStorage(),
      ports.readToken('userId'),
      ports.readToken('accessToken'),
      ports.readToken('refreshToken'),
    ]);
    return { marker, hasKey, userId, accessToken, refreshToken };
  }

  async function restore(): Promise<void> {
    busy = true;
    const stored = await readStored().catch(() => undefined);
    busy = false;
    if (session.status === 'signedOut') return;
    if (!stored) return become({ status: 'unavailable' });
    const { marker, hasKey, userId, accessToken, refreshToken } = stored;
    if (!marker || marker.wiping) return end(marker?.reason, refreshToken);
    if (!hasKey || !userId) return end(userId ? 'damaged' : undefined, refreshToken);
    if (accessToken && refreshToken) {
      tokens = { userId, accessToken, refreshToken };
      return become({ status: 'signedIn', userId, byPassword: false });
    }
    lapsedUserId = userId;
    leave('expired');
  }

  async function store(fresh: Tokens): Promise<void> {
    if (fresh.userId === lapsedUserId) return saveTokens(fresh);
    if (!(await wiped) && !(await wipe())) throw new Error('The last sign-in could not be removed');
    wiped = undefined;
    await ports.createStorage();
    await saveTokens(fresh);
    // Last, so that a sign-in that was only half saved is not taken for one that lapsed.
    await ports.writeToken('userId', fresh.userId);
  }

  return {
    tokens: () => tokens,

    /** Does whatever waits for the phone's storage: at launch, on returning to the app, and on Try again. */
    async resume(): Promise<void> {
      if (busy) return;
      if (session.status === 'signedIn') await saveRotated();
      else if (session.status !== 'signedOut') await restore();
      else if (wipeFailed) await wipe(session.reason);
    },

    async begin(fresh: Tokens): Promise<void> {
      if (busy || session.status !== 'signedOut') return ports.endOnServer(fresh.refreshToken);
      busy = true;
      const saved = await store(fresh).then(
        () => true,
        () => false,
      );
      busy = false;
      if (!saved) {
        ports.endOnServer(fresh.refreshToken);
        return leave('notSaved');
      }
      tokens = fresh;
      lapsedUserId = undefined;
      become({ status: 'signedIn', userId: fresh.userId, byPassword: true });
    },

    rotate(fresh: Tokens): Promise<void> {
      if (tokens) tokens = unsaved = fresh;
      return saveRotated();
    },

    /** Drops the tokens alone. The passcode and drafts wait for the same user to sign in again. */
    async lapse(): Promise<void> {
      if (session.status !== 'signedIn') return;
      lapsedUserId = session.userId;
      leave('expired');
      // If they stay, the bank refuses them again after the next launch.
      await Promise.allSettled([
        ports.writeToken('refreshToken', null),
        ports.writeToken('accessToken', null),
      ]);
    },

    /** The one way out, whoever asks for it. */
    async signOut(reason: EndReason = 'signedOut'): Promise<void> {
      if (session.status !== 'signedOut') await end(reason, tokens?.refreshToken);
    },
  };
}
