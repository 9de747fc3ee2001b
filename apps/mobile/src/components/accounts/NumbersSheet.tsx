import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountNumbers } from '../../features/accounts/application/useAccountNumbers';
import { useAppHidden } from '../../features/lock/application/app-hidden';
import { copyAndTell } from '../feedback/copying';
import { NotLoaded } from '../feedback/NotLoaded';
import { ContactTheBank } from '../help/ContactTheBank';
import { Button } from '../kit/Button';
import { Row } from '../kit/Row';
import { RowGroup } from '../kit/RowGroup';
import { Sheet } from '../overlays/Sheet';

function NumberRow({ name, value }: { name: string; value: string | null }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'help.numbers' });
  if (value === null) return <Row title={name} detail={t('missing')} />;
  const copy = (
    <Button
      compact
      variant="secondary"
      icon="copy-outline"
      label={t('copy')}
      aria-label={t('copyNamed', { name })}
      onPress={() => copyAndTell(name, value)}
    />
  );
  return <Row title={value} detail={name} trailing={copy} />;
}

/** Mount it only after `lock.confirm`. It closes when the app locks. */
export function NumbersSheet({ accountId, onClose }: { accountId: string; onClose: () => void }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'help.numbers' });
  const { data, error, refetch } = useAccountNumbers(accountId);
  const hidden = useAppHidden();
  useEffect(() => {
    if (hidden) onClose();
  }, [hidden, onClose]);
  return (
    <Sheet title={t('title')} hint={t('hint')} onClose={onClose}>
      {data ? (
        <RowGroup>
          <NumberRow name={t('routingNumber')} value={data.routingNumber} />
          <NumberRow name={t('accountNumber')} value={data.accountNumber} />
        </RowGroup>
      ) : (
        <NotLoaded error={error} refresh={refetch} />
      )}
      {data && Object.values(data).includes(null) && <ContactTheBank />}
    </Sheet>
  );
}
