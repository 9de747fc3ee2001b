import { merchantOf } from '@bank/contract/merchants';
import { toCents } from '@bank/contract/money';
import { storedNote } from '@bank/contract/notes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../core/i18n/dates';
import { useRow } from '../../core/store/store';
import { useDrafts } from '../../features/drafts/application/drafts';
import type { Draft, Subject } from '../../features/drafts/domain/draft';
import { discardDraft } from '../../features/photos/application/removals';
import { shownDraft } from '../../features/photos/application/shown-photo';
import { space } from '../../theme/tokens';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { Money } from '../kit/Money';
import { SideBySide } from '../kit/SideBySide';
import { Text } from '../kit/Text';
import { Dialog } from '../overlays/Dialog';
import { PhotoStrip } from '../photos/PhotoStrip';

interface Props {
  /** None for the receipts whose charges the bank is to find. */
  subject: Subject | undefined;
  drafts: Draft[];
  onOpen: () => void;
}

/** One transaction's drafts. They can be read, copied and shared here even if the transaction is gone. */
export function UnsentCard({ subject: remembered, drafts, onOpen }: Props) {
  const subject = useRow(remembered?.id ?? '') ?? remembered;
  const { t } = useTranslation();
  const [discarding, setDiscarding] = useState(false);
  const busy = useDrafts(({ activities }) => drafts.some(({ id }) => activities[id]));
  const note = drafts.find((draft) => draft.type === 'note');
  const photos = drafts.filter((draft) => draft.type === 'photo').map(shownDraft);
  const failures = new Set(drafts.flatMap(({ failure }) => (busy ? [] : (failure ?? []))));
  return (
    <Card>
      {subject ? (
        <SideBySide beside={<Money signed amount={toCents(subject.amount)} />}>
          <Text variant="row">{merchantOf(subject)}</Text>
          <Text variant="detail" ink="second">
            {formatDay(subject.postedAt)}
          </Text>
        </SideBySide>
      ) : (
        <Text variant="row">{t('receipts.title')}</Text>
      )}
      {note && <Text selectable>{storedNote(note.text) ?? t('drafts.noteCleared')}</Text>}
      {photos.length > 0 && <PhotoStrip photos={photos} />}
      {[...failures].map((failure) => (
        <Text key={failure} variant="detail" ink="error">
          {failure}
        </Text>
      ))}
      <View style={styles.line}>
        <Button compact variant="secondary" label={t('drafts.open')} onPress={onOpen} style={styles.fill} />
        <Button
          compact
          variant="destructive"
          label={t('common.discard')}
          disabled={busy}
          onPress={() => setDiscarding(true)}
          style={styles.fill}
        />
      </View>
      {discarding && (
        <Dialog
          destructive
          icon="trash-outline"
          title={t('drafts.discardTitle')}
          body={
            subject
              ? t('drafts.discardBody', { description: merchantOf(subject) })
              : t('receipts.discardBody')
          }
          confirmLabel={t('common.discard')}
          onConfirm={() => Promise.all(drafts.map(discardDraft))}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  fill: { flex: 1 },
});
