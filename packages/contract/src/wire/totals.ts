import type { EndpointTable } from './endpoint';

export const totalEndpoints = {} as const satisfies EndpointTable;
