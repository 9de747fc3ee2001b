import { dayInZone } from '@bank/contract/days';
import { expect, test } from 'vitest';
import { OPEN_POLICY, readPolicy } from '../../src/features/update-gate/domain/policy';
import { useCustomers } from './clients';

const customer = useCustomers();

test("the app takes every field of /config, whose clock gives the bank's day", async () => {
  const { api, server } = await customer();
  await server.setNow('2027-01-16T03:00:00Z');
  const { now, bankName: _name, ...fields } = await api.call('GET /config');
  expect(readPolicy({ ...fields, now }, OPEN_POLICY, 0)).toEqual({
    ...fields,
    clockOffsetMs: Date.parse(now),
  });
  expect(dayInZone(new Date(now), fields.timeZone)).toBe('2027-01-15');
});
