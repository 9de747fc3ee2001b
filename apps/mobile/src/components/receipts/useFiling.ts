import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { catchUp } from '../../core/store/catch-up';
import { fileReceipt } from '../../features/receipts/application/receipts';
import { toast, toastError } from '../feedback/toast';

/** A receipt that is filed leaves its place, and a double tap must not reach the one that moves up. */
const SETTLE_MS = 400;

const mutationKey = ['fileReceipt'];

/** Files a receipt, or with null takes it back, and says so. Every such control is `busy` meanwhile. */
export function useFiling(id: string, onDone?: () => void) {
  const { t } = useTranslation();
  async function fileAndTell(transactionId: string | null): Promise<void> {
    const [charge] = (await fileReceipt(id, transactionId)).charges;
    await catchUp();
    if (transactionId === null || !charge) return toast({ title: t('receipts.takenBack') });
    const undo = () => void fileAndTell(null).catch(toastError);
    toast({
      title: t('receipts.filedOn', { merchant: charge.merchant }),
      action: { label: t('common.undo'), onPress: undo },
    });
  }
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: fileAndTell,
    onSuccess: onDone,
    onError: toastError,
    onSettled: () => new Promise((resolve) => setTimeout(resolve, SETTLE_MS)),
  });
  return { file: mutate, busy: useIsMutating({ mutationKey }) > 0 };
}
