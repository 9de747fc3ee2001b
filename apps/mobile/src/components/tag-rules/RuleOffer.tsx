import type { ShownTransaction } from '../../features/transactions/application/useTransaction';

export const RuleOffer = (_props: { row: ShownTransaction }) => null;
