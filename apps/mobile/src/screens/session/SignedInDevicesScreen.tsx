import type { SignedInDevice } from '@bank/contract/wire/session';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NotLoaded } from '../../components/feedback/NotLoaded';
import { OfflineNotice } from '../../components/feedback/Notice';
import { toast } from '../../components/feedback/toast';
import { Button } from '../../components/kit/Button';
import { Row } from '../../components/kit/Row';
import { RowGroup } from '../../components/kit/RowGroup';
import { Text } from '../../components/kit/Text';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { Dialog } from '../../components/overlays/Dialog';
import { DeviceRow, deviceName } from '../../components/session/DeviceRow';
import {
  endDeviceSignIn,
  endOtherSignIns,
  useSignedInDevices,
} from '../../features/session/application/devices';

export function SignedInDevicesScreen() {
  const { t } = useTranslation();
  const { data: devices, error, refetch } = useSignedInDevices();
  const [ending, setEnding] = useState<SignedInDevice | 'others'>();
  const own = devices?.find(({ current }) => current);
  const others = devices?.filter(({ current }) => !current) ?? [];
  const words = ending === 'others' ? 'session.devices.endOthers' : 'session.devices.endOne';
  const end = async (which: SignedInDevice | 'others') => {
    await (which === 'others' ? endOtherSignIns() : endDeviceSignIn(which.id));
    toast({ title: t(`${words}.done`) });
  };
  return (
    <Screen header={<Header title={t('session.devices.title')} />} onRefresh={refetch}>
      {devices ? (
        <>
          <OfflineNotice />
          {own && (
            <RowGroup caption={t('session.devices.own')}>
              <DeviceRow device={own} />
            </RowGroup>
          )}
          <RowGroup caption={t('session.devices.others')}>
            {others.map((device) => (
              <DeviceRow key={device.id} device={device} onPress={() => setEnding(device)} />
            ))}
            {others.length === 0 && (
              <Row icon="shield-checkmark-outline" tone="success" title={t('session.devices.none')} />
            )}
          </RowGroup>
          {others.length > 0 && (
            <>
              <Text variant="detail" ink="second">
                {t('session.devices.hint')}
              </Text>
              <Button
                needsConnection
                variant="destructive"
                icon="log-out-outline"
                label={t('session.devices.endOthers.button')}
                onPress={() => setEnding('others')}
              />
            </>
          )}
        </>
      ) : (
        <NotLoaded error={error} refresh={refetch} />
      )}
      {ending && (
        <Dialog
          destructive
          needsConnection
          icon="log-out-outline"
          title={t(`${words}.title`, { name: ending === 'others' ? '' : deviceName(ending) })}
          body={t(`${words}.body`)}
          confirmLabel={t(`${words}.confirm`)}
          onConfirm={() => end(ending)}
          onClose={() => setEnding(undefined)}
        />
      )}
    </Screen>
  );
}
