import { useRef, useState } from 'react';
import { api } from '../../../core/api/api';
import { useRepeatCheck } from '../../submissions/application/useRepeatCheck';
import { bankToday } from '../../../core/bank-day';
import { checkPolicy } from '../../update-gate/application/policy';
import { draftOn, isRepeatOf, type MovementDraft } from '../domain/draft';
import { movementSubmission, useMovements } from './movements';
import { usePayeeApproval } from './usePayeeApproval';

/** Confirm sends only what was reviewed. If the bank's day has turned, "scheduled" may now mean "sent now". */
export function useMovementReview(entered: MovementDraft) {
  const [reviewed, setReviewed] = useState(() => {
    const today = bankToday();
    return { today, dayChanged: entered.scheduledFor < today };
  });
  const draft = draftOn(entered, reviewed.today);
  const approvePayee = usePayeeApproval();
  // One that leaves today may have been scheduled long before.
  const dueToday = useMovements().items?.filter(({ scheduledFor }) => scheduledFor === reviewed.today) ?? [];
  const repeat = useRepeatCheck(
    'movement',
    (query) => api.call('GET /movements', { query }),
    (items) =>
      [...items, ...dueToday].find((earlier) => isRepeatOf(earlier, draft, reviewed.today))?.createdAt,
  );

  async function hasDayChanged(): Promise<boolean> {
    await checkPolicy();
    const today = bankToday();
    if (today !== reviewed.today) setReviewed({ today, dayChanged: true });
    return today !== reviewed.today;
  }

  const [busy, setBusy] = useState(false);
  // State would let a second tap in the same frame through.
  const started = useRef(false);
  async function confirm(isStillShown: () => boolean): Promise<void> {
    if (started.current) return;
    setBusy((started.current = true));
    if ((await approvePayee(draft)) && !(await hasDayChanged()) && isStillShown()) {
      await movementSubmission.submit(draft);
      const result = movementSubmission.current();
      const missedMidnight = result.phase === 'refused' && result.code === 'date_past';
      if (missedMidnight && (await hasDayChanged())) movementSubmission.dismiss();
    }
    setBusy((started.current = false));
  }

  return { draft, ...reviewed, repeat, busy, confirm };
}
