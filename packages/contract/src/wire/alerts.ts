import { z } from 'zod';
import { PUSH_OUTCOMES, PUSH_PLATFORMS } from '../alerts';
import { id, instant, listOf, money } from './common';
import type { EndpointTable } from './endpoint';

const alert = z.object({
  id,
  userId: id,
  accountId: id,
  threshold: money,
  enabled: z.boolean(),
  lastFiredAt: instant.nullable(),
  lastPush: z
    .enum(PUSH_OUTCOMES)
    .nullable()
    .describe('`sent` if it went to any phone, `unsent` if none could take it'),
  offForNewType: z.boolean().describe('Turned off because its account changed between cash and debt'),
});
export type BalanceAlert = z.output<typeof alert>;

const alertFields = z.object({
  accountId: id,
  threshold: money.describe('Compared with the available balance, so negative for money owed'),
  enabled: z.boolean().optional(),
});
export type AlertFields = z.output<typeof alertFields>;

const device = z.object({
  platform: z.enum(PUSH_PLATFORMS),
  token: z
    .string()
    .regex(/^[!-~]{1,1024}$/, 'must be the APNs or FCM token: 1 to 1024 ASCII characters with no spaces'),
});
export type PushDevice = z.output<typeof device>;

export const alertEndpoints = {
  'GET /alerts': { summary: 'Low-balance alerts, oldest first', response: listOf(alert) },
  'POST /alerts': {
    summary: 'Add a low-balance alert. If the same one exists, that is the answer',
    body: alertFields,
    response: alert,
    creates: { key: 'optional' },
  },
  'PATCH /alerts/:id': {
    summary: 'Edit, enable or disable an alert',
    body: alertFields.partial(),
    response: alert,
  },
  'DELETE /alerts/:id': { summary: 'Delete an alert' },
  'POST /devices': {
    summary: "Register this sign-in's push token, taking it from any other",
    body: device,
    response: device.extend({ id }),
    creates: { key: 'optional' },
  },
} as const satisfies EndpointTable;
