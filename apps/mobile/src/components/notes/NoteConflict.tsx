import { checkNote, storedNote } from '@bank/contract/notes';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { bothNotes } from '../../features/notes/application/both-notes';
import { radius, space } from '../../theme/tokens';
import { Notice } from '../feedback/Notice';
import { Button } from '../kit/Button';
import { useSurface } from '../kit/Card';
import { Text } from '../kit/Text';

interface VersionProps {
  source: string;
  text: string;
  action: string;
  onChoose: (text: string) => void;
}

function Version({ source, text, action, onChoose }: VersionProps) {
  const { t } = useTranslation();
  const note = storedNote(text);
  return (
    <View style={[styles.version, useSurface()]}>
      <Text variant="caption" ink="second">
        {source}
      </Text>
      <Text selectable ink={note === null ? 'second' : 'main'}>
        {note ?? t('notes.empty')}
      </Text>
      <Button compact variant="secondary" label={action} onPress={() => onChoose(text)} />
    </View>
  );
}

interface Props {
  mine: string;
  theirs: string;
  onChoose: (text: string) => void;
}

/** Too long a result is not offered, since taking it would end the other two choices. */
function KeepBoth({ mine, theirs, onChoose }: Props) {
  const { t } = useTranslation();
  const both = checkNote(mine) ? mine : bothNotes(theirs, mine);
  if (checkNote(both)) {
    return (
      <Text variant="detail" ink="second">
        {t('notes.bothTooLong')}
      </Text>
    );
  }
  return <Button compact label={t('notes.keepBoth')} onPress={() => onChoose(both)} style={styles.wide} />;
}

/** Both notes, for the user to choose between. Nothing is saved until they do. */
export function NoteConflict(props: Props) {
  const { mine, theirs, onChoose } = props;
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="git-compare-outline"
      title={t('notes.conflictTitle')}
      detail={t('notes.conflictBody')}
    >
      <Version source={t('notes.mine')} text={mine} action={t('notes.keepMine')} onChoose={onChoose} />
      <Version source={t('notes.theirs')} text={theirs} action={t('notes.keepTheirs')} onChoose={onChoose} />
      {storedNote(mine) !== null && storedNote(theirs) !== null && <KeepBoth {...props} />}
    </Notice>
  );
}

const styles = StyleSheet.create({
  version: { width: '100%', borderRadius: radius.field, padding: space.m, gap: 6 },
  wide: { width: '100%' },
});
