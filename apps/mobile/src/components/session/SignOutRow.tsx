import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsentCount } from '../../features/drafts/application/useUnsentCount';
import { signOut } from '../../features/session/application/session';
import { Notice } from '../feedback/Notice';
import { Row } from '../kit/Row';
import { Dialog } from '../overlays/Dialog';

export function SignOutRow() {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const count = useUnsentCount();
  return (
    <>
      <Row icon="log-out-outline" tone="error" title={t('session.signOut')} onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          destructive
          icon="log-out-outline"
          title={t('session.signOutTitle')}
          body={t('session.signOutBody')}
          confirmLabel={t('session.signOut')}
          onConfirm={() => signOut()}
          onClose={() => setAsking(false)}
        >
          {count > 0 && <Notice tone="warning" title={t('session.signOutUnsent', { count })} />}
        </Dialog>
      )}
    </>
  );
}
