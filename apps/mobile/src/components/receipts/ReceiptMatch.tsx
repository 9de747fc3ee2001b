import type { SearchWord } from '@bank/contract/search';
import type { Transaction } from '@bank/contract/wire/transactions';
import { useTranslation } from 'react-i18next';
import { holdsAnyWord, noteExcerpt } from '../../features/transactions/domain/match-reasons';
import { MarkedText } from '../transactions/MarkedText';

/** A very long receipt's text comes as one line. */
const SHORT_LINES = /\S.{0,80}(?=\s|$)|\S+/g;

/** The line of a row's receipt that a search found, when the rest of the row does not show why it matched. */
export function ReceiptMatch({ row, words }: { row: Transaction; words: readonly SearchWord[] }) {
  const { t } = useTranslation();
  if (!row.receiptText || words.length === 0) return null;
  const shown = [row.description, row.note, ...row.tags.map(({ name }) => name)].join('\n');
  const unexplained = words.filter((word) => !holdsAnyWord(shown, [word]));
  const line = row.receiptText.match(SHORT_LINES)?.find((text) => holdsAnyWord(text, unexplained));
  const excerpt = line && noteExcerpt(line, unexplained);
  if (!excerpt) return null;
  const lead = { text: t('receipts.matchLead'), matched: false };
  return <MarkedText variant="detail" ink="second" numberOfLines={2} pieces={[lead, ...excerpt]} />;
}
