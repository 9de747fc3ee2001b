import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../kit/Button';
import { ContactTheBank } from './ContactTheBank';

const ONLY_THE_BANK_CAN_MEND = ['account_locked', 'not_enrolled'] as const;

/** `failure` is the sentence that the form shows. */
export function SignInHelp({ failure }: { failure: string | undefined }) {
  const { t } = useTranslation();
  const [asked, setAsked] = useState(false);
  const code = ONLY_THE_BANK_CAN_MEND.find((code) => t(`refusals.${code}`) === failure);
  if (code || asked) return <ContactTheBank caption={t(`help.signIn.${code ?? 'forgotten'}`)} />;
  return <Button compact variant="link" label={t('help.signIn.ask')} onPress={() => setAsked(true)} />;
}
