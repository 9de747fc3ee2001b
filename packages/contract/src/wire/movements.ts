import type { EndpointTable } from './endpoint';

export const movementEndpoints = {} as const satisfies EndpointTable;
