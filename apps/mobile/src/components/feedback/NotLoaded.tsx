import { useTranslation } from 'react-i18next';
import { useOnline } from '../../core/api/connectivity';
import { errorMessage } from '../../core/i18n/messages';
import { Button } from '../kit/Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** What stands in for data that is not there: loading, offline, or failed with Retry. */
export function NotLoaded({ error, refresh }: { error: Error | null; refresh: () => Promise<unknown> }) {
  const { t } = useTranslation();
  const online = useOnline();
  if (!error) return <Skeleton />;
  if (!online) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('common.nothingSaved')}
        body={t('common.offlineHint')}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('common.loadFailed')}
      body={errorMessage(error)}
    >
      <Button variant="secondary" label={t('common.retry')} onPress={() => void refresh()} />
    </EmptyState>
  );
}
