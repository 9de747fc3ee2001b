import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../overlays/Dialog';

/** Turns every way of going back into one step back, and asks before the first step's exit drops the photos. */
export function StepBackGuard({ onStepBack }: { onStepBack: (() => void) | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [exit, setExit] = useState<NavigationAction>();
  usePreventRemove(true, ({ data }) => (onStepBack ? onStepBack() : setExit(data.action)));
  return exit ? (
    <Dialog
      destructive
      icon="images-outline"
      title={t('deposits.discardTitle')}
      confirmLabel={t('common.discard')}
      onConfirm={() => navigation.dispatch(exit)}
      onClose={() => setExit(undefined)}
    />
  ) : null;
}
