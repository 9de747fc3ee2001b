import { MOVEMENT_KINDS } from '@bank/contract/movements';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented } from '../../components/inputs/Segmented';
import { KIND_LOOKS } from '../../components/movements/movement-looks';
import { MovementForm } from '../../components/movements/MovementForm';
import { MovementList } from '../../components/movements/MovementList';
import { NeedsCashAccount } from '../../components/movements/NeedsCashAccount';
import { FormTab } from '../../components/submissions/FormTab';
import { UnsettledNotice } from '../../components/submissions/UnsettledNotice';
import { movementSubmission } from '../../features/movements/application/movements';
import type { TabRoutes } from '../../navigation/routes';

export function MoveMoneyScreen({ route, navigation }: BottomTabScreenProps<TabRoutes, 'MoveMoney'>) {
  const { t } = useTranslation();
  const { kind = 'transfer', start } = route.params ?? {};
  // The form has taken it by now, and must not take it again after sending.
  useEffect(() => start && navigation.setParams({ start: undefined }), [navigation, start]);
  const madeCount = movementSubmission.useMadeCount();
  const choices = MOVEMENT_KINDS.map((value) => ({
    value,
    label: t(`movements.tabs.${value}`),
    icon: KIND_LOOKS[value].icon,
  }));
  return (
    <FormTab title={t('common.tabs.MoveMoney')}>
      <UnsettledNotice submission={movementSubmission} />
      <Segmented
        label={t('movements.kindChoice')}
        choices={choices}
        value={kind}
        onChange={(kind) => navigation.setParams({ kind })}
      />
      <NeedsCashAccount>
        {(accounts) => <MovementForm key={madeCount} kind={kind} accounts={accounts} start={start} />}
      </NeedsCashAccount>
      <MovementList />
    </FormTab>
  );
}
