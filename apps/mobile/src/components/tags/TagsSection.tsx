import type { ShownTransaction } from '../../features/transactions/application/useTransaction';

export const TagsSection = (_props: { row: ShownTransaction }) => null;
