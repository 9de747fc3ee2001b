import { finishFirstSignIn } from './support/lock';
import { expect, test } from './support/test';

test('acceptance 2: Not enrolled', async ({ app }) => {
  await app.open();
  await expect(app.button(/^demo-unenrolled/)).toBeVisible();
  await app.inspect('sign-in');
  await app.submitCredentials({ username: 'demo-unenrolled' });
  await app.sees('Not enrolled in internet banking');
  await app.inspect('sign-in-refused');
});

test('wrong and locked credentials get their own messages, and the form keeps what was typed', async ({
  app,
}) => {
  await app.open();
  await app.submitCredentials({ username: 'demo', password: 'wrong' });
  await app.sees('Incorrect credentials');
  await expect(app.field('Username')).toHaveValue('demo');
  await app.submitCredentials({ username: 'demo-locked' });
  await app.sees('Account locked, contact the bank');
});

test('a one-time code follows when the bank asks for it, and can be pasted', async ({ app, bank, page }) => {
  await app.open();
  await app.submitCredentials({ username: 'demo-otp' });
  await app.field('One-time code').pressSequentially('1a23');
  await expect(app.field('One-time code')).toHaveValue('123');
  await app.inspect('one-time-code');
  const { code } = await bank.cli('user', 'code', 'demo-otp');
  await app.field('One-time code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await finishFirstSignIn(page);
  await app.sees('$1,000.00');
});

test('signing out leaves nothing of the user in storage, and ends the sign-in', async ({
  app,
  bank,
  page,
}) => {
  const user = await bank.customer({ checking: '10.00' });
  await app.signIn(user);
  await app.sees('$10.00');
  await app.tab('More');
  await app.inspect('more');
  await app.tap('Sign out');
  await app.inspect('sign-out');
  await app.tap('Sign out');
  await expect(app.field('Username')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).filter((key) => !key.startsWith('device:'))))
    .toEqual([]);
  await expect.poll(async () => (await user.get('/sessions')).body.items.length).toBe(1);
});

test('a fifth wrong one-time code goes back to the password, and says why', async ({ app, bank }) => {
  const user = { username: 'fumbles', password: 'correct horse' };
  await bank.cli('user', 'add', user.username, '--password', user.password, '--otp');
  await app.open();
  await app.submitCredentials(user);
  for (let tries = 0; tries < 5; tries++) {
    await expect(app.field('One-time code')).toHaveValue('');
    await app.field('One-time code').fill('000000');
  }
  await app.sees('Too many wrong codes. Sign in again');
  await expect(app.field('Username')).toHaveValue(user.username);
});
