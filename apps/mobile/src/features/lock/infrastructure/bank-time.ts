import { api } from '../../../core/api/api';

const PATIENCE_MS = 4000;

export async function askBankTime(): Promise<number | undefined> {
  const call = new AbortController();
  const deadline = setTimeout(() => call.abort(), PATIENCE_MS);
  const config = await api.call('GET /config', { signal: call.signal }).catch(() => undefined);
  clearTimeout(deadline);
  return Date.parse(config?.now ?? '') || undefined;
}
