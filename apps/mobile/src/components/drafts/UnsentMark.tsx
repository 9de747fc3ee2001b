import { useTranslation } from 'react-i18next';
import { useHasUnsent } from '../../features/drafts/application/drafts';
import { Pill } from '../kit/Pill';

function Mark() {
  return <Pill tone="warning" label={useTranslation().t('drafts.notSent')} />;
}

/** Marks a list row whose note or photo waits on the phone. */
export function UnsentMark({ transactionId }: { transactionId: string }) {
  return useHasUnsent(transactionId) ? <Mark /> : null;
}
