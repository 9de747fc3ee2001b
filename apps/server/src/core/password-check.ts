import type { Selectable } from 'kysely';
import type { DB } from './database/tables';

export type Credentials = Pick<
  Selectable<DB['credentials']>,
  'userId' | 'username' | 'passwordHash' | 'otpSecret' | 'locked'
> &
  Pick<Selectable<DB['users']>, 'enrolled' | 'authSubject'>;

export interface PasswordVerdict {
  isWrong: boolean;
  credentials: Credentials | undefined;
}

export type CheckPassword = (
  origin: string,
  attempt: { username: string; password: string },
) => Promise<PasswordVerdict>;
