import { formatMoney, type Cents } from '@bank/contract/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../core/i18n/i18n';
import { refusalMessage } from '../../core/i18n/messages';
import type { SplitForm } from '../../features/tags/application/useSplitForm';
import { percentOf, type Share } from '../../features/tags/domain/split';
import { space } from '../../theme/tokens';
import { useTextWidth } from '../../theme/useTextWidth';
import { ErrorText } from '../feedback/announcements';
import { TextBox } from '../inputs/TextBox';
import { IconButton } from '../kit/IconButton';
import { Money } from '../kit/Money';
import { SideBySide } from '../kit/SideBySide';
import { Text } from '../kit/Text';
import { TagDot } from '../tags/TagDot';

const FIELD_POINTS = 124;

const inPercent = (part: Cents, whole: Cents) => i18n.t('splits.percent', { value: percentOf(part, whole) });

/** The part in the unit that its field is not in. */
function detailOf({ part, takesRest }: Share, { unit, whole }: SplitForm): string {
  if (part === undefined) return i18n.t('splits.wholeDetail');
  const share = unit === 'amount' ? inPercent(part, whole) : formatMoney(part);
  return takesRest ? i18n.t('splits.rest', { share }) : share;
}

interface Props {
  share: Share;
  form: SplitForm;
  /** For a tag that is not on the transaction yet. */
  onDrop?: () => void;
}

export function ShareField({ share, form, onDrop }: Props) {
  const { t } = useTranslation();
  const width = useTextWidth(FIELD_POINTS);
  const { tag } = share;
  const refusal = form.submitted ? share.refusal : undefined;
  const symbol = (
    <Text variant="strong" ink="second" aria-hidden>
      {form.unit === 'amount' ? '$' : '%'}
    </Text>
  );
  const field = (
    <View style={{ width }}>
      <TextBox
        label={t(`splits.field.${form.unit}`, { name: tag.name })}
        placeholder={t('splits.whole')}
        inputMode="decimal"
        autoComplete="off"
        selectTextOnFocus
        leading={symbol}
        value={share.text}
        invalid={Boolean(refusal ?? (form.refusal && share.part))}
        onChangeText={(text) => form.type(tag, text)}
        style={styles.input}
      />
    </View>
  );
  return (
    <View style={styles.line}>
      <SideBySide beside={field}>
        <View style={styles.name}>
          <TagDot color={tag.color} />
          <View style={styles.words}>
            <Text variant="row">{tag.name}</Text>
            {!share.refusal && (
              <Text variant="caption" ink="second">
                {detailOf(share, form)}
              </Text>
            )}
          </View>
          {onDrop && (
            <IconButton
              bare
              icon="close"
              ink="third"
              label={t('splits.drop', { name: tag.name })}
              onPress={onDrop}
            />
          )}
        </View>
      </SideBySide>
      {refusal && <ErrorText>{refusalMessage(refusal)}</ErrorText>}
    </View>
  );
}

export function UntaggedShare({ form: { untagged, whole } }: Pick<Props, 'form'>) {
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      <SideBySide beside={<Money amount={untagged} ink="second" style={styles.rest} />}>
        <View style={styles.name}>
          <TagDot />
          <View style={styles.words}>
            <Text variant="row">{t('splits.untagged')}</Text>
            <Text variant="caption" ink="second">
              {t('splits.rest', { share: inPercent(untagged, whole) })}
            </Text>
          </View>
        </View>
      </SideBySide>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: 64,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: space.s,
    gap: space.xs,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  words: { flex: 1, gap: 2 },
  input: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  rest: { marginRight: space.m },
});
