import type { EndpointTable } from './endpoint';

export const tagRuleEndpoints = {} as const satisfies EndpointTable;
