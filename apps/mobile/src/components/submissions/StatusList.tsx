import type { Day } from '@bank/contract/days';
import { toCents } from '@bank/contract/money';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../core/i18n/dates';
import type { Tone } from '../../theme/colors';
import { space } from '../../theme/tokens';
import { Button } from '../kit/Button';
import { IconTile } from '../kit/IconTile';
import { Money } from '../kit/Money';
import { Pill } from '../kit/Pill';
import { RowGroup } from '../kit/RowGroup';
import { SideBySide } from '../kit/SideBySide';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';
import type { Look } from '../movements/movement-looks';

const ROWS_AT_A_TIME = 20;

interface RowProps extends Look {
  title: string;
  detail?: string;
  amount: string;
  day: Day;
  status: { label: string; tone: Tone };
  /** Why it failed. */
  reason: string | null;
  onPress: () => void;
  action?: ReactNode;
}

export function StatusRow({
  icon,
  tone,
  title,
  detail,
  amount,
  day,
  status,
  reason,
  onPress,
  action,
}: RowProps) {
  return (
    <>
      <Tappable onPress={onPress} style={styles.row}>
        <IconTile name={icon} tone={tone} />
        <View style={styles.words}>
          <SideBySide beside={<Money amount={toCents(amount)} />}>
            <Text variant="row">{title}</Text>
          </SideBySide>
          {detail !== undefined && (
            <Text variant="detail" ink="second">
              {detail}
            </Text>
          )}
          <View style={styles.line}>
            <Text variant="detail" ink="second">
              {formatDay(day)}
            </Text>
            <Pill {...status} />
          </View>
          {reason !== null && (
            <Text variant="detail" ink="error">
              {reason}
            </Text>
          )}
        </View>
      </Tappable>
      {action ? <View style={styles.action}>{action}</View> : null}
    </>
  );
}

interface Props<Row> {
  caption: string;
  items: Row[];
  row: (item: Row) => ReactNode;
}

/** A list under a form, which shows a few rows at a time. */
export function StatusList<Row extends { id: string }>({ caption, items, row }: Props<Row>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  if (items.length === 0) return null;
  return (
    <>
      <RowGroup caption={caption}>
        {items.slice(0, shown).map((item) => (
          <Fragment key={item.id}>{row(item)}</Fragment>
        ))}
      </RowGroup>
      {items.length > shown && (
        <Button
          variant="link"
          label={t('movements.showMore')}
          onPress={() => setShown(shown + ROWS_AT_A_TIME)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: space.m, flexDirection: 'row', gap: space.m },
  words: { flex: 1, gap: space.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
  action: {
    paddingHorizontal: 14,
    paddingBottom: space.m,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.s,
  },
});
