import { merchantKey, merchantOf } from './merchants';
import { refusal, type Refusal } from './refusal';
import { foldForSearch } from './search';
import { checkLine, tidy } from './text';
import type { TagRule } from './wire/tag-rules';
import type { Transaction } from './wire/transactions';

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

/** SQL twin: `rule_matches`. */
export const ruleMatches = (
  { contains, byMerchant }: Pick<TagRule, 'contains' | 'byMerchant'>,
  row: Pick<Transaction, 'description' | 'merchant'>,
): boolean =>
  merchantKey(contains) === merchantKey(merchantOf(row)) ||
  (!byMerchant && ruleFold(row.description).includes(ruleFold(contains)));

export const RULE_EXISTS = refusal('rule_exists', 'This tag already has a rule for that text', 'contains');
