import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { perSignIn } from '../../../core/sign-in';
import { draftsOf, type Activity, type Draft } from '../domain/draft';
import {
  draftFile,
  readSavedDraft,
  savedIds,
  removeSavedDraft,
  removeStrayFiles,
  saveDraft,
} from '../infrastructure/saved-drafts';

interface State {
  /** Saved drafts that have not been read, and must not be written over. Undefined until they are listed. */
  unread?: string[];
  listingFailed?: boolean;
  drafts: Record<string, Draft>;
  activities: Record<string, Activity | undefined>;
  /** Drafts that the phone failed to store, and that a restart would lose. */
  unkept: Record<string, boolean | undefined>;
}

/** Outside the screens, so that neither Back nor the lock touches it. */
export const draftStore = perSignIn(() =>
  createStore<State>(() => ({ drafts: {}, activities: {}, unkept: {} })),
);

export const useDrafts = <Slice>(select: (state: State) => Slice): Slice => useStore(draftStore(), select);

/** Pictures that could not be written, which can still be sent from memory. */
const unwritten = perSignIn(() => new Map<string, Uint8Array>());

export const findDraft = (id: string): Draft | undefined => draftStore().getState().drafts[id];

export const nextPosition = (): number =>
  (draftsOf(draftStore().getState().drafts).at(-1)?.position ?? 0) + 1;

/** Reads the saved drafts that are still unread. One that fails stays so, and does not hold back the others. */
export async function restoreDrafts(): Promise<void> {
  const store = draftStore();
  const ids = store.getState().unread ?? (await savedIds().catch(() => undefined));
  if (!ids) return store.setState({ listingFailed: true });
  const read = await Promise.all(ids.map(readSavedDraft));
  const { drafts, unread = ids } = store.getState();
  const found = Object.fromEntries(
    read.flatMap((draft) => (draft && unread.includes(draft.id) ? [[draft.id, draft]] : [])),
  );
  store.setState({
    drafts: { ...found, ...drafts },
    unread: unread.filter((id) => !found[id] && !drafts[id]),
  });
  removeStrayFiles((id) => findDraft(id) !== undefined).catch(() => undefined);
}

/** Shows a draft without storing it, for a photo whose picture is not written yet. */
export function showDraft(draft: Draft, activity: Activity | undefined): void {
  draftStore().setState(({ drafts, activities }) => ({
    drafts: { ...drafts, [draft.id]: draft },
    activities: { ...activities, [draft.id]: activity },
  }));
}

/** Changes a draft, unless it is gone, and resolves once the phone has stored it or failed to. */
export async function keepDraft<Kind extends Draft>(
  { id }: Kind,
  changes: Partial<Kind> = {},
): Promise<void> {
  const current = findDraft(id);
  if (!current) return;
  const draft = { ...current, ...changes };
  showDraft(draft, draftStore().getState().activities[id]);
  const failed = await saveDraft(draft).then(
    () => unwritten().has(id),
    () => true,
  );
  const { unkept } = draftStore().getState();
  if (findDraft(id) && Boolean(unkept[id]) !== failed)
    draftStore().setState({ unkept: { ...unkept, [id]: failed } });
}

export function setActivity(id: string, activity: Activity | undefined): void {
  const draft = findDraft(id);
  if (draft) showDraft(draft, activity);
}

export async function keepPicture(id: string, bytes: Uint8Array): Promise<void> {
  if (!findDraft(id)) return;
  unwritten().set(id, bytes);
  await draftFile(id)
    .write(bytes)
    .then(
      () => unwritten().delete(id),
      () => undefined,
    );
}

export const readPicture = async (id: string): Promise<Uint8Array | undefined> =>
  unwritten().get(id) ?? draftFile(id).read();

const without = <Value>({ ...record }: Record<string, Value>, id: string) => {
  delete record[id];
  return record;
};

/** For a draft that was sent or discarded. One that fails to leave the disk is offered again, harmlessly. */
export async function dropDraft({ id, type }: Pick<Draft, 'id' | 'type'>): Promise<void> {
  unwritten().delete(id);
  draftStore().setState(({ unread, drafts, activities, unkept }) => ({
    unread: unread?.filter((other) => other !== id),
    drafts: without(drafts, id),
    activities: without(activities, id),
    unkept: without(unkept, id),
  }));
  await Promise.allSettled([removeSavedDraft(id), type === 'photo' && draftFile(id).remove()]);
}

/** The drafts that wait for the user, of one transaction or of all. */
export const waitingDrafts = ({ drafts, activities }: State, transactionId?: string): Draft[] =>
  draftsOf(drafts, transactionId).filter(({ id }) => !activities[id]);

export const useWaitingDrafts = (transactionId?: string): Draft[] =>
  useDrafts(useShallow((state) => waitingDrafts(state, transactionId)));

/** A yes or no, so that typing a note re-renders no row. */
export const useHasUnsent = (transactionId: string): boolean =>
  useDrafts((state) => waitingDrafts(state, transactionId).length > 0);
