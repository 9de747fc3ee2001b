import type { Transaction } from '@bank/contract/wire/transactions';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { restoreDrafts, useDrafts } from '../../drafts/application/drafts';
import {
  findNoteDraft,
  finishTyping,
  noteAtBank,
  savedNotes,
  saveNote,
  settleConflict,
  typeNote,
} from './note-saving';

export type NoteStatus = 'untouched' | 'saving' | 'saved' | 'notSent';

/** A transaction's note as it is being edited: its draft, if it has one, lies over the row. */
export function useNote(row: Transaction) {
  const { id } = row;
  const ready = useDrafts(({ unread }) => unread?.includes(id) === false);
  const unreadable = useDrafts(({ unread, listingFailed }) => unread?.includes(id) ?? listingFailed);
  useEffect(() => void (ready || restoreDrafts()), [ready]);
  const draft = useDrafts(() => findNoteDraft(id));
  const busy = useDrafts(({ activities }) => activities[id] !== undefined);
  const lastSave = useStore(savedNotes(), (notes) => notes[id]);
  const atBank = noteAtBank(row);

  useEffect(
    () => () => {
      finishTyping(id);
      savedNotes().setState({ [id]: undefined });
    },
    [id],
  );

  const settled: NoteStatus = atBank === lastSave ? 'saved' : 'untouched';
  const unsettled: NoteStatus = busy ? 'saving' : 'notSent';
  return {
    /** False until the saved drafts are read, since typing sooner would replace one. */
    ready,
    unreadable,
    text: draft?.text ?? atBank.text,
    status: draft ? unsettled : settled,
    failure: draft?.failure,
    theirs: draft?.theirs,
    change: (text: string) => void (ready && typeNote(row, text)),
    resolve: (text: string) => settleConflict(id, text),
    finish: () => finishTyping(id),
    retry: () => void saveNote(id),
  };
}
