import type { Command } from 'commander';
import type { Environment } from '../core/config';
import type { DataKey } from '../core/data-key';
import type { Database } from '../core/database/connection';
import type { FileStore } from '../core/files/store';

/** What the commands work with. The database and the files open at first use. */
export interface Office {
  readonly env: Environment;
  readonly db: Database;
  readonly files: FileStore;
  readonly dataKey: DataKey;
  /** Prints the affected row or list: as JSON under `--json`, else as `text` or a table. */
  print: (result: object, text?: string) => void;
}

export type AddCommands = (bank: Command, office: Office) => void;
