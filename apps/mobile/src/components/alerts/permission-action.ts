import { openAppSettings } from '../../core/device/app-settings';
import type { NotificationPermission } from '../../core/device/notifications';
import { askForNotifications } from '../../features/alerts/application/permission';
import { toastError } from '../feedback/toast';

/** What changes the permission from here: the system's prompt while it can be shown, else the settings. */
export const permissionAction = (permission: NotificationPermission | undefined) =>
  permission === 'askable' ? () => void askForNotifications().catch(toastError) : openAppSettings;
