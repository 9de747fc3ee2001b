import { PICK_UNDER_WAY } from '../../../core/storage/entry-names';
import { sweepTemporaryFiles } from '../../../core/storage/temporary-files';
import { userEntryNames } from '../../../core/storage/user-storage';

/**
 * Removes the plain files that the last run left. If Android killed that run behind the picker, the picked
 * photo is one of them and is collected only after unlocking, so it stays.
 */
export async function sweepLastRun(): Promise<void> {
  await sweepTemporaryFiles({ keepPickedPhotos: (await userEntryNames(PICK_UNDER_WAY)).length > 0 });
}
