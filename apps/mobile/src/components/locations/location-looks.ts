import type { LocationKind } from '@bank/contract/locations';
import type { Tone } from '../../theme/colors';
import type { IconName } from '../kit/Icon';

export const LOCATION_LOOKS: Record<LocationKind, { icon: IconName; tone: Tone }> = {
  branch: { icon: 'business-outline', tone: 'accent' },
  atm: { icon: 'cash-outline', tone: 'info' },
};
