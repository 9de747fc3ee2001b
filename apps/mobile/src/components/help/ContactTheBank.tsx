import { useTranslation } from 'react-i18next';
import { useBankContact } from '../../features/update-gate/application/bank-contact';
import { Row } from '../kit/Row';
import { RowGroup } from '../kit/RowGroup';
import { BankContactRows } from '../update-gate/BankContactRows';

/** The bank's phone and website as the phone last heard them, or where to find them. */
export function ContactTheBank({ caption }: { caption?: string }) {
  const { t } = useTranslation();
  const heading = caption ?? t('help.contact');
  if (useBankContact()) return <BankContactRows caption={heading} />;
  return (
    <RowGroup caption={heading}>
      <Row icon="call-outline" title={t('updateGate.call')} detail={t('help.noContact')} />
    </RowGroup>
  );
}
