import {
  StackActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from './Dialog';

interface Props {
  dirty: boolean;
  saved: boolean;
  screensToLeave?: number;
}

/** For a form's screen: asks before typed text is left behind, and goes back once it is `saved`. */
export function DiscardGuard({ dirty, saved, screensToLeave = 1 }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(dirty && !saved, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (saved) navigation.dispatch(StackActions.pop(screensToLeave));
  }, [saved, screensToLeave, navigation]);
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
