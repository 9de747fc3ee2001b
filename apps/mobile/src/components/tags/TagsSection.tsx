import { checkTagName, tagNamed } from '@bank/contract/tags';
import type { TagLabel, Transaction } from '@bank/contract/wire/transactions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../core/api/connectivity';
import { haptics } from '../../core/device/haptics';
import { errorMessage, refusalMessage } from '../../core/i18n/messages';
import { addTag, removeTag, useShownTags } from '../../features/tags/application/row-tags';
import { useTagOffers } from '../../features/tags/application/useTagOffers';
import { space } from '../../theme/tokens';
import { ErrorText } from '../feedback/announcements';
import { toast } from '../feedback/toast';
import { TextBox } from '../inputs/TextBox';
import { Icon } from '../kit/Icon';
import { SectionCaption } from '../kit/RowGroup';
import { Text } from '../kit/Text';
import { TagChip } from './TagChip';

/** A transaction's tags, the field that finds or creates one, and suggestions. */
export function TagsSection({ row }: { row: Transaction }) {
  const { t } = useTranslation();
  const online = useOnline();
  const [typed, setTyped] = useState('');
  const tags = useShownTags(row);
  const { tags: offered, newName } = useTagOffers(row.id, typed, tags);
  const refusal = newName === undefined ? undefined : checkTagName(newName);

  // A toast, since the user may have left this screen by the time the bank refuses.
  const report = (title: string, error: unknown) => {
    haptics.error();
    toast({ title, detail: errorMessage(error), failed: true });
  };
  const add = (name: string) => {
    setTyped('');
    if (tagNamed(tags, name)) return;
    haptics.tap();
    addTag(row, name).catch((error: unknown) => {
      setTyped((newer) => newer || typed);
      report(t('tags.notAdded', { name }), error);
    });
  };
  const remove = (tag: TagLabel) => {
    haptics.tap();
    removeTag(row, tag).catch((error: unknown) => report(t('tags.notRemoved', { name: tag.name }), error));
  };
  const addTyped = () => {
    if (online && !checkTagName(typed)) add(typed.trim());
  };

  return (
    <View style={styles.section}>
      <SectionCaption>{t('tags.section')}</SectionCaption>
      {tags.length > 0 && (
        <View style={styles.chips}>
          {tags.map((tag) => (
            <TagChip
              key={tag.name}
              tag={tag}
              icon="close"
              aria-label={t('tags.remove', { name: tag.name })}
              disabled={!online}
              onPress={() => remove(tag)}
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
              onPress={() => add(tag.name)}
            />
          ))}
          {newName !== undefined && !refusal && (
            <TagChip
              hollow
              tag={{ name: t('tags.create', { name: newName }), color: 'grey' }}
              icon="add"
              onPress={addTyped}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.s },
  chips: { marginVertical: -space.xs, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
});
