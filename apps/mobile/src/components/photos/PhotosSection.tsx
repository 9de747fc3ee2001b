import type { ShownTransaction } from '../../features/transactions/application/useTransaction';

export const PhotosSection = (_props: { row: ShownTransaction }) => null;
