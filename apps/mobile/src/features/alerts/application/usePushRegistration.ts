import type { PushDevice } from '@bank/contract/wire/alerts';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { api } from '../../../core/api/api';
import { useOnline } from '../../../core/api/connectivity';
import { onPushDeviceChange, readPushDevice } from '../../../core/device/notifications';
import { useNotificationPermission } from './permission';

/** Gives the bank this phone's token once permitted: at each sign-in and launch, and when it changes. */
export function usePushRegistration(): void {
  const granted = useNotificationPermission() === 'granted';
  const online = useOnline();
  const [device, setDevice] = useState<PushDevice>();
  useEffect(() => (granted ? onPushDeviceChange(setDevice) : undefined), [granted]);
  useEffect(() => {
    // A build without push credentials has no token, and works on without one.
    if (granted && online) readPushDevice().then(setDevice, () => undefined);
  }, [granted, online]);
  // As a query, a failed registration is repeated on reconnecting and on returning to the app.
  useQuery({
    queryKey: ['push-registration', device],
    queryFn: device ? ({ signal }) => api.call('POST /devices', { body: device, signal }) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });
}
