import type { NewSignIn } from '@bank/contract/wire/session';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatInstant } from '../../core/i18n/dates';
import { endDeviceSignIn, recognizeSignIn, useNewSignIns } from '../../features/session/application/devices';
import { Notice } from '../feedback/Notice';
import { toastError } from '../feedback/toast';
import { Button } from '../kit/Button';
import { Text } from '../kit/Text';
import { Sheet } from '../overlays/Sheet';
import { BankContactRows } from '../update-gate/BankContactRows';
import { deviceName } from './DeviceRow';

/** The next question takes the same place, and a double tap must not vouch for it unread. */
const DOUBLE_TAP_MS = 600;

function Question({ signIn, others, onEnded }: { signIn: NewSignIn; others: number; onEnded: () => void }) {
  const { t } = useTranslation();
  const answer = useMutation({
    mutationFn: async (wasMe: boolean) => {
      if (!wasMe) return endDeviceSignIn(signIn.id).then(onEnded);
      await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
      await recognizeSignIn(signIn.id);
    },
    onError: toastError,
  });
  const facts = [
    t(signIn.active ? 'session.newSignIn.when' : 'session.newSignIn.whenEnded', {
      time: formatInstant(signIn.createdAt),
    }),
    others > 0 && t('session.newSignIn.others', { count: others }),
  ];
  return (
    <Notice
      tone="warning"
      icon="shield-outline"
      title={t('session.newSignIn.title', { name: deviceName(signIn) })}
      detail={facts.filter(Boolean).join(' ')}
    >
      {[true, false].map((wasMe) => (
        <Button
          key={String(wasMe)}
          compact
          needsConnection
          variant="secondary"
          label={t(wasMe ? 'session.newSignIn.me' : 'session.newSignIn.notMe')}
          disabled={answer.isPending}
          onPress={() => answer.mutate(wasMe)}
        />
      ))}
    </Notice>
  );
}

/** For Home: asks about each sign-in made since this phone's, and says what to do after a stranger's. */
export function NewSignInNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [latest, ...others] = useNewSignIns();
  const [advising, setAdvising] = useState(false);
  return (
    <>
      {latest && (
        <Question key={latest.id} signIn={latest} others={others.length} onEnded={() => setAdvising(true)} />
      )}
      {advising && (
        <Sheet title={t('session.newSignIn.endedTitle')} onClose={() => setAdvising(false)}>
          <Text>{t('session.newSignIn.endedBody')}</Text>
          <BankContactRows caption={t('session.reachBank')} />
          <Button
            variant="secondary"
            label={t('session.devices.title')}
            onPress={() => navigation.navigate('SignedInDevices')}
          />
        </Sheet>
      )}
    </>
  );
}
