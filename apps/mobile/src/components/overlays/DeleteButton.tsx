import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { catchUp } from '../../core/store/catch-up';
import { Button } from '../kit/Button';
import { Dialog } from './Dialog';

interface Props {
  label: string;
  question: string;
  consequence: string;
  onDelete: () => Promise<unknown>;
}

/** Deletes something at the bank, after asking. */
export function DeleteButton({ label, question, consequence, onDelete }: Props) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const ask = () => {
    setAsking(true);
    // The question may quote counts that another phone has changed.
    void catchUp();
  };
  return (
    <>
      <Button variant="destructive" icon="trash-outline" label={label} needsConnection onPress={ask} />
      {asking && (
        <Dialog
          destructive
          needsConnection
          icon="trash-outline"
          title={question}
          body={consequence}
          confirmLabel={t('common.delete')}
          onConfirm={onDelete}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
