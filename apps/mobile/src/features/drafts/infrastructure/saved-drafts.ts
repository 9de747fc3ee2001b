import { DRAFT_FILE_PREFIX, DRAFT_PREFIX } from '../../../core/storage/entry-names';
import { userFile, userFileNames } from '../../../core/storage/user-files';
import { userEntry, userEntryNames } from '../../../core/storage/user-storage';
import type { Draft } from '../domain/draft';

/** Android writes a much longer entry, and then cannot read it back. */
const MAX_SAVED_TEXT = 200_000;

const entryOf = (id: string) => userEntry<Draft>(DRAFT_PREFIX + id);

/** A photo draft's picture, encrypted. */
export const draftFile = (id: string) => userFile(DRAFT_FILE_PREFIX + id);

export async function saveDraft(draft: Draft): Promise<void> {
  if (draft.type === 'note' && draft.text.length > MAX_SAVED_TEXT) throw new RangeError('Draft too long');
  await entryOf(draft.id).write(draft);
}

export const removeSavedDraft = (id: string): Promise<void> => entryOf(id).remove();

export const savedIds = async () =>
  (await userEntryNames(DRAFT_PREFIX)).map((name) => name.slice(DRAFT_PREFIX.length));

/** Undefined if it cannot be read now. */
export const readSavedDraft = (id: string): Promise<Draft | undefined> =>
  entryOf(id)
    .read()
    .catch(() => undefined);

/** Removes pictures whose draft is gone, as after a kill between the two removals. */
export async function removeStrayFiles(inUse: (id: string) => boolean): Promise<void> {
  const saved = await savedIds();
  for (const name of await userFileNames(DRAFT_FILE_PREFIX)) {
    const id = name.slice(DRAFT_FILE_PREFIX.length);
    if (!saved.includes(id) && !inUse(id)) await draftFile(id).remove();
  }
}
