import { beforeAll } from 'vitest';
import { outsideAccount } from './outside';

export const TODAY = '2026-11-20';
export const fare = (day) => [`2026-10-${day}`, '-2.75', 'BUS'];
export const SHOP = ['2026-10-02', '-41.20', 'CORNER SHOP'];
export const PAY = ['2026-10-15', '900.00', 'PAYROLL'];

/** One customer for a file's tests, each of which opens an outside account of its own. */
export function useImporter(bank) {
  const user = {};
  beforeAll(async () => {
    await bank.setNow(`${TODAY}T17:00:00Z`);
    Object.assign(user, await bank.customer({ checking: '100.00' }));
  });
  return {
    user,
    open: (fields?) => outsideAccount(user, { balanceAsOf: '2026-09-30', ...fields }),
    undo: ({ body }) => user.delete(`/imports/${body.id}`),
  };
}
