import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { chosenDay } from '../../core/forms';
import { formatRange } from '../../core/i18n/dates';
import { i18n } from '../../core/i18n/i18n';
import { NAMED_PERIODS, rangeOf, wholeMonth, type Period } from '../../features/history/domain/period';
import { bankToday } from '../../core/bank-day';
import { DayField } from '../inputs/DayField';
import { Button } from '../kit/Button';
import { Chip } from '../kit/Chip';
import { ChipRow } from '../kit/ChipRow';
import { Sheet } from '../overlays/Sheet';

interface Props {
  period: Period;
  onChange: (period: Period) => void;
}

export function periodLabel(period: Period): string {
  return typeof period === 'string' ? i18n.t(`history.periods.${period}`) : formatRange(period);
}

const rangeSchema = object({ from: chosenDay(), to: chosenDay() }).test(
  ({ from, to }, { createError }) =>
    !to || from <= to || createError({ path: 'to', message: i18n.t('history.periods.backwards') }),
);

function CustomRange({ period, onChange }: Props) {
  const { t } = useTranslation();
  const today = bankToday();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(rangeSchema),
    defaultValues: { from: wholeMonth(today).from, to: today, ...rangeOf(period, today) },
  });
  return (
    <>
      <DayField control={control} name="from" label={t('history.periods.from')} />
      <DayField control={control} name="to" label={t('history.periods.to')} />
      <Button
        label={t('history.periods.apply')}
        onPress={() => void handleSubmit((range) => onChange(range))()}
      />
    </>
  );
}

function PeriodChoices({ period, onChange }: Props) {
  const { t } = useTranslation();
  const [custom, setCustom] = useState(typeof period !== 'string');
  return (
    <>
      <ChipRow role="radiogroup" aria-label={t('history.filters.dates')}>
        {NAMED_PERIODS.map((name) => (
          <Chip
            key={name}
            role="radio"
            label={periodLabel(name)}
            selected={!custom && name === period}
            onPress={() => onChange(name)}
          />
        ))}
        <Chip
          role="radio"
          label={t('history.periods.custom')}
          selected={custom}
          onPress={() => setCustom(true)}
        />
      </ChipRow>
      {custom && <CustomRange period={period} onChange={onChange} />}
    </>
  );
}

/** Shows the chosen dates, and opens the sheet that changes them. */
export function PeriodChip({ period, onChange }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const title = t('history.filters.dates');
  const label = periodLabel(period);
  const choose = (chosen: Period) => {
    setOpen(false);
    onChange(chosen);
  };
  return (
    <>
      <Chip
        icon="calendar-outline"
        label={label}
        aria-label={`${title}: ${label}`}
        selected={period !== 'all'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <PeriodChoices period={period} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}
