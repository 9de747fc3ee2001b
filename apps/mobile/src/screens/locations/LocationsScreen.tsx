import { nearestFirst } from '@bank/contract/locations';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { NotLoaded } from '../../components/feedback/NotLoaded';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { Segmented } from '../../components/inputs/Segmented';
import { SectionCaption } from '../../components/kit/RowGroup';
import { Text } from '../../components/kit/Text';
import { Header } from '../../components/layout/Header';
import { LongList } from '../../components/layout/LongList';
import { Screen } from '../../components/layout/Screen';
import { LocationRow } from '../../components/locations/LocationRow';
import { LocationsMap } from '../../components/locations/LocationsMap';
import { PlaceSearch } from '../../components/locations/PlaceSearch';
import { useNearby, type NearbyState } from '../../features/locations/application/useNearby';
import { space } from '../../theme/tokens';

const FILTERS = ['both', 'branch', 'atm'] as const;
type Filter = (typeof FILTERS)[number];

function NoRows({ nearby, filter }: { nearby: NearbyState; filter: Filter }) {
  const { t } = useTranslation();
  if (nearby.found)
    return <EmptyState icon="location-outline" tone="neutral" title={t(`locations.none.${filter}`)} />;
  if (nearby.placeError) return null;
  if (!nearby.idle) return <NotLoaded {...nearby} />;
  return <EmptyState icon="map-outline" title={t('locations.startTitle')} body={t('locations.startBody')} />;
}

export function LocationsScreen() {
  const { t } = useTranslation();
  const nearby = useNearby();
  const { found } = nearby;
  const [filter, setFilter] = useState<Filter>('both');
  const rows = found
    ? nearestFirst(found.origin, found.items).filter(
        ({ place }) => filter === 'both' || place.kind === filter,
      )
    : [];

  const top = (
    <View style={styles.top}>
      <PlaceSearch {...nearby} />
      {found && (
        <>
          <Segmented
            label={t('locations.filter')}
            choices={FILTERS.map((value) => ({ value, label: t(`locations.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
          <LocationsMap
            origin={found.origin}
            places={rows.map(({ place }) => place)}
            showsUser={found.fromHere}
          />
          <SectionCaption>
            {found.fromHere
              ? t(nearby.fromLastSearch ? 'locations.lastSearchNearYou' : 'locations.nearYou')
              : found.placeName
                ? t('locations.nearPlace', { place: found.placeName })
                : t('locations.nearLastPosition')}
          </SectionCaption>
        </>
      )}
    </View>
  );
  return (
    <Screen scrolls={false} header={<Header title={t('locations.title')} />}>
      <OfflineBanner updatedAt={found?.savedAt} />
      <LongList
        data={rows}
        keyExtractor={({ place }) => place.id}
        renderItem={({ item }) => <LocationRow {...item} />}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={top}
        ListEmptyComponent={<NoRows nearby={nearby} filter={filter} />}
        ListFooterComponent={
          <Text variant="caption" ink="third" centered>
            {t('locations.credit')}
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ top: { gap: space.m, marginTop: space.gutter, marginBottom: space.m } });
