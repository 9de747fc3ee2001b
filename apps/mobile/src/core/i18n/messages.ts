import type { Refusal } from '@bank/contract/refusal';
import { ApiError, isGateRefusal } from '../api/api-error';
import { i18n } from './i18n';

/** The translation of a refusal's code if there is one, else the sentence that came with it. */
export function refusalMessage({ code, message }: Refusal): string {
  const key = `refusals.${code}`;
  return i18n.exists(key) ? i18n.t(key as 'refusals.network') : message;
}

/** What to tell the user about any failure. */
export const errorMessage = (error: unknown): string =>
  error instanceof ApiError ? refusalMessage(error.body) : i18n.t('common.unexpectedError');

/** The same, to stay on a form. The update block speaks for itself, and must leave nothing behind when it lifts. */
export const lastingMessage = (error: unknown): string | undefined =>
  !error || isGateRefusal(error) ? undefined : errorMessage(error);
