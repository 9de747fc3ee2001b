import { filledWidth, isAmountLike, type Table } from './csv-table';

const isWords = (cell = '') => /\p{L}/u.test(cell) && !isAmountLike(cell);

/** Such as 1,041.20 without quotes. */
const SPLIT_AMOUNT = /(^|,)[-+($ ]*\d{1,3},\d{3}\b/;

/**
 * Some banks leave the quotes off a description that holds a comma. Makes the function that joins such a description
 * again, where that alone puts a row's cells under the columns that they fit. Any other row stays as it is.
 */
export function descriptionJoiner({ sample }: Table, at: number | undefined, widest: number) {
  const lengths = sample.map((cells) => cells.length).sort((a, b) => a - b);
  const usualLength = Math.max(widest, lengths[(lengths.length - 1) >> 1] ?? 0);
  const surplusOf = (cells: string[]) => Math.max(cells.length - usualLength, filledWidth(cells) - widest);
  const regular = sample.filter((cells) => surplusOf(cells) <= 0);
  const columns = Array.from({ length: widest }, (_, column) => ({
    hasWords: column === at || regular.some((cells) => isWords(cells[column])),
    hasNumbers: regular.some((cells) => isAmountLike(cells[column] ?? '')),
  }));
  const fits = (cells: string[]) =>
    filledWidth(cells) <= widest &&
    columns.every(({ hasWords, hasNumbers }, column) =>
      isAmountLike(cells[column] ?? '') ? hasNumbers || !hasWords : hasWords || !isWords(cells[column]),
    );

  return (cells: string[]): string[] => {
    const surplus = cells.length > widest ? surplusOf(cells) : 0;
    if (surplus <= 0 || at === undefined || fits(cells) || SPLIT_AMOUNT.test(cells.join())) return cells;
    const pieces = cells.slice(at, at + surplus + 1);
    const joined = cells.toSpliced(at, pieces.length, pieces.join(', '));
    return pieces.every(isWords) && fits(joined) ? joined : cells;
  };
}
