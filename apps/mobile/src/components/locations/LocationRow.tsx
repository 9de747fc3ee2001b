import type { BankLocation } from '@bank/contract/wire/locations';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openDirections } from '../../core/device/directions';
import { formatMiles } from '../../features/locations/domain/search';
import { radius, space } from '../../theme/tokens';
import { toast } from '../feedback/toast';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { IconTile } from '../kit/IconTile';
import { Pill } from '../kit/Pill';
import { Text } from '../kit/Text';
import { LOCATION_LOOKS } from './location-looks';

export function LocationRow({ place, miles }: { place: BankLocation; miles: number }) {
  const { t } = useTranslation();
  const { icon, tone } = LOCATION_LOOKS[place.kind];
  const go = () =>
    void openDirections(place).catch(() => toast({ title: t('locations.noMapsApp'), failed: true }));
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <IconTile name={icon} tone={tone} size={40} />
        <View style={styles.words}>
          <Text variant="strong">{place.name}</Text>
          <Text variant="detail" ink="second">
            {place.address}
          </Text>
          <Text variant="detail" ink="second">
            {place.hours}
          </Text>
        </View>
      </View>
      <View style={styles.foot}>
        <Pill label={t(`locations.kinds.${place.kind}`)} tone={tone} />
        <Text variant="label" style={styles.miles}>
          {t('locations.miles', { miles: formatMiles(miles) })}
        </Text>
        <Button
          compact
          variant="secondary"
          icon="navigate-outline"
          label={t('locations.directions')}
          aria-label={t('locations.directionsTo', { name: place.name })}
          onPress={go}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.block, padding: 14, gap: space.s, marginBottom: space.m },
  top: { flexDirection: 'row', gap: space.m },
  words: { flex: 1, gap: 2 },
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s },
  miles: { flexGrow: 1 },
});
