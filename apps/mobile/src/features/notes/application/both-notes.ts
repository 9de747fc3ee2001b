import { diffArrays } from 'diff';

/** Fewer words than this in a row are in both notes by chance. */
const SHARED_RUN = 3;

const wordsOf = (note: string) => `${note.trimEnd()} `.match(/\S+\s*/g) ?? [];

/** Whoever adds words may also end or continue the last sentence. */
const bare = (word: string) => word.replace(/[\s.,;]+$/, '');

/** One note with every word of both, and what they share only once. */
export function bothNotes(theirs: string, mine: string): string {
  const runs = diffArrays(wordsOf(theirs), wordsOf(mine), { comparator: (a, b) => bare(a) === bare(b) });
  const onlyOneAdds = !runs.some(({ added }) => added) || !runs.some(({ removed }) => removed);
  const pieces: string[] = [];
  let apart = { theirs: '', mine: '' };
  const endApart = () => {
    const separator = apart.theirs && apart.mine ? '\n' : '';
    pieces.push((separator ? apart.theirs.trimEnd() : apart.theirs) + separator + apart.mine);
    apart = { theirs: '', mine: '' };
  };
  for (const { value: words, added, removed } of runs) {
    const text = words.join('');
    if (!added && !removed && (onlyOneAdds || words.length >= SHARED_RUN)) {
      endApart();
      pieces.push(text);
      continue;
    }
    if (!added) apart.theirs += text;
    if (!removed) apart.mine += text;
  }
  endApart();
  return pieces.join('').trimEnd();
}
