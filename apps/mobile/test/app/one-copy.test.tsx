import { act, waitFor } from '@testing-library/react-native';
import { fakeAnswers } from '../../src/core/api/fake/fake-answers';
import { addFakeAttachment, addFakePayee, addFakeTag, tagFakeRow } from '../../src/core/api/fake/fake-rows';
import { asyncStorage } from '../device/@react-native-async-storage+async-storage';
import {
  addFakeAccount,
  addFakeTransaction,
  appState,
  button,
  createFakeApi,
  fill,
  press,
  restart,
  screen,
  sees,
  signIn,
  tab,
  tap,
} from '../support/app';
import { setOffline } from '../support/network';

const BULK = 'POST /transactions/bulk-tags';

/** An outside account named Checking, whose rows come back in the order given, oldest first. */
function bankWith(...descriptions) {
  const api = createFakeApi();
  const account = addFakeAccount(api.bank, '100.00', { isExternal: true, balanceAsOf: '2026-12-01' });
  const post = (description, fields?) => addFakeTransaction(api.bank, account, { description, ...fields });
  api.scripted[BULK] = jest.fn((_, { body }) => ({ changed: 2, undoId: body.undoId }));
  return { api, bank: api.bank, account, post, rows: descriptions.map((description) => post(description)) };
}

const comeBack = () => appState('background', 'active');
const gone = (text) => waitFor(() => expect(screen.queryByText(text)).toBeNull());

async function tagSelection(api) {
  await tap('Add tags');
  await press('checkbox', 'Trip');
  await tap('Add to selected');
  await sees('Tagged 2 transactions');
  return api.scripted[BULK].mock.lastCall[1].body;
}

async function leaveNoteUnsent(api, description) {
  await signIn(api);
  await tap('Search');
  await tap(description);
  await setOffline(api, true);
  await fill({ Note: 'Unsent' });
  await setOffline(api, false);
}

test('the ticked rows are those that change, although one was tagged before and another arrives after', async () => {
  const { api, bank, post, rows } = bankWith('Inn', 'Fuel', 'Cafe');
  addFakeTag(bank, 'Trip');
  await signIn(api);
  await tap('Search');
  await press('checkbox', 'Untagged');
  await tap('Cafe');
  await tap('Add tag Trip');
  await tap('Back');
  await tap('Select');
  await tap('Select all');
  expect(screen.queryByText('Cafe')).toBeNull();
  post('Latecomer');
  await comeBack();
  expect(await screen.findByRole('checkbox', { name: 'Latecomer' })).not.toBeChecked();
  await sees('2 selected');
  expect((await tagSelection(api)).transactionIds).toEqual([rows[1].id, rows[0].id]);
});

test('a long list shows saved matches before the bank answers, and Select all leaves out a later arrival', async () => {
  const { api, bank, post, rows } = bankWith('Old inn', ...Array(600).fill('Fuel'), 'New inn');
  addFakeTag(bank, 'Trip');
  let answer;
  const held = new Promise((resolve) => (answer = resolve));
  api.scripted['GET /transactions'] = (...call) => held.then(() => fakeAnswers['GET /transactions'](...call));
  const inns = () => screen.getAllByRole('button', { name: / inn/ });
  await signIn(api);
  await tap('Search');
  await fill({ 'Search transactions': 'inn' });
  await waitFor(() => expect(screen.queryAllByText('Fuel')).toHaveLength(0));
  expect(inns()).toHaveLength(1);
  await act(async () => answer());
  await sees('Old inn');
  expect(inns()[0]).toHaveTextContent(/New inn/);

  await fill({ 'Search transactions': '' });
  await sees('Fuel');
  await tap('Select');
  await tap('Select all');
  post('Latecomer');
  await comeBack();
  await sees('Latecomer');
  await sees('602 selected');
  expect(await tagSelection(api)).toMatchObject({ filter: {}, maxSeq: rows.at(-1).seq });
});

test('an older row joins and leaves a long list by the feed alone, with no page fetched again', async () => {
  const { api, bank, rows } = bankWith('Motel', 'Old inn', ...Array(600).fill('Fuel'));
  rows[1].note = 'First';
  await signIn(api);
  await tap('Search');
  await press('checkbox', 'Has note');
  await sees('Old inn');
  api.calls.length = 0;
  rows[0].note = 'Second';
  bank.transactions = bank.transactions.filter((row) => row !== rows[1]);
  await comeBack();
  await sees('Motel');
  expect(screen.queryByText('Old inn')).toBeNull();
  expect(api.calls.map(({ name }) => name)).not.toContain('GET /transactions');
});

test("a tag's list and total agree after a row loses the tag, and the list stays mounted", async () => {
  const { api, bank, rows } = bankWith('Inn', 'Fuel');
  for (const row of rows) tagFakeRow(bank, row, 'Trip');
  await signIn(api);
  await tab('More');
  await tap('Manage tags');
  await tap('2 transactions');
  const control = await button('Select');
  await tap('Inn');
  await tap('Remove tag Trip');
  await tap('Back');
  await gone('Inn');
  expect(screen.queryByText('$20.00')).toBeNull();
  await sees(/1 transaction/);
  expect(control).toBeOnTheScreen();
});

test('a transaction or account that another phone deletes goes everywhere, with a sentence', async () => {
  const { api, bank } = bankWith('Inn', 'Fuel');
  await signIn(api);
  await tap(/^Checking/);
  bank.transactions.shift();
  await tap('Fuel');
  await sees('This transaction no longer exists');
  await tap('Back');
  await button('Inn');
  expect(screen.queryByText('Fuel')).toBeNull();
  await api.call('DELETE /accounts/:id', { params: bank.accounts[0] });
  await comeBack();
  await sees('This account no longer exists');
  await tap('Back');
  await sees('No accounts yet');
});

test('an open transaction says what another phone changed, and a renamed tag is not made again', async () => {
  const { api, bank, rows } = bankWith('Inn');
  const [row] = rows;
  const [food, trip] = ['Food', 'Trip'].map((name) => addFakeTag(bank, name));
  api.scripted['POST /transactions/:id/tags'] = (_, { body }) =>
    tagFakeRow(bank, row, bank.tags.find(({ id }) => id === body.tagId)?.name ?? body.name);
  for (let count = 0; count < 4; count++) addFakeAttachment(bank, row);
  await signIn(api);
  await tap('Search');
  await tap('Inn');
  await button('Add tag Food');
  food.name = 'Meals';
  await tap('Add tag Food');
  await sees('“Food” is now “Meals”.');
  expect(bank.tags).toHaveLength(2);

  row.tags = [trip];
  bank.tags = [trip];
  const fifth = addFakeAttachment(bank, row);
  await comeBack();
  await sees('“Meals” was removed. “Trip” was added. A photo was added.');
  await sees('5 of 5');
  await api.call('DELETE /attachments/:id', { params: fifth });
  await comeBack();
  await sees('A photo was deleted.');
  await button('Add photo');
});

test('a payee that another phone deletes is no longer chosen, and the warning on a tag counts anew', async () => {
  const { api, bank, rows } = bankWith('Inn');
  addFakeAccount(bank, '50.00', { nickname: 'Everyday' });
  addFakeTag(bank, 'Trip');
  for (const name of ['Water', 'Power']) addFakePayee(bank, { kind: 'company', name, accountRef: '1' });
  await signIn(api);
  await tab('Move money');
  await press('radio', 'Pay');
  await tap(/^Payee/);
  await press('radio', /^Power/);
  await button(/^Payee: Power/);
  bank.payees.pop();
  await comeBack();
  await button('Payee: Choose a payee');

  await tab('More');
  await tap('Manage tags');
  await tap('Edit tag Trip');
  tagFakeRow(bank, rows[0], 'Trip');
  await tap('Delete tag');
  await sees(/^1 transaction loses this tag/);
});

test('a failed refresh says so and recovers, a row once seen is there offline, and a warm start asks for no list', async () => {
  const { api, post } = bankWith('Inn');
  await signIn(api);
  await sees('$100.00');
  api.failNext('GET /changes', 500, { code: 'internal', message: 'Broken' });
  await comeBack();
  await sees(/^Could not refresh – last updated at/);
  post('Just posted');
  await tap(/^Checking/);
  await sees('Just posted');
  await gone(/^Could not refresh/);

  await setOffline(api, true);
  await restart(api);
  await tap(/^Checking/);
  await sees('Just posted');

  await setOffline(api, false);
  await gone(/^Offline/);
  api.calls.length = 0;
  await restart(api);
  await sees(/Test Customer/);
  const asked = () => api.calls.map(({ name }) => name).filter((name) => name !== 'POST /devices');
  await waitFor(() => expect(asked().sort()).toEqual(['GET /changes', 'GET /config', 'GET /me']));
});

test('Not sent shows a row as it has posted, and its note goes when the user deletes it', async () => {
  const { api, rows } = bankWith('Pending inn');
  await leaveNoteUnsent(api, 'Pending inn');
  Object.assign(rows[0], { description: 'Seabright Inn', amount: '-12.50' });
  await restart(api);
  await tap('Review');
  await sees('Seabright Inn');
  await sees(/12\.50/);
  await tap('Open');
  await tap('Edit transaction');
  await tap('Delete transaction');
  await tap('Delete');
  await sees('Nothing is waiting');
});

test.each(['getAllKeys', 'getItem'])(
  'a draft is not written over while %s fails, and returns after',
  async (call) => {
    const { api } = bankWith('Inn');
    await leaveNoteUnsent(api, 'Inn');
    asyncStorage.fault = (name, key = 'user:draft.') => {
      if (name === call && key.startsWith('user:draft.')) throw new Error('Not now');
    };
    await restart(api);
    await tap('Search');
    await tap('Inn');
    await fill({ Note: 'Over it' });
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
    asyncStorage.fault = undefined;
    await tap('Retry');
    await screen.findByDisplayValue('Unsent');
  },
);
