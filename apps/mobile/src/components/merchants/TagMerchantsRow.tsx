import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Period } from '../../features/history/domain/period';
import { Row } from '../kit/Row';

/** The way into tagging by merchant. */
export function TagMerchantsRow({ period }: { period?: Period }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="storefront-outline"
      title={t('merchants.title')}
      detail={t('merchants.entry')}
      onPress={() => navigation.navigate('TagMerchants', { period })}
    />
  );
}
