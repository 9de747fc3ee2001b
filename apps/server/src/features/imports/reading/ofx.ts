import { isCashType, type AccountType } from '@bank/contract/accounts';
import { magnitude, negate, type Cents } from '@bank/contract/money';
import { decimalMarkOf, readAmount, type DecimalMark } from '../../../core/reading/amounts';
import { readDay } from '../../../core/reading/days';
import { BadLine } from '../../../core/reading/text';
import { inTurns } from '../in-turns';
import { cleanText, describe, joined } from './descriptions';
import { visitOfx } from './ofx-elements';
import { notAStatement, quoted, requireDollars, requireWithinLimit, unreadable } from './refusals';
import { oldestFirst } from './running-balance';
import { meaningOf, settleSigns } from './signs';
import { chooseAccount, last4Of, masked, typeNamedIn } from './source-account';
import { emptyStatement, FIRST_ROWS, type Context, type Statement, type WrittenRow } from './statement';

const LAYOUT = 'ofx';
/** The standard cuts a name here, and banks go on with it in the memo. */
const LONGEST_NAME = 32;

/** An aggregate's values by tag. The first of each wins, so a transfer's other account never passes for its own. */
interface Aggregate {
  line: number;
  values: Partial<Record<string, string>>;
}

interface AccountPart extends Aggregate {
  isCard: boolean;
  hasInvestments: boolean;
  entries: Aggregate[];
  pending: number;
  balance?: Aggregate;
}

async function readParts(text: string) {
  const file: Aggregate = { line: 1, values: {} };
  const parts: AccountPart[] = [];
  let failure: Aggregate | undefined;
  let current = file;
  let aggregates = 0;
  await visitOfx(text, {
    open(name, line) {
      const part = parts.at(-1);
      if (/^(CC|INV|LOAN)?STMTRS$/.test(name)) {
        const isCard = name === 'CCSTMTRS';
        const opened = { line: line(), values: {}, isCard, hasInvestments: false, entries: [], pending: 0 };
        parts.push(opened);
        requireWithinLimit(parts.length);
        current = opened;
      }
      if (/^((LOAN)?STMTTRNP?|LEDGERBAL|AVAILBAL|ORIGCURRENCY|STATUS)$/.test(name))
        current = { line: line(), values: {} };
      if (!part) return;
      if (name === 'LEDGERBAL') part.balance = current;
      if (name === 'STMTTRNP') part.pending += 1;
      if (name === 'SECID') part.hasInvestments = true;
      if (name.endsWith('STMTTRN')) {
        part.entries.push(current);
        aggregates += 1;
        requireWithinLimit(aggregates);
      }
    },
    value(name, value) {
      current.values[name] ??= value;
      if (name === 'SEVERITY' && value === 'ERROR') failure ??= current;
    },
    close(name) {
      if (/^((LOAN)?STMTTRNP?|LEDGERBAL|AVAILBAL|STATUS)$/.test(name)) current = parts.at(-1) ?? file;
    },
  });
  if (parts.length > 0) return { parts, institutionName: file.values.ORG };
  if (!failure) throw notAStatement('This OFX file holds no statement');
  const reason = failure.values.MESSAGE ?? `code ${failure.values.CODE}`;
  throw notAStatement(`This file is an error message from the other bank: ${quoted(reason)}`);
}

/** The day as written: banks give a posting day some hour and zone that mean nothing. */
function dayIn({ line, values }: Aggregate, tag: string) {
  const written = values[tag] ?? '';
  const day = readDay(/^\d{8}/.exec(written)?.[0] ?? written, 'mdy');
  if (day) return day;
  throw new BadLine(line, written ? `${quoted(written)} is not a date` : 'the date is missing');
}

function amountIn({ line, values }: Aggregate, tag: string, mark: DecimalMark): Cents {
  const written = values[tag] ?? '';
  const read = readAmount(written, mark);
  if (read) return read.amount;
  throw new BadLine(line, written ? `${quoted(written)} is not an amount` : 'the amount is missing');
}

function readEntry(entry: Aggregate, type: AccountType | undefined, mark: DecimalMark): WrittenRow {
  const { NAME = '', MEMO = '', TRNTYPE = '', CHECKNUM, FITID, CURSYM } = entry.values;
  requireDollars(CURSYM);
  const name = NAME.length === LONGEST_NAME && MEMO ? joined(NAME, MEMO) : NAME;
  return {
    line: entry.line,
    day: dayIn(entry, 'DTPOSTED'),
    amount: amountIn(entry, 'TRNAMT', mark),
    description: describe(entry.line, [name, MEMO], { kind: TRNTYPE, checkNumber: CHECKNUM }),
    ...meaningOf(TRNTYPE, type),
    sourceId: FITID && cleanText(FITID.slice(0, 255)),
  };
}

/** The standard writes money out with a minus. A few banks write debits as positive, with or without credits as negative. */
function hasStandardSigns(rows: WrittenRow[]): boolean {
  const goingOut = rows.filter((row) => (row.direction ?? row.leaning) === -1);
  const positive = goingOut.filter((row) => row.amount > 0);
  return positive.length * 2 <= goingOut.length || positive.every((row) => !row.direction);
}

const typeOf = (part: AccountPart): AccountType | undefined =>
  part.isCard ? 'credit' : typeNamedIn(part.values.ACCTTYPE ?? '');

export async function readOfx(text: string, { accountType, choicesFor }: Context): Promise<Statement> {
  if (/<\/STMTTRN>/i.test(text) && !/<\/OFX>/i.test(text))
    throw unreadable('This file stops before its end. Download it again');
  const { parts, institutionName } = await readParts(text);
  const idOf = (part: AccountPart) => part.values.ACCTID ?? '';
  const accounts = new Map(parts.map((part) => [idOf(part), typeOf(part)]));
  const choices = await choicesFor(LAYOUT);
  const id = chooseAccount(accounts, choices.sourceAccount);
  if (typeof id !== 'string') return emptyStatement(LAYOUT, id);

  const type = accounts.get(id) ?? accountType;
  const statement = emptyStatement(LAYOUT);
  const rows: WrittenRow[] = [];
  for (const part of parts.filter((part) => idOf(part) === id)) {
    if (part.hasInvestments)
      throw unreadable('This is an investment account. Only bank, card and loan accounts can be imported');
    requireDollars(part.values.CURDEF);
    const amounts = part.entries.map(({ values }) => values.TRNAMT ?? '');
    const mark = decimalMarkOf([...amounts, part.balance?.values.BALAMT ?? '']);
    await inTurns(part.entries, (entry) => rows.push(readEntry(entry, type, mark)));
    statement.leftOut.pending += part.pending;
    if (part.balance?.values.BALAMT && part.balance.values.DTASOF)
      statement.balance = {
        day: dayIn(part.balance, 'DTASOF'),
        amount: amountIn(part.balance, 'BALAMT', mark),
      };
  }
  const moving = rows.filter((row) => row.amount !== 0);
  statement.leftOut.zero = rows.length - moving.length;
  const ordered = oldestFirst(moving);
  if (!hasStandardSigns(ordered)) {
    const { purchasesArePositive, questions } = settleSigns(ordered, type, choices.purchasesArePositive);
    Object.assign(statement, { questions, choices: { purchasesArePositive } });
    // Such a bank writes what is owed as positive too.
    if (statement.balance && type && !isCashType(type))
      statement.balance.amount = negate(magnitude(statement.balance.amount));
  }
  if (accounts.size > 1) statement.choices.sourceAccount = masked(id);
  return {
    ...statement,
    rows: ordered,
    firstRows: moving.slice(0, FIRST_ROWS),
    account: {
      // Some banks give a code, such as B1.
      institutionName:
        institutionName && /\p{L}{3}/u.test(institutionName)
          ? cleanText(institutionName.slice(0, 60))
          : undefined,
      type: accounts.get(id),
      last4: last4Of(id),
    },
  };
}
