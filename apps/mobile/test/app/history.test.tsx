import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { addFakeAttachment, addFakeTag } from '../../src/core/api/fake/fake-rows';
import { rangeOf } from '../../src/features/history/domain/period';
import { appFiles, fileSystem, savedDocuments } from '../device/expo-file-system';
import { sharing } from '../device/expo-sharing';
import {
  addFakeAccount,
  addFakeTransaction,
  appModule,
  button,
  createFakeApi,
  fill,
  press,
  pressBack,
  screen,
  sees,
  signIn,
  tab,
  tap,
} from '../support/app';
import { setOffline } from '../support/network';

// Every row draws this part, so it tells which rows were drawn and which are mounted.
const mockDrawn = [];
const mockMounted = new Set();
jest.mock('../../src/components/transactions/RowMarks', () => ({
  RowMarks: ({ row }) => {
    mockDrawn.push(row.description);
    require('react').useEffect(() => {
      mockMounted.add(row.description);
      return () => mockMounted.delete(row.description);
    }, [row.description]);
    return null;
  },
}));

function bankWith(...rows) {
  const api = createFakeApi();
  const account = addFakeAccount(api.bank, '100.00');
  for (const fields of rows) addFakeTransaction(api.bank, account, fields);
  return api;
}

const bodiesSent = ({ calls }, endpoint) =>
  calls.filter(({ name }) => name === endpoint).map(({ input }) => input.body);
const numbered = (count) =>
  Array.from({ length: count }, (_, index) => ({ description: `Row ${count - index}` }));

test('periods end on the right day, also in a leap year and across New Year', () => {
  expect(rangeOf('lastMonth', '2028-03-31')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(rangeOf('lastMonth', '2027-01-01')).toEqual({ from: '2026-12-01', to: '2026-12-31' });
  expect(rangeOf('lastYear', '2027-01-01')).toEqual({ from: '2026-01-01', to: '2026-12-31' });
});

test('rows do not wait for the totals, and all matches but one are tagged, with Undo after a lost answer', async () => {
  const api = bankWith(...numbered(600));
  api.scripted['GET /transactions/summary'] = () => new Promise(() => {});
  api.scripted['POST /transactions/bulk-tags'] = (_, { body }) => ({ changed: 599, undoId: body.undoId });
  const undo = (api.scripted['POST /undo/:undoId'] = jest.fn(() => ({ changed: 599, undoId: 'redo' })));
  await signIn(api);
  await tap('Search');
  const first = await button('Row 1');
  await act(async () => fireEvent(first, 'longPress'));
  await sees('1 selected');
  expect(await pressBack()).toBe(true);
  await tap('Select');
  await tap('Select all');
  await press('checkbox', 'Row 2');
  await tap('Add tags');
  await fill({ 'Find or create a tag': 'Trip' });
  expect(await button('Add to selected')).toBeDisabled();
  await tap('Create “Trip”');
  api.loseNextAnswer('POST /transactions/bulk-tags');
  await tap('Add to selected');
  await sees(/could not be reached/);
  await setOffline(api, false);
  await tap('Add to selected');
  await sees('Tagged 599 transactions');
  const [lost, repeated] = bodiesSent(api, 'POST /transactions/bulk-tags');
  expect(lost).toMatchObject({ add: ['Trip'], exceptIds: [api.bank.transactions[1].id] });
  expect(repeated).toEqual(lost);
  await tap('Undo');
  await sees('Undone on 599 transactions');
  expect(undo.mock.lastCall[1].params).toEqual({ undoId: lost.undoId });
});

test('a new filter drops the selection, and offline the filters work on saved rows while writes are off', async () => {
  const api = bankWith(
    { description: 'Inn', amount: '-80.00', note: 'Coast' },
    { description: 'Fuel' },
    { description: 'Pay', amount: '5.00' },
  );
  await signIn(api);
  await tap('Search');
  await sees('Fuel');
  await tap('Select');
  await press('checkbox', 'Fuel');
  await press('checkbox', 'Untagged');
  await sees('0 selected');
  await tap('Stop selecting');

  await setOffline(api, true);
  await press('checkbox', 'Has note');
  await sees('$80.00');
  await sees(/^Showing what is saved on this phone/);
  expect(screen.queryByText('Fuel')).toBeNull();
  for (const name of ['Select', 'Export']) expect(await button(name)).toBeDisabled();
});

test('a tag just added is offered as a rule, which can be edited and tags the past', async () => {
  const api = bankWith(
    { description: 'Juniper Tea' },
    { description: 'Pantry' },
    { description: 'POS 4411 JUNIPER COFFEE', merchant: 'Juniper Coffee' },
  );
  api.scripted['GET /tag-rules/preview'] = (_, { query }) => ({
    count: query.contains === 'juniper' ? 2 : 1,
    withoutTag: 1,
    latest: [],
  });
  api.scripted['POST /tag-rules'] = ({ tagRules, tags }, { body }) => {
    tagRules.push({ id: 'rule', tag: tags[0], ...body });
    return tagRules[0];
  };
  await signIn(api);
  await tap('Search');
  await tap('Juniper Coffee');
  await sees('POS 4411 JUNIPER COFFEE');
  await fill({ 'Add a tag': 'Drinks' });
  await tap('Create “Drinks”');
  await tap('Always tag this merchant');
  expect(await screen.findByLabelText('Merchant name')).toHaveDisplayValue('Juniper Coffee');
  await sees('1 past transaction matches');
  await press('radio', 'Any text');
  await fill({ 'Description contains': 'juniper' });
  await sees('2 past transactions match');
  await press('switch', 'Tag past transactions too');
  await tap('Save rule');
  await sees('Rule saved');
  expect(api.bank.tagRules).toMatchObject([
    { contains: 'juniper', byMerchant: false, tagId: api.bank.tags[0].id, applyToPast: true },
  ]);
  expect(screen.queryByText('Always tag this merchant')).toBeNull();
});

function serveExport(api, network) {
  fileSystem.network = network;
  api.scripted['GET /transactions/export'] = (_bank, { into, signal, onProgress }) =>
    into({ url: 'export', headers: {}, signal, onProgress });
}

test('an export leaves no copy in the app, whether it breaks off, is refused a folder or is saved', async () => {
  const api = bankWith({ description: 'Inn' });
  const copies = () => appFiles().filter((uri) => uri.endsWith('.xlsx'));
  serveExport(api, () => Promise.reject(new Error('unexpected end of stream')));
  await signIn(api);
  await tap('Search');
  await button(/^Inn/);
  await tap('Export');
  await tap('Save');
  await sees(/^The download broke off/);
  expect(copies()).toEqual([]);

  fileSystem.network = () => 'Date,Account';
  fileSystem.folderPicker = 'denied';
  await tap('Save');
  await sees(/^The file could not be saved there/);
  expect(copies()).toHaveLength(1);
  fileSystem.folderPicker = 'picks';
  await tap('Save');
  await sees('Export saved');
  expect(savedDocuments().map(({ bytes }) => Buffer.from(bytes).toString())).toEqual(['Date,Account']);
  await waitFor(() => expect(copies()).toEqual([]));
});

test("a bar opens its tag's page, whose export shows progress and survives a closed folder picker", async () => {
  const api = bankWith({ description: 'Inn', amount: '-80.00' }, { description: 'Fuel' });
  const tag = addFakeTag(api.bank, 'Côte/2027');
  const inn = Object.assign(api.bank.transactions[1], { tags: [tag] });
  addFakeAttachment(api.bank, inn);
  const file = { bytes: Uint8Array.of(80, 75) };
  let finish;
  serveExport(api, (_url, { onProgress }) => {
    onProgress({ bytesWritten: 2_500_000 });
    return new Promise((resolve) => (finish = () => resolve(file.bytes)));
  });
  await signIn(api);
  await tab('More');
  await tap('Spending by tag');
  await tap(/^Dates/);
  await press('radio', 'All time');
  await tap('Untagged');
  await button(/^Fuel/);
  for (const name of ['Untagged', 'Spending']) expect(screen.getByRole('checkbox', { name })).toBeChecked();
  await tap('Back');
  await tap('Côte/2027');
  await button(/^Photo of Inn/);
  await tap('Export');
  await press('radio', 'Spreadsheet and photos');
  fileSystem.folderPicker = 'cancels';
  await tap('Save');
  await sees('Downloading… 2.5 MB');
  await act(async () => finish());
  expect(savedDocuments()).toEqual([]);
  await tap('Share');
  await waitFor(() =>
    expect(sharing.shared).toMatchObject([
      { name: expect.stringMatching(/^Côte-2027-transactions-.*\.zip$/), bytes: file.bytes },
    ]),
  );
  const exports = api.calls.filter(({ name }) => name === 'GET /transactions/export');
  expect(exports).toMatchObject([{ input: { query: { tagId: [tag.id], format: 'zip' } } }]);
});

test('typing a search draws no row until it pauses, and then only the matches', async () => {
  await signIn(bankWith({ description: 'Lantern Books' }, ...numbered(8)));
  await tap('Search');
  await sees('Lantern Books');
  await waitFor(() => expect(appModule('core/query/query-client').queryClient.isFetching()).toBe(0));
  const field = screen.getByLabelText('Search transactions');
  mockDrawn.length = 0;
  for (const typed of ['l', 'la', 'lan', 'lant']) fireEvent.changeText(field, typed);
  expect(mockDrawn).toEqual([]);
  await waitFor(() => expect([...mockMounted]).toEqual(['Lantern Books']));
  await sees('$10.00');
  expect(new Set(mockDrawn)).toEqual(new Set(['Lantern Books']));
});

test('the chart claims no figure for a month until the bank has given it', async () => {
  const api = bankWith(...numbered(501));
  api.scripted['GET /transactions/summary'] = () => new Promise(() => {});
  await signIn(api);
  await tab('More');
  await tap('Spending by tag');
  expect(await screen.findByLabelText(/^January 2027/)).toHaveAccessibleName('January 2027');
});
