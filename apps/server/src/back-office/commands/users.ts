import { bankNow, inTransaction, selectValue } from '../../core/database/connection';
import { UsageError } from '../../core/errors';
import { ask, hasTerminal } from '../../core/terminal';
import { bankName } from '../../features/accounts/queries';
import { addUser, findCredentials } from '../../features/session/credentials';
import { clearFailures } from '../../features/session/lockout';
import { newSealedOtpSecret, oneTimeCodes } from '../../features/session/one-time-codes';
import { hashPassword } from '../../features/session/password-hashes';
import { endSessions } from '../../features/session/sessions';
import { lineArgument, userNamed } from '../arguments';
import type { AddCommands, Office } from '../office';

interface UserOptions {
  password?: string;
  name?: string;
  address?: string;
  notEnrolled?: boolean;
  enrolled?: boolean;
  otp?: boolean;
  newOtp?: boolean;
}

async function requirePassword(given: string | undefined): Promise<string> {
  const password = given ?? (hasTerminal() ? await ask('Password: ', { secret: true }) : '');
  if (password === '') throw new UsageError('Give a password with --password');
  return password;
}

async function printUser(office: Office, name: string, { withOtpUri = false } = {}): Promise<void> {
  const { db } = office;
  const { userId, username, locked, otpSecret } = await userNamed(db, name);
  const user = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
  const setUp = withOtpUri &&
    otpSecret && {
      otpUri: oneTimeCodes(office.dataKey.open(otpSecret), username, await bankName(db)).toString(),
    };
  office.print({ ...user, username, locked, otpRequired: otpSecret !== null, ...setUp });
}

async function changeUser(office: Office, name: string, options: UserOptions): Promise<void> {
  const { userId } = await userNamed(office.db, name);
  const enrolled = options.notEnrolled ? false : options.enrolled;
  const passwordHash =
    options.password === undefined ? undefined : await hashPassword(await requirePassword(options.password));
  await inTransaction(office.db, async (db) => {
    await db
      .updateTable('credentials')
      .set({
        userId,
        passwordHash,
        ...(options.newOtp && { otpSecret: newSealedOtpSecret(office.dataKey), lastOtpStep: 0 }),
      })
      .where('userId', '=', userId)
      .execute();
    await db
      .updateTable('users')
      .set({ id: userId, displayName: options.name, mailingAddress: options.address, enrolled })
      .where('id', '=', userId)
      .execute();
  });
  await printUser(office, name, { withOtpUri: options.newOtp });
}

export const userCommands: AddCommands = (bank, office) => {
  const user = bank.command('user').description('internet banking users');
  const command = (name: string, description: string) =>
    user.command(name).description(description).argument('<name>', 'the username', lineArgument);
  const editing = (name: string, description: string) =>
    command(name, description)
      .option('--password <password>')
      .option('--name <name>', 'the name shown in the app', lineArgument)
      .option('--address <address>', 'the mailing address')
      .option('--not-enrolled', 'keep the user out of the app');

  editing('add', 'add a user; prompts for the password unless one is given or LDAP_URL is set')
    .option('--otp', 'ask for a one-time code at sign-in')
    .action(async (username: string, { password, name, address, notEnrolled, otp }: UserOptions) => {
      if (await findCredentials(office.db, username))
        throw new UsageError(`There is already a user named ${username}`);
      const profile = { displayName: name, mailingAddress: address, enrolled: !notEnrolled };
      const otpSecret = otp ? newSealedOtpSecret(office.dataKey) : undefined;
      await addUser(office.db, {
        username,
        password: office.env.LDAP_URL && !password ? undefined : await requirePassword(password),
        otpSecret,
        ...profile,
      });
      await printUser(office, username, { withOtpUri: true });
    });

  editing('set', 'change a user; a new password ends their sign-ins')
    .option('--enrolled', 'let the user into the app')
    .option('--new-otp', 'make a new one-time code secret and print its set-up URI')
    .action((name: string, options: UserOptions) => changeUser(office, name, options));

  const setLocked = (locked: boolean) => async (name: string) => {
    const { userId, username } = await userNamed(office.db, name);
    await office.db.updateTable('credentials').set({ locked }).where('userId', '=', userId).execute();
    if (!locked) await clearFailures(office.db, username);
    await printUser(office, name);
  };
  command('lock', 'stop sign-ins and end the current ones').action(setLocked(true));
  command('unlock', "lift the bank's lock and the automatic one").action(setLocked(false));

  command('sign-out', 'end every sign-in').action(async (name: string) => {
    await endSessions(office.db)
      .where('userId', '=', (await userNamed(office.db, name)).userId)
      .execute();
    await printUser(office, name);
  });

  command('code', 'print the current one-time code').action(async (name: string) => {
    const { otpSecret } = await userNamed(office.db, name);
    if (!otpSecret) throw new UsageError(`${name} signs in without a one-time code`);
    const code = oneTimeCodes(office.dataKey.open(otpSecret)).generate({
      timestamp: Date.parse(await selectValue(office.db, bankNow)),
    });
    office.print({ code }, code);
  });
};
