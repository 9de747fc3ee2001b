import { tagNamed } from '@bank/contract/tags';
import type { SavedRule } from '@bank/contract/wire/tag-rules';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { i18n } from '../../core/i18n/i18n';
import { deleteRule, undoTagging } from '../../features/tag-rules/application/rules';
import {
  useRuleForm,
  type RuleDraft,
  type RuleFormState,
} from '../../features/tag-rules/application/useRuleForm';
import { useTags } from '../../features/tags/application/tags';
import { toast, toastError } from '../feedback/toast';
import { FieldFrame } from '../inputs/FieldFrame';
import { Segmented } from '../inputs/Segmented';
import { SubmitButton } from '../inputs/SubmitButton';
import { TextField } from '../inputs/TextField';
import { DeleteButton } from '../overlays/DeleteButton';
import { Sheet, SheetBody } from '../overlays/Sheet';
import { TagPicker } from '../tags/TagPicker';
import { RuleMatches } from './RuleMatches';

const KINDS = ['merchant', 'text'] as const;

interface Props {
  draft: RuleDraft;
  onClose: () => void;
}

function tellSaved(change: SavedRule['change']): void {
  const undo = (undoId: string) =>
    undoTagging(undoId).then(() => toast({ title: i18n.t('history.rules.undone') }), toastError);
  toast({
    title: i18n.t('history.rules.saved'),
    detail: change?.changed ? i18n.t('history.bulk.added', { count: change.changed }) : undefined,
    action: change ? { label: i18n.t('common.undo'), onPress: () => void undo(change.undoId) } : undefined,
  });
}

function TagField({ control }: Pick<RuleFormState, 'control'>) {
  const { t } = useTranslation();
  const tags = useTags().items ?? [];
  const { field, fieldState } = useController({ control, name: 'tagId' });
  return (
    <FieldFrame label={t('history.rules.tag')} error={fieldState.error?.message}>
      <TagPicker
        role="radio"
        picked={tags.filter(({ id }) => id === field.value).map(({ name }) => name)}
        onPick={(name) => field.onChange(tagNamed(tags, name)?.id)}
      />
    </FieldFrame>
  );
}

function RuleForm({ draft, onClose }: Props) {
  const { t } = useTranslation();
  const form = useRuleForm(draft, (change) => {
    onClose();
    tellSaved(change);
  });
  const { control } = form;
  const kind = form.byMerchant ? 'merchant' : 'text';
  const { id } = draft;
  const deleted = () => {
    onClose();
    toast({ title: t('history.rules.deleted') });
  };
  return (
    <SheetBody
      footer={<SubmitButton control={control} label={t('history.rules.save')} onPress={form.submit} />}
    >
      <Segmented
        label={t('history.rules.matchBy')}
        choices={KINDS.map((value) => ({ value, label: t(`history.rules.kinds.${value}.name`) }))}
        value={kind}
        onChange={(chosen) => form.setValue('byMerchant', chosen === 'merchant')}
      />
      <TextField
        control={control}
        name="contains"
        label={t(`history.rules.kinds.${kind}.field`)}
        hint={t(`history.rules.kinds.${kind}.hint`)}
        autoCorrect={false}
      />
      {/* A tag that is chosen already goes last, where many tags cannot push the matches out of sight. */}
      {!draft.tagId && <TagField control={control} />}
      {form.preview.canCount && <RuleMatches {...form} />}
      {draft.tagId !== '' && <TagField control={control} />}
      {id !== undefined && (
        <DeleteButton
          label={t('history.rules.delete')}
          question={t('history.rules.deleteTitle')}
          consequence={t('history.rules.deleteBody')}
          onDelete={() => deleteRule(id).then(deleted)}
        />
      )}
    </SheetBody>
  );
}

export function RuleSheet(props: Props) {
  const { t } = useTranslation();
  return (
    <Sheet
      scrolls={false}
      title={t(props.draft.id ? 'history.rules.edit' : 'history.rules.add')}
      onClose={props.onClose}
    >
      <RuleForm {...props} />
    </Sheet>
  );
}
