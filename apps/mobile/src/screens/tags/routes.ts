import type { Screens } from '../../navigation/routes';
import { ManageTagsScreen } from './ManageTagsScreen';
import { TagFormScreen } from './TagFormScreen';

declare module '../../navigation/routes' {
  interface Routes {
    ManageTags: undefined;
    TagForm: { tagId?: string };
  }
}

export const tagsScreens: Screens = { ManageTags: () => ManageTagsScreen, TagForm: () => TagFormScreen };
