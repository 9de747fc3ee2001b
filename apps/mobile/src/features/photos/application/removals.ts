import { useQuery } from '@tanstack/react-query';
import { createStore, useStore } from 'zustand';
import { useOnline } from '../../../core/api/connectivity';
import { oneAtATime } from '../../../core/one-at-a-time';
import { currentSignIn, perSignIn } from '../../../core/sign-in';
import { PHOTO_REMOVALS } from '../../../core/storage/entry-names';
import { userEntry } from '../../../core/storage/user-storage';
import { dropDraft } from '../../drafts/application/drafts';
import type { Draft } from '../../drafts/domain/draft';
import type { PhotoRef } from '../domain/photo-ref';
import { deletePhoto } from './attachments';

/** A photo that the user removed after an upload whose outcome is not known. */
interface Removal extends PhotoRef {
  /** In milliseconds. The first delete after this is the last. */
  until: number;
}

// An upload that the phone gave up on may still be in line at the bank, so one delete is not enough.
const TRY_FOR_MS = 3 * 60_000;
const TRY_EVERY_MS = 60_000;

const saved = userEntry<Removal[]>(PHOTO_REMOVALS);
const shown = perSignIn(() => createStore<{ removals?: Removal[] }>(() => ({})));
const inTurn = oneAtATime();

function change(next: (removals: Removal[]) => Removal[]): Promise<Removal[]> {
  const signIn = currentSignIn();
  const store = shown();
  return inTurn(async () => {
    const before = store.getState().removals ?? (await saved.read()) ?? [];
    const removals = next(before);
    if (signIn.ended) return [];
    // On a full disk, removing a photo must still work.
    if (removals !== before) await saved.write(removals).catch(() => undefined);
    store.setState({ removals });
    return removals;
  });
}

/** Discards a draft at the user's wish, and sees to it that the bank does not keep its photo either. */
export async function discardDraft(draft: Draft): Promise<void> {
  if (draft.type === 'photo' && !draft.untried && !draft.unfit) {
    const removal = {
      id: draft.id,
      transactionId: draft.subject?.id ?? null,
      until: Date.now() + TRY_FOR_MS,
    };
    await change((removals) => [...removals, removal]);
  }
  await dropDraft(draft);
}

async function finishRemovals(online: boolean): Promise<null> {
  const waiting = await change((removals) => removals);
  for (const removal of online ? waiting : []) {
    const isLastTry = Date.now() > removal.until;
    await deletePhoto(removal);
    if (isLastTry) await change((removals) => removals.filter(({ id }) => id !== removal.id));
  }
  return null;
}

export function useFinishRemovals(enabled: boolean): void {
  const online = useOnline();
  const latest = useStore(shown(), ({ removals }) => removals?.at(-1)?.id);
  useQuery({
    queryKey: ['photoRemovals', online, latest],
    queryFn: () => finishRemovals(online),
    enabled,
    staleTime: TRY_EVERY_MS,
    refetchInterval: latest !== undefined && TRY_EVERY_MS,
    gcTime: 0,
    notifyOnChangeProps: [],
  });
}

/** Tells the bank's photos from those that the user has removed, and that are still to be deleted there. */
export function useIsWanted(): (photo: { id: string }) => boolean {
  const { removals } = useStore(shown());
  return (photo) => !removals?.some(({ id }) => id === photo.id);
}
