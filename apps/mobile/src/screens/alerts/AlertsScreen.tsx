import { isOpen } from '@bank/contract/accounts';
import { useTranslation } from 'react-i18next';
import { AlertRow } from '../../components/alerts/AlertRow';
import { NotificationsOffBanner } from '../../components/alerts/NotificationsOffBanner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { OfflineNotice } from '../../components/feedback/Notice';
import { NotLoaded } from '../../components/feedback/NotLoaded';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { RefreshButton } from '../../components/feedback/refreshing';
import { Button } from '../../components/kit/Button';
import { RowGroup } from '../../components/kit/RowGroup';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useAccounts } from '../../features/accounts/application/accounts';
import { useAlerts } from '../../features/alerts/application/alerts';
import type { ScreenProps } from '../../navigation/routes';

export function AlertsScreen({ navigation }: ScreenProps<'Alerts'>) {
  const { t } = useTranslation();
  const alerts = useAlerts();
  const accounts = useAccounts();
  const refresh = () => Promise.all([alerts.refresh(), accounts.refresh()]);
  const hasAccounts = Boolean(accounts.items?.some(isOpen));
  // A deleted outside account takes its alerts with it, which the saved list may not know yet.
  const rows = accounts.items
    ?.filter(isOpen)
    .flatMap((account) =>
      (alerts.items ?? [])
        .filter(({ accountId }) => accountId === account.id)
        .map((alert) => (
          <AlertRow
            key={alert.id}
            alert={alert}
            account={account}
            onEdit={() => navigation.navigate('Alert', { alertId: alert.id })}
          />
        )),
    );
  return (
    <Screen
      header={
        <>
          <Header title={t('alerts.title')} actions={<RefreshButton onRefresh={refresh} />} />
          <OfflineBanner updatedAt={alerts.updatedAt} />
        </>
      }
      onRefresh={refresh}
    >
      <NotificationsOffBanner hasAlerts={Boolean(rows?.length)} />
      {!rows || !alerts.items ? (
        <NotLoaded error={alerts.error ?? accounts.error} refresh={refresh} />
      ) : rows.length > 0 ? (
        <RowGroup caption={t('alerts.caption')}>{rows}</RowGroup>
      ) : (
        <EmptyState
          icon="notifications-outline"
          title={t('alerts.emptyTitle')}
          body={t(hasAccounts ? 'alerts.emptyBody' : 'alerts.noAccounts')}
        />
      )}
      <OfflineNotice />
      <Button
        icon="add"
        label={t('alerts.add')}
        needsConnection
        disabled={!hasAccounts || !alerts.items}
        onPress={() => navigation.navigate('Alert', {})}
      />
    </Screen>
  );
}
