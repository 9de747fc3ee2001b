import type { MovementKind, MovementStatus } from '@bank/contract/movements';
import { maskedAccountRef, type PayeeDetails, type PayeeKind } from '@bank/contract/payees';
import type { Repeat } from '@bank/contract/wire/movements';
import { formatDay } from '../../core/i18n/dates';
import { i18n } from '../../core/i18n/i18n';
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
  [accountRef && maskedAccountRef(accountRef), phone, email].filter(Boolean).join(' · ');

export function repeatInWords({ every, count, until, occurrence }: Repeat & { occurrence?: number }): string {
  const period = i18n.t(`movements.series.periods.${every}`);
  if (count && occurrence) return i18n.t('movements.series.place', { period, occurrence, total: count });
  if (count) return i18n.t('movements.series.times', { period, count });
  return until ? i18n.t('movements.series.through', { period, day: formatDay(until) }) : period;
}
