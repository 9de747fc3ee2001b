import { useTranslation } from 'react-i18next';
import { deleteRule } from '../../features/tag-rules/application/rules';
import { useRuleForm, type RuleDraft } from '../../features/tag-rules/application/useRuleForm';
import { useTags } from '../../features/tags/application/tags';
import { toast } from '../feedback/toast';
import { ChoiceField } from '../inputs/ChoiceField';
import { SubmitButton } from '../inputs/SubmitButton';
import { SwitchRow } from '../inputs/SwitchRow';
import { TextField } from '../inputs/TextField';
import { Row } from '../kit/Row';
import { RowGroup } from '../kit/RowGroup';
import { DeleteButton } from '../overlays/DeleteButton';
import { Sheet } from '../overlays/Sheet';

interface Props {
  draft: RuleDraft;
  onClose: () => void;
}

function RuleForm({ draft, onClose }: Props) {
  const { t } = useTranslation();
  const tags = useTags().items ?? [];
  const finish = (title: string) => {
    onClose();
    toast({ title });
  };
  const { control, preview, applyToPast, setApplyToPast, submit } = useRuleForm(draft, () =>
    finish(t('history.rules.saved')),
  );
  const { counts } = preview;
  const uncounted = t(preview.failed ? 'history.rules.countFailed' : 'history.rules.counting');
  const { id } = draft;
  return (
    <>
      <TextField
        control={control}
        name="contains"
        label={t('history.rules.contains')}
        hint={t('history.rules.containsHint')}
        autoCorrect={false}
      />
      <ChoiceField
        control={control}
        name="tagId"
        label={t('history.rules.tag')}
        hint={tags.length === 0 ? t('history.rules.needsTag') : undefined}
        choices={tags.map((tag) => ({ value: tag.id, label: tag.name }))}
      />
      {preview.canCount && (
        <RowGroup>
          <Row
            icon="time-outline"
            title={counts ? t('history.rules.matches', { count: counts.count }) : uncounted}
            detail={counts?.count ? t('history.rules.withoutTag', { count: counts.withoutTag }) : undefined}
          />
          <SwitchRow title={t('history.rules.applyToPast')} value={applyToPast} onChange={setApplyToPast} />
        </RowGroup>
      )}
      <SubmitButton control={control} label={t('history.rules.save')} onPress={submit} />
      {id !== undefined && (
        <DeleteButton
          label={t('history.rules.delete')}
          question={t('history.rules.deleteTitle')}
          consequence={t('history.rules.deleteBody')}
          onDelete={() => deleteRule(id).then(() => finish(t('history.rules.deleted')))}
        />
      )}
    </>
  );
}

export function RuleSheet(props: Props) {
  const { t } = useTranslation();
  return (
    <Sheet title={t(props.draft.id ? 'history.rules.edit' : 'history.rules.add')} onClose={props.onClose}>
      <RuleForm {...props} />
    </Sheet>
  );
}
