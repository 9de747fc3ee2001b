import type { MonthTotal } from '@bank/contract/wire/totals';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMonth } from '../../core/i18n/dates';
import type { Tone } from '../../theme/colors';
import { Button } from '../kit/Button';
import { Bars } from './Bars';

const FIRST_MONTHS = 4;
const MORE_MONTHS = 12;

interface Props {
  months: MonthTotal[];
  tone: Tone;
  onOpen: (month: string) => void;
}

export function MonthBars({ months, tone, onOpen }: Props) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_MONTHS);
  if (months.length === 0) return null;
  const bars = months
    .slice(-shown)
    .reverse()
    .map(({ month, count, spent }) => ({
      key: month,
      label: formatMonth(month),
      count,
      spent,
      tone,
      onPress: () => onOpen(month),
    }));
  return (
    <>
      <Bars caption={t('history.tagPage.byMonth')} bars={bars} />
      {months.length > shown && (
        <Button
          compact
          variant="link"
          label={t('history.tagPage.earlier')}
          onPress={() => setShown(shown + MORE_MONTHS)}
        />
      )}
    </>
  );
}
