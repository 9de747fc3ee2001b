import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ClosedAccounts } from '../../components/accounts/ClosedAccounts';
import { HomeHeader } from '../../components/accounts/HomeHeader';
import { Institutions } from '../../components/accounts/Institutions';
import { QuickActions } from '../../components/accounts/QuickActions';
import { TotalsCard } from '../../components/accounts/TotalsCard';
import { UnsentNotice } from '../../components/drafts/UnsentNotice';
import { EmptyState } from '../../components/feedback/EmptyState';
import { OfflineNotice } from '../../components/feedback/Notice';
import { NotLoaded } from '../../components/feedback/NotLoaded';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { Button } from '../../components/kit/Button';
import { Screen } from '../../components/layout/Screen';
import { MovementNotices } from '../../components/movements/MovementNotices';
import { OutlookCard } from '../../components/outlook/OutlookCard';
import { ToReview } from '../../components/outlook/ToReview';
import { LostPickNotice } from '../../components/photos/LostPickNotice';
import { ReceiptNotices } from '../../components/receipts/ReceiptNotices';
import { NewSignInNotice } from '../../components/session/NewSignInNotice';
import { UpdateNotice } from '../../components/update-gate/UpdateNotice';
import { refreshEverything } from '../../core/query/query-client';
import { useAccounts } from '../../features/accounts/application/accounts';
import { totalsOf } from '../../features/accounts/domain/overview';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accounts = useAccounts();
  const { items, updatedAt } = accounts;
  return (
    <Screen
      header={<HomeHeader updatedAt={updatedAt} onRefresh={refreshEverything} />}
      onRefresh={refreshEverything}
    >
      <OfflineBanner inset />
      <NewSignInNotice />
      <UpdateNotice />
      <UnsentNotice />
      <LostPickNotice />
      <MovementNotices />
      {!items && <NotLoaded {...accounts} />}
      {items?.length === 0 && (
        <EmptyState icon="wallet-outline" title={t('accounts.emptyTitle')} body={t('accounts.emptyBody')} />
      )}
      {items && items.length > 0 && <TotalsCard totals={totalsOf(items)} />}
      <QuickActions />
      <ReceiptNotices />
      <OutlookCard accounts={items ?? []} />
      {items && <Institutions accounts={items} />}
      <ToReview />
      <ClosedAccounts accounts={items ?? []} />
      <OfflineNotice />
      <Button
        variant="secondary"
        icon="add"
        label={t('accounts.addOutside')}
        needsConnection
        onPress={() => navigation.navigate('OutsideAccount', {})}
      />
    </Screen>
  );
}
