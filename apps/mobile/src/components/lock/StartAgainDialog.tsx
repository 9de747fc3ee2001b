import { useTranslation } from 'react-i18next';
import { signOut } from '../../features/session/application/session';
import type { EndReason } from '../../features/session/domain/session';
import { Dialog } from '../overlays/Dialog';

/** The way out for a user who cannot unlock. It says nothing of what the phone holds. */
export function StartAgainDialog(props: { title: string; reason: EndReason; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Dialog
      destructive
      icon="key-outline"
      title={props.title}
      body={t('lock.startAgainBody')}
      confirmLabel={t('session.signOut')}
      onConfirm={() => signOut(props.reason)}
      onClose={props.onClose}
    />
  );
}
