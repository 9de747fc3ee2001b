import type { ExportedRow } from './batches';

export type CellKind = 'day' | 'money' | 'count' | 'text';

export interface Column {
  heading: string;
  kind: CellKind;
  /** In characters. */
  width: number;
  of: (row: ExportedRow) => string | null;
}

/** A name goes in quotes when it could be read as two tags, or as a tag with a part. */
const quoted = (name: string) =>
  /[,"]|\(\d+\.\d\d\)$/.test(name) ? `"${name.replaceAll('"', '""')}"` : name;

const tagList = ({ tags }: ExportedRow) =>
  tags?.map(([name, part]) => (part ? `${quoted(name)} (${part})` : quoted(name))).join(', ') ?? null;

const photoCount: Pick<Column, 'kind' | 'of'> = {
  kind: 'count',
  of: ({ photoPaths }) => String(photoPaths?.length ?? 0),
};

/** The columns of every format. */
export const exportColumns = (photos = photoCount): Column[] => [
  { heading: 'Date', kind: 'day', width: 12, of: (row) => row.postedAt },
  { heading: 'Account', kind: 'text', width: 26, of: (row) => row.account },
  { heading: 'Description', kind: 'text', width: 42, of: (row) => row.description },
  { heading: 'Amount', kind: 'money', width: 16, of: (row) => row.amount },
  { heading: 'Tags', kind: 'text', width: 28, of: tagList },
  { heading: 'Note', kind: 'text', width: 36, of: (row) => row.note },
  { heading: 'Status', kind: 'text', width: 10, of: (row) => row.status },
  { heading: 'Transfer', kind: 'text', width: 9, of: (row) => (row.isTransfer ? 'yes' : 'no') },
  { heading: 'Photos', width: 8, ...photos },
  { heading: 'ID', kind: 'text', width: 38, of: (row) => row.id },
  { heading: 'Full amount', kind: 'money', width: 16, of: (row) => row.fullAmount },
];
