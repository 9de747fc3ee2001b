import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../theme/tokens';
import { Icon } from '../kit/Icon';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';

/** It has no figure: net worth goes by posted balances, so the available ones beside it would not add up to it. */
export function NetWorthLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tappable onPress={() => navigation.navigate('NetWorth')} style={styles.link}>
      <Text variant="label" ink="accent">
        {t('netWorth.title')}
      </Text>
      <Icon name="chevron-forward" size={17} ink="accent" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'flex-start' },
});
