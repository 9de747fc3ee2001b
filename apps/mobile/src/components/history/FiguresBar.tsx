import { toCents } from '@bank/contract/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SummaryState } from '../../features/history/application/totals';
import { radius, space } from '../../theme/tokens';
import { Notice } from '../feedback/Notice';
import { Button } from '../kit/Button';
import { useSurface } from '../kit/Card';
import { Money } from '../kit/Money';
import { Text } from '../kit/Text';

function Figure({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View accessible style={styles.figure}>
      <Text variant="caption" ink="second">
        {label}
      </Text>
      {children ?? (
        <Text variant="row" ink="third">
          –
        </Text>
      )}
    </View>
  );
}

/** The count and the money in and out of all matches. It keeps its height while they load, so the rows stay put. */
export function FiguresBar({ totals: { summary, error, refresh } }: { totals: SummaryState }) {
  const { t } = useTranslation();
  const surface = useSurface();
  if (!summary && error) {
    return (
      <Notice tone="warning" title={t('history.figuresFailed')}>
        <Button
          compact
          variant="secondary"
          label={t('history.reload')}
          needsConnection
          onPress={() => void refresh()}
        />
      </Notice>
    );
  }
  return (
    <View
      role="group"
      aria-label={t('history.figures.label')}
      aria-busy={!summary}
      style={[styles.bar, surface]}
    >
      <Figure label={t('history.figures.count')}>
        {summary && <Text variant="row">{t('history.figures.number', { value: summary.count })}</Text>}
      </Figure>
      <Figure label={t('history.figures.moneyIn')}>
        {summary && <Money signed amount={toCents(summary.moneyIn)} />}
      </Figure>
      <Figure label={t('history.figures.moneyOut')}>
        {summary && <Money amount={toCents(summary.moneyOut)} />}
      </Figure>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderRadius: radius.block,
    paddingVertical: 7,
    paddingHorizontal: space.m,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.s,
  },
  figure: { flexGrow: 1, alignItems: 'center', gap: 2 },
});
