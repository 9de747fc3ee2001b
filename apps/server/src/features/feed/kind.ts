import type { RawBuilder } from 'kysely';
import type { DataKey } from '../../core/data-key';
import type { Database } from '../../core/database/connection';
import type { StageFile } from '../../core/files/staging';
import type { Columns, LineOf } from './columns';
import type { Check } from './staging';

export interface Tally {
  added: number;
  changed: number;
}

/** One short transaction of an import. A dry run rolls it back. */
export interface Step {
  db: Database;
  /** The instant at which the file's values were true. */
  asOf: string;
  dryRun: boolean;
  dataKey: DataKey;
  stageFile: StageFile;
  /** Tells the operator, once the step is through. */
  report: (notice: string) => void;
}

/** One kind of file. */
export interface FeedKind<Layout extends Columns, Row = LineOf<Layout>> {
  columns: Layout;
  /** The columns that no two lines may share. */
  key?: string;
  checks: (asOf: string) => Check[];
  /** Selects the `line`, its `core_id` and the `id` of each unlinked row that the line would double. */
  twins?: RawBuilder<unknown>;
  /** What the steps take, if not the lines themselves. */
  rows?: RawBuilder<Row>;
  rowsPerStep: number;
  stepsAtOnce: number;
  apply: (step: Step, rows: Row[]) => Promise<Tally>;
}
