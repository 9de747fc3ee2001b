import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { NoteStatus } from '../../features/notes/application/useNote';
import { useAnnouncement } from '../feedback/announcements';
import { Pill } from '../kit/Pill';

const LOOKS = {
  saving: { label: 'notes.saving', tone: 'neutral' },
  saved: { label: 'notes.saved', tone: 'success' },
  notSent: { label: 'drafts.notSent', tone: 'warning' },
} as const;

export function NoteStatusMark({ status }: { status: NoteStatus }) {
  const { t } = useTranslation();
  useAnnouncement((status === 'saved' || status === 'notSent') && t(LOOKS[status].label));
  return (
    <View role="status">
      {status !== 'untouched' && <Pill label={t(LOOKS[status].label)} tone={LOOKS[status].tone} />}
    </View>
  );
}
