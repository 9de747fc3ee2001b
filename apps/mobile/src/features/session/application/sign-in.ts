import { useQuery } from '@tanstack/react-query';
import { api } from '../../../core/api/api';
import { beginSession } from './session';

/** Returns the challenge's id if the bank asks for a one-time code. */
export async function signIn(credentials: {
  username: string;
  password: string;
}): Promise<string | undefined> {
  const answer = await api.call('POST /auth/login', { body: credentials });
  if ('challengeId' in answer) return answer.challengeId;
  await beginSession(answer);
  return undefined;
}

export async function answerChallenge(challengeId: string, code: string): Promise<void> {
  await beginSession(await api.call('POST /auth/otp', { body: { challengeId, code } }));
}

export const useDemoUsers = () =>
  useQuery({ queryKey: ['demo-users'], queryFn: () => api.call('GET /demo-users') }).data?.items ?? [];
