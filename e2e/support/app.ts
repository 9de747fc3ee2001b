import { expect } from '@playwright/test';
import { inspect } from './inspect';
import { finishFirstSignIn, unlock } from './lock';
import { copiesSaved, watchStorage } from './storage';

const isApiCall = (url) => !/^\/($|_expo\/|assets\/|favicon)/.test(url.pathname);

/** The app as a user works it. Names match whole, unless they are patterns. */
export function appDriver(page, bank) {
  const control = (role, name) => page.getByRole(role, { name, exact: true });
  const app = {
    control,
    button: (name) => control('button', name),
    field: (name) => control('textbox', name),
    /** Visible text. Screens further down the stack stay in the page, hidden. */
    text: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    tap: (name) => app.button(name).click(),
    tab: (name) => control('tab', name).click(),
    sees: (text) => expect(app.text(text).first()).toBeVisible(),
    async fill(fields) {
      for (const [name, value] of Object.entries(fields)) await app.field(name).fill(value);
    },
    async open() {
      await page.addInitScript(watchStorage);
      await page.goto(bank.url);
    },
    async submitCredentials({ username, password = 'demo-password' }) {
      await app.fill({ Username: username, Password: password });
      await app.tap('Sign in');
    },
    /** From a clean phone to Home. */
    async signIn(user) {
      await app.open();
      await app.submitCredentials(user);
      await finishFirstSignIn(page);
      await expect(control('tab', 'Home')).toBeVisible();
    },
    /** Kills the app and opens it again, as far as Home. */
    async restart() {
      await page.reload();
      await unlock(page);
      await expect(control('tab', 'Home')).toBeVisible();
    },
    /** The page still loads, as an installed app would, but the API does not answer. */
    async cutOffApi() {
      await page.route(isApiCall, (route) => route.abort());
      await copiesSaved(page);
    },
    restoreApi: () => page.unroute(isApiCall),
    /** Checks what is on screen for access and fit, and photographs it under this name if SCREENSHOTS names a folder. */
    inspect: (name) => inspect(page, name),
  };
  return app;
}
