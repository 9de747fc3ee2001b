import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { canPullToRefresh } from '../../core/device/traits';
import { useColors } from '../../theme/useColors';
import { IconButton } from '../kit/IconButton';

type Refresh = () => Promise<unknown>;

function useRefreshing(onRefresh: Refresh | undefined) {
  const [refreshing, setRefreshing] = useState(false);
  const start = () => {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  };
  return { refreshing, start };
}

/** The `refreshControl` of a scroll view or list. */
export function usePullToRefresh(onRefresh: Refresh | undefined) {
  const { refreshing, start } = useRefreshing(onRefresh);
  const { accent } = useColors();
  if (!onRefresh || !canPullToRefresh) return undefined;
  return <RefreshControl refreshing={refreshing} onRefresh={start} tintColor={accent} colors={[accent]} />;
}

/** Stands in for the pull where there is none. */
export function RefreshButton({ onRefresh }: { onRefresh: Refresh }) {
  const { t } = useTranslation();
  const { refreshing, start } = useRefreshing(onRefresh);
  if (canPullToRefresh) return null;
  return (
    <IconButton
      icon="refresh"
      label={t('common.refresh')}
      aria-busy={refreshing}
      ink={refreshing ? 'third' : 'main'}
      onPress={start}
    />
  );
}
