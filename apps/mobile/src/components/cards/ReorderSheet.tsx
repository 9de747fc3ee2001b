import { isCardInUse, REORDER_REASONS } from '@bank/contract/cards';
import type { DebitCard } from '@bank/contract/wire/cards';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBankToday } from '../../core/bank-day';
import { useReorderForm } from '../../features/cards/application/useReorderForm';
import { useProfile } from '../../features/session/application/useProfile';
import { maskedNumber } from '../accounts/account-looks';
import { Notice } from '../feedback/Notice';
import { toast } from '../feedback/toast';
import { ContactTheBank } from '../help/ContactTheBank';
import { ChoiceField } from '../inputs/ChoiceField';
import { SubmitButton } from '../inputs/SubmitButton';
import { Sheet } from '../overlays/Sheet';
import { AddressOnFile } from './AddressOnFile';

interface Props {
  card: DebitCard;
  onClose: () => void;
}

function ReorderForm({ card, onClose }: Props) {
  const { t } = useTranslation();
  const address = useProfile()?.mailingAddress.trim();
  const isExpired = card.expiresOn < useBankToday();
  const { control, submit } = useReorderForm(card.id, isExpired, () => {
    toast({ title: t('cards.ordered') });
    onClose();
  });
  const isStolen = useWatch({ control, name: 'reason' }) === 'stolen';
  const reasons = REORDER_REASONS.filter((reason) => isExpired || reason !== 'expired');
  const canSubmit = Boolean(address) || (address === '' && isStolen);
  return (
    <>
      <ChoiceField
        control={control}
        name="reason"
        label={t('cards.reason', { number: maskedNumber(card) })}
        choices={reasons.map((value) => ({ value, label: t(`cards.reasons.${value}`) }))}
      />
      {address === '' ? (
        <>
          <Notice tone="warning" title={t('cards.noAddress')} detail={t('cards.noAddressDetail')} />
          <ContactTheBank />
        </>
      ) : (
        <AddressOnFile address={address} />
      )}
      {canSubmit && !isExpired && (
        <Notice tone="warning" title={t('cards.stopsNow')} detail={t('cards.stopsNowDetail')} />
      )}
      {canSubmit && (
        <SubmitButton
          control={control}
          label={t(address ? 'cards.submit' : 'cards.close')}
          onPress={submit}
        />
      )}
    </>
  );
}

/** If the card is stopped while this is open, by another phone or by the bank, it says so. */
export function ReorderSheet({ card, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('cards.reorderTitle')} onClose={onClose}>
      {isCardInUse(card.status) ? (
        <ReorderForm card={card} onClose={onClose} />
      ) : (
        <>
          <Notice
            title={t('cards.stopped')}
            detail={t(card.orderStatus ? 'cards.alreadyOrdered' : 'cards.noneOrdered')}
          />
          <ContactTheBank />
        </>
      )}
    </Sheet>
  );
}
