import { tidy } from '@bank/contract/text';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SubmitButton } from '../../components/inputs/SubmitButton';
import { TextField } from '../../components/inputs/TextField';
import { Card } from '../../components/kit/Card';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { DeleteButton } from '../../components/overlays/DeleteButton';
import { Dialog } from '../../components/overlays/Dialog';
import { DiscardGuard, useFormExit } from '../../components/overlays/DiscardGuard';
import { ColorField } from '../../components/tags/ColorField';
import { TagChip } from '../../components/tags/TagChip';
import { deleteTag, mergeTag } from '../../features/tags/application/manage';
import { useTags } from '../../features/tags/application/tags';
import { useTagForm } from '../../features/tags/application/useTagForm';
import type { ScreenProps } from '../../navigation/routes';

export function TagFormScreen({ route }: ScreenProps<'TagForm'>) {
  const { t } = useTranslation();
  const current = useTags().items?.find(({ id }) => id === route.params.tagId);
  // If another device deletes the tag, Save must say so and not create it again.
  const [opened] = useState(current);
  const tag = current ?? opened;
  const { finish, screensToLeave } = useFormExit();
  const { form, submit, mergeInto, declineMerge } = useTagForm(tag, () => finish(t('tags.saved')));
  const { control, formState } = form;
  const [name, color] = useWatch({ control, name: ['name', 'color'] });
  return (
    <Screen header={<Header title={t(tag ? 'tags.edit' : 'tags.new')} />}>
      <Card>
        <View aria-hidden style={styles.preview}>
          <TagChip large tag={{ name: tidy(name) || t('tags.preview'), color }} />
        </View>
        <TextField
          control={control}
          name="name"
          label={t('tags.name')}
          hint={tag && t('tags.renameHint')}
          autoFocus={!tag}
          autoComplete="off"
        />
        <ColorField control={control} />
      </Card>
      <SubmitButton control={control} label={t('common.save')} onPress={submit} />
      {tag && (
        <DeleteButton
          label={t('tags.delete')}
          question={t('tags.deleteTitle', { name: tag.name })}
          consequence={tag.count === 0 ? t('tags.deleteUnused') : t('tags.deleteBody', { count: tag.count })}
          onDelete={() => deleteTag(tag.id).then(() => finish(t('tags.deleted')))}
        />
      )}
      {tag && mergeInto && (
        <Dialog
          needsConnection
          icon="git-merge-outline"
          title={t('tags.mergeTitle', { into: mergeInto.name })}
          body={t(tag.count === 0 ? 'tags.mergeUnused' : 'tags.mergeBody', {
            name: tag.name,
            into: mergeInto.name,
            count: tag.count,
          })}
          confirmLabel={t('tags.merge')}
          onConfirm={() =>
            mergeTag(tag.id, mergeInto.id).then(() => finish(t('tags.merged', { into: mergeInto.name })))
          }
          onClose={declineMerge}
        />
      )}
      <DiscardGuard dirty={formState.isDirty} screensToLeave={screensToLeave} />
    </Screen>
  );
}

const styles = StyleSheet.create({ preview: { alignItems: 'center' } });
