import { isPublicEndpoint } from '@bank/contract/access';
import { tidyModel } from '@bank/contract/devices';
import type { EndpointName } from '@bank/contract/wire/endpoints';
import type { Tokens } from '@bank/contract/wire/session';
import { typedClient, type AnyInput, type ApiClient } from './api-client';
import { ApiError, cancelledError } from './api-error';
import { download, exchange } from './transport';

export interface TokenSource {
  current: () => Tokens | undefined;
  replace: (tokens: Tokens) => Promise<void>;
}

interface HttpClientOptions {
  baseUrl: string;
  app: { version: string; platform: string; model?: string | null };
  tokens: TokenSource;
  newId: () => string;
}

const isUnauthorized = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.status === 401;

export function createHttpClient({ baseUrl, app, tokens, newId }: HttpClientOptions): ApiClient {
  const model = tidyModel(app.model ?? '');

  function send(name: EndpointName, input: AnyInput, accessToken?: string) {
    const [method = '', pattern = ''] = name.split(' ');
    const path = pattern.replace(/:(\w+)/g, (_, param: string) =>
      encodeURIComponent(input.params?.[param] ?? ''),
    );
    const headers = {
      'X-App-Version': app.version,
      'X-App-Platform': app.platform,
      'X-Request-Id': newId(),
      ...(model && { 'X-Device-Model': model }),
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      ...(input.idempotencyKey && { 'Idempotency-Key': input.idempotencyKey }),
    };
    if (input.into) return download(baseUrl + path, headers, input, input.into);
    // An empty object, because axios would otherwise label a bare POST as a form.
    return exchange(method, baseUrl + path, headers, method === 'POST' ? { body: {}, ...input } : input);
  }

  async function refresh(stale: Tokens): Promise<void> {
    try {
      const fresh = await send('POST /auth/refresh', { body: { refreshToken: stale.refreshToken } });
      if (tokens.current() === stale) await tokens.replace(fresh as Tokens);
    } catch (error) {
      if (isUnauthorized(error)) error.endsSignIn = tokens.current() === stale;
      throw error;
    }
  }

  // Calls that are refused the same token share one refresh.
  const refreshes = new WeakMap<Tokens, Promise<void>>();

  return typedClient(async (name, given = {}) => {
    if (isPublicEndpoint(name)) return send(name, given);
    const input = name.startsWith('POST')
      ? { ...given, idempotencyKey: given.idempotencyKey ?? newId() }
      : given;
    const used = tokens.current();
    if (!used) throw cancelledError();
    try {
      return await send(name, input, used.accessToken);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
    }
    if (tokens.current() === used && !refreshes.has(used)) {
      refreshes.set(
        used,
        refresh(used).finally(() => refreshes.delete(used)),
      );
    }
    await refreshes.get(used);
    const renewed = tokens.current();
    if (renewed?.userId !== used.userId) throw cancelledError();
    return send(name, input, renewed.accessToken);
  });
}
