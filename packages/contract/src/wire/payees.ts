import type { EndpointTable } from './endpoint';

export const payeeEndpoints = {} as const satisfies EndpointTable;
