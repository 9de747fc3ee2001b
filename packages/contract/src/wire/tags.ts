import type { EndpointTable } from './endpoint';

export const tagEndpoints = {} as const satisfies EndpointTable;
