import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { isCameraAllowed, requestCamera } from '../../../core/device/camera';

/** Asks once, and notices a permission given in Settings. Undefined until the user has answered. */
export function useCameraAccess(): boolean | undefined {
  const [allowed, setAllowed] = useState<boolean>();
  useEffect(() => {
    void requestCamera().then(setAllowed);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void isCameraAllowed().then((granted) => granted && setAllowed(true));
    });
    return () => subscription.remove();
  }, []);
  return allowed;
}
