import type { ShownTransaction } from '../../features/transactions/application/useTransaction';

export const NoteSection = (_props: { row: ShownTransaction }) => null;
