import { toCents } from '@bank/contract/money';
import { defaultTagColor, tagNamed } from '@bank/contract/tags';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../core/api/connectivity';
import type { MerchantGroup } from '../../features/merchants/application/useMerchantTagging';
import { useTags } from '../../features/tags/application/tags';
import { radius, shadow, space, TOUCH_TARGET } from '../../theme/tokens';
import { LiveText } from '../feedback/announcements';
import { Button } from '../kit/Button';
import { useSurface } from '../kit/Card';
import { useSingleTap } from '../kit/double-taps';
import { IconTile } from '../kit/IconTile';
import { Money } from '../kit/Money';
import { SideBySide } from '../kit/SideBySide';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';
import { Sheet } from '../overlays/Sheet';
import { tagTone } from '../tags/tag-looks';
import { TagChip } from '../tags/TagChip';
import { TagPicker } from '../tags/TagPicker';
import { InitialTile } from '../transactions/MerchantTile';

interface Props {
  group: MerchantGroup;
  onOpen: () => void;
  onTag: (name: string) => void;
  onUndo: () => void;
}

function Progress({ count, tagging }: MerchantGroup) {
  const { t } = useTranslation();
  if (!tagging) {
    return (
      <Text variant="detail" ink="second">
        {t('merchants.purchases', { count })}
      </Text>
    );
  }
  return (
    <LiveText variant="detail" ink={tagging.step === 'unconfirmed' ? 'error' : 'second'}>
      {t(`merchants.${tagging.step}`, { count: tagging.changed ?? count })}
    </LiveText>
  );
}

/** A merchant's untagged spending with the tag on offer, or what tagging it did. */
export function MerchantCard({ group, onOpen, onTag, onUndo }: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const tags = useTags().items ?? [];
  const [choosing, setChoosing] = useState(false);
  const singleTap = useSingleTap();
  const { merchant, spent, suggestedTag, tagging } = group;
  const name = tagging?.tag ?? suggestedTag;
  const tag = name === null ? undefined : (tagNamed(tags, name) ?? { name, color: defaultTagColor(name) });
  const applied = tag && tagging && tagging.step !== 'unconfirmed';
  const link = { compact: true, variant: 'link', needsConnection: true } as const;
  const action = t(tag ? 'merchants.other' : 'merchants.choose');
  const choose = (chosen: string) => {
    setChoosing(false);
    onTag(chosen);
  };
  return (
    <View style={[styles.card, useSurface()]}>
      <Tappable onPress={onOpen} style={styles.top}>
        {applied ? (
          <IconTile round name="checkmark" tone={tagTone(tag.color)} />
        ) : (
          <InitialTile name={merchant} />
        )}
        <View style={styles.words}>
          <SideBySide beside={<Money amount={toCents(spent)} />}>
            <Text variant="row">{merchant}</Text>
            <Progress {...group} />
          </SideBySide>
        </View>
      </Tappable>
      <View style={styles.actions}>
        {applied && <TagChip large tag={tag} />}
        {tag && !applied && (
          <TagChip
            hollow
            icon="add"
            tag={tag}
            aria-label={t('merchants.tagAs', { merchant, tag: tag.name })}
            disabled={!online}
            onPress={singleTap(() => onTag(tag.name))}
          />
        )}
        {applied && (
          <Button
            {...link}
            label={t('common.undo')}
            aria-label={t('merchants.undoFor', { merchant })}
            disabled={tagging.step !== 'tagged'}
            onPress={singleTap(onUndo)}
            style={styles.last}
          />
        )}
        {!tagging && (
          <Button
            {...link}
            label={action}
            aria-label={t('merchants.chooseFor', { action, merchant })}
            onPress={singleTap(() => setChoosing(true))}
            style={tag ? styles.last : styles.first}
          />
        )}
      </View>
      {choosing && (
        <Sheet title={merchant} hint={t('merchants.intro')} onClose={() => setChoosing(false)}>
          <TagPicker creates picked={[]} onPick={choose} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.block, paddingHorizontal: 14, paddingVertical: 6, ...shadow.row },
  top: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: space.m },
  words: { flex: 1 },
  actions: { minHeight: TOUCH_TARGET, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  first: { marginLeft: -space.m },
  last: { marginLeft: 'auto', marginRight: -space.m },
});
