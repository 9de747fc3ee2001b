import { useTranslation } from 'react-i18next';
import { RefreshButton } from '../../components/feedback/refreshing';
import { SearchableList } from '../../components/history/SearchableList';
import { IconButton } from '../../components/kit/IconButton';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useHistory } from '../../features/history/application/useHistory';
import type { ScreenProps } from '../../navigation/routes';

export function SearchScreen({ route, navigation }: ScreenProps<'Search'>) {
  const { t } = useTranslation();
  const history = useHistory(undefined, route.params);
  const { period } = history.choices;
  const actions = (
    <>
      <IconButton
        icon="stats-chart-outline"
        label={t('history.spending.title')}
        onPress={() => navigation.push('Spending', period === 'all' ? undefined : { period })}
      />
      <RefreshButton onRefresh={history.refresh} />
    </>
  );
  return (
    <Screen scrolls={false} header={<Header title={t('history.searchTitle')} actions={actions} />}>
      <SearchableList history={history} />
    </Screen>
  );
}
