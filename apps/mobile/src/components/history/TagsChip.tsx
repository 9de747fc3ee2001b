import { MAX_BULK_TAGS } from '@bank/contract/bulk-tags';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toggled } from '../../features/history/domain/choices';
import { useTags } from '../../features/tags/application/tags';
import { NotLoaded } from '../feedback/NotLoaded';
import { Button } from '../kit/Button';
import { Chip } from '../kit/Chip';
import { ChipRow } from '../kit/ChipRow';
import { Sheet } from '../overlays/Sheet';

interface Props {
  tagIds: string[];
  onChange: (tagIds: string[]) => void;
}

/** Shows the tags that a list is filtered by, and opens the sheet that changes them. */
export function TagsChip({ tagIds, onChange }: Props) {
  const { t } = useTranslation();
  const tags = useTags();
  const [open, setOpen] = useState(false);
  const title = t('history.filters.tags');
  const only = tagIds.length === 1 ? tags.items?.find(({ id }) => id === tagIds[0])?.name : undefined;
  const chosen =
    only ?? (tagIds.length > 0 ? t('history.filters.tagCount', { count: tagIds.length }) : undefined);
  const close = () => setOpen(false);
  return (
    <>
      <Chip
        icon="pricetag-outline"
        label={chosen ?? title}
        aria-label={chosen ? `${title}: ${chosen}` : title}
        selected={chosen !== undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title={title}
          hint={t(tags.items?.length === 0 ? 'history.filters.noTags' : 'history.filters.tagsHint')}
          onClose={close}
        >
          {!tags.items && <NotLoaded {...tags} />}
          <ChipRow>
            {tags.items?.map(({ id, name }) => (
              <Chip
                key={id}
                role="checkbox"
                label={name}
                selected={tagIds.includes(id)}
                disabled={tagIds.length >= MAX_BULK_TAGS && !tagIds.includes(id)}
                onPress={() => onChange(toggled(tagIds, id))}
              />
            ))}
          </ChipRow>
          <Button label={t('common.done')} onPress={close} />
        </Sheet>
      )}
    </>
  );
}
