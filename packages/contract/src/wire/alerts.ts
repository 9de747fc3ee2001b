import type { EndpointTable } from './endpoint';

export const alertEndpoints = {} as const satisfies EndpointTable;
