import { formatMoney, magnitude, parseTypedAmount, toCents, toDecimal } from '@bank/contract/money';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { ruledText } from '../../core/forms';
import { i18n } from '../../core/i18n/i18n';
import type { AmountRange } from '../../features/history/domain/choices';
import { AmountField } from '../inputs/TextField';
import { Button } from '../kit/Button';
import { Chip } from '../kit/Chip';
import { Sheet } from '../overlays/Sheet';

interface Props {
  amounts: AmountRange | undefined;
  onChange: (amounts: AmountRange | undefined) => void;
}

export function amountsLabel({ minAmount, maxAmount }: AmountRange): string {
  const [least, most = ''] = [minAmount, maxAmount].map((end) => end && formatMoney(toCents(end)));
  if (least && most) return least === most ? least : i18n.t('search.amount.between', { least, most });
  return least ? i18n.t('search.amount.atLeast', { least }) : i18n.t('search.amount.atMost', { most });
}

function sizeOf(typed: string): string | undefined {
  const { amount } = parseTypedAmount(typed);
  return amount === undefined ? undefined : toDecimal(magnitude(amount));
}

const end = ruledText((typed) => (typed.trim() ? parseTypedAmount(typed).refusal : undefined));

const schema = object({ least: end, most: end }).test((typed, { createError }) => {
  const [least, most] = [typed.least, typed.most].map(sizeOf);
  const inOrder = !least || !most || toCents(least) <= toCents(most);
  return inOrder || createError({ path: 'most', message: i18n.t('search.amount.backwards') });
});

function RangeForm({ amounts, onChange }: Props) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { least: amounts?.minAmount ?? '', most: amounts?.maxAmount ?? '' },
  });
  const apply = handleSubmit(({ least, most }) => {
    const [minAmount, maxAmount] = [least, most].map(sizeOf);
    onChange((minAmount ?? maxAmount) ? { minAmount, maxAmount } : undefined);
  });
  return (
    <>
      <AmountField control={control} name="least" label={t('search.amount.least')} />
      <AmountField
        control={control}
        name="most"
        label={t('search.amount.most')}
        placeholder={t('search.amount.noLimit')}
      />
      <Button label={t('search.amount.apply')} onPress={() => void apply()} />
      {amounts && (
        <Button variant="link" label={t('search.amount.any')} onPress={() => onChange(undefined)} />
      )}
    </>
  );
}

/** Shows the range of amounts that a list keeps to, and opens the sheet that changes it. */
export function AmountChip({ amounts, onChange }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const title = t('search.amount.title');
  const chosen = amounts && amountsLabel(amounts);
  const choose = (range: AmountRange | undefined) => {
    setOpen(false);
    onChange(range);
  };
  return (
    <>
      <Chip
        icon="cash-outline"
        label={chosen ?? title}
        aria-label={t('search.amount.spoken', { range: chosen ?? t('search.amount.any') })}
        selected={chosen !== undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={title} hint={t('search.amount.hint')} onClose={() => setOpen(false)}>
          <RangeForm amounts={amounts} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}
