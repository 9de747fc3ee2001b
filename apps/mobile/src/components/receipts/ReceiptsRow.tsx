import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ReceiptProgress } from '../../features/receipts/application/useReceiptProgress';
import { Row } from '../kit/Row';

export function ReceiptsRow({ stage, count }: ReceiptProgress) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="receipt-outline"
      title={t(`receipts.home.${stage}`, { count })}
      onPress={() => navigation.navigate('Receipts')}
    />
  );
}
