import { merchantKey } from '@bank/contract/merchants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DayRange } from '../../features/history/domain/period';
import { useMerchantTagging } from '../../features/merchants/application/useMerchantTagging';
import { space } from '../../theme/tokens';
import { EmptyState } from '../feedback/EmptyState';
import { NotLoaded } from '../feedback/NotLoaded';
import { toastError } from '../feedback/toast';
import { Text } from '../kit/Text';
import { MerchantCard } from './MerchantCard';

interface Props {
  dates: Partial<DayRange>;
  onOpen: (merchant: string, untagged: boolean) => void;
}

/** Give it a new key with new dates. */
export function UntaggedMerchants({ dates, onOpen }: Props) {
  const { t } = useTranslation();
  const state = useMerchantTagging(dates);
  const { groups, tag, undo } = state;
  if (!groups) return <NotLoaded {...state} />;
  if (groups.length === 0) {
    return (
      <EmptyState
        icon="checkmark"
        tone="success"
        title={t('merchants.doneTitle')}
        body={t('merchants.doneBody')}
      />
    );
  }
  return (
    <View style={styles.list}>
      <Text variant="detail" ink="second">
        {t('merchants.intro')}
      </Text>
      {groups.map((group) => (
        <MerchantCard
          key={merchantKey(group.merchant)}
          group={group}
          onOpen={() => onOpen(group.merchant, !group.tagging)}
          onTag={(name) => void tag(group, name).catch(toastError)}
          onUndo={() => void undo(group).catch(toastError)}
        />
      ))}
      {state.hasMore && (
        <Text variant="detail" ink="second" centered>
          {t('merchants.largest')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.s } });
