import { checkNote, MAX_NOTE_LENGTH } from '@bank/contract/notes';
import { countCharacters } from '@bank/contract/text';
import type { Transaction } from '@bank/contract/wire/transactions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { useNote } from '../../features/notes/application/useNote';
import { space } from '../../theme/tokens';
import { ErrorText } from '../feedback/announcements';
import { TextBox } from '../inputs/TextBox';
import { Button } from '../kit/Button';
import { SectionCaption } from '../kit/RowGroup';
import { Text } from '../kit/Text';
import { NoteConflict } from './NoteConflict';
import { NoteStatusMark } from './NoteStatusMark';
import { UnreadableNote } from './UnreadableNote';

// A phone's field grows by itself, and ignores this.
const GROWS = { fieldSizing: 'content' } as TextStyle;

export function NoteSection({ row }: { row: Transaction }) {
  const { t } = useTranslation();
  const note = useNote(row);
  const length = countCharacters(note.text);
  const excess = length - MAX_NOTE_LENGTH;
  const refused = checkNote(note.text) !== undefined;
  const failure = note.status === 'notSent' && !note.theirs ? note.failure : undefined;
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <View style={styles.fill}>
          <SectionCaption>{t('notes.title')}</SectionCaption>
        </View>
        <NoteStatusMark status={note.status} />
        <Text variant="caption" ink={excess > 0 ? 'error' : 'second'} style={styles.counter}>
          {t('notes.counter', { length, limit: MAX_NOTE_LENGTH })}
        </Text>
      </View>
      {/* No `maxLength`: it counts code units, splits an emoji, and cuts pasted text. */}
      <TextBox
        multiline
        label={t('notes.title')}
        placeholder={t('notes.placeholder')}
        readOnly={!note.ready}
        invalid={refused}
        value={note.text}
        onChangeText={note.change}
        onBlur={note.finish}
        // It grows, so that the page follows the caret. Too long a text scrolls, to keep its message in view.
        scrollEnabled={refused}
        style={[styles.input, GROWS, refused && styles.capped]}
      />
      {failure !== undefined && (
        <View style={styles.line}>
          <ErrorText style={styles.fill}>
            {excess > 0 ? t('notes.tooLong', { count: excess }) : failure}
          </ErrorText>
          {!refused && (
            <Button
              compact
              needsConnection
              variant="secondary"
              label={t('common.retry')}
              aria-label={t('notes.retry')}
              onPress={note.retry}
            />
          )}
        </View>
      )}
      {note.unreadable && <UnreadableNote id={row.id} />}
      {note.theirs && (
        <NoteConflict mine={note.text} theirs={note.theirs.note ?? ''} onChoose={note.resolve} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.s },
  heading: { minHeight: 22, flexDirection: 'row', alignItems: 'baseline', gap: space.s },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  fill: { flex: 1 },
  counter: { fontVariant: ['tabular-nums'] },
  input: { minHeight: 88, textAlignVertical: 'top' },
  capped: { maxHeight: 220 },
});
