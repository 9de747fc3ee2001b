import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { appInfo } from '../../core/config/app-info';
import { useOpenStore } from '../../features/update-gate/application/updating';
import { ErrorText } from '../feedback/announcements';
import { Button } from '../kit/Button';

export function StoreButton({ compact }: { compact?: boolean }) {
  const { t } = useTranslation();
  const { open, failed } = useOpenStore();
  return (
    <>
      <Button
        compact={compact}
        label={t(compact ? 'updateGate.update' : `updateGate.openStore.${appInfo.platform}`)}
        onPress={open}
      />
      {failed && (
        <ErrorText ink={compact ? 'main' : 'error'} centered={!compact} style={styles.failure}>
          {t('updateGate.storeFailed', { name: appInfo.bankName })}
        </ErrorText>
      )}
    </>
  );
}

const styles = StyleSheet.create({ failure: { width: '100%' } });
