import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTransferSuggestions } from '../../features/own-transfers/application/transfers';
import { Row } from '../kit/Row';
import { RowGroup } from '../kit/RowGroup';

export function SuggestionsLink() {
  const { t } = useTranslation(undefined, { keyPrefix: 'ownTransfers' });
  const navigation = useNavigation();
  const count = useTransferSuggestions().items?.length;
  if (!count) return null;
  return (
    <RowGroup>
      <Row
        icon="swap-horizontal"
        tone="purple"
        title={t('suggested', { count })}
        detail={t('suggestedDetail')}
        onPress={() => navigation.navigate('TransferSuggestions')}
      />
    </RowGroup>
  );
}
