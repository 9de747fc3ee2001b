import type { SignedInDevice } from '@bank/contract/wire/session';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NotLoaded } from '../../components/feedback/NotLoaded';
import { OfflineNotice } from '../../components/feedback/Notice';
import { toast } from '../../components/feedback/toast';
import { Row } from '../../components/kit/Row';
import { RowGroup } from '../../components/kit/RowGroup';
import { Text } from '../../components/kit/Text';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { Dialog } from '../../components/overlays/Dialog';
import { DeviceRow, deviceName } from '../../components/session/DeviceRow';
import { endDeviceSignIn, useSignedInDevices } from '../../features/session/application/devices';

export function SignedInDevicesScreen() {
  const { t } = useTranslation();
  const { data: devices, error, refetch } = useSignedInDevices();
  const [ending, setEnding] = useState<SignedInDevice>();
  const own = devices?.find(({ current }) => current);
  const others = devices?.filter(({ current }) => !current) ?? [];
  const end = async ({ id }: SignedInDevice) => {
    await endDeviceSignIn(id);
    toast({ title: t('session.devices.ended') });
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
            <Text variant="detail" ink="second">
              {t('session.devices.hint')}
            </Text>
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
          title={t('session.devices.endTitle', { name: deviceName(ending) })}
          body={t('session.devices.endBody')}
          confirmLabel={t('session.devices.end')}
          onConfirm={() => end(ending)}
          onClose={() => setEnding(undefined)}
        />
      )}
    </Screen>
  );
}
