/** Endpoints that need no sign-in. Every other one takes the access token. */
export const isPublicEndpoint = (endpoint: string): boolean =>
  /^\w+ \/(auth\/|(health|config|demo-users|openapi\.json)$)/.test(endpoint);

export const PLATFORMS = ['ios', 'android', 'web'] as const;
export type Platform = (typeof PLATFORMS)[number];
