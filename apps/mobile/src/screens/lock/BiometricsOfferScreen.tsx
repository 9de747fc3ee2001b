import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/feedback/Notice';
import { Button } from '../../components/kit/Button';
import { IconTile } from '../../components/kit/IconTile';
import { Text } from '../../components/kit/Text';
import { Screen } from '../../components/layout/Screen';
import { biometricIcon, biometricName } from '../../components/lock/biometric-looks';
import { lock, useLock } from '../../features/lock/application/lock';
import { space } from '../../theme/tokens';

export function BiometricsOfferScreen() {
  const { t } = useTranslation();
  const { biometricKind, outcome } = useLock();
  const name = biometricName(biometricKind);
  return (
    <Screen>
      <View style={styles.pitch}>
        <IconTile name={biometricIcon(biometricKind)} size={96} />
        <Text variant="title" role="heading" centered>
          {t('lock.biometrics.offerTitle', { name })}
        </Text>
        <Text ink="second" centered>
          {t('lock.biometrics.offerBody')}
        </Text>
      </View>
      {outcome === 'failed' && (
        <Notice
          tone="warning"
          title={t('lock.biometrics.notTurnedOn', { name })}
          detail={t('lock.biometrics.tryLater')}
        />
      )}
      <Button label={t('lock.biometrics.turnOn', { name })} onPress={() => void lock.answerOffer(true)} />
      <Button
        variant="link"
        label={t('lock.biometrics.notNow')}
        onPress={() => void lock.answerOffer(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pitch: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.gutter, padding: space.s },
});
