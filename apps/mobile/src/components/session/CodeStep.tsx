import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasCode } from '../../core/api/api-error';
import { errorMessage, lastingMessage } from '../../core/i18n/messages';
import { useBackButton } from '../../core/useBackButton';
import { answerChallenge } from '../../features/session/application/sign-in';
import { ErrorNotice } from '../feedback/Notice';
import { CodeBoxes } from '../inputs/CodeBoxes';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { Text } from '../kit/Text';

const CODE_LENGTH = 6;

interface Props {
  challengeId: string;
  /** With a reason when the challenge can no longer be answered. */
  onBack: (reason?: string) => void;
}

export function CodeStep({ challengeId, onBack }: Props) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  useBackButton(onBack);
  const {
    mutate: verify,
    isPending,
    error,
  } = useMutation({
    mutationFn: (digits: string) => answerChallenge(challengeId, digits),
    onError: (failure) => {
      if (hasCode(failure, 'incorrect_code')) setCode('');
      if (hasCode(failure, 'challenge_expired') || hasCode(failure, 'account_locked'))
        onBack(errorMessage(failure));
    },
  });
  const type = (digits: string) => {
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code && !isPending) verify(digits);
  };
  return (
    <Card>
      <Text variant="title" role="heading" aria-level={2} centered>
        {t('session.codeTitle')}
      </Text>
      <Text ink="second" centered>
        {t('session.codeHint')}
      </Text>
      <CodeBoxes
        value={code}
        length={CODE_LENGTH}
        invalid={Boolean(error) && code === ''}
        input={{ label: t('session.code'), onChange: type }}
      />
      <ErrorNotice message={lastingMessage(error)} />
      <Button
        label={t('session.verify')}
        busy={isPending}
        disabled={code.length < CODE_LENGTH}
        onPress={() => verify(code)}
      />
      <Button variant="link" label={t('common.back')} onPress={() => onBack()} />
    </Card>
  );
}
