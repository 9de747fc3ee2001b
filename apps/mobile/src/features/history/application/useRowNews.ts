import { tagNamed } from '@bank/contract/tags';
import type { TagLabel, Transaction } from '@bank/contract/wire/transactions';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { i18n } from '../../../core/i18n/i18n';
import { bankStore } from '../../../core/store/store';
import { findDraft } from '../../drafts/application/drafts';
import { shownTags } from '../../tags/application/row-tags';

const withId = <Item extends { id: string }>(items: Item[], { id }: Item) =>
  items.find((item) => item.id === id);

function tagNews(before: TagLabel[], after: TagLabel[]): string[] {
  const went = before.filter(({ name }) => !tagNamed(after, name));
  const came = after.filter(({ name }) => !tagNamed(before, name));
  return [
    ...went.map((tag) => {
      const to = withId(came, tag)?.name;
      return to
        ? i18n.t('transactions.news.tagRenamed', { name: tag.name, to })
        : i18n.t('transactions.news.tagRemoved', { name: tag.name });
    }),
    ...came
      .filter((tag) => !withId(went, tag))
      .map(({ name }) => i18n.t('transactions.news.tagAdded', { name })),
  ];
}

/** The user's own edits are on screen before the store has them, and so are no news. */
function newsOf(before: Transaction, after: Transaction): string[] {
  const added = after.attachments.filter(
    (photo) => !withId(before.attachments, photo) && !findDraft(photo.id),
  );
  const deleted = before.attachments.filter((photo) => !withId(after.attachments, photo));
  const news = tagNews(shownTags(before), shownTags(after));
  if (added.length > 0) news.push(i18n.t('transactions.news.photoAdded', { count: added.length }));
  if (deleted.length > 0) news.push(i18n.t('transactions.news.photoDeleted', { count: deleted.length }));
  return news;
}

/** Tells how a transaction's tags and photos change under the user's eyes. `tell` must keep its identity. */
export function useRowNews(id: string, tell: (news: string) => void): void {
  const watch = useCallback(
    () =>
      bankStore().subscribe(({ rows }, earlier) => {
        const [before, after] = [earlier.rows.get(id), rows.get(id)];
        const news = before && after && before !== after ? newsOf(before, after) : [];
        if (news.length > 0) tell(news.join(' '));
      }),
    [id, tell],
  );
  useFocusEffect(watch);
}
