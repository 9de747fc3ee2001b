import type { Refusal } from './refusal';
import { foldForSearch } from './search';
import { checkLine, nameKey } from './text';

export const TAG_COLORS = ['orange', 'green', 'blue', 'purple', 'pink', 'teal', 'amber', 'grey'] as const;
export type TagColor = (typeof TAG_COLORS)[number];

const MAX_TAG_LENGTH = 30;
export const MAX_TAG_SUGGESTIONS = 12;

const INVISIBLE =
  /[\u00ad\u061c\u180e\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]|\u034f|[\ufe00-\ufe0f]|[\u{e0100}-\u{e01ef}]/gu;
/** Joiners shape emoji and the Arabic and Indic scripts. Elsewhere they show nothing. */
const IDLE_JOINERS = /(^|[^\u0600-\uffff])[\u200c\u200d]+|[\u200c\u200d]+$/g;

/** Names that look alike are one tag: case is ignored and accents count. SQL twin: `tag_key`. */
export const tagKey = (name: string): string =>
  nameKey(
    name
      .replace(/[‘’ʼ´′`]/g, "'")
      .replace(/[“”]/g, '"')
      .replace(/[‐‑–−]/g, '-')
      .replace(INVISIBLE, '')
      .replace(IDLE_JOINERS, '$1'),
  );

export const checkTagName = (name: string): Refusal | undefined =>
  checkLine(tagKey(name) && name, {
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
  const key = tagKey(name);
  return tags.find((tag) => tagKey(tag.name) === key);
}

/** The order in which the bank lists tags. */
export function byTagName(a: { name: string }, b: { name: string }): number {
  const [first = '', second = ''] = [a, b].map(({ name }) => `${foldForSearch(name)}\t${tagKey(name)}`);
  return first === second ? 0 : first < second ? -1 : 1;
}

/** Follows from the name, so the phone can color a new tag before the bank has answered. */
export function defaultTagColor(name: string): TagColor {
  const sum = Array.from(tagKey(name)).reduce((total, letter) => total + (letter.codePointAt(0) ?? 0), 0);
  const bright = TAG_COLORS.filter((color) => color !== 'grey');
  return bright[sum % bright.length] ?? 'orange';
}
