import { REORDER_REASONS } from '@bank/contract/cards';
import type { DebitCard } from '@bank/contract/wire/cards';
import { useTranslation } from 'react-i18next';
import { useReorderForm } from '../../features/cards/application/useReorderForm';
import { useProfile } from '../../features/session/application/useProfile';
import { maskedNumber } from '../accounts/account-looks';
import { Notice } from '../feedback/Notice';
import { toast } from '../feedback/toast';
import { ChoiceField } from '../inputs/ChoiceField';
import { SubmitButton } from '../inputs/SubmitButton';
import { Sheet } from '../overlays/Sheet';
import { AddressOnFile } from './AddressOnFile';

export function ReorderSheet({ card, onClose }: { card: DebitCard; onClose: () => void }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const { control, submit } = useReorderForm(card.id, () => {
    toast({ title: t('cards.ordered') });
    onClose();
  });
  return (
    <Sheet title={t('cards.reorderTitle')} onClose={onClose}>
      <ChoiceField
        control={control}
        name="reason"
        label={t('cards.reason', { number: maskedNumber(card) })}
        choices={REORDER_REASONS.map((value) => ({ value, label: t(`cards.reasons.${value}`) }))}
      />
      <AddressOnFile address={profile?.mailingAddress} />
      <Notice tone="warning" title={t('cards.stopsNow')} detail={t('cards.stopsNowDetail')} />
      {profile && <SubmitButton control={control} label={t('cards.submit')} onPress={submit} />}
    </Sheet>
  );
}
