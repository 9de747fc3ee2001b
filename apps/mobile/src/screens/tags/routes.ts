import type { Period } from '../../features/history/domain/period';
import type { Screens } from '../../navigation/routes';
import { ManageTagsScreen } from './ManageTagsScreen';
import { SplitScreen } from './SplitScreen';
import { TagFormScreen } from './TagFormScreen';
import { TagMerchantsScreen } from './TagMerchantsScreen';

declare module '../../navigation/routes' {
  interface Routes {
    ManageTags: undefined;
    Split: { transactionId: string };
    TagForm: { tagId?: string };
    TagMerchants: { period?: Period };
  }
}

export const tagsScreens: Screens = {
  ManageTags: () => ManageTagsScreen,
  Split: () => SplitScreen,
  TagForm: () => TagFormScreen,
  TagMerchants: () => TagMerchantsScreen,
};
