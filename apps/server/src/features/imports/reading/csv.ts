import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { AccountType } from '@bank/contract/accounts';
import { BadLine } from '../../../core/reading/text';
import { inTurns } from '../in-turns';
import { columnsQuestion, findColumns } from './csv-columns';
import { settleDateOrder } from './csv-days';
import { rowReader } from './csv-rows';
import { isDayLike, readTable, type Table } from './csv-table';
import { currencyIn, notAStatement, quoted, requireDollars, requireWithinLimit } from './refusals';
import { addFees, closingBalance, lastWithoutBalance, oldestFirst, stillPending } from './running-balance';
import { settleSigns } from './signs';
import { chooseAccount, last4Of, masked, typeNamedIn } from './source-account';
import { emptyStatement, FIRST_ROWS, type Context, type Statement, type WrittenRow } from './statement';

const CARD_PAYMENT = /(payment|pymt)\W{1,5}thank|^directpay /i;

/** What follows a label such as `Account Number :` above the header. */
const titled = ({ titles }: Table, label: RegExp): string =>
  titles.map((title) => label.exec(title.slice(0, 200))?.[1]).find(Boolean) ?? '';

function typeShownIn(table: Table, account: string): AccountType | undefined {
  const named = typeNamedIn(
    [account, titled(table, /account (?:name|type)\W+(.*)/i), ...table.headings].join(),
  );
  const paysCard = table.sample.some((cells) => cells.some((cell) => CARD_PAYMENT.test(cell)));
  return named ?? (paysCard ? 'credit' : undefined);
}

/** A row without an amount is a remark only if the balance stands still. */
function requireAmounts(all: WrittenRow[]): void {
  const rows = all.filter(({ balance }) => balance !== undefined);
  const lost = rows.find(({ amount, balance }, at) => {
    const neighbors = [rows[at - 1]?.balance, rows[at + 1]?.balance];
    return amount === 0 && at > 0 && !neighbors.includes(balance);
  });
  if (lost) throw new BadLine(lost.line, `${quoted(lost.description)} changes the balance but has no amount`);
}

export async function readCsv(bytes: Buffer, context: Context): Promise<Statement> {
  const table = await readTable(bytes);
  const { layout, headings } = table;
  if (table.records.length === 0) throw notAStatement('This file has a header and no transactions');
  const choices = await context.choicesFor(layout);
  const columns = findColumns(table, choices.columns, context.accountType);
  if (!columns) return emptyStatement(layout, columnsQuestion(table));
  requireDollars(titled(table, /currency\W+(\w{3})\b/i));
  requireDollars(currencyIn(headings[columns.amount ?? columns.debit ?? -1] ?? ''));

  const accountOf = (cells: string[]) =>
    columns.account === undefined ? '' : (cells[columns.account] ?? '');
  const accounts = new Map<string, undefined>();
  await inTurns(table.records, ({ cells }) => {
    const id = accountOf(cells);
    if (id && !accounts.has(id) && isDayLike(cells[columns.date] ?? '')) accounts.set(id, undefined);
  });
  const id = chooseAccount(accounts, choices.sourceAccount);
  if (typeof id !== 'string') return emptyStatement(layout, id);
  const records = table.records.filter(
    ({ cells }) => accountOf(cells) === id || !accounts.has(accountOf(cells)),
  );

  const typeShown = typeShownIn(table, id);
  const type = context.accountType ?? typeShown;
  const days = await settleDateOrder(table.records, columns, choices.dateOrder);
  const readRow = rowReader(table, columns, days.dateOrder ?? 'mdy', type);
  const leftOut = { ...emptyStatement(layout).leftOut, titles: table.titles.length, blank: table.blankLines };
  const written: WrittenRow[] = [];
  await inTurns(records, (record) => {
    const row = readRow(record);
    if (typeof row === 'string') leftOut[row] += 1;
    else written.push(row);
  });
  requireWithinLimit(written.length);
  if (written.length + leftOut.pending === 0) throw notAStatement('This file holds no transactions');

  const ordered = oldestFirst(written);
  const withAmount = ordered.filter((row) => row.amount !== 0);
  await letOthersRun();
  const signs =
    columns.amount === undefined ? undefined : settleSigns(withAmount, type, choices.purchasesArePositive);
  const purchasesArePositive = signs?.purchasesArePositive;
  await letOthersRun();
  addFees(ordered);
  requireAmounts(ordered);
  const moving = ordered.filter((row) => row.amount !== 0);
  const unposted = new Set(
    stillPending(moving).concat(columns.statuses.length > 0 ? [] : lastWithoutBalance(moving)),
  );
  await letOthersRun();
  const rows = moving.filter((row) => !unposted.has(row));
  leftOut.zero += ordered.length - moving.length;
  leftOut.pending += unposted.size;
  const fileType = typeShown ?? (purchasesArePositive ? 'credit' : undefined);
  return {
    layout,
    rows,
    firstRows: written.filter((row) => row.amount !== 0 && !unposted.has(row)).slice(0, FIRST_ROWS),
    leftOut,
    balance: closingBalance(rows, type ?? fileType),
    account: {
      type: fileType,
      last4: last4Of(id || titled(table, /account (?:number|no|#)\W*(.*)/i)),
    },
    questions: [...days.questions, ...(signs?.questions ?? [])],
    choices: {
      columns: choices.columns,
      dateOrder: days.dateOrder,
      purchasesArePositive,
      sourceAccount: accounts.size > 1 ? masked(id) : undefined,
    },
  };
}
