import type { EndpointTable } from './endpoint';

export const attachmentEndpoints = {} as const satisfies EndpointTable;
