import { useNavigation } from '@react-navigation/native';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMovements } from '../../features/movements/application/movements';
import type { MovementValues } from '../../features/movements/application/useMovementForm';
import { recentPayeesFirst } from '../../features/movements/domain/outlook';
import { usePayees } from '../../features/payees/application/payees';
import { NotLoaded } from '../feedback/NotLoaded';
import { FieldFrame } from '../inputs/FieldFrame';
import { PickerField } from '../inputs/PickerField';
import { Button } from '../kit/Button';
import { IconButton } from '../kit/IconButton';
import { PAYEE_LOOKS, payeeAddress } from './movement-looks';

export function PayeeField({ control }: { control: Control<MovementValues> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const payees = usePayees();
  const movements = useMovements().items ?? [];
  const { error } = useController({ control, name: 'payeeId' }).fieldState;
  if (!payees.items) return <NotLoaded {...payees} />;

  const label = t('movements.payee');
  const add = (
    <Button
      compact
      needsConnection
      variant="secondary"
      icon="add"
      label={t('movements.payees.add')}
      onPress={() => navigation.navigate('Payee', {})}
    />
  );
  if (payees.items.length === 0) {
    return (
      <FieldFrame label={label} error={error?.message}>
        {add}
      </FieldFrame>
    );
  }
  const options = recentPayeesFirst(payees.items, movements).map((payee) => ({
    value: payee.id,
    title: payee.name,
    detail: payeeAddress(payee),
    ...PAYEE_LOOKS[payee.kind],
    action: (closeSheet: () => void) => (
      <IconButton
        bare
        icon="create-outline"
        label={t('movements.payees.editNamed', { name: payee.name })}
        onPress={() => {
          closeSheet();
          navigation.navigate('Payee', { payee });
        }}
      />
    ),
  }));
  return (
    <>
      <PickerField
        control={control}
        name="payeeId"
        label={label}
        placeholder={t('movements.choosePayee')}
        options={options}
      />
      {add}
    </>
  );
}
