import type { MovementKind, MovementStatus } from '@bank/contract/movements';
import type { PayeeDetails, PayeeKind } from '@bank/contract/payees';
import type { Tone } from '../../theme/colors';
import type { IconName } from '../kit/Icon';

export interface Look {
  icon: IconName;
  tone: Tone;
}

export const KIND_LOOKS: Record<MovementKind, Look> = {
  transfer: { icon: 'swap-horizontal', tone: 'purple' },
  payment: { icon: 'paper-plane-outline', tone: 'accent' },
};

export const STATUS_LOOKS: Record<MovementStatus, Look> = {
  scheduled: { icon: 'calendar-outline', tone: 'info' },
  processing: { icon: 'checkmark', tone: 'success' },
  completed: { icon: 'checkmark-done', tone: 'success' },
  failed: { icon: 'alert', tone: 'error' },
  cancelled: { icon: 'close', tone: 'neutral' },
};

/** In a list, an item under way must not look finished. */
export const pillTone = (status: MovementStatus): Tone =>
  status === 'processing' ? 'warning' : STATUS_LOOKS[status].tone;

export const PAYEE_LOOKS: Record<PayeeKind, Look> = {
  company: { icon: 'business-outline', tone: 'info' },
  person: { icon: 'person-outline', tone: 'teal' },
};

export const payeeAddress = ({ accountRef, phone, email }: PayeeDetails): string =>
  [accountRef, phone, email].filter(Boolean).join(' · ');
