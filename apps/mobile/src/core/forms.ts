import { parseTypedAmount, type Cents } from '@bank/contract/money';
import { isDay } from '@bank/contract/days';
import type { Refusal } from '@bank/contract/refusal';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { string } from 'yup';
import { ApiError } from './api/api-error';
import { i18n } from './i18n/i18n';
import { lastingMessage, refusalMessage } from './i18n/messages';

/** A text field that one of the contract's rules checks. */
export const ruledText = (check: (typed: string) => Refusal | undefined) =>
  string()
    .defined()
    .test('rule', (typed, { createError }) => {
      const refusal = check(typed);
      // A function, so that yup does not read the sentence as a template.
      return !refusal || createError({ message: () => refusalMessage(refusal) });
    });

/** An amount as people type it, which `check` may refuse once it is read. */
export const typedAmount = (check?: (amount: Cents) => Refusal | undefined) =>
  ruledText((typed) => {
    const { amount, refusal } = parseTypedAmount(typed);
    return refusal ?? check?.(amount);
  });

export const chosenDay = () =>
  ruledText((day) =>
    isDay(day) ? undefined : { code: 'day_missing', message: i18n.t('common.dayMissing') },
  );

/** The cents of an amount that `typedAmount` has passed. */
export function validAmount(typed: string): Cents {
  const { amount } = parseTypedAmount(typed);
  if (amount === undefined) throw new Error('The amount was not validated');
  return amount;
}

/** Submits valid values. A failure shows beside the field that the bank named, or else as `errors.root`. */
export function submitter<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  save: (values: Values) => Promise<unknown>,
): () => void {
  const submit = form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch (error) {
      const field = error instanceof ApiError ? error.body.field : undefined;
      form.setError(field && field in values ? (field as Path<Values>) : 'root', {
        message: lastingMessage(error),
      });
    }
  });
  return () => void submit();
}
