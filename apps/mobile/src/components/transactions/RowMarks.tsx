import type { Transaction } from '@bank/contract/wire/transactions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../kit/Icon';
import { Text } from '../kit/Text';

/** Says that a row has a note, and how many photos. */
export function RowMarks({ row }: { row: Transaction }) {
  const { note, attachmentCount: count } = row;
  const { t } = useTranslation();
  return (
    <>
      {note !== null && (
        <View role="img" aria-label={t('transactions.hasNote')}>
          <Icon name="document-text-outline" size={14} ink="second" />
        </View>
      )}
      {count > 0 && (
        <View role="img" aria-label={t('transactions.photoCount', { count })} style={styles.photos}>
          <Icon name="image-outline" size={14} ink="second" />
          {count > 1 && (
            <Text variant="caption" ink="second" aria-hidden>
              {count}
            </Text>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ photos: { flexDirection: 'row', alignItems: 'center', gap: 2 } });
