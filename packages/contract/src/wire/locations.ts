import type { EndpointTable } from './endpoint';

export const locationEndpoints = {} as const satisfies EndpointTable;
