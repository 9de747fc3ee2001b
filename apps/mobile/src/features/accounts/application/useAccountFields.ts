import {
  ACCOUNT_TYPES,
  checkInstitutionName,
  checkLast4,
  checkNickname,
  isCashType,
  type AccountType,
} from '@bank/contract/accounts';
import type { Day } from '@bank/contract/days';
import { magnitude, negate, parseTypedAmount, toDecimal } from '@bank/contract/money';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { boolean, object, string } from 'yup';
import { chosenDay, ruledText, validAmount } from '../../../core/forms';
import { i18n } from '../../../core/i18n/i18n';
import { dayOfEntry } from './accounts';

export interface AccountValues {
  institutionName: string;
  nickname: string;
  type: AccountType;
  last4: string;
  /** Cash held, or debt owed. A phone's number pad has no minus, so the rare other cases are switches. */
  balance: string;
  balanceAsOf: Day;
  overdrawn: boolean;
  inCredit: boolean;
}
export type AccountForm = UseFormReturn<AccountValues>;

/** What to say if the balance is left empty. Undefined where it may be. */
type AskForBalance = (values: AccountValues) => string | undefined;

export const askForBalance = ({ type }: AccountValues): string =>
  i18n.t(isCashType(type) ? 'accounts.askBalance' : 'accounts.askOwed');

function balanceProblem(values: AccountValues, whenEmpty: AskForBalance) {
  if (!values.balance.trim()) return whenEmpty(values);
  // On a debt, a minus could mean "owed", as statements print it, or the opposite.
  const isAmbiguous = !isCashType(values.type) && (parseTypedAmount(values.balance).amount ?? 0) < 0;
  return isAmbiguous ? i18n.t('accounts.unsignedOwed') : undefined;
}

const schemaFor = (whenEmpty: AskForBalance) =>
  object({
    institutionName: ruledText(checkInstitutionName),
    nickname: ruledText(checkNickname),
    type: string().oneOf(ACCOUNT_TYPES).required(),
    last4: ruledText(checkLast4),
    balance: ruledText((typed) => (typed.trim() ? parseTypedAmount(typed).refusal : undefined)).test(
      (_, { parent, createError }) => {
        const message = balanceProblem(parent as AccountValues, whenEmpty);
        return !message || createError({ message });
      },
    ),
    balanceAsOf: chosenDay(),
    overdrawn: boolean().required(),
    inCredit: boolean().required(),
  });

/** The fields of an outside account, whether it is typed in or made from a file. */
export const useAccountFields = (start: Partial<AccountValues>, whenEmpty: AskForBalance): AccountForm =>
  useForm<AccountValues>({
    resolver: yupResolver(schemaFor(whenEmpty)),
    defaultValues: {
      institutionName: '',
      nickname: '',
      type: 'checking',
      last4: '',
      balance: '',
      balanceAsOf: dayOfEntry(),
      overdrawn: false,
      inCredit: false,
      ...start,
    },
  });

export const detailsOf = ({ institutionName, nickname, type, last4 }: AccountValues) => ({
  institutionName,
  nickname,
  type,
  last4,
});

export const meansNegative = ({
  type,
  overdrawn,
  inCredit,
}: Pick<AccountValues, 'type' | 'overdrawn' | 'inCredit'>) => (isCashType(type) ? overdrawn : !inCredit);

export function statedBalanceOf(values: AccountValues) {
  const typed = validAmount(values.balance);
  const balance = meansNegative(values) ? negate(magnitude(typed)) : typed;
  return { currentBalance: toDecimal(balance), balanceAsOf: values.balanceAsOf };
}
