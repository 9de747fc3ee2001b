import type { EndpointTable } from './endpoint';

export const exportEndpoints = {} as const satisfies EndpointTable;
