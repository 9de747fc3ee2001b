import { act, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { addFakeAlert } from '../../src/core/api/fake/fake-rows';
import { linking } from '../device/expo-linking';
import {
  AndroidImportance,
  changeToken,
  notifications,
  receivePush,
  tapPush,
} from '../device/expo-notifications';
import {
  addFakeAccount,
  appState,
  button,
  createFakeApi,
  fill,
  launch,
  submitCredentials,
  press,
  restart,
  screen,
  sees,
  signIn,
  tab,
  tap,
} from '../support/app';
import { enterPasscode, finishFirstSignIn, unlock } from '../support/lock';
import { setOffline } from '../support/network';

function bankWithChecking() {
  const api = createFakeApi();
  return { api, account: addFakeAccount(api.bank, '120.00') };
}

function addCard({ cards }, account) {
  cards.push({
    id: 'card',
    accountId: account.id,
    last4: '6034',
    status: 'active',
    expiresOn: '2031-01-31',
    orderStatus: null,
  });
  return cards[0];
}

const cardSwitch = () => screen.findByRole('switch', { name: 'On/Off' });
const registered = (api) =>
  api.calls.filter(({ name }) => name === 'POST /devices').map(({ input }) => input.body.token);

async function saveFirstAlert(fields) {
  await sees('No alerts yet');
  await tap('Add alert');
  await fill(fields);
  await tap('Save');
}

test('acceptance 9: Card off', async () => {
  const { api, account } = bankWithChecking();
  const card = addCard(api.bank, account);
  await signIn(api);
  await tab('Cards');
  api.failNext('PATCH /cards/:id', 500, { code: 'internal', message: 'Something went wrong at the bank' });
  await press('switch', 'On/Off');
  await sees('Something went wrong at the bank');
  expect(await cardSwitch()).toBeChecked();

  let confirm;
  api.scripted['PATCH /cards/:id'] = (_, { body }) =>
    new Promise((resolve) => (confirm = () => resolve(Object.assign(card, body))));
  await waitFor(async () => expect(await cardSwitch()).toBeEnabled());
  await press('switch', 'On/Off');
  await sees('Waiting for the bank…');
  expect(await cardSwitch()).toBeChecked();
  await act(async () => confirm());
  await sees('Off');
  expect(await cardSwitch()).not.toBeChecked();

  await setOffline(api, true);
  await sees("You're offline");
  expect(await cardSwitch()).toBeDisabled();
});

test("a reorder shows the address and the bank's phone, and a lost answer still shows the outcome", async () => {
  const { api, account } = bankWithChecking();
  const card = addCard(api.bank, account);
  api.scripted['POST /cards/:id/reorder'] = (_, { body }) => {
    expect(body.reason).toBe('stolen');
    return { card: Object.assign(card, { status: 'closed', orderStatus: 'requested' }) };
  };
  await signIn(api);
  await tab('Cards');
  await tap('Reorder');
  await sees(/12 Example Street/);
  await tap('(800) 555-0142');
  expect(linking.opened).toEqual(['tel:8005550142']);
  await press('radio', 'Stolen');
  api.loseNextAnswer('POST /cards/:id/reorder');
  await tap('Confirm and order');
  await setOffline(api, false);
  await sees(/^Its replacement has already been ordered/);
  await tap('Close');
  await sees('Replacement ordered');
  await sees('Closed');
  expect(screen.queryByText('Confirm and order')).toBeNull();
});

test('the first alert asks for permission, then the token is registered, and again when it changes', async () => {
  const { api } = bankWithChecking();
  addFakeAccount(api.bank, '-40.00', { type: 'credit', nickname: 'Visa' });
  await signIn(api);
  await tap('Alerts');
  await sees('No alerts yet');
  expect(screen.queryByText('Notifications off')).toBeNull();
  expect([notifications.prompts, notifications.registered]).toEqual([0, false]);
  await saveFirstAlert({ 'Alert me below': '100' });
  await waitFor(() =>
    expect(api.calls.map(({ input }) => input.body)).toContainEqual({
      platform: Platform.OS,
      token: 'a1b2c3',
    }),
  );
  api.failNext('POST /devices', 500, { code: 'internal', message: '' });
  await act(async () => changeToken('d4e5f6'));
  await appState('background', 'active');
  await waitFor(() => expect(registered(api)).toEqual(['a1b2c3', 'd4e5f6', 'd4e5f6']));

  await tap('Add alert');
  await press('radio', /^Visa/);
  await fill({ 'Alert me when I owe more than': '30' });
  await sees('You already owe more than this');
  await tap('Save');
  await sees('Owing more than $30.00');
  expect(api.bank.alerts).toMatchObject([{ threshold: '100.00' }, { threshold: '-30.00' }]);
  expect(notifications.prompts).toBe(1);
});

test('with permission denied the alert is kept, under a banner that goes once Settings allows it', async () => {
  const { api } = bankWithChecking();
  notifications.answer = 'deny';
  await signIn(api);
  await tap('Alerts');
  await saveFirstAlert({ 'Alert me below': '100' });
  await sees('Notifications off');
  await sees('Below $100.00');
  // Android prompts a second time.
  if (Platform.OS === 'android') await tap('Turn on notifications');
  await tap('Open Settings');
  expect([linking.settingsOpened, registered(api)]).toEqual([1, []]);

  notifications.granted = true;
  await appState('background', 'active');
  await waitFor(() => expect(registered(api)).toEqual(['a1b2c3']));
  expect(screen.queryByText('Notifications off')).toBeNull();
  if (Platform.OS === 'android') {
    notifications.channels.alerts.importance = AndroidImportance.NONE;
    await appState('background', 'active');
    await sees('Notifications off');
  }
});

test.each(['hangs', 'fails'])(
  'the row in More asks for permission, and a token call that %s harms nothing',
  async (tokenCall) => {
    notifications.tokenCall = tokenCall;
    await signIn(createFakeApi());
    await tab('More');
    await sees(/^Turn them on/);
    await tap('Notifications');
    await tap('Alerts reach this phone');
    expect([notifications.prompts, linking.settingsOpened]).toEqual([1, 1]);
  },
);

test('an alert is switched, edited and deleted, and only read after an offline restart', async () => {
  const { api, account } = bankWithChecking();
  const alert = addFakeAlert(api.bank, { accountId: account.id, threshold: '100' });
  await signIn(api);
  await tap('Alerts');
  await press('switch', /Below \$100/);
  await tap('Below $100.00');
  await fill({ 'Alert me below': '-5' });
  await tap('Save');
  await sees('Enter an amount of 0.00 or more');
  await fill({ 'Alert me below': '1,500' });
  await tap('Save');
  await sees('Below $1,500.00');
  expect(alert).toMatchObject({ threshold: '1500.00', enabled: false });

  await setOffline(api, true);
  await restart(api);
  await tap('Alerts');
  await sees(/already below/);
  expect(await screen.findByRole('switch', { name: /Below \$1,500/, checked: false })).toBeDisabled();
  expect(await button('Add alert')).toBeDisabled();

  await setOffline(api, false);
  await tap('Below $1,500.00');
  await tap('Delete alert');
  await tap('Delete');
  await sees('No alerts yet');
  expect(api.bank.alerts).toEqual([]);
});

describe('a tapped push', () => {
  const ACCOUNT_SEARCH = 'Search transactions';
  const opensAccount = () => screen.findByLabelText(ACCOUNT_SEARCH);
  const isOnAccount = () => screen.queryByLabelText(ACCOUNT_SEARCH, { includeHiddenElements: true }) !== null;

  async function signedIn() {
    const { api, account } = bankWithChecking();
    notifications.granted = true;
    await signIn(api);
    await waitFor(() => expect(registered(api)).toHaveLength(1));
    return { api, account, tapIt: () => act(async () => tapPush({ accountId: account.id })) };
  }

  test('shows while the app is open, with the new balance, and opens its account once', async () => {
    const { api, account, tapIt } = await signedIn();
    account.availableBalance = '90.00';
    await act(() => receivePush({ accountId: account.id }));
    expect(notifications.shown).toHaveLength(1);
    await sees('$90.00');
    await tapIt();
    await opensAccount();
    await restart(api);
    expect(isOnAccount()).toBe(false);
  });

  test('shows its whole account, in place of another one’s search and an open sheet', async () => {
    const { api, tapIt } = await signedIn();
    addFakeAccount(api.bank, '5.00', { nickname: 'Savings', type: 'savings' });
    await act(() => receivePush({}));
    await tap(/^Savings/);
    await fill({ [ACCOUNT_SEARCH]: 'rent' });
    await tap(/^Dates/);
    await tapIt();
    await sees('$120.00');
    expect(await opensAccount()).toHaveDisplayValue('');

    await tap('Back');
    await tab('More');
    await tap('Auto-lock');
    await tapIt();
    await opensAccount();
  });

  test('waits for a later lock', async () => {
    const { tapIt } = await signedIn();
    await appState('background');
    const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 6 * 60_000);
    await appState('active');
    later.mockRestore();
    await sees('Enter your passcode');
    await tapIt();
    expect(isOnAccount()).toBe(false);
    await unlock();
    await opensAccount();
  });

  test('waits for the update gate, then for the lock', async () => {
    const { api, tapIt } = await signedIn();
    api.bank.config = { minVersion: '99.0.0' };
    await launch(api);
    await sees('Update required');
    await tapIt();
    expect(isOnAccount()).toBe(false);
    api.bank.config = {};
    await appState('background', 'active');
    await unlock();
    await opensAccount();
  });

  test('is dropped by a wipe, with the token and the pushes on show', async () => {
    const { api, tapIt } = await signedIn();
    notifications.shown.push({});
    await launch(api);
    await tapIt();
    for (let tries = 0; tries < 5; tries++) await enterPasscode('1397');
    await button('Sign in');
    expect(notifications).toMatchObject({ registered: false, shown: [] });
    await submitCredentials(api.bank.users[0]);
    await finishFirstSignIn();
    await waitFor(() => expect(registered(api)).toHaveLength(2));
    expect(isOnAccount()).toBe(false);
  });
});
