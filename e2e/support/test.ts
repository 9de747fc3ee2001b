import { test as base, expect } from '@playwright/test';
import { startSandbox } from '../../apps/server/test/support/process';
import { appDriver } from './app';

export { expect };

/** Chromium logs every refused or failed request, and tests cause those on purpose. */
const isRequestFailure = (text) => text.startsWith('Failed to load resource');

/** `bank` is a sandbox that a worker's tests share, so each test makes its own customer and undoes global changes. */
export const test = base.extend({
  bank: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const bank = await startSandbox({ RATE_LIMIT_PER_MINUTE: '0' });
      await provide(bank);
      await bank.discard();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  app: async ({ page, context, bank }, provide) => {
    const problems = [];
    // Playwright starts to catch file pickers only some time after the first listener is added.
    page.on('filechooser', () => {});
    page.on('pageerror', (error) => problems.push(error.stack));
    page.on('console', (message) => {
      if (message.type() === 'error' && !isRequestFailure(message.text())) problems.push(message.text());
    });
    context.on('request', (request) => {
      if (!/^(blob:|data:|http:\/\/127\.0\.0\.1:)/.test(request.url()))
        problems.push(`Left loopback: ${request.url()}`);
    });
    await provide(appDriver(page, bank));
    expect(problems).toEqual([]);
  },
});
