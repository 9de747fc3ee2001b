import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { addFakeMovement, addFakePayee } from '../../src/core/api/fake/fake-rows';
import { takePicture } from '../../src/core/device/camera';
import { prepareImage } from '../../src/core/device/images';
import { asyncStorage } from '../device/@react-native-async-storage+async-storage';
import { pickDay } from '../device/@react-native-community+datetimepicker';
import { camera, CameraView } from '../device/expo-camera';
import { contacts } from '../device/expo-contacts+legacy';
import { appFiles } from '../device/expo-file-system';
import { readPicture } from '../device/expo-image-manipulator';
import { linking } from '../device/expo-linking';
import {
  addFakeAccount,
  appState,
  button,
  createFakeApi,
  fill,
  press,
  launch,
  pressBack,
  screen,
  sees,
  signIn,
  tab,
} from '../support/app';
import { unlock } from '../support/lock';
import { setOffline } from '../support/network';

function bankWithAccounts() {
  const api = createFakeApi();
  const checking = addFakeAccount(api.bank, '2000.00');
  const savings = addFakeAccount(api.bank, '0.00', { type: 'savings', nickname: 'Savings', last4: '7305' });
  return { api, checking, savings };
}

const callsTo = (api, endpoint) =>
  api.calls.filter(({ name }) => name === endpoint).map(({ input }) => input);
const keysSent = (api, endpoint) => callsTo(api, endpoint).map(({ idempotencyKey }) => idempotencyKey);

/** By label, since a look-up by role reads the text of every button on every tab and is far slower. */
async function enabledButton(label) {
  return waitFor(() => {
    const control = screen.getByLabelText(label);
    expect(control).toBeEnabled();
    return control;
  });
}

async function tap(label) {
  const control = await enabledButton(label);
  await act(async () => fireEvent.press(control));
}

/** Unlike `restart`, this does not wait for Home, which an unsettled request covers. */
async function relaunch(api) {
  await launch(api);
  await unlock();
}

async function reviewTransfer(amount) {
  await fill({ Amount: amount });
  await tap('Review');
}

describe('moving money', () => {
  test("the forms state and hold the bank's own limits", async () => {
    const api = createFakeApi();
    api.bank.config = {
      limits: {
        transfer: '20000.00',
        payment: '100.00',
        dailyPayment: '150.00',
        deposit: '60.00',
        dailyDeposit: '70.00',
      },
    };
    addFakeAccount(api.bank, '50000.00');
    addFakeAccount(api.bank, '0.00', { type: 'savings' });
    await signIn(api);
    await tab('Deposit');
    await sees('Up to $60.00 per check and $70.00 per day');
    await fill({ Amount: '60.01' });
    await tap('Continue');
    await sees('Exceeds the limit of $60.00 per check');
    await tab('Move money');
    await reviewTransfer('20000.01');
    await sees('Exceeds the limit of $20,000.00 per transfer');
    await reviewTransfer('20000');
    await enabledButton('Confirm');
  });

  test('typed amounts mean what people mean, and a double tap and a lost answer make one movement', async () => {
    const { api } = bankWithAccounts();
    await signIn(api);
    await tab('Move money');
    await reviewTransfer('1.250');
    await sees(/at most 2 decimals/);
    await reviewTransfer('2000.01');
    await sees('Exceeds available balance');
    for (const [typed, shown] of [
      ['12,50', '$12.50'],
      ['1,250', '$1,250.00'],
      ['$1,250.00', '$1,250.00'],
    ]) {
      await reviewTransfer(typed);
      await sees(shown);
      await tap('Back');
    }

    await reviewTransfer('4.35');
    await sees('Sent now, cannot be canceled');
    api.loseNextAnswer('POST /movements');
    const confirm = await enabledButton('Confirm');
    await act(async () => [confirm, confirm].forEach((control) => fireEvent.press(control)));
    await sees(/outcome .* is unknown/);
    await sees("You're offline");
    expect(screen.getByLabelText('Retry')).toBeDisabled();
    await setOffline(api, false);
    for (const status of [500, 429]) {
      api.failNext('POST /movements', status, { code: 'busy', message: 'Later' });
      await tap('Retry');
    }
    await tap('Retry');
    await sees(api.bank.movements[0].confirmationCode);
    expect(api.bank.movements).toMatchObject([{ amount: '4.35', scheduledFor: '2027-01-15' }]);
    expect(keysSent(api, 'POST /movements')).toEqual(Array(4).fill(api.bank.movements[0].idempotencyKey));

    await tap('Done');
    await reviewTransfer('4.35');
    await sees('This may be a repeat');
  });

  test('after a kill, the key is looked up: a made movement shows its receipt, and a missing one is asked about', async () => {
    const { api } = bankWithAccounts();
    await signIn(api);
    await tab('Move money');
    await reviewTransfer('10');
    api.scripted['POST /movements'] = (bank, { body, idempotencyKey }) => {
      addFakeMovement(bank, body, idempotencyKey);
      return new Promise(() => {});
    };
    await tap('Confirm');
    await waitFor(() => expect(api.bank.movements).toHaveLength(1));
    api.scripted = {};
    await relaunch(api);
    await sees(api.bank.movements[0].confirmationCode);
    await tap('Done');

    await tab('Move money');
    await reviewTransfer('20');
    api.failNext('POST /movements', 503, { code: 'unavailable', message: '' });
    await tap('Confirm');
    await sees(/outcome .* is unknown/);
    await relaunch(api);
    await sees(/has not reached the bank/);
    expect(keysSent(api, 'POST /movements')).toHaveLength(2);
    await tap('Send again');
    await sees('Transfer sent');
    const [, unanswered, repeated] = keysSent(api, 'POST /movements');
    expect(repeated).toBe(unanswered);
    expect(api.bank.movements).toMatchObject([{ amount: '20.00' }, { amount: '10.00' }]);
    expect(asyncStorage.items.has('user:unsettled:movement')).toBe(false);
  });

  test("Review is shown again when the bank's day turns, and a refusal frees the next attempt to take a new key", async () => {
    const { api } = bankWithAccounts();
    await signIn(api);
    await tab('Move money');
    await reviewTransfer('150');
    await sees('Jan 15, 2027');
    api.bank.today = '2027-01-16';
    await tap('Confirm');
    await sees("The bank's day has changed");
    await sees('Jan 16, 2027');
    expect(keysSent(api, 'POST /movements')).toEqual([]);

    api.failNext('POST /movements', 422, { code: 'exceeds_balance', message: 'Exceeds available balance' });
    await tap('Confirm');
    await sees('Exceeds available balance');
    await tap('Go back');
    await tap('Date');
    await act(async () => pickDay(2027, 3, 14));
    await tap('Review');
    await sees('Scheduled for Mar 14, 2027');
    await tap('Confirm');
    await sees('Transfer scheduled');
    expect(new Set(keysSent(api, 'POST /movements')).size).toBe(2);
    expect(api.bank.movements).toMatchObject([{ amount: '150.00', scheduledFor: '2027-03-14' }]);
  });

  test('a failure stays on Home until seen, a cancel survives a lost answer, and offline nothing can be sent', async () => {
    const { api, checking } = bankWithAccounts();
    const payeeId = addFakePayee(api.bank, {
      kind: 'company',
      name: '<b>{{amount}}</b>',
      accountRef: '1',
    }).id;
    const pay = (amount) =>
      addFakeMovement(api.bank, {
        kind: 'payment',
        fromAccountId: checking.id,
        payeeId,
        amount,
        scheduledFor: '2027-01-22',
      });
    const failed = Object.assign(pay('5.00'), { status: 'failed', failureReason: 'Account closed' });
    const scheduled = pay('7.00');
    api.scripted['POST /movements/:id/seen'] = () => Object.assign(failed, { failureSeen: true });
    api.scripted['POST /movements/:id/cancel'] = () => Object.assign(scheduled, { status: 'cancelled' });
    await signIn(api);
    await sees('Payment of $5.00 to <b>{{amount}}</b> failed');
    await press('button', /^Payment of/);
    await sees('Payment failed');
    await tap('Back');
    await waitFor(() => expect(screen.queryByText(/^Payment of/)).toBeNull());

    await tab('Move money');
    await tap(/^Cancel \$7\.00/);
    api.loseNextAnswer('POST /movements/:id/cancel');
    await tap('Cancel payment');
    await sees(/could not be reached/);
    await setOffline(api, false);
    await sees('Canceled');
    expect(callsTo(api, 'POST /movements/:id/cancel')).toMatchObject([{ params: { id: scheduled.id } }]);

    await setOffline(api, true);
    await sees("You're offline");
    expect(await button('Review')).toBeDisabled();
    await tab('Deposit');
    await sees("You're offline");
    expect(await button('Continue')).toBeDisabled();
  });

  test('a scheduled transfer that is sent now, with no answer, is never shown as unsent or repeated unwarned', async () => {
    const { api, checking, savings } = bankWithAccounts();
    const accounts = { fromAccountId: checking.id, toAccountId: savings.id };
    const item = addFakeMovement(api.bank, {
      kind: 'transfer',
      ...accounts,
      amount: '7.00',
      scheduledFor: '2027-01-22',
    });
    api.scripted['PATCH /movements/:id'] = (_, { body }) =>
      Object.assign(item, body, { status: 'processing' });
    api.scripted['GET /movements'] = (_, { query }) => ({
      items: query.withinHours || query.status ? [] : [item],
      nextCursor: null,
    });
    await signIn(api);
    await tab('Move money');
    await tap(/^Edit \$7\.00/);
    await tap('Date');
    await act(async () => pickDay(2027, 1, 15));
    api.loseNextAnswer('PATCH /movements/:id');
    await tap('Send now');
    await sees(/it may have been sent/);
    await setOffline(api, false);
    await waitFor(() => expect(screen.queryByText(/it may have been sent/)).toBeNull());

    await reviewTransfer('7');
    await sees('This may be a repeat');
  });

  test('a person is picked from contacts, and becomes the chosen payee', async () => {
    const { api } = bankWithAccounts();
    contacts.picks = {
      name: 'Maya Okafor',
      phoneNumbers: [{ number: '555-0100' }, { number: '\u202a(212) 555\u20110142\u202c', isPrimary: true }],
    };
    await signIn(api);
    await tab('Move money');
    await press('radio', 'Pay');
    await tap('Add payee');
    await press('radio', 'Person');
    await tap('Save');
    await sees('Enter a phone number or an e-mail address');
    if (Platform.OS === 'android') {
      contacts.answer = false;
      await tap('Pick from contacts');
      await sees('Contacts are off for this app');
      contacts.answer = true;
    }
    await tap('Pick from contacts');
    await tap('Save');
    await button(/^Payee: Maya Okafor/);
    expect(api.bank.payees).toMatchObject([{ kind: 'person', phone: '(212) 555-0142', email: null }]);
    expect(contacts.asked).toBe(Platform.OS === 'android' ? 2 : 0);
  });
});

describe('depositing a check', () => {
  async function startDeposit() {
    await tab('Deposit');
    await fill({ Amount: '240' });
    await tap('Continue');
  }

  test.each([
    ...[0, 90, 180, 270].map((tilt) => ({ tilt })),
    ...[0, 270].map((tilt) => ({ tilt, turnsPixels: true })),
  ])('a photo is turned back to what the screen showed: %j', async (held) => {
    Object.assign(camera, held);
    const { uri, rotate } = await takePicture(new CameraView({}));
    expect(await readPicture((await prepareImage(uri, { rotate })).uri)).toMatchObject({ turned: 0 });
  });

  test('a denied camera offers Settings, opens once it is allowed there, and closes behind the lock', async () => {
    camera.answer = false;
    await signIn(bankWithAccounts().api);
    await startDeposit();
    await tap('Open Settings');
    await appState('background', 'active');
    expect([linking.settingsOpened, camera.asked]).toEqual([1, 1]);
    camera.granted = true;
    await appState('background', 'active');
    await waitFor(() => expect(camera.open).toBe(1));
    await appState('background');
    const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 6 * 60_000);
    await appState('active');
    later.mockRestore();
    expect(camera.open).toBe(0);
    await unlock();
    await tap('Take photo');
    await button('Retake');
    expect(camera.open).toBe(0);
    await pressBack();
    await tap('Discard');
    await button('Continue');
    expect(appFiles()).toEqual([]);
  });

  test('acceptance 8: Deposit images required, and a retry after a restart sends the same photos once', async () => {
    const { api } = bankWithAccounts();
    await signIn(api);
    await startDeposit();
    await tap('Take photo');
    await tap('Retake');
    await tap('Take photo');
    await tap('Next');
    await sees('Back of check');
    expect(screen.queryByRole('button', { name: /Review|Submit/ })).toBeNull();
    camera.tilt = 90;
    await tap('Take photo');
    await tap('Rotate');
    await tap('Rotate');
    await tap('Review');
    expect(appFiles()).toEqual([]);

    api.failNext('POST /deposits', 503, { code: 'storage_unavailable', message: 'Later' });
    await tap('Submit');
    await sees(/outcome .* is unknown/);
    expect(appFiles()).toEqual([expect.stringContaining('documents'), expect.stringContaining('documents')]);

    let received, answer;
    api.scripted['POST /deposits'] = async (bank, input) => {
      received = [await readPicture(input.files.front.uri), await readPicture(input.files.back.uri)];
      input.onProgress(30, 120);
      await new Promise((resolve) => (answer = resolve));
      const submitted = { status: 'submitted', submittedAt: '2027-01-15T17:00Z', submittedOn: bank.today };
      bank.deposits.push({ id: 'deposit', ...input.body, ...submitted });
      return bank.deposits[0];
    };
    await relaunch(api);
    await tap('Send again');
    expect(await screen.findByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
    await act(async () => answer());
    await tap('Done');
    const finder = { format: 'jpeg', width: 1600, height: 1200 };
    const rows = Platform.OS === 'android' ? [882, 3150] : undefined;
    expect(received).toEqual([
      { name: 'shot 2', ...finder, rows, turned: 0 },
      { name: 'shot 3', ...finder, rows, turned: 180 },
    ]);
    expect(new Set(keysSent(api, 'POST /deposits')).size).toBe(1);
    expect(appFiles()).toEqual([]);
    await tab('Deposit');
    await sees('Submitted');
  });
});
