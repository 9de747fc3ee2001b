import { toCents } from '@bank/contract/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../../core/i18n/dates';
import { useAccounts } from '../../features/accounts/application/accounts';
import { movementSubmission } from '../../features/movements/application/movements';
import { useMovementReview } from '../../features/movements/application/useMovementReview';
import type { MovementDraft } from '../../features/movements/domain/draft';
import { Notice, OfflineNotice } from '../feedback/Notice';
import { Button } from '../kit/Button';
import { Headline } from '../submissions/Headline';
import { RepeatWarning } from '../submissions/RepeatWarning';
import { KIND_LOOKS } from './movement-looks';
import { MovementFacts } from './MovementFacts';

/** Stays mounted while its request is under way, to be shown again if the bank's day turned meanwhile. */
export function MovementReview({ entered }: { entered: MovementDraft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft, today, dayChanged, repeat, busy, confirm } = useMovementReview(entered);
  const to = useAccounts().items?.find(({ id }) => id === draft.toAccountId);
  const overpaysCard = to?.type === 'credit' && toCents(draft.amount) + toCents(to.availableBalance) > 0;
  if (movementSubmission.useSubmissionState().phase !== 'idle') return null;
  return (
    <>
      <Headline
        {...KIND_LOOKS[draft.kind]}
        title={t(`movements.kinds.${draft.kind}`)}
        amount={draft.amount}
      />
      {dayChanged && (
        <Notice
          tone="warning"
          title={t('movements.dayChangedTitle')}
          detail={t('movements.dayChangedBody')}
        />
      )}
      <MovementFacts movement={draft} />
      {draft.scheduledFor === today ? (
        <Notice icon="flash-outline" title={t('movements.sentNow')} />
      ) : (
        <Notice
          icon="calendar-outline"
          title={t('movements.scheduledFor', { day: formatDay(draft.scheduledFor) })}
          detail={t('movements.cancellable')}
        />
      )}
      {overpaysCard && (
        <Notice tone="warning" title={t('movements.overpaysCard')} detail={t('movements.overpaysCardBody')} />
      )}
      <RepeatWarning kind={draft.kind} {...repeat} />
      <OfflineNotice />
      <Button
        label={t('movements.confirm')}
        needsConnection
        busy={busy || repeat.checking}
        onPress={() => void confirm(() => navigation.isFocused())}
      />
    </>
  );
}
