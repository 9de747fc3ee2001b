import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { ErrorNotice, OfflineNotice } from '../feedback/Notice';
import { Button } from '../kit/Button';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  label: string;
  onPress: () => void;
}

/** The foot of a form that writes to the bank: why it failed or cannot be sent, then the button. */
export function SubmitButton<Values extends FieldValues>({ control, label, onPress }: Props<Values>) {
  const { errors, isSubmitting } = useFormState({ control });
  return (
    <>
      <ErrorNotice message={errors.root?.message} />
      <OfflineNotice />
      <Button label={label} busy={isSubmitting} needsConnection onPress={onPress} />
    </>
  );
}
