import { checkNote } from '@bank/contract/notes';
import type { Transaction } from '@bank/contract/wire/transactions';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { connectivity } from '../../../core/api/connectivity';
import { refusalMessage } from '../../../core/i18n/messages';
import {
  dropDraft,
  keepDraft,
  nextPosition,
  restoreDrafts,
  showDraft,
  useDrafts,
} from '../../drafts/application/drafts';
import { subjectOf, type NoteDraft } from '../../drafts/domain/draft';
import { cancelSave, findNoteDraft, saveAfterPause, saveNote, savedNotes } from './note-saving';

export type NoteStatus = 'untouched' | 'saving' | 'saved' | 'notSent';

function type(draft: NoteDraft, text: string): void {
  const refusal = checkNote(text);
  const failure = draft.theirs ? draft.failure : refusal && refusalMessage(refusal);
  // What is typed offline waits for a tap, even if the connection returns a moment later.
  const saves = failure === undefined && connectivity.getState().online;
  showDraft({ ...draft, text, failure }, saves ? { step: 'typing' } : undefined);
  void keepDraft(draft);
  if (saves) saveAfterPause(draft.id);
  else cancelSave(draft.id);
}

function saveIfTyping(id: string): void {
  if (cancelSave(id)) void saveNote(id);
}

/** A transaction's note as it is being edited. */
export function useNote(row: Transaction) {
  const { id } = row;
  const ready = useDrafts(({ unread }) => unread?.includes(id) === false);
  const unreadable = useDrafts(({ unread, listingFailed }) => unread?.includes(id) ?? listingFailed);
  useEffect(() => void (ready || restoreDrafts()), [ready]);
  const draft = useDrafts(() => findNoteDraft(id));
  const busy = useDrafts(({ activities }) => activities[id] !== undefined);
  const lastSave = useStore(savedNotes(), (notes) => notes[id]);
  const saved = lastSave && lastSave.noteVersion >= row.noteVersion ? lastSave : undefined;
  const atBank = saved ?? { text: row.note ?? '', noteVersion: row.noteVersion };

  useEffect(
    () => () => {
      saveIfTyping(id);
      savedNotes().setState({ [id]: undefined });
    },
    [id],
  );

  const change = (text: string) => {
    if (!ready) return;
    const edited = findNoteDraft(id) ?? {
      type: 'note',
      id,
      subject: subjectOf(row),
      position: nextPosition(),
      text,
      baseVersion: atBank.noteVersion,
      unanswered: [],
    };
    if (text !== atBank.text || edited.unanswered.length > 0) return type(edited, text);
    cancelSave(id);
    void dropDraft(edited);
  };

  /** Ends a conflict with this text, which then replaces the other device's. */
  const resolve = (text: string) => {
    if (!draft?.theirs) return;
    const { note, noteVersion } = draft.theirs;
    if (text === (note ?? '')) return void dropDraft(draft);
    type({ ...draft, theirs: undefined, baseVersion: noteVersion }, text);
    saveIfTyping(id);
  };

  const settled: NoteStatus = saved ? 'saved' : 'untouched';
  const unsettled: NoteStatus = busy ? 'saving' : 'notSent';
  return {
    /** False until the saved drafts are read, since typing sooner would replace one. */
    ready,
    unreadable,
    text: draft?.text ?? atBank.text,
    status: draft ? unsettled : settled,
    failure: draft?.failure,
    theirs: draft?.theirs,
    change,
    resolve,
    finish: () => saveIfTyping(id),
    retry: () => void saveNote(id),
  };
}
