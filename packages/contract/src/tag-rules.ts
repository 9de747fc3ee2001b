import { refusal, type Refusal } from './refusal';
import { foldForSearch } from './search';
import { checkLine, tidy } from './text';

const MAX_PHRASE_LENGTH = 140;

/** The form in which a rule's text and a description are compared. SQL twin: `rule_fold`. */
export const ruleFold = (text: string): string => foldForSearch(tidy(text));

/** Text that folds to nothing, such as a lone accent, would match every transaction. */
export const checkRuleText = (contains: string): Refusal | undefined =>
  checkLine(ruleFold(contains).trim() && contains, {
    field: 'contains',
    label: 'Text to match',
    limit: MAX_PHRASE_LENGTH,
  });

export const ruleMatches = (contains: string, description: string): boolean =>
  ruleFold(description).includes(ruleFold(contains));

export const RULE_EXISTS = refusal('rule_exists', 'This tag already has a rule for that text', 'contains');

/** The start of a description, up to its first store or reference number. */
export function suggestRuleText(description: string): string {
  const line = tidy(description);
  const start = line.split(/[ *#]+[^ *#]*[0-9]/)[0] ?? '';
  return start.length >= 3 ? start : line;
}
