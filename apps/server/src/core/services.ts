import type { Day } from '@bank/contract/days';
import type { SampleFile } from '@bank/contract/wire/imports';
import type { DemoUser } from '@bank/contract/wire/session';
import type { FastifyBaseLogger } from 'fastify';
import type { Config, Environment } from './config';
import type { DataKey } from './data-key';
import type { Database } from './database/connection';
import type { FileStore } from './files/store';
import type { CheckPassword } from './password-check';

/** What routes and jobs work with. */
export interface Services {
  config: Config;
  /** For a feature's own settings, read through `readSettings`. */
  env: Environment;
  /** In a request, its waits are bounded. In a job, it is `patientDb`. */
  db: Database;
  /** For work that may take long, and must not be cut short. */
  patientDb: Database;
  files: FileStore;
  dataKey: DataKey;
  checkPassword: CheckPassword;
  log: FastifyBaseLogger;
  /** Empty outside the sandbox. */
  demoUsers: DemoUser[];
  /** Only in the sandbox. */
  sampleStatement?: (today: Day) => SampleFile;
}
