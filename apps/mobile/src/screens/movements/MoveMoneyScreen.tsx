import { MOVEMENT_KINDS, type MovementKind } from '@bank/contract/movements';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented } from '../../components/inputs/Segmented';
import { KIND_LOOKS } from '../../components/movements/movement-looks';
import { MovementForm } from '../../components/movements/MovementForm';
import { MovementList } from '../../components/movements/MovementList';
import { NeedsCashAccount } from '../../components/movements/NeedsCashAccount';
import { FormTab } from '../../components/submissions/FormTab';
import { UnsettledNotice } from '../../components/submissions/UnsettledNotice';
import { movementSubmission } from '../../features/movements/application/movements';

export function MoveMoneyScreen() {
  const { t } = useTranslation();
  const [kind, setKind] = useState<MovementKind>('transfer');
  const madeCount = movementSubmission.useMadeCount();
  const choices = MOVEMENT_KINDS.map((value) => ({
    value,
    label: t(`movements.tabs.${value}`),
    icon: KIND_LOOKS[value].icon,
  }));
  return (
    <FormTab title={t('common.tabs.MoveMoney')}>
      <UnsettledNotice submission={movementSubmission} />
      <Segmented label={t('movements.kindChoice')} choices={choices} value={kind} onChange={setKind} />
      <NeedsCashAccount>
        {(accounts) => <MovementForm key={madeCount} kind={kind} accounts={accounts} />}
      </NeedsCashAccount>
      <MovementList />
    </FormTab>
  );
}
