import { buffer } from 'node:stream/consumers';
import { addDays, type Day } from '@bank/contract/days';
import { formatMoney, sum, type Cents } from '@bank/contract/money';
import { monthAfter } from '@bank/contract/statements';
import { tidy } from '@bank/contract/text';
import PDFDocument from 'pdfkit';
import type { StatementContent } from './content';
import { FONTS } from './fonts';

type Pdf = PDFKit.PDFDocument;

const MARGIN = 44;
const RIGHT = 612 - MARGIN;
const FOOT = 64;
const ROW_GAP = 5;
const TEXT_SIZE = 10.5;
const INK = { main: '#1A1A1A', second: '#5C5C5C', brand: '#B2500D', rule: '#E0E0E0', tint: '#FDECE0' };

/** The right edges of the two figures, and the box that the description wraps in. */
const COLUMNS = { description: { x: 128, width: 240 }, amount: 468, balance: RIGHT };
const FIGURE_WIDTH = 94;

function dayFormat(options: Intl.DateTimeFormatOptions) {
  const format = new Intl.DateTimeFormat('en-US', { ...options, timeZone: 'UTC' });
  return (day: Day) => format.format(new Date(day));
}
const formatDay = dayFormat({ dateStyle: 'medium' });
const formatMonth = dayFormat({ month: 'long', year: 'numeric' });

const pen = (pdf: Pdf, font: keyof typeof FONTS, size = TEXT_SIZE, ink = INK.main) =>
  pdf.font(font).fontSize(size).fillColor(ink);

/** One line that ends at `right`. It shrinks to fit, because a figure must never wrap or be cut. */
function figure(pdf: Pdf, text: string, right: number, y: number): void {
  const width = pdf.widthOfString(text);
  const scale = Math.min(1, FIGURE_WIDTH / width);
  pdf.fontSize(TEXT_SIZE * scale).text(text, right - width * scale, y, { lineBreak: false });
  pdf.fontSize(TEXT_SIZE);
}

function drawHeading(pdf: Pdf, content: StatementContent): void {
  const { bankName, periodMonth, nickname, type, last4, displayName, mailingAddress } = content;
  const lastDay = addDays(monthAfter(periodMonth), -1);
  pen(pdf, 'bold', 22, INK.brand).text(bankName).moveDown(0.4);
  pen(pdf, 'bold', 15)
    .text(`Statement for ${formatMonth(periodMonth)}`)
    .moveDown(0.3);
  pen(pdf, 'regular', TEXT_SIZE, INK.second)
    .text(`${tidy(nickname)}, ${type} account ending in ${last4}`)
    .text(`${formatDay(periodMonth)} to ${formatDay(lastDay)}`)
    .moveDown();
  pen(pdf, 'bold').text(displayName);
  pen(pdf, 'regular').text(mailingAddress).moveDown();
}

function drawSummary(pdf: Pdf, { openingBalance, closingBalance, rows }: StatementContent): void {
  const amounts = rows.map(({ amount }) => amount);
  const lines: [string, Cents][] = [
    ['Opening balance', openingBalance],
    ['Money in', sum(amounts.filter((amount) => amount > 0))],
    ['Money out', sum(amounts.filter((amount) => amount < 0))],
    ['Closing balance', closingBalance],
  ];
  const [top, padding, lineHeight] = [pdf.y, 14, 19];
  const height = lines.length * lineHeight + padding * 1.5;
  pdf.roundedRect(MARGIN, top, RIGHT - MARGIN, height, 8).fill(INK.tint);
  lines.forEach(([label, amount], index) => {
    const y = top + padding + index * lineHeight;
    pen(pdf, index === lines.length - 1 ? 'bold' : 'regular').text(label, MARGIN + padding, y);
    figure(pdf, formatMoney(amount), RIGHT - padding, y);
  });
  pdf.y = top + height + 8;
  if (openingBalance < 0 || closingBalance < 0)
    pen(pdf, 'regular', 9, INK.second).text('A negative balance is money that you owe.', MARGIN);
  pdf.y += 14;
}

function drawLine(pdf: Pdf, [date, description, amount, balance]: [string, string, string, string]): void {
  const { y } = pdf;
  pdf.text(date, MARGIN, y, { lineBreak: false });
  figure(pdf, amount, COLUMNS.amount, y);
  figure(pdf, balance, COLUMNS.balance, y);
  // Last, since a long one flows on to the next page.
  pdf.text(description || ' ', COLUMNS.description.x, y, { width: COLUMNS.description.width });
  const foot = pdf.y + ROW_GAP;
  pdf.moveTo(MARGIN, foot).lineTo(RIGHT, foot).lineWidth(0.5).stroke(INK.rule);
  pdf.y = foot + ROW_GAP;
}

function drawRows(pdf: Pdf, { openingBalance, rows }: StatementContent): void {
  const drawTitles = () => {
    drawLine(pen(pdf, 'bold'), ['Date', 'Description', 'Amount', 'Balance']);
    pen(pdf, 'regular');
  };
  drawTitles();
  if (rows.length === 0) pdf.text('No transactions were posted in this period.', MARGIN);
  let balance = openingBalance;
  for (const { postedAt, amount, ...row } of rows) {
    const description = tidy(row.description);
    const height = pdf.heightOfString(description, { width: COLUMNS.description.width });
    if (pdf.y + height + ROW_GAP > pdf.page.height - FOOT) {
      pdf.addPage();
      drawTitles();
    }
    balance = sum([balance, amount]);
    drawLine(pdf, [
      formatDay(postedAt),
      description,
      formatMoney(amount, { signed: true }),
      formatMoney(balance),
    ]);
  }
}

function drawFooters(pdf: Pdf, title: string): void {
  const { count } = pdf.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    pdf.switchToPage(page);
    const y = pdf.page.height - MARGIN;
    pen(pdf, 'regular', 9, INK.second).text(`${title}  ·  Page ${page + 1} of ${count}`, MARGIN, y, {
      lineBreak: false,
    });
  }
}

export function drawStatement(content: StatementContent): Promise<Buffer> {
  const title = `${content.bankName} statement, ${formatMonth(content.periodMonth)}, account ending in ${content.last4}`;
  const pdf = new PDFDocument({
    size: 'LETTER',
    margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: FOOT },
    bufferPages: true,
    lang: 'en-US',
    info: { Title: title, Author: content.bankName },
  });
  for (const [name, font] of Object.entries(FONTS)) pdf.registerFont(name, font);
  drawHeading(pdf, content);
  drawSummary(pdf, content);
  drawRows(pdf, content);
  drawFooters(pdf, title);
  pdf.end();
  return buffer(pdf);
}
