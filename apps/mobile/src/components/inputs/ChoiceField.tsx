import { useController, type FieldValues } from 'react-hook-form';
import { Chip } from '../kit/Chip';
import { ChipRow } from '../kit/ChipRow';
import { FieldFrame } from './FieldFrame';
import type { Choice } from './Segmented';
import type { Bound } from './TextField';

type Props<Values extends FieldValues> = Bound<Values> & { choices: Choice<string>[] };

/** One of a few short choices, as chips. */
export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  choices,
}: Props<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <ChipRow role="radiogroup" aria-label={label}>
        {choices.map(({ value, ...chip }) => (
          <Chip
            key={value}
            {...chip}
            role="radio"
            selected={value === field.value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
