import { z } from 'zod';
import { LIMIT_NAMES } from '../money-rules';
import { instant, money } from './common';
import type { EndpointTable } from './endpoint';

const version = z.string().meta({ description: 'Semver, such as 3.37.0' });

const appConfig = z.object({
  minVersion: version,
  latestVersion: version.nullable(),
  upcoming: z.object({ minVersion: version, from: instant }).nullable(),
  message: z.string().nullable(),
  storeUrl: z.string().nullable(),
  minOsVersion: z.string().meta({ description: 'Of iOS or Android, such as 16.4' }).nullable(),
  bankName: z.string(),
  supportPhone: z.string().nullable(),
  supportUrl: z.string().nullable(),
  timeZone: z.string(),
  limits: z.record(z.enum(LIMIT_NAMES), money).optional(),
  now: instant,
});
export type AppConfig = z.output<typeof appConfig>;

export const updateGateEndpoints = {
  'GET /config': {
    summary:
      "The update policy for the caller's X-App-Platform, and the bank's contact details, money limits and clock",
    response: appConfig,
  },
} as const satisfies EndpointTable;
