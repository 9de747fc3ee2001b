import { useTranslation } from 'react-i18next';
import { formatInstant } from '../../core/i18n/dates';
import type { SubmissionKind } from '../../features/submissions/application/submission';
import type { RepeatCheck } from '../../features/submissions/application/useRepeatCheck';
import { Notice } from '../feedback/Notice';

export function RepeatWarning({ kind, madeAt, failed }: RepeatCheck & { kind: SubmissionKind }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'movements.sending' });
  if (madeAt) {
    const detail = t('repeatBody', { name: t(`names.${kind}`), time: formatInstant(madeAt) });
    return <Notice tone="warning" title={t('repeatTitle')} detail={detail} />;
  }
  return failed ? (
    <Notice tone="warning" title={t('repeatUnchecked')} detail={t('repeatUncheckedBody')} />
  ) : null;
}
