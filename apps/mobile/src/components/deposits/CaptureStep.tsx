import type { CheckSide } from '@bank/contract/deposits';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { pickCheckFile } from '../../core/device/check-file';
import type { CheckPhotoControls } from '../../features/deposits/application/useCheckPhoto';
import { useAppHidden } from '../../features/lock/application/app-hidden';
import { space } from '../../theme/tokens';
import { ErrorNotice } from '../feedback/Notice';
import { Button } from '../kit/Button';
import { Text } from '../kit/Text';
import { CheckCamera } from './CheckCamera';
import { CheckImage } from './CheckImage';
import { StepTitle } from './StepTitle';

interface Props extends CheckPhotoControls {
  side: CheckSide;
  onNext: () => void;
}

export function CaptureStep({ side, photo, busy, failed, capture, rotate, retake, onNext }: Props) {
  const { t } = useTranslation();
  const isHidden = useAppHidden();
  const isInView = useIsFocused() && !isHidden;
  const pickFile = pickCheckFile;
  return (
    <>
      <StepTitle number={side === 'front' ? 2 : 3} title={t(`deposits.sides.${side}`)} />
      <Text ink="second">{t(photo ? 'deposits.readable' : `deposits.guides.${side}`)}</Text>
      <ErrorNotice message={failed ? t('deposits.photoFailed') : undefined} />
      {photo ? (
        <>
          <CheckImage side={side} uri={photo.uri} />
          <View style={styles.pair}>
            <Button
              variant="secondary"
              icon="sync-outline"
              label={t('deposits.rotate')}
              disabled={busy}
              onPress={rotate}
              style={styles.half}
            />
            <Button
              variant="secondary"
              icon="camera-outline"
              label={t('deposits.retake')}
              disabled={busy}
              onPress={retake}
              style={styles.half}
            />
          </View>
          <Button
            label={t(side === 'front' ? 'deposits.next' : 'movements.review')}
            disabled={busy}
            onPress={onNext}
          />
        </>
      ) : (
        <>
          {isInView && <CheckCamera busy={busy} capture={capture} />}
          {pickFile && (
            <Button
              variant="secondary"
              icon="image-outline"
              label={t('deposits.chooseFile')}
              disabled={busy}
              onPress={() => capture(async () => ({ uri: await pickFile() }))}
            />
          )}
          <Text variant="detail" ink="second" centered>
            {t('deposits.bothRequired')}
          </Text>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  half: { flexGrow: 1 },
});
