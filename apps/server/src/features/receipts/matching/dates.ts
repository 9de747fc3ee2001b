import { isDay, type Day } from '@bank/contract/days';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

// Reading often loses the spaces, so a date may run straight into a number or the time.
const YEAR = String.raw`(?<year>20\d\d|\d\d)(?!:\d)`;
const DAY = String.raw`(?<day>[0-3]?\d)`;
const MONTH = String.raw`(?<month>[01]?\d)`;
const NAME = String.raw`(?<month>${MONTHS.join('|')})[a-z]{0,6}`;
const MARK = String.raw` ?(?<mark>[-./]) ?`;
const SAME_MARK = String.raw` ?\k<mark> ?`;
const GAP = String.raw`(?:st|nd|rd|th)?[-./,' ]{0,3}`;

/** Month first comes first, as the likelier order. In the last three, the marks are missing or were not read. */
const SPELLINGS = [
  String.raw`(?<year>20\d\d)${MARK}${MONTH}${SAME_MARK}${DAY}`,
  String.raw`(?<!\b20\d?|\b\d)${MONTH}${MARK}${DAY}${SAME_MARK}${YEAR}`,
  String.raw`(?<!\b20\d?|\b\d)${DAY}${MARK}${MONTH}${SAME_MARK}${YEAR}`,
  String.raw`${NAME}${GAP}${DAY}(?=\D|20\d\d)${GAP}${YEAR}`,
  String.raw`${DAY}${GAP}${NAME}${GAP}${YEAR}`,
  String.raw`(?<!\d)(?<month>\d\d)[-./]?(?<day>\d\d)[-./]?(?<year>20[1-3]\d)`,
  String.raw`(?<!\d)(?<day>\d\d)[-./]?(?<month>\d\d)[-./]?(?<year>20[1-3]\d)`,
  String.raw`(?<!\d)(?<year>20[1-3]\d)(?<month>\d\d)(?<day>\d\d)`,
].map((spelling) => new RegExp(spelling, 'g'));

const ABOUT_ANOTHER_DAY =
  /(expir|valid|until|policy|warranty|since|period|next|renew|previous|orig|(return|exchange|redeem)[^\d\n]*(by|before|thr)).*/g;

/** Every day that the purchase may have been on. `03/04/27` gives two. Lines are in lower case. */
export function datesIn(lines: string[]): Day[] {
  const text = lines.join('\n').replace(ABOUT_ANOTHER_DAY, '').replaceAll('0ct', 'oct');
  const days = SPELLINGS.flatMap((spelling) => [...text.matchAll(spelling)]).map(
    ({ groups: { year = '', month = '', day = '' } = {} }) => {
      const monthNumber = String(MONTHS.indexOf(month) + 1 || month);
      return `${year.padStart(4, '20')}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
    },
  );
  return [...new Set(days.filter(isDay))];
}
