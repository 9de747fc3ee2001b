import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../../features/alerts/application/permission';
import { Pill } from '../kit/Pill';
import { Row } from '../kit/Row';
import { permissionAction } from './permission-action';

export function NotificationsRow() {
  const { t } = useTranslation();
  const permission = useNotificationPermission();
  const on = permission === 'granted';
  return (
    <Row
      icon="chatbox-ellipses-outline"
      title={t('alerts.notifications')}
      detail={permission && t(`alerts.permission.${permission}`)}
      trailing={
        permission && <Pill label={t(on ? 'alerts.on' : 'alerts.off')} tone={on ? 'success' : 'neutral'} />
      }
      onPress={permissionAction(permission)}
    />
  );
}
