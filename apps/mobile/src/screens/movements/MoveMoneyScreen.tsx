import { MOVEMENT_KINDS } from '@bank/contract/movements';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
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
import type { TabRoutes } from '../../navigation/routes';

export function MoveMoneyScreen({ route, navigation }: BottomTabScreenProps<TabRoutes, 'MoveMoney'>) {
  const { t } = useTranslation();
  const { kind = 'transfer', start } = route.params ?? {};
  const madeCount = movementSubmission.useMadeCount();
  // Each new start opens a fresh page, at its top, and fills the form until something is sent.
  const [opening, setOpening] = useState({ start, madeCount, count: 0 });
  if (start !== opening.start) setOpening({ start, madeCount, count: opening.count + 1 });
  const choices = MOVEMENT_KINDS.map((value) => ({
    value,
    label: t(`movements.tabs.${value}`),
    icon: KIND_LOOKS[value].icon,
  }));
  return (
    <FormTab key={opening.count} title={t('common.tabs.MoveMoney')}>
      <UnsettledNotice submission={movementSubmission} />
      <Segmented
        label={t('movements.kindChoice')}
        choices={choices}
        value={kind}
        onChange={(kind) => navigation.setParams({ kind })}
      />
      <NeedsCashAccount>
        {(accounts) => (
          <MovementForm
            key={madeCount}
            kind={kind}
            accounts={accounts}
            start={madeCount === opening.madeCount ? start : undefined}
          />
        )}
      </NeedsCashAccount>
      <MovementList />
    </FormTab>
  );
}
