import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { chooseFile } from '../../features/imports/application/chosen-file';
import { space } from '../../theme/tokens';
import { Button } from '../kit/Button';
import { IconButton } from '../kit/IconButton';

/** The ways to bring an outside account up to date. */
export function OutsideActions({ accountId }: { accountId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openImports = () => navigation.navigate('Import', { accountId });
  const shared = {
    compact: true,
    variant: 'secondary',
    needsConnection: true,
    style: styles.button,
  } as const;
  return (
    <View style={styles.line}>
      <Button
        {...shared}
        icon="add"
        label={t('transactions.add')}
        onPress={() => navigation.navigate('ManualTransaction', { accountId })}
      />
      <Button
        {...shared}
        icon="download-outline"
        label={t('imports.action')}
        onPress={() => void chooseFile().then(openImports)}
      />
      <IconButton icon="time-outline" label={t('imports.past')} onPress={openImports} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s },
  button: { flexGrow: 1, maxWidth: '100%' },
});
