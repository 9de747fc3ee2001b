import { formatMoney, toCents } from '@bank/contract/money';
import type { Account } from '@bank/contract/wire/accounts';
import type { Movement } from '@bank/contract/wire/movements';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBankToday } from '../../core/bank-day';
import { formatNearDay } from '../../core/i18n/dates';
import { useMovements } from '../../features/movements/application/movements';
import { firstOverDailyLimit, firstShortfall, scheduledOf } from '../../features/movements/domain/outlook';
import { usePolicy } from '../../features/update-gate/application/policy';
import { useAnnouncement } from '../feedback/announcements';
import { Button } from '../kit/Button';
import { Money } from '../kit/Money';
import { Row } from '../kit/Row';
import { RowGroup } from '../kit/RowGroup';
import { useRecipientName } from '../movements/useAccountTitle';
import { Sheet } from '../overlays/Sheet';
import { useProblems, type Problem } from './useProblems';

/** More would push the accounts off the first screen. */
const MAX_ROWS = 2;

const PROBLEM = { icon: 'alert-circle-outline', tone: 'error' } as const;
const WARNING = { icon: 'warning-outline', tone: 'warning' } as const;

const problemRow = ({ id, title, reason, open }: Problem) => (
  <Row key={id} {...PROBLEM} title={title} detail={reason ?? undefined} onPress={open} />
);

function ProblemsRow({ problems }: { problems: Problem[] }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'outlook' });
  const [open, setOpen] = useState(false);
  const summary = t('problems', { count: problems.length });
  useAnnouncement(problems.length > 1 ? summary : problems[0]?.title);
  if (problems.length === 1) return problems.map(problemRow);
  const dismissAll = () => {
    setOpen(false);
    for (const { dismiss } of problems) void dismiss();
  };
  return (
    <>
      <Row {...PROBLEM} title={summary} detail={t('seeWhy')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('problemsTitle')} onClose={() => setOpen(false)}>
          <RowGroup>{problems.map(problemRow)}</RowGroup>
          <Button needsConnection variant="secondary" label={t('dismissAll')} onPress={dismissAll} />
        </Sheet>
      )}
    </>
  );
}

function DueRow({ movement }: { movement: Movement }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind, amount, scheduledFor, repeat } = movement;
  return (
    <Row
      icon={repeat ? 'repeat-outline' : 'calendar-outline'}
      tone="info"
      title={useRecipientName(movement)}
      detail={t('outlook.due', {
        kind: t(`movements.kinds.${kind}`),
        day: formatNearDay(scheduledFor, useBankToday()),
      })}
      trailing={<Money amount={toCents(amount)} />}
      onPress={() => navigation.navigate('Movement', { movement })}
    />
  );
}

function useWarningRow(accounts: Account[], movements: Movement[]): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'outlook' });
  const navigation = useNavigation();
  const today = useBankToday();
  const short = firstShortfall(accounts, movements, today);
  const overLimit = firstOverDailyLimit(movements, toCents(usePolicy().limits.dailyPayment));
  const movement = short?.movement ?? overLimit;
  if (!movement) return undefined;
  const day = formatNearDay(short?.day ?? movement.scheduledFor, today);
  const words = short
    ? {
        title: t('short', { name: short.account.nickname, amount: formatMoney(short.amount) }),
        detail: t('shortDetail', { day }),
      }
    : { title: t('overLimit', { day }), detail: t('overLimitDetail') };
  return (
    <Row
      key="warning"
      {...WARNING}
      {...words}
      onPress={() => navigation.navigate('Movement', { movement })}
    />
  );
}

/** What went wrong, what is about to, and what leaves next. */
export function OutlookCard({ accounts }: { accounts: Account[] }) {
  const movements = useMovements().items ?? [];
  const { t } = useTranslation();
  const problems = useProblems();
  const urgent = [
    problems.length > 0 && <ProblemsRow key="problems" problems={problems} />,
    useWarningRow(accounts, movements),
  ].filter(Boolean);
  const due = scheduledOf(movements).slice(0, MAX_ROWS - urgent.length);
  if (urgent.length + due.length === 0) return null;
  return (
    <RowGroup caption={t(urgent.length > 0 ? 'outlook.urgent' : 'outlook.coming')}>
      {urgent}
      {due.map((movement) => (
        <DueRow key={movement.id} movement={movement} />
      ))}
    </RowGroup>
  );
}
