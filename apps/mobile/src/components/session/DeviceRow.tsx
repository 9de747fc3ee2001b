import type { Device, SignedInDevice } from '@bank/contract/wire/session';
import { useTranslation } from 'react-i18next';
import { formatInstant } from '../../core/i18n/dates';
import { i18n } from '../../core/i18n/i18n';
import { Row } from '../kit/Row';

const ICONS = {
  ios: 'logo-apple',
  android: 'logo-android',
  web: 'globe-outline',
  other: 'help-circle-outline',
} as const;

const kindOf = ({ platform }: Device) =>
  platform === 'ios' || platform === 'android' || platform === 'web' ? platform : 'other';

export const deviceName = (device: Device): string =>
  device.model ?? i18n.t(`session.devices.kinds.${kindOf(device)}`);

export function DeviceRow({ device, onPress }: { device: SignedInDevice; onPress?: () => void }) {
  const { t } = useTranslation();
  const { current, appVersion, createdAt, lastUsedAt } = device;
  const facts = [
    !current && t('session.devices.lastUsed', { time: formatInstant(lastUsedAt) }),
    t('session.devices.since', { time: formatInstant(createdAt) }),
    appVersion && t('session.devices.version', { appVersion }),
  ];
  return (
    <Row
      icon={ICONS[kindOf(device)]}
      tone={current ? 'accent' : 'neutral'}
      title={deviceName(device)}
      detail={facts.filter(Boolean).join('\n')}
      onPress={onPress}
    />
  );
}
