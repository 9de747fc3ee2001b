import { checkTagName, defaultTagColor, tagNamed } from '@bank/contract/tags';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { refusalMessage } from '../../core/i18n/messages';
import type { SplitForm } from '../../features/tags/application/useSplitForm';
import { useTagOffers } from '../../features/tags/application/useTagOffers';
import type { SplitTag } from '../../features/tags/domain/split';
import { space } from '../../theme/tokens';
import { ErrorText } from '../feedback/announcements';
import { TextBox } from '../inputs/TextBox';
import { ChipRow } from '../kit/ChipRow';
import { Icon } from '../kit/Icon';
import { TagChip } from '../tags/TagChip';

/** Adds a line to a split. The tag reaches the transaction only when the split is saved. */
export function SplitTagPicker({ transactionId, form }: { transactionId: string; form: SplitForm }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const chosen = form.shares.map(({ tag }) => ({ id: tag.name, ...tag }));
  const { tags: offered, newName } = useTagOffers(transactionId, typed, chosen);
  const refusal = newName === undefined ? undefined : checkTagName(newName);
  const created = newName && !refusal ? { name: newName, color: defaultTagColor(newName) } : undefined;
  const add = (tag: SplitTag | undefined) => {
    if (!tag) return;
    setTyped('');
    form.add(tag);
  };
  return (
    <View style={styles.picker}>
      <TextBox
        label={t('transactions.splits.addTag')}
        placeholder={t('transactions.splits.addTag')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => add(created ?? tagNamed(offered, typed))}
        invalid={Boolean(refusal)}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        leading={<Icon name="pricetag-outline" size={18} ink="third" />}
      />
      {refusal && <ErrorText>{refusalMessage(refusal)}</ErrorText>}
      <ChipRow role="group" aria-label={t('tags.suggestions')}>
        {offered.map((tag) => (
          <TagChip
            key={tag.id}
            hollow
            tag={tag}
            icon="add"
            aria-label={t('tags.add', { name: tag.name })}
            onPress={() => add(tag)}
          />
        ))}
        {created && (
          <TagChip
            hollow
            tag={{ name: t('tags.create', { name: created.name }), color: 'grey' }}
            icon="add"
            onPress={() => add(created)}
          />
        )}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: space.xs } });
