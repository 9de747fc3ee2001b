import { checkDepositAmount, depositsOn } from '@bank/contract/deposits';
import { toDecimal } from '@bank/contract/money';
import type { DepositRequest } from '@bank/contract/wire/deposits';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';
import { submitter, typedAmount, validAmount } from '../../../core/forms';
import { useBankToday } from '../../../core/bank-day';
import { usePolicy } from '../../update-gate/application/policy';
import { useDeposits } from './deposits';

export function useDepositForm(firstAccountId: string, onContinue: (request: DepositRequest) => void) {
  const depositedToday = depositsOn(useBankToday(), useDeposits().items ?? []);
  const { limits } = usePolicy();
  const schema = object({
    accountId: string().required(),
    amount: typedAmount((amount) => checkDepositAmount(amount, depositedToday, limits)),
  });
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { accountId: firstAccountId, amount: '' },
  });
  const next = submitter(form, ({ accountId, amount }) =>
    Promise.resolve(onContinue({ accountId, amount: toDecimal(validAmount(amount)) })),
  );
  return { control: form.control, next, limits };
}
