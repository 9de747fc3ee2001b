import { merchantOf } from '@bank/contract/merchants';
import type { Transaction } from '@bank/contract/wire/transactions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../core/api/connectivity';
import type { RuleDraft } from '../../features/tag-rules/application/useRuleForm';
import { useRuleOffer } from '../../features/tag-rules/application/useRuleOffer';
import { Row } from '../kit/Row';
import { RowGroup } from '../kit/RowGroup';
import { RuleSheet } from './RuleSheet';

/** Offers to turn a tag that was just added into a rule. */
export function RuleOffer({ row }: { row: Transaction }) {
  const { t } = useTranslation();
  const online = useOnline();
  const tag = useRuleOffer(row);
  const [draft, setDraft] = useState<RuleDraft>();
  const text = merchantOf(row);
  return (
    <>
      {tag && (
        <RowGroup>
          <Row
            icon="flash-outline"
            title={t('history.rules.offer')}
            detail={t('history.rules.offerDetail', { text, tag: tag.name })}
            disabled={!online || !tag.id}
            onPress={() => setDraft({ contains: text, byMerchant: true, tagId: tag.id ?? '' })}
          />
        </RowGroup>
      )}
      {draft && <RuleSheet draft={draft} onClose={() => setDraft(undefined)} />}
    </>
  );
}
