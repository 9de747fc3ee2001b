import type { Day } from '@bank/contract/days';
import type { Account } from '@bank/contract/wire/accounts';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../core/i18n/dates';
import { space } from '../../theme/tokens';
import { Button } from '../kit/Button';
import { SideBySide } from '../kit/SideBySide';
import { Text } from '../kit/Text';

export function OutdatedRow({ account, since }: { account: Account; since: Day | undefined }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'netWorth' });
  const navigation = useNavigation();
  if (!since) return null;
  const update = (
    <Button
      compact
      variant="secondary"
      label={t('update')}
      aria-label={t('updateNamed', { name: account.nickname })}
      needsConnection
      onPress={() => navigation.navigate('Import', { accountId: account.id })}
    />
  );
  return (
    <View style={styles.row}>
      <SideBySide beside={update}>
        <Text variant="detail" ink="warning">
          {t('outdated', { day: formatDay(since) })}
        </Text>
      </SideBySide>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 14, paddingBottom: space.s } });
