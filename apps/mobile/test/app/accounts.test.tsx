import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fakeAnswers } from '../../src/core/api/fake/fake-answers';
import { addFakeAttachment, addFakePayee, addFakeTag } from '../../src/core/api/fake/fake-rows';
import { hasSavedCopy } from '../device/expo-file-system';
import {
  addFakeAccount,
  addFakeTransaction,
  appModule,
  button,
  createFakeApi,
  fill,
  launch,
  press,
  pressBack,
  restart,
  screen,
  sees,
  signIn,
  submitCredentials,
  tab,
  tap,
} from '../support/app';
import { setOffline } from '../support/network';

const outside = { 'Institution name': 'Lakeside', Nickname: 'Visa', 'Last 4 digits': '1111' };

const isSaved = (account) => hasSavedCopy(`rows:${account.id}`);
const queries = () => appModule('core/query/query-client');

test("Android's Back leads from the one-time code to the password", async () => {
  const api = createFakeApi();
  api.scripted['POST /auth/login'] = () => ({ otpRequired: true, challengeId: 'challenge' });
  await launch(api);
  await submitCredentials(api.bank.users[0]);
  await sees('Enter your code');
  expect(await pressBack()).toBe(true);
  await button('Sign in');
  expect(await pressBack()).toBe(false);
});

test('the total counts cash only, and debts show as owed', async () => {
  const api = createFakeApi();
  addFakeAccount(api.bank, '1000.00');
  addFakeAccount(api.bank, '250.50', { type: 'savings' });
  addFakeAccount(api.bank, '-75.25', { type: 'credit', nickname: 'Card' });
  await signIn(api);
  await sees('$1,250.50');
  expect(await button('Card')).toHaveTextContent(/[^-]\$75\.25Owed/);
});

test('a debt is typed as a positive amount, and a lost answer does not add the account twice', async () => {
  const api = createFakeApi();
  await signIn(api);
  await tap('Add outside account');
  await press('radio', 'Credit');
  await fill({ ...outside, 'Amount owed': '$1,250' });
  api.loseNextAnswer('POST /accounts');
  await tap('Save');
  await sees(/could not be reached/);
  await setOffline(api, false);
  await tap('Save');
  await button(/^Visa/);
  expect(api.bank.accounts).toMatchObject([{ currentBalance: '-1250.00' }]);
});

test('renaming an outside account sends no balance, and leaves alone what another device changed', async () => {
  const api = createFakeApi();
  const institution = { id: 'lakeside', name: 'Lakeside', isHomeBank: false };
  const account = addFakeAccount(api.bank, '-5.00', {
    isExternal: true,
    institution,
    balanceAsOf: '2026-12-01',
  });
  await signIn(api);
  await tap(/Balance stated Dec 1, 2026/);
  await tap('Edit account');
  account.type = 'credit';
  await fill({ Nickname: 'Old checking' });
  await tap('Save');
  await sees('Old checking');
  expect(api.calls.find(({ name }) => name === 'PATCH /accounts/:id').input.body).not.toHaveProperty(
    'currentBalance',
  );
  expect(account.type).toBe('credit');
});

test('renaming a payee leaves alone the account reference that another device corrected', async () => {
  const api = createFakeApi();
  addFakeAccount(api.bank, '50.00');
  const payee = addFakePayee(api.bank, { kind: 'company', name: 'Power', accountRef: '1111' });
  await signIn(api);
  await tab('Move money');
  await press('radio', 'Pay');
  await tap(/^Payee/);
  await tap('Edit Power');
  payee.accountRef = '2222';
  await fill({ Name: 'City Power' });
  await tap('Save');
  await sees('Payee saved');
  expect(payee).toMatchObject({ name: 'City Power', accountRef: '2222' });
});

test('an account that was never opened is readable after an offline restart, and the app recovers by itself', async () => {
  const api = createFakeApi();
  const account = addFakeAccount(api.bank, '80.00');
  addFakeTransaction(api.bank, account, { description: 'ÉCOLE NORD' });
  await signIn(api);
  await waitFor(() => expect(isSaved(account)).toBe(true));

  await setOffline(api, true);
  await restart(api);
  expect(await button('Add outside account')).toBeDisabled();
  await tap(/^Checking/);
  await sees(/^Offline – last updated at/);
  await sees('ÉCOLE NORD');

  addFakeTransaction(api.bank, account, { description: 'Posted meanwhile' });
  await setOffline(api, false);
  await sees('Posted meanwhile');
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test('correcting a description leaves alone a balance that another device entered, and takes back an unanswered edit', async () => {
  const api = createFakeApi();
  const account = addFakeAccount(api.bank, '50.00', { isExternal: true, balanceAsOf: '2026-12-01' });
  const row = addFakeTransaction(api.bank, account, { amount: '-50.00', description: 'Flowrs' });
  await signIn(api);
  await tap(/Balance stated/);
  await tap('Flowrs');
  await tap('Edit transaction');
  row.alreadyCounted = true;
  await fill({ Description: 'Flowers', Amount: '500' });
  api.loseNextAnswer('PATCH /transactions/:id');
  await tap('Save');
  await sees(/could not be reached/);
  await setOffline(api, false);
  await fill({ Amount: '50' });
  await tap('Save');
  await sees('Transaction saved');
  expect(row).toMatchObject({ description: 'Flowers', amount: '-50.00', alreadyCounted: true });
});

test('a manual transaction too old for any loaded list can be edited, and deleting it lowers its tag’s count', async () => {
  const api = createFakeApi();
  const account = addFakeAccount(api.bank, '50.00', { isExternal: true, balanceAsOf: '2026-12-01' });
  const tags = [addFakeTag(api.bank, 'Gifts')];
  addFakeAttachment(api.bank, addFakeTransaction(api.bank, account, { description: 'Flowers', tags }));
  for (let count = 0; count < 500; count++) addFakeTransaction(api.bank, account);
  api.scripted['GET /transactions'] = () => ({ items: [], nextCursor: null });
  await signIn(api);
  await tab('More');
  await tap('Manage tags');
  await tap('1 transaction');
  await tap(/^Photo of Flowers/);
  await tap('Edit transaction');
  expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Flowers');
  await tap('Delete transaction');
  await tap('Delete');
  await sees('Transaction deleted');
  await tap('Back');
  await sees('Not used yet');
});

test('a deleted account’s rows leave the phone', async () => {
  const api = createFakeApi();
  const account = addFakeAccount(api.bank, '50.00', { isExternal: true, balanceAsOf: '2026-12-01' });
  addFakeTransaction(api.bank, account);
  await signIn(api);
  await waitFor(() => expect(isSaved(account)).toBe(true));
  await tap(/Balance stated/);
  await tap('Edit account');
  await tap('Delete account');
  await tap('Delete');
  await sees('No accounts yet');
  await waitFor(() => expect(isSaved(account)).toBe(false));
});

test('a note is typed clear of the keyboard, and its saved transaction opens from Not sent after an offline restart', async () => {
  const api = createFakeApi();
  const account = addFakeAccount(api.bank, '80.00');
  addFakeTransaction(api.bank, account);
  await signIn(api);
  await waitFor(() => expect(isSaved(account)).toBe(true));
  await setOffline(api, true);
  await tap(/^Checking/);
  await tap('Corner Pantry');
  await fill({ Note: 'Milk' });

  // iOS follows the caret of a multi-line field only if the page scrolls for it, and the field does not.
  const note = screen.getByLabelText('Note');
  let page = note;
  while (page.type !== 'RCTScrollView') page = page.parent;
  expect(note.props.scrollEnabled).toBe(false);
  expect(page.props.automaticallyAdjustKeyboardInsets).toBe(Platform.OS === 'ios');

  await restart(api);
  await tap('Review');
  await tap('Open');
  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Milk');
  await sees(/^Offline – last updated at/);
});

test('reaching the end of a list during a refresh loads pages afterwards, until it has grown', async () => {
  const api = createFakeApi();
  const account = addFakeAccount(api.bank, '80.00');
  for (let count = 0; count < 551; count++) addFakeTransaction(api.bank, account);
  await signIn(api);
  await tap(/^Checking/);
  await sees('Corner Pantry');
  await waitFor(() => expect(queries().queryClient.isFetching()).toBe(0));

  const LIST = 'GET /transactions';
  const nextPages = () => api.calls.filter(({ name, input }) => name === LIST && input.query.cursor);
  let answer;
  const held = new Promise((resolve) => (answer = resolve));
  api.scripted[LIST] = (bank, input) => held.then(() => fakeAnswers[LIST](bank, input));
  await act(async () => void queries().refreshEverything());
  await waitFor(() => expect(queries().queryClient.isFetching()).toBe(1));
  expect(nextPages()).toHaveLength(0);
  await act(async () => fireEvent(screen.getByLabelText('Search transactions'), 'endReached'));
  await act(async () => answer());
  await waitFor(() => expect(nextPages()).toHaveLength(3));
});
