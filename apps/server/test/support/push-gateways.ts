import { execFileSync } from 'node:child_process';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { createSecureServer } from 'node:http2';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { jwtVerify } from 'jose';

const TOPIC = 'com.example.bank';
const SERVICE_ACCOUNT = 'push@example-bank.iam.gserviceaccount.com';

export const apnsError = (status, reason) => ({ status, body: { reason } });

export const fcmError = (code, status, errorCode, ...more) => ({
  status: code,
  body: {
    error: {
      code,
      status,
      message: 'As scripted',
      details: [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }, ...more],
    },
  },
});

function selfSignedCertificate(folder) {
  const [key, cert] = ['tls.key', 'tls.crt'].map((name) => join(folder, name));
  const request = 'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 2 -subj /CN=localhost';
  const files = ['-addext', 'subjectAltName=IP:127.0.0.1', '-keyout', key, '-out', cert];
  execFileSync('openssl', [...request.split(' '), ...files], { stdio: 'pipe' });
  return { key: readFileSync(key), cert: readFileSync(cert) };
}

const answering = (decide) => async (request, response) => {
  const { status, body, headers, hangUp } = await decide(request, await text(request));
  if (hangUp) return void response.destroy();
  response.writeHead(status, { 'content-type': 'application/json', ...headers });
  response.end(body ? JSON.stringify(body) : '');
};

/**
 * Loopback stand-ins for APNs (HTTP/2 over TLS) and for FCM with its OAuth endpoint. They check credentials,
 * keep each push in `requests`, and accept it unless `script` has queued other answers for its token.
 */
export async function startPushGateways() {
  const folder = mkdtempSync(join(tmpdir(), 'push-gateways-'));
  const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const requests = [];
  const scripts = new Map();
  const accessTokens = new Set();

  const receive = (request, accepted) => {
    requests.push(request);
    return scripts.get(request.token)?.shift() ?? accepted;
  };

  const apple = createSecureServer(
    selfSignedCertificate(folder),
    answering(async ({ method, url, headers }, body) => {
      const [, token] = /^\/3\/device\/([^/?]+)$/.exec(url) ?? [];
      if (method !== 'POST') return apnsError(405, 'MethodNotAllowed');
      if (!token) return apnsError(404, 'BadPath');
      const jwt = await jwtVerify(headers.authorization?.replace(/^bearer /, ''), appleKeys.publicKey, {
        algorithms: ['ES256'],
        issuer: 'TEAM123456',
        maxTokenAge: '1h',
      }).catch(() => undefined);
      if (jwt?.protectedHeader.kid !== 'KEY1234567') return apnsError(403, 'InvalidProviderToken');
      if (headers['apns-topic'] !== TOPIC) return apnsError(400, 'BadTopic');
      return receive({ token, headers, body: JSON.parse(body) }, { status: 200 });
    }),
  );

  async function grantAccess(form) {
    const jwt = await jwtVerify(form.get('assertion'), googleKeys.publicKey, {
      algorithms: ['RS256'],
      issuer: SERVICE_ACCOUNT,
      audience: 'https://oauth2.googleapis.com/token',
    }).catch(() => undefined);
    const isValid =
      form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      jwt?.payload.scope === 'https://www.googleapis.com/auth/firebase.messaging';
    if (!isValid) return { status: 400, body: { error: 'invalid_grant' } };
    const token = randomUUID();
    accessTokens.add(`Bearer ${token}`);
    return { status: 200, body: { access_token: token, expires_in: 3599, token_type: 'Bearer' } };
  }

  const google = createServer(
    answering(({ method, url, headers }, body) => {
      if (url === '/token') return grantAccess(new URLSearchParams(body));
      if (`${method} ${url}` !== 'POST /v1/projects/example-bank/messages:send') return { status: 404 };
      if (!accessTokens.has(headers.authorization)) return fcmError(401, 'UNAUTHENTICATED');
      const { message } = JSON.parse(body);
      const name = `projects/example-bank/messages/${randomUUID()}`;
      return receive({ token: message.token, headers, body: message }, { status: 200, body: { name } });
    }),
  );

  const [appleAt, googleAt] = await Promise.all(
    [apple, google].map(async (server) => {
      await once(server.listen(0, '127.0.0.1'), 'listening');
      return `127.0.0.1:${server.address().port}`;
    }),
  );
  const saved = (name, content) => {
    writeFileSync(join(folder, name), content);
    return join(folder, name);
  };
  const pem = ({ privateKey }) => privateKey.export({ type: 'pkcs8', format: 'pem' });
  const serviceAccount = {
    project_id: 'example-bank',
    client_email: SERVICE_ACCOUNT,
    private_key: pem(googleKeys),
    token_uri: `http://${googleAt}/token`,
  };

  return {
    /** The server's settings for these gateways. */
    env: {
      APNS_KEY_FILE: saved('key.p8', pem(appleKeys)),
      APNS_KEY_ID: 'KEY1234567',
      APNS_TEAM_ID: 'TEAM123456',
      APNS_TOPIC: TOPIC,
      APNS_URL: `https://${appleAt}`,
      APNS_CA_FILE: join(folder, 'tls.crt'),
      FCM_CREDENTIALS_FILE: saved('account.json', JSON.stringify(serviceAccount)),
      FCM_URL: `http://${googleAt}`,
    },
    requestsFor: (token) => requests.filter((request) => request.token === token),
    /** An answer may be a promise, which holds the request open. */
    script: (token, ...answers) => void scripts.set(token, answers),
    revokeAccessTokens: () => accessTokens.clear(),
    stop() {
      apple.close();
      google.close();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
