import { z } from 'zod';
import { ACCOUNT_TYPES } from '../accounts';
import { MAX_IMPORT_BYTES } from '../imports';
import { day, id, instant, listOf, money, pageQuery, text } from './common';
import type { EndpointTable } from './endpoint';

const position = z.number().int().min(0);

const columns = z
  .object({
    date: position,
    description: position,
    amount: position.optional(),
    debit: position.optional(),
    credit: position.optional(),
  })
  .refine(
    ({ amount, debit, credit }) => amount !== undefined || (debit !== undefined && credit !== undefined),
    'must give amount, or debit and credit',
  )
  .refine((given) => new Set(Object.values(given)).size === Object.keys(given).length, 'must all differ');
export type ChosenColumns = z.output<typeof columns>;

const choices = z.object({
  dateOrder: z.enum(['mdy', 'dmy']).optional(),
  purchasesArePositive: z.boolean().optional(),
  sourceAccount: text.optional(),
  columns: columns.optional(),
});
export type ImportChoices = z.output<typeof choices>;

function parseJson(json: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(json || '{}');
  } catch {
    context.addIssue('must be JSON');
    return z.NEVER;
  }
}

const upload = z.object({
  choices: z
    .string()
    .transform(parseJson)
    .pipe(choices)
    .optional()
    .describe(
      'JSON: dateOrder (mdy or dmy), purchasesArePositive, sourceAccount, and columns ' +
        '{date, description, amount or debit and credit} by position from 0',
    ),
  fileName: text.optional().describe("In place of the part's own name"),
});

const question = z.object({
  choice: choices.keyof().describe('The choice that answers it'),
  message: z.string(),
  options: z.array(z.object({ value: z.union([z.string(), z.boolean(), z.number()]), label: z.string() })),
});
export type ImportQuestion = z.output<typeof question>;

const statedBalance = z.object({ amount: money, asOf: day });

const counts = {
  added: z.number(),
  duplicates: z.number().describe('Rows that the account had already, typed or imported'),
  from: day.nullable(),
  to: day.nullable(),
};

const preview = z.object({
  ...counts,
  questions: z.array(question).describe('While there are any, the rest is provisional'),
  rows: z.array(z.object({ postedAt: day, amount: money, description: z.string(), isNew: z.boolean() })),
  replaced: z.number().describe('Of the duplicates, those that take the place of a typed row'),
  leftOut: z.object({
    titles: z.number(),
    blank: z.number(),
    totals: z.number(),
    zero: z.number(),
    pending: z.number(),
  }),
  balance: statedBalance.nullable().describe('As the file states it'),
  account: z.object({
    institutionName: z.string().nullable(),
    type: z.enum(ACCOUNT_TYPES).nullable(),
    last4: z.string().nullable(),
  }),
  balanceAfter: z.string().nullable().describe('Null for a new account whose file states no balance'),
  takesBalance: z.boolean().describe("Whether the file's balance would replace the one stated"),
  warning: z.string().nullable().describe("Why the file looks like another account's"),
  likelyAccountId: id.nullable().describe('The outside account that the warning names'),
});
export type ImportPreview = z.output<typeof preview>;

const pastImport = z.object({ id, accountId: id, fileName: z.string(), ...counts, createdAt: instant });
export type PastImport = z.output<typeof pastImport>;

const undoEffect = z.object({
  removes: z.number().describe('The rows that undoing it would remove'),
  withUserWork: z.number().describe('Of those, the ones with a tag, a note, a photo or an edit'),
});
export type UndoEffect = z.output<typeof undoEffect>;

const sampleFile = z.object({ name: z.string(), content: z.string() });
export type SampleFile = z.output<typeof sampleFile>;

const statementFile = { files: ['file'], maxFileBytes: MAX_IMPORT_BYTES } as const;

export const importEndpoints = {
  'POST /imports/preview': {
    summary: 'What importing an OFX, QFX or CSV file would do. Writes nothing',
    ...statementFile,
    body: upload.extend({
      accountId: id.optional(),
      accountType: z.enum(ACCOUNT_TYPES).optional().describe('For an account that is yet to be added'),
    }),
    response: preview,
  },
  'POST /accounts/:id/imports': {
    summary: 'Import a file into an outside account, wholly or not at all',
    ...statementFile,
    body: upload,
    response: pastImport,
    creates: { key: 'optional' },
  },
  'GET /accounts/:id/imports': {
    summary: "An account's imports, newest first",
    query: pageQuery,
    response: listOf(pastImport),
  },
  'GET /imports/samples': {
    summary: 'Files to try importing; empty outside the sandbox',
    response: listOf(sampleFile),
  },
  'GET /imports/:id': {
    summary: 'An import, and what undoing it would remove',
    response: pastImport.extend(undoEffect.shape),
  },
  'DELETE /imports/:id': { summary: 'Undo an import' },
} as const satisfies EndpointTable;
