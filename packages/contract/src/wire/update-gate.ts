import type { EndpointTable } from './endpoint';

export const updateGateEndpoints = {} as const satisfies EndpointTable;
