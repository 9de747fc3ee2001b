import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../../features/alerts/application/permission';
import { Notice } from '../feedback/Notice';
import { Button } from '../kit/Button';
import { permissionAction } from './permission-action';

export function NotificationsOffBanner({ hasAlerts }: { hasAlerts: boolean }) {
  const { t } = useTranslation();
  const permission = useNotificationPermission();
  // Saving the first alert is what asks, so before that there is nothing to warn of.
  if (!permission || permission === 'granted' || (permission === 'askable' && !hasAlerts)) return null;
  const action = permissionAction(permission);
  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      title={t('alerts.notificationsOff')}
      detail={t(`alerts.permission.${permission}`)}
    >
      {action && (
        <Button
          compact
          variant="secondary"
          label={t(permission === 'askable' ? 'alerts.turnOn' : 'common.openSettings')}
          onPress={action}
        />
      )}
    </Notice>
  );
}
