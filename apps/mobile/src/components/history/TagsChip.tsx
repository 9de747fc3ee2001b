import { tagNamed } from '@bank/contract/tags';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toggled } from '../../features/history/domain/choices';
import { useTags } from '../../features/tags/application/tags';
import { Button } from '../kit/Button';
import { Chip } from '../kit/Chip';
import { Sheet, SheetBody } from '../overlays/Sheet';
import { TagPicker } from '../tags/TagPicker';

interface Props {
  tagIds: string[];
  onChange: (tagIds: string[]) => void;
}

/** Shows the tags that a list is filtered by, and opens the sheet that changes them. */
export function TagsChip({ tagIds, onChange }: Props) {
  const { t } = useTranslation();
  const tags = useTags().items ?? [];
  const [open, setOpen] = useState(false);
  const title = t('history.filters.tags');
  const picked = tags.filter(({ id }) => tagIds.includes(id)).map(({ name }) => name);
  const only = tagIds.length === 1 ? picked[0] : undefined;
  const chosen =
    only ?? (tagIds.length > 0 ? t('history.filters.tagCount', { count: tagIds.length }) : undefined);
  const close = () => setOpen(false);
  const toggle = (name: string) => {
    const tag = tagNamed(tags, name);
    if (tag) onChange(toggled(tagIds, tag.id));
  };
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
        <Sheet scrolls={false} title={title} onClose={close}>
          <SheetBody
            hint={t('history.filters.tagsHint')}
            footer={<Button label={t('common.done')} onPress={close} />}
          >
            <TagPicker role="checkbox" picked={picked} onPick={toggle} />
          </SheetBody>
        </Sheet>
      )}
    </>
  );
}
