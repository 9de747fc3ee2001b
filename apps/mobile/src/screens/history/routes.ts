import type { Choices } from '../../features/history/domain/choices';
import type { Period } from '../../features/history/domain/period';
import type { Screens } from '../../navigation/routes';
import { SearchScreen } from './SearchScreen';
import { SpendingScreen } from './SpendingScreen';
import { TagPageScreen } from './TagPageScreen';
import { TagRulesScreen } from './TagRulesScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Search: Partial<Choices> | undefined;
    Spending: { period: Period } | undefined;
    TagRules: undefined;
    TagPage: { tagId: string; period?: Period };
  }
}

export const historyScreens: Screens = {
  Search: () => SearchScreen,
  Spending: () => SpendingScreen,
  TagRules: () => TagRulesScreen,
  TagPage: () => TagPageScreen,
};
