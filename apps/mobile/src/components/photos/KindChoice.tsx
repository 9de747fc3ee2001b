import { ATTACHMENT_KINDS, type AttachmentKind } from '@bank/contract/attachments';
import { useTranslation } from 'react-i18next';
import { Segmented } from '../inputs/Segmented';

export function KindChoice(props: { value: AttachmentKind; onChange: (kind: AttachmentKind) => void }) {
  const { t } = useTranslation();
  const choices = ATTACHMENT_KINDS.map((value) => ({ value, label: t(`photos.kinds.${value}`) }));
  return <Segmented label={t('photos.kind')} choices={choices} {...props} />;
}
