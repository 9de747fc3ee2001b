import { queryOptions, useQuery } from '@tanstack/react-query';
import {
  askNotificationPermission,
  readNotificationPermission,
  type NotificationPermission,
} from '../../../core/device/notifications';
import { queryClient } from '../../../core/query/query-client';

// Read again on each return to the app, which is how a change in the phone's settings is noticed.
const permission = queryOptions({
  queryKey: ['notification-permission'],
  queryFn: () => readNotificationPermission(),
  refetchOnWindowFocus: 'always',
});

/** Undefined until the phone has said. */
export const useNotificationPermission = (): NotificationPermission | undefined => useQuery(permission).data;

/** Shows the system's prompt, if it still can be shown. */
export async function askForNotifications(): Promise<void> {
  queryClient.setQueryData(permission.queryKey, await askNotificationPermission());
}
