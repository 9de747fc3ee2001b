import { MAX_PLACE_LENGTH } from '@bank/contract/locations';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { errorMessage } from '../../core/i18n/messages';
import type { NearbyState } from '../../features/locations/application/useNearby';
import { space } from '../../theme/tokens';
import { ErrorNotice, Notice } from '../feedback/Notice';
import { SettingsButton } from '../feedback/SettingsButton';
import { SearchField } from '../inputs/SearchField';
import { Button } from '../kit/Button';
import { Chip } from '../kit/Chip';
import { Text } from '../kit/Text';
import { ChipRow } from '../kit/ChipRow';

/** Where to search near: a typed place, or the phone's position. */
export function PlaceSearch(nearby: NearbyState) {
  const { found, placeError, suggestions, namesakes, positionStatus, search, locate } = nearby;
  const choices = [...suggestions, ...namesakes];
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const submit = (text: string) => {
    Keyboard.dismiss();
    setTyped(text);
    search(text);
  };
  const type = (text: string) => {
    setTyped(text);
    // A whole ZIP code needs no further tap, and an empty field ends the search.
    if (/^(\d{5})?$/.test(text.trim())) search(text);
  };
  const searchHere = () => {
    setTyped('');
    void locate();
  };
  return (
    <View style={styles.search}>
      <SearchField
        label={t('locations.searchLabel')}
        placeholder={t('locations.searchLabel')}
        maxLength={MAX_PLACE_LENGTH}
        invalid={placeError !== null}
        value={typed}
        onChangeText={type}
        onSubmitEditing={() => submit(typed)}
      />
      <ErrorNotice message={placeError ? errorMessage(placeError) : undefined} />
      {namesakes.length > 0 && (
        <Text variant="caption" ink="second">
          {t('locations.orDidYouMean', { place: found?.placeName ?? '' })}
        </Text>
      )}
      {choices.length > 0 && (
        <ChipRow>
          {choices.map((name) => (
            <Chip key={name} label={name} onPress={() => submit(name)} />
          ))}
        </ChipRow>
      )}
      <View style={styles.buttons}>
        <Button
          compact
          variant="secondary"
          icon="locate-outline"
          label={t('locations.useMine')}
          onPress={searchHere}
          style={styles.button}
        />
        <Button
          compact
          label={t('locations.search')}
          disabled={typed.trim() === ''}
          onPress={() => submit(typed)}
          style={styles.button}
        />
      </View>
      {(positionStatus === 'denied' || positionStatus === 'unavailable') && (
        <Notice
          icon="location-outline"
          title={t(`locations.${positionStatus}`)}
          detail={t('locations.searchInstead')}
        >
          {positionStatus === 'denied' && <SettingsButton />}
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { gap: space.s },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  button: { flexGrow: 1 },
});
