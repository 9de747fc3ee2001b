const plain = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’.]/g, '')
    .replace(/(?<=[a-z]0?)0(?=0?[a-z])/g, 'o');
const wordsOf = (text: string) => plain(text).match(/\p{L}+/gu) ?? [];

export const HEAD_LINES = 8;
const SAYS_NOTHING = new Set(['the', 'and', 'of', 'inc', 'llc', 'ltd', 'co', 'corp', 'com', 'www']);
/** A bank's description goes on with the town and the branch, which say little. */
const NAME_WORDS = 3;
const SHORTEST_MISREAD_WORD = 5;
/** A shorter word is one letter from something on any receipt, so its near misses count only at the head. */
const SHORTEST_RARE_WORD = 7;
/** A name this long is still itself with one letter wrong, even in a short word. */
const SHORTEST_MISREAD_NAME = 10;
const MISREAD_NAME_SHARE = 0.9;

/** The word with any one letter wrong, lost or doubled. */
const misread = (word: string) =>
  new RegExp(
    [...word]
      .map((_, at) => `${word.slice(0, at)}.{${word.length > 5 ? 0 : 1},2}${word.slice(at + 1)}`)
      .join('|'),
  );

/** Banks drop vowels, as in AMZN. */
const spelledOut = (word: string) => new RegExp([...word].join('[aeiou]{0,2}'));

/** Tells how much of a merchant's name stands in these lines, from 0 to 1. Each word counts twice the next. */
export function nameFinder(lines: string[]): (merchant: string) => number {
  const printed = lines.flatMap(wordsOf);
  const words = new Set(printed);
  // Reading often loses the spaces.
  const letters = printed.join('');
  const head = lines.slice(0, HEAD_LINES).flatMap(wordsOf).join('');
  const isPrinted = (word: string, index: number, name: string[]) => {
    if (word.length >= SHORTEST_MISREAD_WORD) {
      const place = word.length >= SHORTEST_RARE_WORD ? letters : head;
      return letters.includes(word) || misread(word).test(place) || spelledOut(word).test(place);
    }
    if (
      word.length === SHORTEST_MISREAD_WORD - 1 &&
      printed.some((one) => one.search(spelledOut(word)) === 0)
    )
      return true;
    const pairs = [name.slice(index, index + 2), name.slice(index - 1, index + 1)].filter(
      (pair) => pair.length === 2,
    );
    return words.has(word) || pairs.some((pair) => letters.includes(pair.join('')));
  };
  const weight = (word: string, index: number) => Math.min(word.length, 6) / 2 ** index;

  return (merchant) => {
    const name = wordsOf(merchant.replace(/\.(?=com\b)/i, ' '))
      .filter((word) => !SAYS_NOTHING.has(word))
      .slice(0, NAME_WORDS);
    let [found, all] = [0, 0];
    for (const [index, word] of name.entries()) {
      all += weight(word, index);
      if (isPrinted(word, index, name)) found += weight(word, index);
    }
    const whole = name.join('');
    if (whole.length < 2) return 0;
    const isMisread = found > 0 && whole.length >= SHORTEST_MISREAD_NAME && misread(whole).test(letters);
    return Math.max(found / all, isMisread ? MISREAD_NAME_SHARE : 0);
  };
}

const NOT_A_NAME = /receipt|invoice|thank|copy|order|^page|^date/i;

/** The first line that looks like a name. */
export function headingOf(lines: string[]): string | undefined {
  const isWordy = (line: string) => line.replace(/\P{L}/gu, '').length >= Math.max(3, line.length / 2);
  return lines
    .map((line) => line.replace(/^\W*welcome ?(to)?\W*/i, ''))
    .find((line) => isWordy(line) && !NOT_A_NAME.test(line));
}
