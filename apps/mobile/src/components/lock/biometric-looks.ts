import type { BiometricKind } from '../../features/lock/domain/lock';
import { i18n } from '../../core/i18n/i18n';
import type { IconName } from '../kit/Icon';

export const biometricIcon = (kind: BiometricKind | undefined): IconName =>
  kind === 'faceId' || kind === 'face' ? 'scan-outline' : 'finger-print-outline';

/** As the phone's own settings name it. */
export const biometricName = (kind: BiometricKind | undefined): string =>
  i18n.t(`lock.biometrics.names.${kind ?? 'other'}`);
