import { isCashType, isOpen } from '@bank/contract/accounts';
import type { Account } from '@bank/contract/wire/accounts';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { lock } from '../../features/lock/application/lock';
import { IconButton } from '../kit/IconButton';
import { Row } from '../kit/Row';
import { RowGroup } from '../kit/RowGroup';
import { KIND_LOOKS } from '../movements/movement-looks';
import { useOpenForm } from '../movements/useOpenForm';
import { Sheet } from '../overlays/Sheet';
import { NumbersSheet } from './NumbersSheet';

/** A header button, which leaves the screen to the transactions. */
export function BankAccountActions({ account }: { account: Account }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openForm = useOpenForm();
  const [shown, show] = useState<'actions' | 'numbers'>();
  const close = () => show(undefined);
  const { id, type } = account;
  const sends = isOpen(account) && isCashType(type);
  const showNumbers = async () => {
    close();
    if (await lock.confirm({ action: t('help.numbers.action'), why: t('help.numbers.why') })) show('numbers');
  };
  const pay = () =>
    sends ? openForm('payment', { fromAccountId: id }) : openForm('transfer', { toAccountId: id });
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('outlook.actions.open')}
        onPress={() => show('actions')}
      />
      {shown === 'actions' && (
        <Sheet title={account.nickname} onClose={close}>
          <RowGroup>
            {sends && (
              <Row
                {...KIND_LOOKS.transfer}
                title={t('outlook.actions.transfer')}
                onPress={() => openForm('transfer', { fromAccountId: id })}
              />
            )}
            {isOpen(account) && (
              <Row {...KIND_LOOKS.payment} title={t('outlook.actions.pay')} onPress={pay} />
            )}
            <Row
              icon="document-text-outline"
              tone="info"
              title={t('outlook.actions.statements')}
              onPress={() => navigation.navigate('Statements', { accountId: id })}
            />
            {sends && (
              <Row
                icon="key-outline"
                tone="teal"
                title={t('help.numbers.title')}
                onPress={() => void showNumbers()}
              />
            )}
          </RowGroup>
        </Sheet>
      )}
      {shown === 'numbers' && <NumbersSheet accountId={id} onClose={close} />}
    </>
  );
}
