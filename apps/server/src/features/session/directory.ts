import { existsSync, readFileSync } from 'node:fs';
import { nameKey } from '@bank/contract/text';
import { BusyError, Client, EqualityFilter, ResultCodeError, UnavailableError } from 'ldapts';
import { z } from 'zod';
import { setting } from '../../core/config';
import { HttpError } from '../../core/errors';
import type { PasswordSource } from './passwords';

const STEP_TIMEOUT_MS = 3000;
const SHORTEST_REFUSAL_MS = 250;

function isSafeAddress(address: string): boolean {
  if (!URL.canParse(address)) return false;
  const { protocol, hostname } = new URL(address);
  const isLoopback = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/i.test(hostname);
  return protocol === 'ldaps:' || (protocol === 'ldap:' && isLoopback);
}

export const directorySettings = z.object({
  LDAP_URL: setting('as in ldaps://directory.bank.example').refine(
    isSafeAddress,
    'must start with ldaps://, since TLS is required except on loopback',
  ),
  LDAP_BIND_DN: setting('the account that looks customers up'),
  LDAP_BIND_PASSWORD: setting("that account's password"),
  LDAP_BASE: setting('the entry that customers are under'),
  LDAP_USER_ATTRIBUTE: z
    .string()
    .regex(/^[a-z][a-z\d-]*$/i, "must be an attribute's name, such as uid")
    .default('uid'),
  LDAP_CA_FILE: z
    .string()
    .refine((path) => existsSync(path), 'there is no such file')
    .transform((path) => readFileSync(path))
    .optional(),
});
type Settings = z.output<typeof directorySettings>;

function unavailable(cause: unknown): HttpError {
  const message = 'The bank cannot check passwords right now. Try again shortly';
  return Object.assign(new HttpError(503, { code: 'directory_unavailable', message }), { cause });
}

async function findEntry(client: Client, settings: Settings, username: string): Promise<string | undefined> {
  const attribute = settings.LDAP_USER_ATTRIBUTE;
  await client.bind(settings.LDAP_BIND_DN, settings.LDAP_BIND_PASSWORD);
  const { searchEntries } = await client.search(settings.LDAP_BASE, {
    filter: new EqualityFilter({ attribute, value: username }),
    attributes: [attribute],
    sizeLimit: 2,
  });
  const [entry, namesake] = searchEntries;
  if (!entry || namesake) return undefined;
  // A directory may ignore more in a name than we do, and each such spelling would get its own ten guesses.
  const { dn, ...names } = entry;
  return Object.values(names)
    .flat()
    .some((name) => nameKey(String(name)) === nameKey(username))
    ? dn
    : undefined;
}

/** Directories refuse a locked or expired entry with various codes, which must look like any wrong password. */
const isRefusal = (error: unknown) =>
  error instanceof ResultCodeError && !(error instanceof BusyError || error instanceof UnavailableError);

/** The bank's LDAP directory: finds the customer's entry, and binds as it. */
export function directoryPasswords(settings: Settings): PasswordSource {
  const url = settings.LDAP_URL;
  const tlsOptions = new URL(url).protocol === 'ldaps:' ? { ca: settings.LDAP_CA_FILE } : undefined;
  let slowestBindMs = 0;

  async function binds(client: Client, dn: string, password: string): Promise<boolean> {
    const started = performance.now();
    try {
      await client.bind(dn, password);
      return true;
    } catch (error) {
      if (isRefusal(error)) return false;
      throw error;
    } finally {
      slowestBindMs = Math.max(performance.now() - started, slowestBindMs * 0.9);
    }
  }

  return {
    // Fewer than the ten tries, which are counted before they are checked.
    atOnce: 8,
    // Only a known name costs a bind, so every refusal takes longer than one has lately.
    refusalMs: () => SHORTEST_REFUSAL_MS * Math.ceil(slowestBindMs / SHORTEST_REFUSAL_MS + 0.5),
    async accepts({ username, password }) {
      // A bind with no password succeeds, as nobody.
      if (username === '' || password === '') return false;
      const client = new Client({
        url,
        tlsOptions,
        timeout: STEP_TIMEOUT_MS,
        connectTimeout: STEP_TIMEOUT_MS,
      });
      try {
        const dn = await findEntry(client, settings, username);
        return dn !== undefined && (await binds(client, dn, password));
      } catch (error) {
        throw unavailable(error);
      } finally {
        await client.unbind().catch(() => undefined);
      }
    },
  };
}
