import type { AccountType } from '@bank/contract/accounts';
import type { Day } from '@bank/contract/days';
import type { Cents } from '@bank/contract/money';
import type { ImportChoices, ImportPreview, ImportQuestion } from '@bank/contract/wire/imports';

export const FIRST_ROWS = 20;

export interface FileRow {
  day: Day;
  amount: Cents;
  description: string;
  /** The other bank's id for it. Banks reuse these, and change them between downloads. */
  sourceId?: string;
}

/** Money in, or money out. */
export type Direction = 1 | -1;

/** A row before its sign is settled. */
export interface WrittenRow extends FileRow {
  line: number;
  /** What a word beside the amount says. */
  direction?: Direction;
  /** What it suggests, which counts only once the file has shown that it writes no signs. */
  leaning?: Direction;
  /** From a column of its own, with our sign. The amount may or may not include it. */
  fee?: Cents;
  balance?: Cents;
  /** By the file's word, which its running balance can overrule. */
  isPending?: boolean;
}

export interface FileBalance {
  day: Day;
  amount: Cents;
}

/** One account's part of a file. */
export interface Statement {
  /** Equal for files that one bank writes in one way. */
  layout: string;
  /** Oldest first. */
  rows: FileRow[];
  /** The few that come first in the file, in its order. */
  firstRows: FileRow[];
  leftOut: ImportPreview['leftOut'];
  balance?: FileBalance;
  account: { institutionName?: string; type?: AccountType; last4?: string };
  questions: ImportQuestion[];
  /** What was answered or could be seen, to be remembered for this layout. */
  choices: ImportChoices;
}

/** What is known besides the file. */
export interface Context {
  accountType?: AccountType;
  choicesFor: (layout: string) => Promise<ImportChoices>;
}

export const emptyStatement = (layout: string, ...questions: ImportQuestion[]): Statement => ({
  layout,
  rows: [],
  firstRows: [],
  leftOut: { titles: 0, blank: 0, totals: 0, zero: 0, pending: 0 },
  account: {},
  questions,
  choices: {},
});

export const byDay = (a: { day: Day }, b: { day: Day }): number =>
  a.day < b.day ? -1 : a.day > b.day ? 1 : 0;
