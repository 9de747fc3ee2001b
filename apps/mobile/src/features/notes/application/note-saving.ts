import { checkNote, storedNote, type CurrentNote } from '@bank/contract/notes';
import type { Transaction } from '@bank/contract/wire/transactions';
import { createStore } from 'zustand';
import { api } from '../../../core/api/api';
import { hasCode } from '../../../core/api/api-error';
import { connectivity } from '../../../core/api/connectivity';
import { refusalMessage } from '../../../core/i18n/messages';
import { perSignIn } from '../../../core/sign-in';
import { catchUp, writeRow } from '../../../core/store/catch-up';
import {
  dropDraft,
  findDraft,
  keepDraft,
  nextPosition,
  setActivity,
  showDraft,
} from '../../drafts/application/drafts';
import { failureOf } from '../../drafts/application/failure';
import { subjectOf, type NoteDraft } from '../../drafts/domain/draft';

const PAUSE_BEFORE_SAVING_MS = 700;
const UNANSWERED_KEPT = 20;

/** What this phone last saved, as typed. The field shows it until the row has caught up, so it never flickers. */
export const savedNotes = perSignIn(() =>
  createStore<Record<string, { text: string; noteVersion: number } | undefined>>(() => ({})),
);

const timers = perSignIn(() => new Map<string, ReturnType<typeof setTimeout>>());
const saves = perSignIn(() => new Map<string, Promise<void>>());

export function findNoteDraft(id: string): NoteDraft | undefined {
  const draft = findDraft(id);
  return draft?.type === 'note' ? draft : undefined;
}

/** True if a save was waiting for the typing to pause. */
function cancelSave(id: string): boolean {
  clearTimeout(timers().get(id));
  return timers().delete(id);
}

/** The note as the bank has it, as far as this phone knows. */
export function noteAtBank({ id, note, noteVersion }: Transaction) {
  const saved = savedNotes().getState()[id];
  return saved && saved.noteVersion >= noteVersion ? saved : { text: note ?? '', noteVersion };
}

/** Each keystroke is stored on the phone, and a pause sends it. */
export function typeNote(row: Transaction, text: string): void {
  const { id } = row;
  const atBank = noteAtBank(row);
  const draft = findNoteDraft(id) ?? {
    type: 'note',
    id,
    subject: subjectOf(row),
    position: nextPosition(),
    text,
    baseVersion: atBank.noteVersion,
    unanswered: [],
  };
  if (text !== atBank.text || draft.unanswered.length > 0) return keepText(draft, text);
  cancelSave(id);
  void dropDraft(draft);
}

/** Ends a conflict with this text, which then replaces the other device's. */
export function settleConflict(id: string, text: string): void {
  const draft = findNoteDraft(id);
  if (!draft?.theirs) return;
  const { note, noteVersion } = draft.theirs;
  if (text === (note ?? '')) return void dropDraft(draft);
  keepText({ ...draft, theirs: undefined, baseVersion: noteVersion }, text);
  finishTyping(id);
}

function keepText(draft: NoteDraft, text: string): void {
  const refusal = checkNote(text);
  const failure = draft.theirs ? draft.failure : refusal && refusalMessage(refusal);
  // What is typed offline waits for a tap, even if the connection returns a moment later.
  const sends = failure === undefined && connectivity.getState().online;
  showDraft({ ...draft, text, failure }, sends ? { step: 'typing' } : undefined);
  void keepDraft(draft);
  cancelSave(draft.id);
  if (sends) timers().set(draft.id, setTimeout(finishTyping, PAUSE_BEFORE_SAVING_MS, draft.id));
}

export function finishTyping(id: string): void {
  if (cancelSave(id)) void saveNote(id);
}

/** Saves a transaction's draft. Its saves go one at a time, so that they cannot overtake each other. */
export function saveNote(id: string): Promise<void> {
  cancelSave(id);
  const save = saves().get(id) ?? saveUntilCurrent(id).finally(() => saves().delete(id));
  saves().set(id, save);
  return save;
}

async function saveUntilCurrent(id: string): Promise<void> {
  for (let draft = findNoteDraft(id); draft && !timers().has(id); draft = findNoteDraft(id)) {
    const sendable = !draft.theirs && !checkNote(draft.text) && connectivity.getState().online;
    if (!sendable || !(await send(draft))) break;
  }
  setActivity(id, timers().has(id) ? { step: 'typing' } : undefined);
}

/** False if the draft now waits for the user. */
async function send(draft: NoteDraft): Promise<boolean> {
  const { id, text, baseVersion } = draft;
  const note = storedNote(text);
  const unanswered = [...new Set([...draft.unanswered, note])].slice(-UNANSWERED_KEPT);
  setActivity(id, { step: 'sending' });
  await keepDraft(draft, { unanswered, failure: undefined });
  try {
    const save = api.call('PATCH /transactions/:id/note', { params: { id }, body: { note, baseVersion } });
    accept(draft, await writeRow(id, save, (row) => row));
    return true;
  } catch (error) {
    if (!hasCode(error, 'note_conflict')) {
      await keepDraft(draft, { failure: failureOf(error) });
      return false;
    }
    const theirs = { note: error.body.note, noteVersion: error.body.noteVersion } as CurrentNote;
    await catchUp();
    if (unanswered.includes(theirs.note)) {
      accept(draft, theirs);
      return true;
    }
    await keepDraft(draft, { theirs, unanswered: [], failure: refusalMessage(error.body) });
    return false;
  }
}

/** The bank holds a note from this phone. Whatever was typed since stays a draft, on top of it. */
function accept(sent: NoteDraft, current: CurrentNote): void {
  const { id } = sent;
  const latest = findNoteDraft(id);
  if (!latest) return;
  if (storedNote(latest.text) !== current.note) {
    void keepDraft(latest, { baseVersion: current.noteVersion, unanswered: [] });
    return;
  }
  cancelSave(id);
  savedNotes().setState({ [id]: { text: latest.text, noteVersion: current.noteVersion } });
  void dropDraft(latest);
}
