import { useTranslation } from 'react-i18next';
import type { Ending } from '../../features/session/domain/session';
import { Notice } from '../feedback/Notice';

/** Why Sign-in is showing, and what became of the work that had not reached the bank. */
export function EndingNotice({ reason, unsent = [], kept }: Ending) {
  const { t } = useTranslation();
  if (!reason) return null;
  const title = t(`session.ended.${reason}`);
  if (unsent.length === 0) return <Notice title={title} />;
  if (kept) return <Notice title={title} detail={t('session.unsentKept')} />;
  return (
    <Notice
      tone="warning"
      title={title}
      detail={unsent.map((work) => t(`session.erased.${work}`)).join(' ')}
    />
  );
}
