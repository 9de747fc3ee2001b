import { isCardInUse } from '@bank/contract/cards';
import { formatMoney, toCents } from '@bank/contract/money';
import type { Transaction } from '@bank/contract/wire/transactions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBankToday } from '../../core/bank-day';
import { formatDay } from '../../core/i18n/dates';
import { useCards } from '../../features/cards/application/cards';
import { maskedNumber } from '../accounts/account-looks';
import { CardSwitch } from '../cards/CardSwitch';
import { copyAndTell } from '../feedback/copying';
import { OfflineNotice } from '../feedback/Notice';
import { Button } from '../kit/Button';
import { FactRow } from '../kit/FactRow';
import { Row } from '../kit/Row';
import { RowGroup } from '../kit/RowGroup';
import { useAccountTitle } from '../movements/useAccountTitle';
import { Sheet } from '../overlays/Sheet';
import { ContactTheBank } from './ContactTheBank';

function NextSteps({ row }: { row: Transaction }) {
  const { t } = useTranslation();
  const today = useBankToday();
  // A ledger row names no card, so each of its account's is offered.
  const cards = (useCards().items ?? []).filter(
    ({ accountId, status, expiresOn }) =>
      accountId === row.accountId && isCardInUse(status) && expiresOn >= today,
  );
  const facts = [
    { label: t('help.unknown.description'), value: row.description },
    { label: t('movements.amount'), value: formatMoney(toCents(row.amount), { signed: true }) },
    { label: t('movements.date'), value: formatDay(row.postedAt) },
    { label: t('help.unknown.account'), value: useAccountTitle()(row.accountId) },
  ];
  const copy = () =>
    copyAndTell(t('help.unknown.details'), facts.map(({ label, value }) => `${label}: ${value}`).join('\n'));
  return (
    <>
      {cards.length > 0 && (
        <>
          <RowGroup caption={t('help.unknown.cards')}>
            {cards.map((card) => (
              <CardSwitch key={card.id} card={card} title={t('cards.name', { number: maskedNumber(card) })} />
            ))}
          </RowGroup>
          <OfflineNotice />
        </>
      )}
      <ContactTheBank />
      <RowGroup caption={t('help.unknown.quote')}>
        {facts.map(({ label, value }) => (
          <FactRow key={label} label={label}>
            {value}
          </FactRow>
        ))}
      </RowGroup>
      <Button compact variant="secondary" icon="copy-outline" label={t('help.unknown.copy')} onPress={copy} />
    </>
  );
}

export function UnrecognizedRow({ row }: { row: Transaction }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'help.unknown' });
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row icon="help-circle-outline" tone="info" title={t('ask')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('ask')} hint={t('hint')} onClose={() => setOpen(false)}>
          <NextSteps row={row} />
        </Sheet>
      )}
    </>
  );
}
