import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CaptureStep } from '../../components/deposits/CaptureStep';
import { DepositFacts } from '../../components/deposits/DepositFacts';
import { DepositReceipt } from '../../components/deposits/DepositReceipt';
import { DepositReview } from '../../components/deposits/DepositReview';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { StepBackGuard } from '../../components/deposits/StepBackGuard';
import { Outcome } from '../../components/submissions/Outcome';
import { depositSubmission } from '../../features/deposits/application/deposits';
import { useCheckPhoto } from '../../features/deposits/application/useCheckPhoto';
import type { ScreenProps } from '../../navigation/routes';

const STEPS = ['front', 'back', 'review'] as const;

export function SendDepositScreen({ route }: ScreenProps<'SendDeposit'>) {
  const { t } = useTranslation();
  const sides = { front: useCheckPhoto(), back: useCheckPhoto() };
  const [front, back] = [sides.front.photo, sides.back.photo];
  const [stepIndex, setStepIndex] = useState(0);
  const isIdle = depositSubmission.useSubmissionState().phase === 'idle';
  const request = isIdle ? route.params.request : undefined;
  const step = request && STEPS[stepIndex];
  return (
    <Screen header={<Header title={t(step === 'review' ? 'movements.review' : 'deposits.title')} />}>
      {(step === 'front' || step === 'back') && (
        <CaptureStep key={step} side={step} {...sides[step]} onNext={() => setStepIndex(stepIndex + 1)} />
      )}
      {request && step === 'review' && front && back && (
        <DepositReview request={request} photos={{ front, back }} />
      )}
      <Outcome
        submission={depositSubmission}
        facts={(sent) => <DepositFacts deposit={sent} />}
        receipt={(deposit) => <DepositReceipt deposit={deposit} />}
      />
      {request && (front ?? back) && (
        <StepBackGuard onStepBack={stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined} />
      )}
    </Screen>
  );
}
