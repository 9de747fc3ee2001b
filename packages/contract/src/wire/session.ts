import { z } from 'zod';
import { id, instant, listOf, text } from './common';
import type { EndpointTable } from './endpoint';

const tokens = z.object({ accessToken: z.string(), refreshToken: z.string(), userId: id });
export type Tokens = z.output<typeof tokens>;

const challenge = z.object({ otpRequired: z.literal(true), challengeId: id });

const user = z.object({
  id,
  authSubject: z.string(),
  displayName: z.string(),
  mailingAddress: z.string(),
  enrolled: z.boolean(),
  createdAt: instant,
});
export type User = z.output<typeof user>;

const signedInDevice = z.object({
  id,
  platform: z.string().nullable(),
  appVersion: z.string().nullable(),
  createdAt: instant,
  lastUsedAt: instant,
  current: z.boolean(),
});
export type SignedInDevice = z.output<typeof signedInDevice>;

const demoUser = z.object({ username: z.string(), password: z.string(), purpose: z.string() });
export type DemoUser = z.output<typeof demoUser>;

const refreshToken = z.object({ refreshToken: text.max(200) });

export const sessionEndpoints = {
  'POST /auth/login': {
    summary: 'Sign in with internet banking credentials',
    body: z.object({ username: text.max(200), password: text.max(1024) }),
    response: z.union([tokens, challenge]),
  },
  'POST /auth/otp': {
    summary: 'Finish signing in with a one-time code',
    body: z.object({ challengeId: id, code: text.max(20) }),
    response: tokens,
  },
  'POST /auth/refresh': { summary: 'Exchange a refresh token', body: refreshToken, response: tokens },
  'POST /auth/logout': { summary: 'End a sign-in', body: refreshToken },
  'GET /demo-users': { summary: 'The demo sign-ins; empty outside the sandbox', response: listOf(demoUser) },
  'GET /me': { summary: 'The signed-in user', response: user },
  'GET /sessions': { summary: 'Signed-in devices', response: listOf(signedInDevice) },
  'DELETE /sessions/:id': { summary: "End a device's sign-in" },
} as const satisfies EndpointTable;
