import { addDays, type Day } from '@bank/contract/days';
import { formatMoney, sum, type Cents } from '@bank/contract/money';
import { monthAfter } from '@bank/contract/statements';
import { tidy } from '@bank/contract/text';
import type { StatementContent } from './content';
import { isPlain } from './faces';
import { lineHeight, PAGE, Sheets, type Pen } from './sheets';
import type { Line } from './typeset';

const LEFT = PAGE.margin;
const RIGHT = PAGE.width - PAGE.margin;
const ROW_GAP = 4.5;
const INK = { main: '#1A1A1A', second: '#5C5C5C', brand: '#B2500D', rule: '#E0E0E0', tint: '#FDECE0' };

const TEXT: Pen = { weight: 'regular', size: 10.5, ink: INK.main };
const BOLD: Pen = { ...TEXT, weight: 'bold' };
const QUIET: Pen = { ...TEXT, ink: INK.second };
const SMALL: Pen = { ...QUIET, size: 9 };

/** The right edges of the two figures, and the box that the description wraps in. */
const COLUMNS = { description: { x: 128, width: 240 }, amount: 468, balance: RIGHT };
const FIGURE_WIDTH = 94;

function dayFormat(options: Intl.DateTimeFormatOptions) {
  const format = new Intl.DateTimeFormat('en-US', { ...options, timeZone: 'UTC' });
  return (day: Day) => format.format(new Date(day));
}
const formatDay = dayFormat({ dateStyle: 'medium' });
const formatMonth = dayFormat({ month: 'long', year: 'numeric' });

function write(sheets: Sheets, text: string, pen: Pen, gapAfter = 0): void {
  sheets.flow(sheets.wrap(tidy(text), pen, RIGHT - LEFT), pen, LEFT);
  sheets.y += gapAfter;
}

/** Our own short text, on the line that `sheets` is at. */
const label = (sheets: Sheets, text: string, pen: Pen, x: number) =>
  sheets.place(sheets.wrap(text, pen, Infinity).flat(), pen, x);

function addHeading(sheets: Sheets, content: StatementContent): void {
  const { bankName, periodMonth, nickname, type, last4, displayName, mailingAddress } = content;
  const lastDay = addDays(monthAfter(periodMonth), -1);
  write(sheets, bankName, { ...BOLD, size: 22, ink: INK.brand }, 8);
  write(sheets, `Statement for ${formatMonth(periodMonth)}`, { ...BOLD, size: 15 }, 4);
  write(sheets, `${isolated(nickname)}, ${type} account ending in ${last4}`, QUIET);
  write(sheets, `${formatDay(periodMonth)} to ${formatDay(lastDay)}`, QUIET, 12);
  write(sheets, displayName, BOLD);
  for (const line of mailingAddress.split('\n')) write(sheets, line, TEXT);
  sheets.y += 12;
}

/** Keeps a right-to-left name from turning round the sentence that it is in. */
const isolated = (name: string) => (isPlain(name) ? name : `\u2068${tidy(name)}\u2069`);

function addSummary(sheets: Sheets, { openingBalance, closingBalance, rows }: StatementContent): void {
  const amounts = rows.map(({ amount }) => amount);
  const lines: [string, Cents, Pen][] = [
    ['Opening balance', openingBalance, TEXT],
    ['Money in', sum(amounts.filter((amount) => amount > 0)), TEXT],
    ['Money out', sum(amounts.filter((amount) => amount < 0)), TEXT],
    ['Closing balance', closingBalance, BOLD],
  ];
  const [padding, spacing] = [14, 19];
  const height = lines.length * spacing + padding * 1.5;
  sheets.makeRoom(height);
  const top = sheets.y;
  sheets.add((pdf) => pdf.roundedRect(LEFT, top, RIGHT - LEFT, height, 8).fill(INK.tint));
  sheets.y += padding;
  for (const [name, amount, pen] of lines) {
    label(sheets, name, pen, LEFT + padding);
    sheets.figure(formatMoney(amount), pen, RIGHT - padding, FIGURE_WIDTH);
    sheets.y += spacing;
  }
  sheets.y = top + height + 8;
  if (openingBalance < 0 || closingBalance < 0)
    write(sheets, 'A negative balance is money that you owe.', SMALL);
  sheets.y += 14;
}

function addRow(
  sheets: Sheets,
  pen: Pen,
  date: string,
  description: Line[],
  amount: string,
  balance: string,
): void {
  label(sheets, date, pen, LEFT);
  sheets.figure(amount, pen, COLUMNS.amount, FIGURE_WIDTH);
  sheets.figure(balance, pen, COLUMNS.balance, FIGURE_WIDTH);
  // Last, since a long one flows on to the next page.
  sheets.flow(description, pen, COLUMNS.description.x);
  const foot = sheets.y + ROW_GAP;
  sheets.add((pdf) => pdf.moveTo(LEFT, foot).lineTo(RIGHT, foot).lineWidth(0.5).stroke(INK.rule));
  sheets.y = foot + ROW_GAP;
}

function addRows(sheets: Sheets, { openingBalance, rows }: StatementContent): void {
  const describe = (text: string, pen: Pen) => sheets.wrap(tidy(text), pen, COLUMNS.description.width);
  const addTitles = () => addRow(sheets, BOLD, 'Date', describe('Description', BOLD), 'Amount', 'Balance');
  sheets.makeRoom(lineHeight(BOLD));
  addTitles();
  if (rows.length === 0) write(sheets, 'No transactions were posted in this period.', TEXT);
  let balance = openingBalance;
  for (const { postedAt, amount, description } of rows) {
    const lines = describe(description, TEXT);
    if (sheets.makeRoom(lines.length * lineHeight(TEXT) + ROW_GAP)) addTitles();
    balance = sum([balance, amount]);
    addRow(
      sheets,
      TEXT,
      formatDay(postedAt),
      lines,
      formatMoney(amount, { signed: true }),
      formatMoney(balance),
    );
  }
}

/** Says why the month's figures differ from the same month's in the app. */
function addCarryOvers(sheets: Sheets, { periodMonth, rows, stillPending }: StatementContent): void {
  const tally = (amounts: Cents[]) =>
    `${amounts.length} ${amounts.length === 1 ? 'transaction' : 'transactions'}, ${formatMoney(sum(amounts), { signed: true })}.`;
  const late = rows.filter(({ postedAt }) => postedAt < periodMonth).map(({ amount }) => amount);
  sheets.y += 8;
  if (late.length > 0)
    write(
      sheets,
      `Dated before this period, and posted too late for that statement: ${tally(late)}`,
      SMALL,
      2,
    );
  if (stillPending.length > 0)
    write(
      sheets,
      `Still pending, and left for the first statement after posting: ${tally(stillPending)}`,
      SMALL,
    );
}

export function drawStatement(content: StatementContent): Promise<Buffer> {
  const about = `statement, ${formatMonth(content.periodMonth)}, account ending in ${content.last4}`;
  const sheets = new Sheets({ Title: `${content.bankName} ${about}`, Author: content.bankName });
  addHeading(sheets, content);
  addSummary(sheets, content);
  addRows(sheets, content);
  addCarryOvers(sheets, content);
  return sheets.finish(`${isolated(content.bankName)} ${about}`, SMALL);
}
