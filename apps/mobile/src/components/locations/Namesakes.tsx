import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { NearbyState } from '../../features/locations/application/useNearby';
import { space } from '../../theme/tokens';
import { Chip } from '../kit/Chip';
import { Text } from '../kit/Text';

/** Says which city a bare name was taken for, and offers the others. */
export function Namesakes({ found, namesakes, search }: NearbyState) {
  const { t } = useTranslation();
  if (!found?.placeName || namesakes.length === 0) return null;
  return (
    <View>
      <Text variant="caption" ink="second">
        {t('locations.orDidYouMean', { place: found.placeName })}
      </Text>
      <View style={styles.chips}>
        {namesakes.map((name) => (
          <Chip key={name} label={name} onPress={() => search(name)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s } });
