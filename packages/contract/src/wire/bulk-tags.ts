import type { EndpointTable } from './endpoint';

export const bulkTagEndpoints = {} as const satisfies EndpointTable;
