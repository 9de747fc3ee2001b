import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { space } from '../../theme/tokens';
import { Icon, type IconName } from '../kit/Icon';
import { IconTile } from '../kit/IconTile';
import { RowGroup } from '../kit/RowGroup';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';
import { Sheet } from '../overlays/Sheet';
import { FieldFrame, useFieldBox } from './FieldFrame';
import { RadioRow } from './RadioRow';
import type { Bound } from './TextField';

interface Option {
  value: string;
  title: string;
  detail: string;
  icon: IconName;
  tone: Tone;
  /** A control beside the option. */
  action?: (closeSheet: () => void) => ReactNode;
}

type Props<Values extends FieldValues> = Bound<Values> & { placeholder: string; options: Option[] };

/** One of several two-line choices, picked from a sheet. */
export function PickerField<Values extends FieldValues>({
  control,
  name,
  label,
  placeholder,
  options,
}: Props<Values>) {
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const chosen = options.find(({ value }) => value === field.value);
  const box = useFieldBox({ invalid: fieldState.invalid });
  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <Tappable
        aria-label={`${label}: ${chosen ? `${chosen.title} ${chosen.detail}` : placeholder}`}
        style={[box, styles.box]}
        onPress={() => setOpen(true)}
      >
        {chosen && <IconTile name={chosen.icon} tone={chosen.tone} size={30} />}
        <View style={styles.grow}>
          <Text variant="row" ink={chosen ? 'main' : 'second'}>
            {chosen?.title ?? placeholder}
          </Text>
          {chosen && (
            <Text variant="detail" ink="second">
              {chosen.detail}
            </Text>
          )}
        </View>
        <Icon name="chevron-down" size={18} ink="second" />
      </Tappable>
      {open && (
        <Sheet title={placeholder} onClose={close}>
          <RowGroup>
            {options.map(({ value, action, ...row }) => (
              <View key={value} style={styles.option}>
                <View style={styles.grow}>
                  <RadioRow
                    {...row}
                    checked={value === field.value}
                    onPress={() => {
                      field.onChange(value);
                      close();
                    }}
                  />
                </View>
                {action?.(close)}
              </View>
            ))}
          </RowGroup>
        </Sheet>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 54, paddingVertical: 6, paddingRight: space.m, gap: 10 },
  grow: { flex: 1 },
  option: { flexDirection: 'row', alignItems: 'center' },
});
