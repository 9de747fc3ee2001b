import { toDecimal } from '@bank/contract/money';
import type { Transaction } from '@bank/contract/wire/transactions';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../../../core/api/api';
import { lastingMessage, refusalMessage } from '../../../core/i18n/messages';
import { writeRow } from '../../../core/store/catch-up';
import {
  evenLines,
  linesOf,
  newLine,
  sizeOf,
  workOutSplit,
  type Line,
  type Share,
  type ChosenTag,
  type Unit,
} from '../domain/split';

function saveParts(id: string, shares: Pick<Share, 'tag' | 'part'>[]) {
  const parts = shares.map(({ tag, part }) => ({
    name: tag.name,
    tagId: tag.id,
    amount: part === undefined ? null : toDecimal(part),
  }));
  return writeRow(
    id,
    api.call('PATCH /transactions/:id/parts', { params: { id }, body: { parts } }),
    (row) => row,
  );
}

/** Until the user changes something, the form follows the row. */
export function useSplitForm(row: Transaction, onSaved: (saved: Transaction) => void) {
  const [edited, setEdited] = useState<Line[]>();
  const [unit, setUnit] = useState<Unit>('amount');
  const [submitted, setSubmitted] = useState(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (shares: Pick<Share, 'tag' | 'part'>[]) => saveParts(row.id, shares),
    onSuccess: onSaved,
  });
  const lines = edited ?? linesOf(row);
  const whole = sizeOf(row);
  const split = workOutSplit(lines, whole, unit);
  return {
    ...split,
    whole,
    unit,
    setUnit,
    submitted,
    dirty: edited !== undefined,
    saving: isPending,
    problem: split.refusal ? refusalMessage(split.refusal) : lastingMessage(error),
    type: ({ name }: ChosenTag, text: string) =>
      setEdited(lines.map((line) => (line.tag.name === name ? { ...line, text, unit, open: false } : line))),
    add: (tag: ChosenTag) => setEdited([...lines, newLine(tag)]),
    drop: ({ name }: ChosenTag) => setEdited(lines.filter(({ tag }) => tag.name !== name)),
    splitEvenly: () => setEdited(evenLines(lines, whole)),
    save: () => {
      setSubmitted(true);
      if (!split.refusal && !split.shares.some(({ refusal }) => refusal)) mutate(split.shares);
    },
    unsplit: () => mutate(row.tags.map((tag) => ({ tag }))),
  };
}

export type SplitForm = ReturnType<typeof useSplitForm>;
