import { useState } from 'react';
import { useTranslation } from 'react-i18next';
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
  return (
    <>
      <Button
        variant="destructive"
        icon="trash-outline"
        label={label}
        needsConnection
        onPress={() => setAsking(true)}
      />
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
