import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { NoteStatus } from '../../features/notes/application/useNote';
import { Pill } from '../kit/Pill';

const LOOKS = {
  saving: { label: 'notes.saving', tone: 'neutral' },
  saved: { label: 'notes.saved', tone: 'success' },
  notSent: { label: 'drafts.notSent', tone: 'warning' },
} as const;

export function NoteStatusMark({ status }: { status: NoteStatus }) {
  const { t } = useTranslation();
  return (
    <View aria-live="polite">
      {status !== 'untouched' && <Pill label={t(LOOKS[status].label)} tone={LOOKS[status].tone} />}
    </View>
  );
}
