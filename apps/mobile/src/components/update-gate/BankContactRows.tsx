import { useTranslation } from 'react-i18next';
import { useBankContact } from '../../features/update-gate/application/bank-contact';
import { useOpenLink } from '../../features/update-gate/application/updating';
import { phoneLink, siteName } from '../../features/update-gate/domain/links';
import { Notice } from '../feedback/Notice';
import { Row } from '../kit/Row';
import { RowGroup } from '../kit/RowGroup';

/** The ways to bank without the app. Each is written out, for a device that cannot open it. */
export function BankContactRows({ caption }: { caption?: string }) {
  const { t } = useTranslation();
  const contact = useBankContact();
  const { open, failed } = useOpenLink();
  if (!contact) return null;
  const { supportPhone, supportUrl } = contact;
  return (
    <>
      <RowGroup caption={caption ?? t('updateGate.otherWays')}>
        {supportPhone && (
          <Row
            icon="call-outline"
            title={t('updateGate.call')}
            detail={supportPhone}
            onPress={() => open(phoneLink(supportPhone))}
          />
        )}
        {supportUrl && (
          <Row
            icon="globe-outline"
            title={t('updateGate.website')}
            detail={siteName(supportUrl)}
            onPress={() => open(supportUrl)}
          />
        )}
      </RowGroup>
      {failed && <Notice tone="error" title={t('updateGate.linkFailed')} />}
    </>
  );
}
