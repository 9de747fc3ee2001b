import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

const money = (cents) => (cents / 100).toLocaleString('en-US', { minimumFractionDigits: 2 });
const priced = (label, cents, sign = '') => label + `${sign}${money(cents)}`.padStart(32 - label.length);
const written = (day, options) => new Date(day).toLocaleDateString('en-US', { timeZone: 'UTC', ...options });
const SHORT = { year: '2-digit', month: '2-digit', day: '2-digit' };

function sums(total, [first, second], sign = '') {
  const subtotal = Math.round(total / 1.07);
  const price = Math.round(subtotal * 0.6);
  return [
    priced(first, price, sign),
    priced(second, subtotal - price, sign),
    priced('Subtotal', subtotal, sign),
    priced('Sales Tax 7%', total - subtotal, sign),
  ];
}

const suggestedTips = (total) => [
  'Suggested gratuity:',
  ...[18, 20, 22].map((percent) => {
    const tip = Math.round((total * percent) / 100);
    return `${percent}%  $${money(tip)}  Total $${money(total + tip)}`;
  }),
];

/** The lines of receipts as US tills and shops print them. Each takes `{merchant, day, total}`, in cents. */
export const slips = {
  store: ({ merchant, day, total, card = '0000' }) => [
    merchant.toUpperCase(),
    '410 Main St, Dayton OH 45402',
    '(937) 555-0142',
    ...sums(total, ['CORDLESS DRILL', 'WOOD SCREWS']),
    priced('TOTAL', total),
    priced(`VISA ************${card}`, total),
    priced('TOTAL SAVINGS', 350),
    `${written(day, SHORT)} 14:32`,
    `Return by ${written(Date.parse(day) + 30 * 86_400_000, SHORT)}`,
  ],
  grocer: ({ merchant, day, total }) => [
    `Welcome to ${merchant}`,
    ...sums(total, ['BANANAS 2.10 lb', 'WHOLE MILK']),
    priced('**** BALANCE', total),
    priced('US DEBIT', total),
    priced('CHANGE', 0),
    `${written(day, {})} 6:05 PM`,
  ],
  /** The tip is still to be written in. */
  bill: ({ merchant, day, total }) => [
    merchant,
    `Table 12   ${written(day, { ...SHORT, year: 'numeric' })} 7:41 PM`,
    ...sums(total, ['1 Lasagna', '2 House Red']),
    priced('Total', total),
    'Tip: ____________',
    ...suggestedTips(total),
  ],
  tipped: ({ merchant, day, total }) => [
    merchant,
    written(day, { dateStyle: 'medium' }),
    ...sums(Math.round(total / 1.2), ['Cortado', 'Avocado Toast'], '$'),
    priced('Amount', Math.round(total / 1.2), '$'),
    priced('Tip', total - Math.round(total / 1.2), '$'),
    priced('Total', total, '$'),
  ],
  cash: ({ merchant, day, total }) => [
    merchant,
    written(day, SHORT),
    ...sums(total, ['Club Sandwich', 'Iced Tea']),
    priced('Total Due', total),
    priced('Cash Tendered', Math.ceil(total / 2000) * 2000),
    priced('Change Due', Math.ceil(total / 2000) * 2000 - total),
    ...suggestedTips(total),
  ],
  online: ({ merchant, day, total }) => [
    'Thanks for your order',
    `Order placed ${written(day, { dateStyle: 'long' })}`,
    'Order # 112-4410-2290',
    ...sums(total, ['Desk lamp', 'USB cable'], '$'),
    priced('Shipping', 0, '$'),
    'Grand Total',
    `$${money(total)}`,
    `Sold by ${merchant}`,
  ],
};

/** A PDF with these pages, each a list of lines or a picture. */
export function pdfOf(pages, options = {}) {
  const pdf = new PDFDocument({ autoFirstPage: false, ...options });
  for (const page of pages) {
    if (Buffer.isBuffer(page)) pdf.addPage().image(page, { fit: [460, 640] });
    else pdf.addPage().font('Courier').text(page.join('\n'));
  }
  pdf.end();
  return buffer(pdf);
}
