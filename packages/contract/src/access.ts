/** Endpoints that need no sign-in. Every other one takes the access token. */
const PUBLIC_ENDPOINTS = [
  'POST /auth/login',
  'POST /auth/otp',
  'POST /auth/refresh',
  'POST /auth/logout',
  'GET /config',
  'GET /demo-users',
  'GET /health',
] as const;
export type PublicEndpoint = (typeof PUBLIC_ENDPOINTS)[number];

export const isPublicEndpoint = (endpoint: string): boolean =>
  PUBLIC_ENDPOINTS.some((name) => name === endpoint);

export const PLATFORMS = ['ios', 'android', 'web'] as const;
export type Platform = (typeof PLATFORMS)[number];
