import { CameraView } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openAppSettings } from '../../core/device/app-settings';
import { takePicture } from '../../core/device/camera';
import { haptics } from '../../core/device/haptics';
import { holdInUse } from '../../core/in-use';
import { useCameraAccess } from '../../features/deposits/application/useCameraAccess';
import type { CheckPhotoControls } from '../../features/deposits/application/useCheckPhoto';
import { radius } from '../../theme/tokens';
import { EmptyState } from '../feedback/EmptyState';
import { Button } from '../kit/Button';
import { CheckGuide } from './CheckGuide';

const FINDER_SHAPE = 4 / 3;

export function CheckCamera({ busy, capture }: Pick<CheckPhotoControls, 'busy' | 'capture'>) {
  const { t } = useTranslation();
  const allowed = useCameraAccess();
  const camera = useRef<CameraView>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  useEffect(holdInUse, []);

  if (allowed === false) {
    return (
      <EmptyState icon="camera-outline" title={t('deposits.deniedTitle')} body={t('deposits.deniedBody')}>
        {openAppSettings && <Button label={t('common.openSettings')} onPress={openAppSettings} />}
      </EmptyState>
    );
  }
  if (status === 'failed') {
    return (
      <EmptyState
        icon="camera-outline"
        tone="error"
        title={t('deposits.cameraFailed')}
        body={t('deposits.cameraFailedBody')}
      >
        <Button label={t('common.retry')} onPress={() => setStatus('starting')} />
      </EmptyState>
    );
  }
  const shoot = () => {
    const view = camera.current;
    haptics.tap();
    // iOS cuts the photo to the finder itself. Android and browsers keep what lies above and below it.
    if (view) capture(async () => ({ ...(await takePicture(view)), trimTo: FINDER_SHAPE }));
  };
  return (
    <>
      <View aria-hidden style={styles.finder}>
        {allowed && (
          <CameraView
            ref={camera}
            facing="back"
            style={StyleSheet.absoluteFill}
            // A browser reports ready even after an error.
            onCameraReady={() => setStatus((now) => (now === 'failed' ? now : 'ready'))}
            onMountError={() => setStatus('failed')}
          />
        )}
        <CheckGuide />
      </View>
      <Button
        icon="camera"
        label={t('deposits.takePhoto')}
        busy={busy}
        disabled={status !== 'ready'}
        onPress={shoot}
      />
    </>
  );
}

const styles = StyleSheet.create({
  finder: {
    aspectRatio: FINDER_SHAPE,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: 'black',
  },
});
