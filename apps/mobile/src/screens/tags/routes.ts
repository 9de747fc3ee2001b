import type { Screens } from '../../navigation/routes';
import { ManageTagsScreen } from './ManageTagsScreen';
import { SplitScreen } from './SplitScreen';
import { TagFormScreen } from './TagFormScreen';

declare module '../../navigation/routes' {
  interface Routes {
    ManageTags: undefined;
    Split: { transactionId: string };
    TagForm: { tagId?: string };
  }
}

export const tagsScreens: Screens = {
  ManageTags: () => ManageTagsScreen,
  Split: () => SplitScreen,
  TagForm: () => TagFormScreen,
};
