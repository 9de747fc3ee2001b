import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'ldapts';
import { vi } from 'vitest';
import { debianProgram } from '../../../../scripts/lib/debian.js';
import { freePort } from '../../src/sandbox/postgres/cluster';

const BASE = 'o=bank';
const READER = { dn: `cn=reader,${BASE}`, password: 'the reader password' };

const configuration = (folder) => `include /etc/ldap/schema/core.schema
include /etc/ldap/schema/cosine.schema
moduleload back_mdb
TLSCertificateFile ${folder}/cert.pem
TLSCertificateKeyFile ${folder}/key.pem
# As Active Directory does, take a name with no password for an anonymous bind.
allow bind_anon_dn
database mdb
suffix ${BASE}
directory ${folder}/data
access to attrs=userPassword by anonymous auth
access to * by dn.exact=${READER.dn} read
`;

const encoded = (text) => Buffer.from(text).toString('base64');

const entries = (people) =>
  [
    `dn: ${BASE}\nobjectClass: organization\no: bank`,
    `dn: ${READER.dn}\nobjectClass: person\ncn: reader\nsn: reader\nuserPassword: ${READER.password}`,
    ...Object.entries(people).map(
      ([uid, password], number) =>
        `dn: host=${number},${BASE}\nobjectClass: account\nobjectClass: simpleSecurityObject\nhost: ${number}\n` +
        `uid:: ${encoded(uid)}\nuserPassword:: ${encoded(password)}`,
    ),
  ].join('\n\n') + '\n';

/**
 * A real OpenLDAP on loopback, holding `people` as in `{ ana: 'her password' }`. `settings` points a server at it over
 * TLS, and `plainUrl` is its address without.
 */
export async function startDirectory(people) {
  const slapd = debianProgram('slapd');
  const folder = mkdtempSync(join(tmpdir(), 'bank-directory-'));
  const inFolder = { cwd: folder, stdio: 'pipe' } as const;
  const certify =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 2 -subj /CN=directory ' +
    '-addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out cert.pem';
  execFileSync(debianProgram('openssl'), certify.split(' '), inFolder);
  mkdirSync(join(folder, 'data'));
  writeFileSync(join(folder, 'slapd.conf'), configuration(folder));
  execFileSync(slapd, ['-T', 'add', '-q', '-f', 'slapd.conf'], { ...inFolder, input: entries(people) });

  const [url, plainUrl] = [`ldaps://127.0.0.1:${await freePort()}`, `ldap://127.0.0.1:${await freePort()}`];
  let halt;
  const launch = async () => {
    const child = spawn(slapd, ['-d', '0', '-f', 'slapd.conf', '-h', `${url} ${plainUrl}`], inFolder);
    const exited = once(child, 'exit');
    halt = () => child.kill() && exited;
    const client = new Client({ url: plainUrl });
    await vi.waitFor(() => client.bind(READER.dn, READER.password), { timeout: 30_000 });
    await client.unbind();
  };
  await launch();
  return {
    plainUrl,
    settings: {
      LDAP_URL: url,
      LDAP_CA_FILE: join(folder, 'cert.pem'),
      LDAP_BIND_DN: READER.dn,
      LDAP_BIND_PASSWORD: READER.password,
      LDAP_BASE: BASE,
    },
    async whileDown(work) {
      await halt();
      await work().finally(launch);
    },
    async stop() {
      await halt();
      rmSync(folder, { recursive: true });
    },
  };
}
