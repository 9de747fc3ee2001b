import type { Cents } from '@bank/contract/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space, TOUCH_TARGET } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Icon } from '../kit/Icon';
import { Money } from '../kit/Money';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';

/** The foot of a card. */
export function NetWorthLink({ amount }: { amount: Cents }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const borderColor = useColors().outline;
  return (
    <Tappable onPress={() => navigation.navigate('NetWorth')} style={[styles.link, { borderColor }]}>
      <Text variant="label" ink="second" style={styles.label}>
        {t('netWorth.title')}
      </Text>
      <Money amount={amount} />
      <Icon name="chevron-forward" size={18} ink="third" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: TOUCH_TARGET,
    marginBottom: -space.gutter,
    borderTopWidth: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.xs,
  },
  label: { flexGrow: 1 },
});
