import { FlatList, type FlatListProps } from 'react-native';
import { space } from '../../theme/tokens';
import { usePullToRefresh } from '../feedback/refreshing';
import { useBottomClearance } from './Screen';

/** Fills a tall phone in the first frame. */
const FIRST_ITEMS = 14;
/** Each letter of a search draws every mounted row again. */
const SCREENS_MOUNTED = 5;

type Props<Item> = Omit<FlatListProps<Item>, 'onRefresh'> & { onRefresh?: () => Promise<unknown> };

/** Fills a screen, and mounts only the rows near the eye. Not FlashList 2, which can crash when a list shrinks. */
export function LongList<Item>({ onRefresh, ...list }: Props<Item>) {
  return (
    <FlatList
      {...list}
      initialNumToRender={FIRST_ITEMS}
      windowSize={SCREENS_MOUNTED}
      // Android would detach the search field as it scrolls away, and close the keyboard.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={{
        paddingHorizontal: space.gutter,
        paddingBottom: space.gutter + useBottomClearance(),
      }}
    />
  );
}
