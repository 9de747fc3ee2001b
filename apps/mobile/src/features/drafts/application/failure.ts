import { hasCode } from '../../../core/api/api-error';
import { i18n } from '../../../core/i18n/i18n';
import { errorMessage } from '../../../core/i18n/messages';

/** Why a draft was not sent, in words that are still true once the connection is back. */
export const failureOf = (error: unknown): string =>
  hasCode(error, 'network') ? i18n.t('drafts.unreached') : errorMessage(error);
