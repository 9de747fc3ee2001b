import type { AccountType } from '@bank/contract/accounts';
import type { Day } from '@bank/contract/days';
import { toCents } from '@bank/contract/money';
import type { ImportPreview } from '@bank/contract/wire/imports';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatDay, formatRange } from '../../core/i18n/dates';
import { i18n } from '../../core/i18n/i18n';
import { balanceInWords } from '../accounts/balance-words';
import { Notice } from '../feedback/Notice';
import { Button } from '../kit/Button';
import { FactRow } from '../kit/FactRow';
import { Money } from '../kit/Money';
import { Row } from '../kit/Row';
import { RowGroup } from '../kit/RowGroup';
import { Text } from '../kit/Text';

const LEFT_OUT = ['pending', 'zero', 'totals', 'titles', 'blank'] as const;

/** Banks join a name's words with underscores, where a line cannot break. */
export const fileNameInWords = (name: string): string =>
  name.replaceAll('_', ' ') || i18n.t('imports.unnamed');

export const periodInWords = ({ from, to }: Pick<ImportPreview, 'from' | 'to'>): string | undefined =>
  from && to ? formatRange({ from, to }) : undefined;

function balanceSource({ balance, takesBalance }: ImportPreview, statedOn: Day | null | undefined) {
  if (balance && takesBalance) return i18n.t('imports.fileBalance', { day: formatDay(balance.asOf) });
  return (
    statedOn && i18n.t(balance ? 'imports.olderBalance' : 'imports.noBalance', { day: formatDay(statedOn) })
  );
}

interface Props {
  preview: ImportPreview;
  account: { type: AccountType; balanceAsOf?: Day | null };
}

/** What the import will do. */
export function ImportSummary({ preview, account }: Props) {
  const { t } = useTranslation();
  const { added, duplicates, replaced, leftOut, balanceAfter, warning, likelyAccountId } = preview;
  const navigation = useNavigation();
  const omitted = LEFT_OUT.filter((kind) => leftOut[kind] > 0).map((kind) =>
    t(`imports.${kind}`, { count: leftOut[kind] }),
  );
  const notes = [
    balanceSource(preview, account.balanceAsOf),
    replaced > 0 && t('imports.replaced', { count: replaced }),
  ].filter(Boolean);
  return (
    <>
      {warning !== null && (
        <Notice tone="warning" title={warning}>
          {likelyAccountId !== null && (
            <Button
              compact
              variant="secondary"
              label={t('imports.useLikely')}
              onPress={() => navigation.navigate('Import', { accountId: likelyAccountId })}
            />
          )}
        </Notice>
      )}
      <RowGroup>
        <Row
          icon={added > 0 ? 'download-outline' : 'checkmark'}
          tone="success"
          title={t('imports.added', { count: added })}
          detail={periodInWords(preview)}
        />
        {duplicates > 0 && (
          <FactRow label={t('imports.duplicates')}>{duplicates.toLocaleString('en-US')}</FactRow>
        )}
        {omitted.length > 0 && <FactRow label={t('imports.leftOut')}>{omitted.join(', ')}</FactRow>}
        {balanceAfter !== null && (
          <FactRow label={t('imports.balanceAfter')}>
            {balanceInWords(account.type, toCents(balanceAfter))}
          </FactRow>
        )}
      </RowGroup>
      {notes.length > 0 && (
        <Text variant="detail" ink="second">
          {notes.join(' ')}
        </Text>
      )}
    </>
  );
}

/** As they will be stored, so that a wrong sign or day shows before it does any harm. */
export function FirstRows({ rows }: Pick<ImportPreview, 'rows'>) {
  const { t } = useTranslation();
  if (rows.length === 0) return null;
  return (
    <RowGroup caption={t('imports.firstRows')}>
      {rows.map(({ postedAt, amount, description, isNew }, at) => (
        <Row
          key={at}
          title={description}
          detail={isNew ? formatDay(postedAt) : `${formatDay(postedAt)} · ${t('imports.duplicates')}`}
          trailing={<Money signed amount={toCents(amount)} ink={isNew ? undefined : 'second'} />}
        />
      ))}
    </RowGroup>
  );
}
