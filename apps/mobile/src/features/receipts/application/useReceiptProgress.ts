import { useState } from 'react';
import { useDrafts } from '../../drafts/application/drafts';
import { isBeingRead, useReceipts } from './receipts';

export interface ReceiptProgress {
  stage: 'reading' | 'toChoose' | 'waiting';
  count: number;
  /** The user has seen one being read, and looks in the same place for the outcome. */
  justAdded: boolean;
}

/** The earliest stage that any unfiled receipt is at, and how many are there. */
export function useReceiptProgress(): ReceiptProgress {
  const { unsent, unfiled } = useReceipts();
  const sending = useDrafts(({ activities }) => unsent.filter(({ id }) => activities[id]).length);
  const reading = sending + unfiled.filter(isBeingRead).length;
  const toChoose = unfiled.filter(({ charges, total }) => charges.length > 0 || total === null).length;
  const [watched, setWatched] = useState<string[]>([]);
  const unwatched = unfiled.filter((receipt) => isBeingRead(receipt) && !watched.includes(receipt.id));
  if (unwatched.length > 0) setWatched([...watched, ...unwatched.map(({ id }) => id)]);
  return {
    stage: reading > 0 ? 'reading' : toChoose > 0 ? 'toChoose' : 'waiting',
    count: reading || toChoose || unfiled.length,
    justAdded: reading > 0 || unfiled.some(({ id }) => watched.includes(id)),
  };
}
