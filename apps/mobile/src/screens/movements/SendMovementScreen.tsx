import { useTranslation } from 'react-i18next';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { MovementFacts } from '../../components/movements/MovementFacts';
import { MovementReceipt } from '../../components/movements/MovementReceipt';
import { MovementReview } from '../../components/movements/MovementReview';
import { Outcome } from '../../components/submissions/Outcome';
import { movementSubmission } from '../../features/movements/application/movements';
import type { ScreenProps } from '../../navigation/routes';

export function SendMovementScreen({ route }: ScreenProps<'SendMovement'>) {
  const { t } = useTranslation();
  const { draft } = route.params;
  const { phase } = movementSubmission.useSubmissionState();
  const title =
    phase === 'idle' ? 'movements.review' : phase === 'made' ? 'movements.receipt' : 'common.tabs.MoveMoney';
  return (
    <Screen header={<Header title={t(title)} />}>
      {draft && <MovementReview entered={draft} />}
      <Outcome
        submission={movementSubmission}
        facts={(request) => <MovementFacts movement={request} />}
        receipt={(movement) => <MovementReceipt opened={movement} />}
      />
    </Screen>
  );
}
