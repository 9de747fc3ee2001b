import { useController, type FieldValues } from 'react-hook-form';
import { DayPicker } from './DayPicker';
import type { DayRange } from './day-picker-props';
import { FieldFrame } from './FieldFrame';
import type { Bound } from './TextField';

export function DayField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...range
}: Bound<Values> & DayRange) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <DayPicker label={label} value={field.value} onChange={field.onChange} {...range} />
    </FieldFrame>
  );
}
