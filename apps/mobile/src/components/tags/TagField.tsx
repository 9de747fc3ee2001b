import { checkTagName, defaultTagColor, tagNamed } from '@bank/contract/tags';
import { tidy } from '@bank/contract/text';
import type { TagLabel } from '@bank/contract/wire/transactions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useOnline } from '../../core/api/connectivity';
import { refusalMessage } from '../../core/i18n/messages';
import { useTagOffers } from '../../features/tags/application/useTagOffers';
import type { ChosenTag } from '../../features/tags/domain/split';
import { space } from '../../theme/tokens';
import { ErrorText } from '../feedback/announcements';
import { TextBox } from '../inputs/TextBox';
import { ChipStrip } from '../kit/ChipStrip';
import type { useSingleTap } from '../kit/double-taps';
import { Icon } from '../kit/Icon';
import { TagChip } from './TagChip';

export const TagChips = (props: ViewProps) => <View {...props} style={styles.chips} />;

interface Props {
  transactionId: string;
  label: string;
  applied: TagLabel[];
  typed: string;
  onType: (typed: string) => void;
  onChoose: (tag: ChosenTag) => void;
  /** Shared with whatever else may slide under a finger that taps twice. */
  singleTap: ReturnType<typeof useSingleTap>;
}

/** The field that finds or names a tag for a transaction, over its suggestions. */
export function TagField({ transactionId, label, applied, typed, onType, onChoose, singleTap }: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const { tags: offered, newName } = useTagOffers(transactionId, typed, applied);
  const refusal = newName === undefined ? undefined : checkTagName(newName);
  const choose = (tag: ChosenTag) => {
    onType('');
    if (!tagNamed(applied, tag.name)) onChoose(tag);
  };
  const chooseTyped = () => {
    if (online && !checkTagName(typed))
      choose(tagNamed(offered, typed) ?? { name: tidy(typed), color: defaultTagColor(typed) });
  };
  const offers = offered.map((tag) => (
    <TagChip
      key={tag.id}
      hollow
      tag={tag}
      icon="add"
      aria-label={t('tags.add', { name: tag.name })}
      onPress={singleTap(() => choose(tag))}
    />
  ));
  return (
    <>
      <TextBox
        label={label}
        placeholder={label}
        value={typed}
        onChangeText={onType}
        onSubmitEditing={chooseTyped}
        invalid={Boolean(refusal)}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        leading={<Icon name="pricetag-outline" size={18} ink="third" />}
      />
      {refusal && <ErrorText>{refusalMessage(refusal)}</ErrorText>}
      {online && !typed && offers.length > 0 && <ChipStrip label={t('tags.suggestions')}>{offers}</ChipStrip>}
      {online && typed !== '' && (offers.length > 0 || newName !== undefined) && (
        <TagChips role="group" aria-label={t('tags.suggestions')}>
          {offers}
          {newName !== undefined && !refusal && (
            <TagChip
              hollow
              tag={{ name: t('tags.create', { name: newName }), color: 'grey' }}
              icon="add"
              onPress={singleTap(chooseTyped)}
            />
          )}
        </TagChips>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { marginVertical: -space.xs, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
});
