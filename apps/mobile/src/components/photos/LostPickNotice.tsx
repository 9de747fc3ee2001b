import { merchantOf } from '@bank/contract/merchants';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { dismissLostPick, useLostPick } from '../../features/photos/application/picking';
import { Notice } from '../feedback/Notice';
import { Button } from '../kit/Button';

export function LostPickNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lost = useLostPick();
  if (!lost) return null;
  const { subject } = lost;
  const open = () => {
    dismissLostPick();
    if (subject) navigation.navigate('Transaction', { transactionId: subject.id });
    else navigation.navigate('Receipts');
  };
  return (
    <Notice
      tone="warning"
      title={t('photos.pickLost', { name: subject ? merchantOf(subject) : t('receipts.title') })}
      detail={t('photos.pickLostBody')}
    >
      <Button compact label={t('photos.pickAgain')} onPress={open} />
      <Button compact variant="secondary" label={t('common.close')} onPress={dismissLostPick} />
    </Notice>
  );
}
