import type { EndpointTable } from './endpoint';

export const cardEndpoints = {} as const satisfies EndpointTable;
