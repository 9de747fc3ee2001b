import { REPEAT_PERIODS } from '@bank/contract/repeats';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBankToday } from '../../core/bank-day';
import { ENDINGS, type MovementValues } from '../../features/movements/application/useMovementForm';
import { ChoiceField } from '../inputs/ChoiceField';
import { DayField } from '../inputs/DayField';
import { TextField } from '../inputs/TextField';

export function RepeatFields({ control }: { control: Control<MovementValues> }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'movements.series' });
  const today = useBankToday();
  const [every, ending] = useWatch({ control, name: ['every', 'ending'] });
  const periods = (['once', ...REPEAT_PERIODS] as const).map((value) => ({
    value,
    // Short enough for the four to share a line.
    label: t(value === 'twoWeeks' ? 'twoWeeks' : `periods.${value}`),
    'aria-label': t(`periods.${value}`),
  }));
  const endings = ENDINGS.map((value) => ({ value, label: t(`endings.${value}`) }));
  return (
    <>
      <ChoiceField control={control} name="every" label={t('repeat')} choices={periods} />
      {every !== 'once' && (
        <>
          <ChoiceField control={control} name="ending" label={t('ends')} choices={endings} />
          {ending === 'count' && (
            <TextField control={control} name="count" label={t('count')} inputMode="numeric" />
          )}
          {ending === 'until' && (
            <DayField control={control} name="until" label={t('until')} earliest={today} />
          )}
        </>
      )}
    </>
  );
}
