import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { regionAround } from '../../features/locations/domain/region';
import { radius } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { useSurface } from '../kit/Card';
import { LOCATION_LOOKS } from './location-looks';
import type { MapProps } from './map-props';

/** Mounting a map on Android without a Google key crashes the app. */
const hasMap = () => Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasMapKey === true;

export function LocationsMap({ origin, places, showsUser }: MapProps) {
  const { t } = useTranslation();
  const { tones } = useColors();
  const surface = useSurface();
  if (!hasMap()) return null;
  return (
    <View style={[styles.frame, surface]}>
      <MapView
        aria-label={t('locations.map')}
        style={StyleSheet.absoluteFill}
        region={regionAround(origin, places)}
        showsUserLocation={showsUser}
        toolbarEnabled={false}
      >
        {places.map(({ id, kind, name, address, lat, lng }) => (
          <Marker
            key={id}
            coordinate={{ latitude: lat, longitude: lng }}
            title={name}
            description={address}
            pinColor={tones[LOCATION_LOOKS[kind].tone].text}
          />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: 220, borderRadius: radius.block, overflow: 'hidden' } });
