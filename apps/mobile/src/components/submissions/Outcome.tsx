import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { haptics } from '../../core/device/haptics';
import type { Submission } from '../../features/submissions/application/submission';
import { useColors } from '../../theme/useColors';
import { ErrorNotice, Notice, OfflineNotice } from '../feedback/Notice';
import { Button } from '../kit/Button';
import { Headline } from './Headline';
import { UploadProgress } from './UploadProgress';

const LOOKS = {
  sending: { icon: 'arrow-up', tone: 'accent' },
  checking: { icon: 'search', tone: 'accent' },
  unknown: { icon: 'help', tone: 'warning' },
  absent: { icon: 'pause', tone: 'warning' },
  calledOff: { icon: 'close', tone: 'accent' },
  refused: { icon: 'alert', tone: 'error' },
} as const;

interface Props<Request, Item> {
  submission: Submission<Request, Item>;
  facts: (request: Request) => ReactNode;
  receipt: (item: Item) => ReactNode;
}

/** Everything after Confirm or Submit: the wait, an unknown outcome, a refusal, or the receipt. */
export function Outcome<Request extends { amount: string }, Item>({
  submission,
  facts,
  receipt,
}: Props<Request, Item>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { accent } = useColors();
  const state = submission.useSubmissionState();
  const isMade = state.phase === 'made';
  useEffect(() => () => submission.dismiss(), [submission]);
  useEffect(() => void (isMade && haptics.success()), [isMade]);
  const leave = () => navigation.goBack();

  if (state.phase === 'made') {
    return (
      <>
        {receipt(state.item)}
        <Button label={t('common.done')} onPress={leave} />
      </>
    );
  }
  if (state.phase === 'idle' && state.turnedAway) {
    const name = t(`movements.sending.names.${submission.kindOf(state.turnedAway.request)}`);
    return (
      <Notice
        tone="warning"
        title={t('movements.sending.refused', { name })}
        detail={t('movements.sending.turnedAway')}
      />
    );
  }
  if (!('request' in state)) return null;
  const { phase } = state;
  const retry = () => void submission.retry();
  return (
    <>
      <Headline
        {...LOOKS[phase]}
        amount={state.request.amount}
        title={t(`movements.sending.${phase}`, {
          name: t(`movements.sending.names.${submission.kindOf(state.request)}`),
        })}
        body={
          phase === 'unknown' || phase === 'absent' || phase === 'calledOff'
            ? t(`movements.sending.${phase}Body`)
            : undefined
        }
      />
      {'message' in state && <ErrorNotice message={state.message} />}
      {facts(state.request)}
      {(state.phase === 'sending' || state.phase === 'checking') &&
        (state.progress === undefined ? (
          <ActivityIndicator aria-label={t('common.loading')} color={accent} />
        ) : (
          <UploadProgress share={state.progress} />
        ))}
      {(phase === 'unknown' || phase === 'absent') && <OfflineNotice />}
      {phase === 'unknown' && (
        <>
          <Button needsConnection label={t('common.retry')} onPress={retry} />
          <Button
            needsConnection
            variant="secondary"
            label={t('movements.sending.check')}
            onPress={() => void submission.check()}
          />
        </>
      )}
      {phase === 'absent' && (
        <>
          <Button needsConnection label={t('movements.sending.sendAgain')} onPress={retry} />
          <Button
            needsConnection
            variant="secondary"
            label={t('movements.sending.discard')}
            onPress={() => void submission.discard()}
          />
        </>
      )}
      {(phase === 'refused' || phase === 'calledOff') && (
        <Button variant="secondary" label={t('movements.sending.goBack')} onPress={leave} />
      )}
    </>
  );
}
