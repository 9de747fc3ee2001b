import { waitFor } from '@testing-library/react-native';
import { asyncStorage } from '../device/@react-native-async-storage+async-storage';
import {
  addFakeAccount,
  addFakeTransaction,
  button,
  createFakeApi,
  fill,
  press,
  restart,
  screen,
  sees,
  signIn,
  tap,
} from '../support/app';
import { setOffline } from '../support/network';

const outside = { 'Institution name': 'Lakeside', Nickname: 'Visa', 'Last 4 digits': '1111' };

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

test('renaming an outside account sends no balance', async () => {
  const api = createFakeApi();
  const institution = { id: 'lakeside', name: 'Lakeside', isHomeBank: false };
  addFakeAccount(api.bank, '-5.00', { isExternal: true, institution, balanceAsOf: '2026-12-01' });
  await signIn(api);
  await tap(/Balance entered Dec 1, 2026/);
  await tap('Edit account');
  await fill({ Nickname: 'Old checking' });
  await tap('Save');
  await sees('Old checking');
  expect(api.calls.find(({ name }) => name === 'PATCH /accounts/:id').input.body).not.toHaveProperty(
    'currentBalance',
  );
});

test('an account that was never opened is readable after an offline restart, and the app recovers by itself', async () => {
  const api = createFakeApi();
  const account = addFakeAccount(api.bank, '80.00');
  addFakeTransaction(api.bank, account, { description: 'ÉCOLE NORD' });
  await signIn(api);
  await waitFor(() => expect(asyncStorage.items.has(`user:cache:recent:${account.id}`)).toBe(true));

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

test('correcting a description leaves alone a balance that another device entered meanwhile', async () => {
  const api = createFakeApi();
  const account = addFakeAccount(api.bank, '50.00', { isExternal: true, balanceAsOf: '2026-12-01' });
  const row = addFakeTransaction(api.bank, account, { amount: '-50.00', description: 'Flowrs' });
  await signIn(api);
  await tap(/Balance entered/);
  await tap('Flowrs');
  await tap('Edit transaction');
  await api.call('PATCH /accounts/:id', { params: account, body: { currentBalance: '1000' } });
  await fill({ Description: 'Flowers' });
  await tap('Save');
  await waitFor(() => expect([row.description, account.currentBalance]).toEqual(['Flowers', '1000.00']));
});
