/** In lower case and without accents. Initials are one word, however they are spaced. */
const wordsOf = (text: string): string[] =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/www\.|\.com\b|(apple|google) ?pay\b/g, ' ')
    .replace(/[\u0300-\u036f'’.]/g, '')
    .replace(/(?<=[a-z]0?)0(?=0?[a-z])/g, 'o')
    .replace(/(?<=\b[a-z]) (?=[a-z]\b)/g, '')
    .match(/\p{L}+/gu) ?? [];

const HEAD_LINES = 8;
const HEAD_LINE_LETTERS = 40;
/** A merchant names itself within this many lines of the top or the bottom. */
const EDGE_LINES = 30;
/** An item or a sum. Its words, as in Total Wine, do not name the seller. */
const PRICED = /\d[.,]\d\d\W{0,2}\w{0,3}$/;
const SAYS_NOTHING = /^(the|and|of|inc|llc|ltd|co|corp|com|to|at|welcome)$/;
const BANKS_WORD = /^(pos|visa|mastercard|mc|debit|credit|card|checkcard|contactless|purchase|payment|x+)$/;
const SHORTEST_MISREAD_WORD = 5;
const SHORTEST_MISREAD_NAME = 7;
/** This many letters make a name, whatever became of its spaces and its end. */
const TELLING_LETTERS = 14;

/** A pattern for the word with any one letter wrong, lost or doubled, or one in each half of a long one. */
function misread(word: string): string {
  const half = word.length >> 1;
  if (half > SHORTEST_MISREAD_WORD) return misread(word.slice(0, half)) + misread(word.slice(half));
  const gap = `.{${word.length > SHORTEST_MISREAD_WORD ? 0 : 1},2}`;
  return `(?:${[...word].map((_, at) => word.slice(0, at) + gap + word.slice(at + 1)).join('|')})`;
}

/** Banks drop vowels, as in AMZN. Only a consonant follows a gap, so that no text makes the search slow. */
const spelledOut = (word: string) => word.replace(/(?<=.)[^aeiou]/gu, '[aeiou]{0,2}$&');

const telling = (words: string[]) => words.filter((word) => !SAYS_NOTHING.test(word));
const shortened = (name: string) => name.slice(0, TELLING_LETTERS);

/** `begun`: only the first word is there. `nameless`: the bank's description names nobody. */
export type Naming = 'named' | 'begun' | 'nameless' | 'other';

/** Tells whether a receipt names a merchant. Two words decide, since banks cut a name short and add the town. */
export function nameFinder(allLines: string[]): (merchant: string) => Naming {
  const lines = allLines
    .filter((_, index) => index < EDGE_LINES || index >= allLines.length - EDGE_LINES)
    .map((line, index) => (index > 0 && PRICED.test(line) ? [] : wordsOf(line)));
  const printed = lines.flat();
  // Reading often loses the spaces.
  const letters = `${printed.join('')} ${telling(printed).join('')}`;
  // Any word is one letter from something in the small print, so near misses count only at the head.
  const head = lines
    .slice(0, HEAD_LINES)
    .map((line) => telling(line).join('').slice(0, HEAD_LINE_LETTERS))
    .join('\n');
  const startsLine = (pattern: string) => new RegExp(`^${pattern}`, 'm').test(head);
  const isPrinted = (word: string) =>
    word.length < SHORTEST_MISREAD_WORD
      ? printed.includes(word) || (word.length > 3 && startsLine(spelledOut(word)))
      : letters.includes(word) || new RegExp(`${misread(word)}|${spelledOut(word)}`).test(head);
  const isRunTogether = (run: string) =>
    letters.includes(run) || (run.length >= SHORTEST_MISREAD_NAME && startsLine(misread(run)));

  return (merchant) => {
    // The pumps of ExxonMobil say Exxon.
    const spaced = merchant.replace(/(?<=[a-z]{4})(?=[A-Z])/g, ' ');
    const name = telling(wordsOf(spaced)).filter((word) => !BANKS_WORD.test(word));
    const [first, second] = name.map(shortened);
    if (!first) return 'nameless';
    if (second && [first + second, name.join('')].map(shortened).some(isRunTogether)) return 'named';
    if (!isPrinted(first)) return 'other';
    if (!second || isPrinted(second) || startsLine(`${spelledOut(first)}$`)) return 'named';
    return first.length >= SHORTEST_MISREAD_WORD && startsLine(spelledOut(first)) ? 'begun' : 'other';
  };
}

const NOT_A_NAME = /receipt|invoice|thank|copy|order|feedback|survey|^page|^date|^ship|^sold/i;

/** The first line that looks like a name, or else a web address. */
export function headingOf(lines: string[]): string | undefined {
  const isWordy = (line: string) => line.replace(/\P{L}/gu, '').length >= Math.max(3, line.length / 2);
  const head = lines.slice(0, HEAD_LINES).map((line) => line.replace(/^\W*welcome ?(to)?\W*/i, ''));
  const name = head.find((line) => isWordy(line) && !NOT_A_NAME.test(line) && !PRICED.test(line));
  return name ?? /[\w-]+\.com\b/i.exec(head.join(' '))?.[0];
}
