import type { FILERS } from '@bank/contract/attachments';
import { useTranslation } from 'react-i18next';
import { SideBySide } from '../kit/SideBySide';
import { Text } from '../kit/Text';
import { UndoButton } from './UndoButton';

interface Props {
  id: string;
  filedBy: (typeof FILERS)[number];
  /** Its place among the transaction's photos, from 1. */
  number: number;
}

/** Says, on a transaction, how a receipt came to be there. */
export function FiledLine({ id, filedBy, number }: Props) {
  const { t } = useTranslation();
  return (
    <SideBySide beside={<UndoButton id={id} />}>
      <Text variant="detail" ink="second">
        {t(`receipts.filedHere.${filedBy}`, { number })}
      </Text>
    </SideBySide>
  );
}
