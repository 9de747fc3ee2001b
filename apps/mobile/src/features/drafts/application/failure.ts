import { ApiError, hasCode } from '../../../core/api/api-error';
import { i18n } from '../../../core/i18n/i18n';
import { errorMessage } from '../../../core/i18n/messages';

/** Why a draft was not sent, in words that are still true after reconnecting, signing in again or updating. */
export function failureOf(error: unknown): string {
  if (hasCode(error, 'network')) return i18n.t('drafts.unreached');
  const interrupted =
    error instanceof ApiError && (error.kind === 'cancelled' || [401, 426].includes(error.status));
  return interrupted ? i18n.t('drafts.interrupted') : errorMessage(error);
}
