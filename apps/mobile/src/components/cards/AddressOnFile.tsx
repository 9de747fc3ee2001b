import { useTranslation } from 'react-i18next';
import { useBankContact } from '../../features/update-gate/application/bank-contact';
import { useOpenLink } from '../../features/update-gate/application/updating';
import { phoneLink } from '../../features/update-gate/domain/links';
import { ErrorNotice } from '../feedback/Notice';
import { Row } from '../kit/Row';
import { RowGroup } from '../kit/RowGroup';

/** Where a new card will go. Only the bank can change it, so its phone number stands beside it. */
export function AddressOnFile({ address }: { address: string | undefined }) {
  const { t } = useTranslation();
  const phone = useBankContact()?.supportPhone;
  const { open, failed } = useOpenLink();
  return (
    <>
      <RowGroup caption={t('cards.mailTo')}>
        <Row icon="mail-outline" title={address ?? t('common.loading')} />
        <Row
          icon="call-outline"
          tone="neutral"
          title={t('cards.wrongAddress')}
          detail={phone ?? undefined}
          onPress={phone ? () => open(phoneLink(phone)) : undefined}
        />
      </RowGroup>
      {failed && <ErrorNotice message={t('updateGate.linkFailed')} />}
    </>
  );
}
