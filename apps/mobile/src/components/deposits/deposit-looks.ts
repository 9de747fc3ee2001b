import type { DepositStatus } from '@bank/contract/deposits';
import { i18n } from '../../core/i18n/i18n';
import type { Tone } from '../../theme/colors';

const TONES: Record<DepositStatus, Tone> = {
  submitted: 'info',
  under_review: 'warning',
  accepted: 'success',
  rejected: 'error',
};

export const statusPill = (status: DepositStatus) => ({
  label: i18n.t(`deposits.statuses.${status}`),
  tone: TONES[status],
});
