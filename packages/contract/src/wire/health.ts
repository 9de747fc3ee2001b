import { z } from 'zod';
import type { EndpointTable } from './endpoint';

export const healthEndpoints = {
  'GET /health': { summary: 'One database round trip', response: z.object({ status: z.literal('ok') }) },
} as const satisfies EndpointTable;
