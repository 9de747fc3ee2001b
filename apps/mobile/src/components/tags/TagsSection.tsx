import { tagNamed } from '@bank/contract/tags';
import type { RowTag, Transaction } from '@bank/contract/wire/transactions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../core/api/connectivity';
import { haptics } from '../../core/device/haptics';
import { errorMessage } from '../../core/i18n/messages';
import { addTag, removeTag, useShownTags } from '../../features/tags/application/row-tags';
import { space, TOUCH_TARGET } from '../../theme/tokens';
import { toast } from '../feedback/toast';
import { Button } from '../kit/Button';
import { useSingleTap } from '../kit/double-taps';
import { SectionCaption } from '../kit/RowGroup';
import { Text } from '../kit/Text';
import { DiscardGuard } from '../overlays/DiscardGuard';
import { TagChip } from './TagChip';
import { TagChips, TagField } from './TagField';

/** The user's latest change. A removed tag's part of a split comes back with it. */
type Change = Pick<RowTag, 'name' | 'amount'> & { added: boolean };

/** A transaction's tags, the field that finds or creates one, and suggestions. */
export function TagsSection({ row }: { row: Transaction }) {
  const { t } = useTranslation();
  const online = useOnline();
  const [typed, setTyped] = useState('');
  const [last, setLast] = useState<Change>();
  const singleTap = useSingleTap();
  const tags = useShownTags(row);

  // A toast, since the user may have left this screen by the time the bank refuses.
  const report = (title: string, error: unknown) => {
    haptics.error();
    toast({ title, detail: errorMessage(error), failed: true });
  };
  const add = (name: string, amount?: RowTag['amount']) => {
    haptics.tap();
    setLast({ name, added: true });
    addTag(row, name, amount).catch((error: unknown) => {
      setTyped((newer) => newer || typed);
      report(t('tags.notAdded', { name }), error);
    });
  };
  const remove = (tag: RowTag) => {
    haptics.tap();
    setLast({ ...tag, added: false });
    removeTag(row, tag).catch((error: unknown) => report(t('tags.notRemoved', { name: tag.name }), error));
  };
  const lastOnRow = last && tagNamed(tags, last.name);
  const undo = ({ name, amount }: Change) => {
    if (lastOnRow) remove(lastOnRow);
    else add(name, amount);
    setLast(undefined);
  };

  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <SectionCaption>{t('tags.section')}</SectionCaption>
        {last?.added === Boolean(lastOnRow) && (
          <Button
            compact
            needsConnection
            variant="link"
            icon="arrow-undo-outline"
            label={t('common.undo')}
            aria-label={t(last.added ? 'tags.undoAdd' : 'tags.undoRemove', { name: last.name })}
            onPress={() => undo(last)}
          />
        )}
      </View>
      {tags.length > 0 && (
        <TagChips>
          {tags.map((tag) => (
            <TagChip
              key={tag.name}
              tag={tag}
              icon="close"
              aria-label={t('tags.remove', { name: tag.name })}
              disabled={!online}
              onPress={singleTap(() => remove(tag))}
            />
          ))}
        </TagChips>
      )}
      <TagField
        transactionId={row.id}
        label={t('tags.field')}
        applied={tags}
        typed={typed}
        onType={setTyped}
        onChoose={({ name }) => add(name)}
        singleTap={singleTap}
      />
      {!online && (
        <Text variant="detail" ink="second">
          {t('tags.offline')}
        </Text>
      )}
      <DiscardGuard dirty={typed.trim() !== ''} screensToLeave={0} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.s },
  // As tall as Undo at all times, so that nothing moves when it comes.
  heading: {
    minHeight: TOUCH_TARGET,
    marginVertical: -10,
    marginRight: -space.m,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
