import { answerError, networkError } from '../../src/core/api/api-error';
import { createVault } from '../../src/core/storage/vault';
import { wipeUserStorage } from '../../src/core/storage/wipe';
import { createSubmission } from '../../src/features/submissions/application/submission';
import { asyncStorage } from '../device/@react-native-async-storage+async-storage';

async function ready() {
  await createVault();
  const channel = { name: 'movement', send: jest.fn(), lookUp: jest.fn(), onMade: jest.fn() };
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

test('an unknown outcome cannot be discarded or replaced until the bank says that it has no record', async () => {
  const { submission, send, lookUp } = await ready();
  send.mockRejectedValue(networkError());
  lookUp.mockRejectedValueOnce(networkError()).mockResolvedValue(undefined);
  await submission.submit('rent');
  await submission.check();
  await submission.discard();
  submission.dismiss();
  await submission.submit('something else');
  expect([submission.current().phase, isSaved(), send.mock.calls.length]).toEqual(['unknown', true, 1]);

  await submission.check();
  await submission.discard();
  expect([submission.current().phase, isSaved()]).toEqual(['idle', false]);
});

test('a retry that is turned away does not hide a first attempt that worked', async () => {
  const { submission, send, lookUp } = await ready();
  send
    .mockRejectedValueOnce(networkError())
    .mockRejectedValue(answerError(400, { code: 'malformed', message: 'Cut short' }));
  lookUp.mockRejectedValueOnce(networkError()).mockResolvedValue({ id: 'first' });
  await submission.submit('rent');
  await submission.retry();
  expect(submission.current().phase).toBe('unknown');
  await submission.retry();
  expect(submission.current()).toEqual({ phase: 'made', item: { id: 'first' } });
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
  const { submission, send, lookUp } = await ready();
  send.mockRejectedValue(networkError());
  lookUp.mockResolvedValueOnce(undefined).mockResolvedValue('receipt');
  await submission.submit('rent');
  await submission.check();
  await submission.discard();
  expect(submission.current()).toEqual({ phase: 'made', item: 'receipt' });
});
