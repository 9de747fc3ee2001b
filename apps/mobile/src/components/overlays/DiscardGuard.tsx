import {
  StackActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../feedback/toast';
import { Dialog } from './Dialog';

/** `finish` says what was done, and sets how many screens the form's `DiscardGuard` then leaves. */
export function useFormExit() {
  const [screensToLeave, setScreensToLeave] = useState(0);
  const finish = (title: string, screens = 1) => {
    toast({ title });
    setScreensToLeave(screens);
  };
  return { finish, screensToLeave };
}

/** For a form's screen: asks before typed text is left behind, and goes back once it is finished. */
export function DiscardGuard({ dirty, screensToLeave }: { dirty: boolean; screensToLeave: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(dirty && screensToLeave === 0, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (screensToLeave > 0) navigation.dispatch(StackActions.pop(screensToLeave));
  }, [screensToLeave, navigation]);
  if (!leaving) return null;
  return (
    <Dialog
      destructive
      icon="create-outline"
      title={t('common.discardTitle')}
      body={t('common.discardBody')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  );
}
