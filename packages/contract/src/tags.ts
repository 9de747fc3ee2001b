import type { Refusal } from './refusal';
import { foldForSearch } from './search';
import { checkLine, nameKey } from './text';

export const TAG_COLORS = ['orange', 'green', 'blue', 'purple', 'pink', 'teal', 'amber', 'grey'] as const;
export type TagColor = (typeof TAG_COLORS)[number];

const MAX_TAG_LENGTH = 30;
export const MAX_TAG_SUGGESTIONS = 12;

const ONLY_INVISIBLE = /^[\s\u00ad\u200b-\u200f\u2060-\u2064]*$/;

export const checkTagName = (name: string): Refusal | undefined =>
  checkLine(ONLY_INVISIBLE.test(name) ? '' : name, {
    field: 'name',
    label: 'Tag name',
    limit: MAX_TAG_LENGTH,
  });

export const tagExists = (name: string): Refusal => ({
  code: 'tag_exists',
  message: `You already have a tag named “${name}”`,
  field: 'name',
});

export function checkMerge(fromId: string, intoId: string): Refusal | undefined {
  if (fromId !== intoId) return undefined;
  return { code: 'same_tag', message: 'A tag cannot be merged into itself', field: 'intoTagId' };
}

export function tagNamed<Tag extends { name: string }>(tags: readonly Tag[], name: string): Tag | undefined {
  const key = nameKey(name);
  return tags.find((tag) => nameKey(tag.name) === key);
}

/** The order in which the bank lists tags. */
export function byTagName(a: { name: string }, b: { name: string }): number {
  const [first = '', second = ''] = [a, b].map(({ name }) => `${foldForSearch(name)}\t${nameKey(name)}`);
  return first === second ? 0 : first < second ? -1 : 1;
}

/** Follows from the name, so the phone can colour a new tag before the bank has answered. */
export function defaultTagColor(name: string): TagColor {
  const sum = Array.from(nameKey(name)).reduce((total, letter) => total + (letter.codePointAt(0) ?? 0), 0);
  const bright = TAG_COLORS.filter((color) => color !== 'grey');
  return bright[sum % bright.length] ?? 'orange';
}

/** A description without its store and reference numbers. SQL twin: `merchant_of`. */
export const merchantOf = (description: string): string =>
  foldForSearch(description).replace(/[ *#]+[^ *#]*[0-9][^ *#]*/g, '');
