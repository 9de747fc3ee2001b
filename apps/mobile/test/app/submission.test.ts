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
