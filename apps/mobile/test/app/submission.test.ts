import { answerError, networkError } from '../../src/core/api/api-error';
import { createVault } from '../../src/core/storage/vault';
import { wipeUserStorage } from '../../src/core/storage/wipe';
import { createSubmission } from '../../src/features/submissions/application/submission';
import { asyncStorage } from '../device/@react-native-async-storage+async-storage';

async function ready() {
  await createVault();
  const channel = {
    name: 'movement',
    send: jest.fn(),
    lookUp: async () => undefined,
    voidKey: jest.fn(),
    onMade: jest.fn(),
  };
  const submission = createSubmission(channel);
  await submission.restore();
  return { ...channel, submission };
}

const settle = () => new Promise((resolve) => setTimeout(resolve));
const isSaved = () => asyncStorage.items.has('user:unsettled:movement');

test('nothing is sent until its key is on the phone', async () => {
  const { submission, send } = await ready();
  await submission.submit('rent', () => Promise.reject(new Error('Disk full')));
  expect(submission.current()).toMatchObject({
    phase: 'refused',
    message: expect.stringContaining('nothing was sent'),
  });
  expect(send).not.toHaveBeenCalled();

  submission.dismiss();
  send.mockImplementation(async () => ({ wasSaved: isSaved() }));
  await submission.submit('rent');
  expect(submission.current()).toEqual({ phase: 'made', item: { wasSaved: true } });
});

test('an unknown outcome cannot be discarded or replaced until the bank has voided its key', async () => {
  const { submission, send, voidKey } = await ready();
  send.mockRejectedValue(networkError());
  voidKey.mockRejectedValueOnce(networkError()).mockResolvedValue({ made: null });
  await submission.submit('rent');
  await submission.check();
  await submission.discard();
  submission.dismiss();
  await submission.submit('something else');
  expect(submission.current()).toMatchObject({
    phase: 'absent',
    message: expect.stringContaining('could still go through'),
  });
  expect([isSaved(), send.mock.calls.length]).toEqual([true, 1]);

  await submission.discard();
  expect([submission.current().phase, isSaved()]).toEqual(['calledOff', false]);
  expect(voidKey).toHaveBeenLastCalledWith(send.mock.calls[0][0].key);
});

test.each([
  [{ id: 'first' }, { phase: 'made', item: { id: 'first' } }],
  [null, { phase: 'refused', message: 'Cut short' }],
])('a retry that is turned away stays unknown until the first attempt is settled: %j', async (made, end) => {
  const { submission, send, voidKey } = await ready();
  send
    .mockRejectedValueOnce(networkError())
    .mockRejectedValue(answerError(400, { code: 'malformed', message: 'Cut short' }));
  voidKey.mockRejectedValueOnce(networkError()).mockResolvedValue({ made });
  await submission.submit('rent');
  await submission.retry();
  expect(submission.current().phase).toBe('unknown');
  await submission.retry();
  expect(submission.current()).toMatchObject(end);
});

test('an answer that arrives after a wipe is not shown to the next user', async () => {
  const { submission, send, onMade } = await ready();
  send.mockImplementation(async () => {
    await wipeUserStorage();
    await createVault();
    await submission.restore();
    return { id: 'theirs' };
  });
  await submission.submit('rent');
  expect(submission.current()).toEqual({ phase: 'idle' });
  expect(onMade).not.toHaveBeenCalled();
});

test('a request that arrives while the user decides to discard it is shown as made', async () => {
  const { submission, send, voidKey } = await ready();
  send.mockRejectedValue(networkError());
  voidKey.mockResolvedValue({ made: 'receipt' });
  await submission.submit('rent');
  await submission.check();
  await submission.discard();
  expect(submission.current()).toEqual({ phase: 'made', item: 'receipt' });
});

test('the update block means not sent only on a first try, whose key the same request keeps', async () => {
  const { submission, send } = await ready();
  const blocked = answerError(426, { code: 'update_required', message: 'Update' });
  send.mockRejectedValueOnce(blocked).mockRejectedValueOnce(networkError()).mockRejectedValue(blocked);
  await submission.submit('rent');
  expect([submission.current(), isSaved()]).toMatchObject([
    { phase: 'idle', turnedAway: { request: 'rent' } },
    false,
  ]);
  await submission.submit('rent');
  await submission.retry();
  expect([submission.current().phase, isSaved()]).toEqual(['unknown', true]);
  expect(new Set(send.mock.calls.map(([{ key }]) => key)).size).toBe(1);
});

test('a record that cannot be read is never overwritten, and shows once it can', async () => {
  const { submission: lastRun, ...channel } = await ready();
  channel.send.mockRejectedValue(networkError());
  await lastRun.submit('rent');
  const record = asyncStorage.items.get('user:unsettled:movement');
  asyncStorage.items.set('user:unsettled:movement', 'unreadable');

  const submission = createSubmission(channel);
  const saveFiles = jest.fn();
  await submission.restore();
  await submission.submit('groceries', saveFiles);
  expect(submission.current().message).toContain('could not read');
  expect(asyncStorage.items.get('user:unsettled:movement')).toBe('unreadable');
  submission.dismiss();
  await settle();

  asyncStorage.items.set('user:unsettled:movement', record);
  await submission.submit('groceries', saveFiles);
  expect(submission.current().message).toContain('not settled yet');
  submission.dismiss();
  await settle();
  expect(submission.current()).toMatchObject({ phase: 'absent', request: 'rent' });
  expect([channel.send.mock.calls.length, saveFiles.mock.calls.length]).toEqual([1, 0]);
});
