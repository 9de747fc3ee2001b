import { expect } from '@playwright/test';

export const PASSCODE = '2580';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

/** On the pad. The other helpers use the keyboard, which is quicker. */
export async function tapPasscode(page, digits) {
  for (const name of digits) await page.getByRole('button', { name, exact: true }).click();
}

async function answer(page, title) {
  await expect(heading(page, title)).toBeVisible();
  await page.keyboard.type(PASSCODE);
  await expect(heading(page, title)).toBeHidden();
}

/** Gets from a first sign-in to Home. */
export async function finishFirstSignIn(page) {
  await answer(page, 'Choose a passcode');
  await answer(page, 'Confirm your passcode');
}

/** Gets from a cold start, or a later lock, to the app. */
export const unlock = (page) => answer(page, 'Enter your passcode');

/** Approves the action with this title, such as a first payment. */
export const confirmWithPasscode = answer;
