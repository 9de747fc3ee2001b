import { useTranslation } from 'react-i18next';
import { Button } from '../kit/Button';
import { useFiling } from './useFiling';

/** Takes a receipt off its charge, and back to those that wait. */
export function UndoButton({ id }: { id: string }) {
  const { t } = useTranslation();
  const { file, busy } = useFiling(id);
  return (
    <Button
      compact
      needsConnection
      variant="secondary"
      label={t('common.undo')}
      disabled={busy}
      onPress={() => file(null)}
    />
  );
}
