import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsentCount } from '../../features/drafts/application/useUnsentCount';
import { signOut } from '../../features/session/application/session';
import { useUnsentWork } from '../../features/session/application/useUnsentWork';
import { Notice } from '../feedback/Notice';
import { Row } from '../kit/Row';
import { Dialog } from '../overlays/Dialog';

function SignOutDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const count = useUnsentCount();
  const unsettled = useUnsentWork().includes('submission');
  return (
    <Dialog
      destructive
      icon="log-out-outline"
      title={t('session.signOutTitle')}
      body={t('session.signOutBody')}
      confirmLabel={t('session.signOut')}
      onConfirm={() => signOut()}
      onClose={onClose}
    >
      {count > 0 && <Notice tone="warning" title={t('session.signOutUnsent', { count })} />}
      {unsettled && (
        <Notice
          tone="warning"
          title={t('session.signOutUnsettled')}
          detail={t('session.signOutUnsettledDetail')}
        />
      )}
    </Dialog>
  );
}

export function SignOutRow() {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Row icon="log-out-outline" tone="error" title={t('session.signOut')} onPress={() => setAsking(true)} />
      {asking && <SignOutDialog onClose={() => setAsking(false)} />}
    </>
  );
}
