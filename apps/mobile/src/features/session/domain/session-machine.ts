import type { Tokens } from '@bank/contract/wire/session';
import type { Ending, EndReason, Session, SessionPorts } from './session';
import { createWiper } from './wiper';

/** Endings that the user was not warned of, and that do not say that the phone is lost. */
const sparesUnsent = ({ reason }: Ending) => reason === 'credentialsChanged' || reason === 'noPasscode';

/** Who is signed in on this phone. It is safe to kill between any two storage calls. */
export function createSessionMachine(ports: SessionPorts) {
  let session: Session = { status: 'starting' };
  let tokens: Tokens | undefined;
  /** Rotated tokens that the keystore has not taken yet. */
  let unsaved: Tokens | undefined;
  let busy = false;

  function become(next: Session): void {
    session = next;
    ports.publish(next);
  }

  const wiper = createWiper(ports, () => {
    const asked = session;
    return (ending) => void (session === asked && become({ status: 'signedOut', ...ending }));
  });

  function leave(ending: Ending): void {
    tokens = unsaved = undefined;
    ports.cancelCalls();
    become({ status: 'signedOut', ...ending });
  }

  async function awaitReturn(userId: string): Promise<void> {
    leave({ reason: 'expired' });
    await wiper.keepAll(userId);
  }

  async function end(ending: Ending, refreshToken?: string | null, userId?: string): Promise<void> {
    leave(ending);
    const finished = userId && sparesUnsent(ending) ? wiper.keepUnsent(userId, ending) : wiper.wipe(ending);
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
    if (!marker || marker.wiping || !userId)
      return end({ reason: marker?.reason, unsent: marker?.unsent }, refreshToken);
    if (!hasKey) return end({ reason: 'damaged' }, refreshToken);
    if (sparesUnsent(marker)) return end({ reason: marker.reason }, refreshToken, userId);
    if (accessToken && refreshToken) {
      tokens = { userId, accessToken, refreshToken };
      return become({ status: 'signedIn', userId, byPassword: false });
    }
    await awaitReturn(userId);
  }

  async function store(fresh: Tokens): Promise<void> {
    await wiper.makeRoomFor(fresh.userId);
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
      else await wiper.finish();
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
        return leave({ reason: 'notSaved' });
      }
      tokens = fresh;
      become({ status: 'signedIn', userId: fresh.userId, byPassword: true });
    },

    rotate(fresh: Tokens): Promise<void> {
      if (tokens) tokens = unsaved = fresh;
      return saveRotated();
    },

    /** Drops the tokens alone. The passcode and drafts wait for the same user to sign in again. */
    async lapse(): Promise<void> {
      if (session.status !== 'signedIn') return;
      // If the tokens stay, the bank refuses them again after the next launch.
      await Promise.allSettled([
        awaitReturn(session.userId),
        ports.writeToken('refreshToken', null),
        ports.writeToken('accessToken', null),
      ]);
    },

    /** The one way out, whoever asks for it. */
    async signOut(reason: EndReason = 'signedOut'): Promise<void> {
      if (session.status !== 'signedOut') await end({ reason }, tokens?.refreshToken, tokens?.userId);
    },
  };
}
