import { waitFor } from '@testing-library/react-native';
import { documentPicker } from '../device/expo-document-picker';
import { addFakeAccount, createFakeApi, fill, press, screen, sees, signIn, tap } from '../support/app';
import { setOffline } from '../support/network';

async function openOutsideAccount(balance) {
  const api = createFakeApi();
  const account = addFakeAccount(api.bank, balance, {
    nickname: 'Fund',
    isExternal: true,
    balanceAsOf: '2020-01-01',
  });
  await signIn(api);
  await tap(/^Fund/);
  return {
    api,
    account,
    sent: (name) => api.calls.filter((call) => call.name === name).map(({ input }) => input),
  };
}

test('a row whose answer was lost counts once in the new balance', async () => {
  const { api, account } = await openOutsideAccount('465.00');
  await tap('Add transaction');
  await press('radio', 'Money in');
  await fill({ Amount: '7', Description: 'Refund' });
  api.scripted['POST /accounts/:id/transactions'] = () =>
    Object.assign(account, { currentBalance: '472.00', availableBalance: '472.00' });
  api.loseNextAnswer('POST /accounts/:id/transactions');
  await tap('Save');
  await sees(/could not be reached/);
  await setOffline(api, false);
  // The account's own screen, under the form, has caught up.
  await waitFor(() => expect(screen.queryByText('$465.00', { includeHiddenElements: true })).toBeNull());
  expect(screen.getByText('$472.00')).toBeOnTheScreen();
});

test('a change of type states no balance if the user says that the card is in credit, nor does changing it back', async () => {
  const { sent } = await openOutsideAccount('475.00');
  await tap('Edit account');
  await press('radio', 'Credit');
  await press('switch', 'This account is in credit');
  await sees('Leave this empty to keep $475.00 in credit.');
  await tap('Save');
  await tap('Edit account');
  await press('radio', 'Savings');
  await tap('Save');
  expect(sent('PATCH /accounts/:id').map(({ body }) => body)).toEqual([
    { type: 'credit' },
    { type: 'savings' },
  ]);
});

test('an import whose answer was lost is sent again under its key', async () => {
  const { api, account, sent } = await openOutsideAccount('10.00');
  const counts = { added: 2, duplicates: 0, from: null, to: null };
  const nothing = {
    questions: [],
    rows: [],
    leftOut: {},
    balance: null,
    warning: null,
    likelyAccountId: null,
  };
  api.scripted['POST /imports/preview'] = () => ({ ...counts, ...nothing, balanceAfter: '4.00' });
  api.scripted['POST /accounts/:id/imports'] = () => ({ ...counts, accountId: account.id });
  documentPicker.next = { name: 'October.csv', content: 'rows' };
  await tap('Import file');
  api.loseNextAnswer('POST /accounts/:id/imports');
  await tap(/^Import$/);
  await setOffline(api, false);
  await tap(/^Import$/);
  await sees('File imported');
  const [first, second] = sent('POST /accounts/:id/imports');
  expect(second).toMatchObject({ idempotencyKey: first.idempotencyKey, body: { fileName: 'October.csv' } });
  expect(sent('POST /imports/preview')).toHaveLength(1);
});
