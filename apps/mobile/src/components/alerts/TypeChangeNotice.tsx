import { isCashType, type AccountType } from '@bank/contract/accounts';
import type { Account } from '@bank/contract/wire/accounts';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../../features/alerts/application/alerts';
import { Notice } from '../feedback/Notice';

/** For the form that is about to give `account` this type. */
export function TypeChangeNotice({ account, type }: { account: Account; type: AccountType }) {
  const { t } = useTranslation();
  const isWatched = useAlerts().items?.some(({ accountId, enabled }) => enabled && accountId === account.id);
  if (!isWatched || isCashType(type) === isCashType(account.type)) return null;
  return <Notice tone="warning" title={t('alerts.typeChangeTitle')} detail={t('alerts.typeChangeBody')} />;
}
