import { toCents } from '@bank/contract/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../core/i18n/dates';
import type { RuleFormState } from '../../features/tag-rules/application/useRuleForm';
import { space } from '../../theme/tokens';
import { SwitchRow } from '../inputs/SwitchRow';
import { Money } from '../kit/Money';
import { Row } from '../kit/Row';
import { RowGroup } from '../kit/RowGroup';
import { SideBySide } from '../kit/SideBySide';
import { Text } from '../kit/Text';

/** The past transactions that a rule matches, the latest in the bank's own words. */
export function RuleMatches({ preview: { counts, failed }, applyToPast, setValue }: RuleFormState) {
  const { t } = useTranslation();
  const uncounted = t(failed ? 'history.rules.countFailed' : 'history.rules.counting');
  return (
    <RowGroup>
      <SwitchRow
        title={t('history.rules.applyToPast')}
        value={applyToPast}
        onChange={(wanted) => setValue('applyToPast', wanted)}
      />
      <View>
        <Row
          title={counts ? t('history.rules.matches', { count: counts.count }) : uncounted}
          detail={counts?.count ? t('history.rules.withoutTag', { count: counts.withoutTag }) : undefined}
        />
        {counts?.latest.map(({ id, description, postedAt, amount }) => (
          <View key={id} accessible style={styles.match}>
            <SideBySide beside={<Money signed variant="detail" amount={toCents(amount)} />}>
              <Text variant="detail">{description}</Text>
              <Text variant="caption" ink="second">
                {formatDay(postedAt)}
              </Text>
            </SideBySide>
          </View>
        ))}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ match: { paddingHorizontal: 14, paddingBottom: space.s } });
