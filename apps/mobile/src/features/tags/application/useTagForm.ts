import { checkTagName, TAG_COLORS, type TagColor } from '@bank/contract/tags';
import type { Tag } from '@bank/contract/wire/tags';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { object, string, type InferType } from 'yup';
import { hasCode } from '../../../core/api/api-error';
import { useEdits } from '../../../core/api/useEdits';
import { useIdempotencyKey } from '../../../core/api/useIdempotencyKey';
import { ruledText, submitter } from '../../../core/forms';
import { catchUp } from '../../../core/store/catch-up';
import { createTag, editTag } from './manage';
import { useTags } from './tags';

const schema = object({ name: ruledText(checkTagName), color: string().oneOf(TAG_COLORS).required() });
export type TagValues = InferType<typeof schema>;

function leastUsedColor(tags: Tag[]): TagColor {
  const uses = (color: TagColor) => tags.filter((tag) => tag.color === color).length;
  return TAG_COLORS.reduce((best, color) => (uses(color) < uses(best) ? color : best));
}

/** Creates a tag, or edits `tag`. Renaming it onto another sets `mergeInto`, for the screen to ask. */
export function useTagForm(tag: Tag | undefined, onSaved: () => void) {
  const tags = useTags().items ?? [];
  const form = useForm<TagValues>({
    resolver: yupResolver(schema),
    defaultValues: { name: tag?.name ?? '', color: tag?.color ?? leastUsedColor(tags) },
  });
  const withKey = useIdempotencyKey();
  const editsOf = useEdits<TagValues>(tag);
  const [clashingId, setClashingId] = useState<unknown>();

  const submit = submitter(form, async (values) => {
    try {
      await (tag ? editTag(tag.id, editsOf(values)) : withKey((key) => createTag(values, key)));
      onSaved();
    } catch (error) {
      if (tag && hasCode(error, 'tag_exists')) {
        // The other tag may be new to this phone, and the question quotes counts.
        await catchUp();
        setClashingId(error.body.tagId);
      }
      throw error;
    }
  });
  return {
    form,
    submit,
    mergeInto: tags.find(({ id }) => id === clashingId),
    declineMerge: () => setClashingId(undefined),
  };
}
