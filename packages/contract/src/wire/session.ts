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

const device = z.object({
  id,
  platform: z.string().nullable(),
  model: z.string().nullable().describe('As the device gave it in X-Device-Model'),
  appVersion: z.string().nullable(),
  createdAt: instant,
  lastUsedAt: instant,
});
export type Device = z.output<typeof device>;

const newSignIn = device.extend({ active: z.boolean() });
export type NewSignIn = z.output<typeof newSignIn>;

const signedInDevice = device.extend({ current: z.boolean() });
export type SignedInDevice = z.output<typeof signedInDevice>;

const demoUser = z.object({ username: z.string(), password: z.string(), purpose: z.string() });
export type DemoUser = z.output<typeof demoUser>;

const refreshToken = z.object({ refreshToken: text.max(200) });

const logout = z.union([
  refreshToken,
  z.object({
    tokenHash: z.hash('sha256').describe('Of a refresh token. It can end the sign-in, but not use it'),
  }),
]);
export type Logout = z.output<typeof logout>;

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
  'POST /auth/logout': { summary: 'End a sign-in', body: logout },
  'GET /demo-users': { summary: 'The demo sign-ins; empty outside the sandbox', response: listOf(demoUser) },
  'GET /me': { summary: 'The signed-in user', response: user },
  'GET /sessions': {
    summary: 'Signed-in devices, and the later sign-ins that this one has not answered for',
    response: listOf(signedInDevice).extend({ newSignIns: z.array(newSignIn) }),
  },
  'DELETE /sessions/:id': { summary: "End a device's sign-in" },
  'POST /sessions/end-others': { summary: 'End every sign-in but this one' },
  'POST /sessions/:id/recognize': { summary: "Tell that a new sign-in was the user's own" },
} as const satisfies EndpointTable;
