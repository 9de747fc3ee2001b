import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { Text } from '../kit/Text';
import { FieldFrame } from './FieldFrame';
import { TextBox, type TextBoxProps } from './TextBox';

/** Ties a field to one of a form's text values. */
export interface Bound<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
}

type Props<Values extends FieldValues> = Bound<Values> & TextBoxProps;

export function TextField<Values extends FieldValues>({ control, name, hint, ...box }: Props<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <FieldFrame label={box.label} hint={hint} error={error?.message}>
      <TextBox
        {...box}
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        invalid={Boolean(error)}
      />
    </FieldFrame>
  );
}

export function AmountField<Values extends FieldValues>(props: Props<Values>) {
  const symbol = (
    <Text variant="strong" ink="second" aria-hidden>
      $
    </Text>
  );
  return <TextField inputMode="decimal" placeholder="0.00" autoComplete="off" leading={symbol} {...props} />;
}
