import type { EndpointTable } from './endpoint';

export const noteEndpoints = {} as const satisfies EndpointTable;
