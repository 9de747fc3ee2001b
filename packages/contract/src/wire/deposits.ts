import type { EndpointTable } from './endpoint';

export const depositEndpoints = {} as const satisfies EndpointTable;
