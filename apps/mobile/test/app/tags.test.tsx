import { recentRowsPerAccount } from '@bank/contract/changes';
import { tagExists } from '@bank/contract/tags';
import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { fakeAnswers } from '../../src/core/api/fake/fake-answers';
import { addFakeTag, tagFakeRow } from '../../src/core/api/fake/fake-rows';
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
  tab,
  tap,
} from '../support/app';
import { setOffline } from '../support/network';

// Every row draws one of these each time it renders.
const mockRowRenders = [];
jest.mock('../../src/components/transactions/RowMarks', () => ({
  RowMarks: (props) => {
    mockRowRenders.push(props.row.description);
    return jest.requireActual('../../src/components/transactions/RowMarks').RowMarks(props);
  },
}));

const ADD = 'POST /transactions/:id/tags';

function bankWithRows() {
  const api = createFakeApi();
  const account = addFakeAccount(api.bank, '100.00', { nickname: 'Everyday' });
  const [travel, food] = ['Travel', 'Food'].map((name) => addFakeTag(api.bank, name));
  const add = (description, fields = {}) => addFakeTransaction(api.bank, account, { description, ...fields });
  add('Seabright Inn', {
    tags: [travel],
    note: 'Two nights by the harbour, with the café breakfast',
    attachmentCount: 2,
  });
  add('Pantry #1', { tags: [food] });
  return { api, row: add('Pantry #2') };
}

async function openRow(api, description) {
  await signIn(api);
  await tap(/Everyday/);
  await tap(description);
}

async function enterTag(name) {
  await fill({ 'Add a tag': name });
  await act(async () => fireEvent(screen.getByLabelText('Add a tag'), 'submitEditing'));
}

/** Holds the bank's answers to new tags until the returned function is called. */
function holdAnswers(api) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  api.scripted[ADD] = (bank, input) => released.then(() => fakeAnswers[ADD](bank, input));
  return () => act(async () => release());
}

const names = (tags) => tags.map(({ name }) => name);
const gone = (name) => waitFor(() => expect(screen.queryByRole('button', { name })).toBeNull());

test("the merchant's tag is offered first, and picking a suggestion makes no second tag", async () => {
  const { api, row } = bankWithRows();
  api.scripted['GET /transactions/:id/tag-suggestions'] = ({ tags }) => ({ items: [tags[1], tags[0]] });
  await openRow(api, 'Pantry #2');
  const offers = await screen.findAllByRole('button', { name: /^Add tag/ });
  expect(offers.map((offer) => offer.props.accessibilityLabel)).toEqual(['Add tag Food', 'Add tag Travel']);
  await fill({ 'Add a tag': 'TR' });
  await gone('Add tag Food');
  await tap('Add tag Travel');
  await enterTag('x'.repeat(31));
  await sees('Tag name can have at most 30 characters');
  await enterTag(' food ');
  await waitFor(() => expect(names(row.tags)).toEqual(['Food', 'Travel']));
  expect(api.bank.tags).toHaveLength(2);
});

test('a tag shows in the list before the bank answers, and no other row is drawn again', async () => {
  const { api } = bankWithRows();
  await openRow(api, 'Pantry #2');
  await button('Add tag Food');
  const release = holdAnswers(api);
  mockRowRenders.length = 0;
  api.calls.length = 0;
  await enterTag('Gift');
  await button('Remove tag Gift');
  expect(screen.getAllByText('Gift', { includeHiddenElements: true })).toHaveLength(2);
  await release();
  await waitFor(() => expect(new Set(mockRowRenders)).toEqual(new Set(['Pantry #2'])));
  await waitFor(() => expect(names(api.calls)).toContain('GET /changes'));
  expect(new Set(mockRowRenders)).toEqual(new Set(['Pantry #2']));
  expect(names(api.calls)).not.toContain('GET /transactions');
});

test('a refused change rolls back and says why; quick changes land in order', async () => {
  const { api, row } = bankWithRows();
  await openRow(api, 'Pantry #2');
  api.failNext(ADD, 429, { code: 'too_fast', message: 'Slow down' });
  await enterTag('Gift');
  await sees('“Gift” was not added');
  await gone('Remove tag Gift');
  expect(screen.getByLabelText('Add a tag')).toHaveDisplayValue('Gift');

  const release = holdAnswers(api);
  await enterTag('Oops');
  await enterTag('Keep');
  await tap('Remove tag Oops');
  await release();
  await waitFor(() => expect(names(api.calls)).toContain('DELETE /transactions/:id/tags/:tagId'));
  expect(names(row.tags)).toEqual(['Keep']);

  api.failNext('DELETE /transactions/:id/tags/:tagId', 500, { code: 'internal', message: 'Broken' });
  await tap('Remove tag Keep');
  await sees('“Keep” was not removed');
  await button('Remove tag Keep');
});

test('offline, search runs over the saved rows and shows why each matched, and tags are read-only', async () => {
  const { api } = bankWithRows();
  await openRow(api, 'Seabright Inn');
  await enterTag('Résumé');
  await waitFor(() => expect(api.bank.tags).toHaveLength(3));
  await tap('Back');
  await setOffline(api, true);
  await restart(api);
  await tap(/Everyday/);
  await fill({ 'Search transactions': 'CAFE resume' });
  await sees('…with the café breakfast');
  await gone('Pantry #1');
  for (const text of ['café', 'Résumé', /saved on this phone/]) await sees(text);
  for (const mark of ['Has a note', '2 photos']) expect(screen.getByLabelText(mark)).toBeOnTheScreen();
  await tap('Seabright Inn');
  expect(await button('Remove tag Travel')).toBeDisabled();
  await enterTag('Later');
  expect(screen.getByLabelText('Add a tag')).toHaveDisplayValue('Later');
});

test('offline, a search that finds nothing says that older rows were not searched', async () => {
  const api = createFakeApi();
  const account = addFakeAccount(api.bank, '100.00');
  addFakeTransaction(api.bank, account, { description: 'Seabright Inn', postedAt: '2020-01-01' });
  for (let row = 0; row < recentRowsPerAccount(1); row++)
    addFakeTransaction(api.bank, account, { description: 'Fare' });
  await signIn(api);
  await tap('Search');
  await screen.findAllByText('Fare');
  await setOffline(api, true);
  await fill({ 'Search transactions': 'seabright' });
  await sees(/^Only saved transactions were searched/);
});

test('Manage tags creates, offers a merge on a rename, and says what a delete takes', async () => {
  const { api } = bankWithRows();
  const [travel, food] = api.bank.tags;
  const taken = ({ id, name }) => ({ ...tagExists(name), tagId: id });
  api.failNext('POST /tags', 409, taken(food));
  api.scripted['POST /tags/:id/merge'] = (bank, input) => {
    tagFakeRow(bank, bank.transactions[1], 'Travel');
    fakeAnswers['DELETE /tags/:id'](bank, input);
    return { ...travel, count: 2 };
  };
  await signIn(api);
  await tab('More');
  await tap('Manage tags');
  await tap('New tag');
  await fill({ Name: 'food' });
  await tap('Save');
  await sees('You already have a tag named “Food”');
  await fill({ Name: 'Gifts' });
  await press('radio', 'Teal');
  await tap('Save');
  await sees('Not used yet');
  expect(api.bank.tags).toContainEqual(expect.objectContaining({ name: 'Gifts', color: 'teal' }));

  await tap('Edit tag Gifts');
  const gifts = api.bank.tags.at(-1);
  gifts.name = 'GIFTS';
  await press('radio', 'Pink');
  await tap('Save');
  await button('Edit tag GIFTS');
  expect(gifts).toMatchObject({ name: 'GIFTS', color: 'pink' });
  gifts.name = 'Gifts';

  await tap('Edit tag Food');
  api.failNext('PATCH /tags/:id', 409, taken(travel));
  await fill({ Name: 'TRAVEL' });
  await tap('Save');
  await sees(/^1 transaction moves from “Food” to “Travel”/);
  await tap('Merge');
  await tap('Edit tag Travel');
  await tap('Delete tag');
  await sees(/^2 transactions lose this tag/);
  await tap('Delete');
  await button('Edit tag Gifts');
  await gone('Edit tag Travel');
  expect(names(api.bank.tags)).toEqual(['Gifts']);
});
