import { checkTagName, tagNamed } from '@bank/contract/tags';
import type { RowTag, Transaction } from '@bank/contract/wire/transactions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../core/api/connectivity';
import { haptics } from '../../core/device/haptics';
import { errorMessage, refusalMessage } from '../../core/i18n/messages';
import { addTag, removeTag, useShownTags } from '../../features/tags/application/row-tags';
import { useTagOffers } from '../../features/tags/application/useTagOffers';
import { space, TOUCH_TARGET } from '../../theme/tokens';
import { ErrorText } from '../feedback/announcements';
import { toast } from '../feedback/toast';
import { TextBox } from '../inputs/TextBox';
import { Button } from '../kit/Button';
import { Icon } from '../kit/Icon';
import { SectionCaption } from '../kit/RowGroup';
import { Text } from '../kit/Text';
import { DiscardGuard } from '../overlays/DiscardGuard';
import { TagChip } from './TagChip';
import { useSingleTap } from './useSingleTap';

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
  const { tags: offered, newName } = useTagOffers(row.id, typed, tags);
  const refusal = newName === undefined ? undefined : checkTagName(newName);

  // A toast, since the user may have left this screen by the time the bank refuses.
  const report = (title: string, error: unknown) => {
    haptics.error();
    toast({ title, detail: errorMessage(error), failed: true });
  };
  const add = (name: string, amount?: RowTag['amount']) => {
    if (tagNamed(tags, name)) return;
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
  const choose = (name: string) => {
    setTyped('');
    add(name);
  };
  const addTyped = () => {
    if (online && !checkTagName(typed)) choose(typed.trim());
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
            label={t('tags.undo')}
            aria-label={t(last.added ? 'tags.undoAdd' : 'tags.undoRemove', { name: last.name })}
            onPress={() => undo(last)}
          />
        )}
      </View>
      {tags.length > 0 && (
        <View style={styles.chips}>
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
        </View>
      )}
      <TextBox
        label={t('tags.field')}
        placeholder={t('tags.field')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={addTyped}
        invalid={Boolean(refusal)}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        leading={<Icon name="pricetag-outline" size={18} ink="third" />}
      />
      {refusal && <ErrorText>{refusalMessage(refusal)}</ErrorText>}
      {!online && (
        <Text variant="detail" ink="second">
          {t('tags.offline')}
        </Text>
      )}
      {online && (offered.length > 0 || newName !== undefined) && (
        <View role="group" aria-label={t('tags.suggestions')} style={styles.chips}>
          {offered.map((tag) => (
            <TagChip
              key={tag.id}
              hollow
              tag={tag}
              icon="add"
              aria-label={t('tags.add', { name: tag.name })}
              onPress={singleTap(() => choose(tag.name))}
            />
          ))}
          {newName !== undefined && !refusal && (
            <TagChip
              hollow
              tag={{ name: t('tags.create', { name: newName }), color: 'grey' }}
              icon="add"
              onPress={singleTap(addTyped)}
            />
          )}
        </View>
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
  chips: { marginVertical: -space.xs, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
});
