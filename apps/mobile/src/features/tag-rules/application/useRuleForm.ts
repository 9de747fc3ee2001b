import { checkRuleText } from '@bank/contract/tag-rules';
import type { SavedRule } from '@bank/contract/wire/tag-rules';
import { yupResolver } from '@hookform/resolvers/yup';
import { useQuery } from '@tanstack/react-query';
import { useForm, useWatch } from 'react-hook-form';
import { boolean, object, string } from 'yup';
import { api } from '../../../core/api/api';
import { useOnline } from '../../../core/api/connectivity';
import { useIdempotencyKey } from '../../../core/api/useIdempotencyKey';
import { ruledText, submitter } from '../../../core/forms';
import { i18n } from '../../../core/i18n/i18n';
import { useDebounced } from '../../../core/useDebounced';
import { saveRule } from './rules';

const COUNT_DELAY_MS = 250;

/** A rule as it starts out in the form. It has an id if it exists. */
export interface RuleDraft {
  id?: string;
  contains: string;
  byMerchant?: boolean;
  tagId: string;
}

const schema = object({
  contains: ruledText(checkRuleText),
  tagId: string().required(() => i18n.t('history.rules.tagMissing')),
  byMerchant: boolean().defined(),
  applyToPast: boolean().defined(),
});

/** Which past transactions match. It never shows a count for text that has since been changed. */
function usePreview(typed: string, byMerchant: boolean, tagId: string) {
  const contains = useDebounced(typed, COUNT_DELAY_MS);
  const canCount = useOnline() && !checkRuleText(typed);
  const { data, isError } = useQuery({
    queryKey: ['tag-rule-preview', contains, byMerchant, tagId],
    queryFn: ({ signal }) =>
      api.call('GET /tag-rules/preview', {
        query: { contains, byMerchant, tagId: tagId || undefined },
        signal,
      }),
    enabled: canCount && contains === typed,
    gcTime: 0,
  });
  return { canCount, failed: isError, counts: contains === typed ? data : undefined };
}

export function useRuleForm({ id, ...start }: RuleDraft, onSaved: (change: SavedRule['change']) => void) {
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: {
      contains: start.contains,
      byMerchant: start.byMerchant ?? false,
      tagId: start.tagId,
      applyToPast: false,
    },
  });
  const { control, setValue } = form;
  const [contains, byMerchant, tagId, applyToPast] = useWatch({
    control,
    name: ['contains', 'byMerchant', 'tagId', 'applyToPast'],
  });
  const withKey = useIdempotencyKey();
  return {
    control,
    setValue,
    byMerchant,
    applyToPast,
    preview: usePreview(contains, byMerchant, tagId),
    submit: submitter(form, async (values) => onSaved(await withKey((key) => saveRule(id, values, key)))),
  };
}

export type RuleFormState = ReturnType<typeof useRuleForm>;
