import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { seededRandom } from '../../src/sandbox/history/random';
import { drawReceipt } from '../../src/sandbox/receipts/draw-receipt';
import { form } from '../support/http';
import { startSandbox } from '../support/process';
import { pdfOf, slips } from '../support/slips';

const DAY = '2026-03-14';
const PATIENCE = { timeout: 600_000, interval: 100 };
const DAMAGED_COPIES = 12;

const slipOf = (total) => slips.store({ merchant: 'Lantern Books', day: DAY, total });

let bank;
beforeAll(async () => void (bank = await startSandbox({ RATE_LIMIT_PER_MINUTE: '0' })));
afterAll(() => bank.discard());

const allRead = () => expect.poll(() => bank.sql('select id from unread_files'), PATIENCE).toEqual([]);

test('a server that is killed while it reads files each receipt once, on its own charge', async () => {
  const user = await bank.customer({ checking: '900.00' });
  const expected = [];
  for (const total of [1101, 2202, 3303]) {
    const [row] = await bank.sql(
      `insert into transactions (account_id, posted_at, amount, description)
      values ($1, $2, $3, 'LANTERN BOOKS') returning id`,
      user.checking.id,
      DAY,
      -total / 100,
    );
    const { body } = await user.post('/receipts', form({ file: await drawReceipt(slipOf(total)) }));
    expected.push({ id: body.id, charge: row.id });
    await expect
      .poll(() => bank.sql('select attempts from unread_files where id = $1', body.id), PATIENCE)
      .toEqual([{ attempts: 1 }]);
    await bank.restart('SIGKILL');
  }
  await allRead();
  const filed = `select attachments.id, transaction_id as charge from attachments
    join transactions on transactions.id = transaction_id where user_id = $1 order by amount desc`;
  expect(await bank.sql(filed, user.userId)).toEqual(expected);
  expect(await bank.sql('select from receipts where user_id = $1', user.userId)).toHaveLength(3);
});

/** Cut short, with bytes changed, with a stretch repeated, or with a number blown up. */
function damaged(file, random) {
  const place = () => random.between(0, file.length - 1);
  return random.pick([
    () => file.subarray(0, place()),
    () => {
      const copy = Buffer.from(file);
      for (let left = random.between(1, 20); left > 0; left--) copy[place()] = random.between(0, 255);
      return copy;
    },
    () => Buffer.concat([file.subarray(0, place()), file.subarray(place())]),
    () => {
      const blowUp = (digits) => (random.chance(5) ? random.pick(['0', '-1', '99999999']) : digits);
      return Buffer.from(file.toString('latin1').replace(/\d+/g, blowUp), 'latin1');
    },
  ])();
}

test('a damaged image or PDF is refused with its reason, or kept and read to an end', async () => {
  const user = await bank.customer({ checking: '0' });
  const random = seededRandom(Number(process.env.SEED ?? 1));
  const picture = await drawReceipt(['Total 12.34']);
  const samples = [
    ...(await Promise.all(['jpeg', 'png', 'webp'].map((type) => sharp(picture).toFormat(type).toBuffer()))),
    await pdfOf([slipOf(1234)], { compress: false, info: { CreationDate: new Date(0) } }),
    await pdfOf([slipOf(1234), picture], { info: { CreationDate: new Date(0) } }),
  ];
  const kept = [];
  for (const file of samples.flatMap((sample) => Array(DAMAGED_COPIES).fill(sample))) {
    const { status, body } = await user.post('/receipts', form({ file: damaged(file, random) }));
    if (status === 201) kept.push({ id: body.id, state: 'waiting' });
    else expect(`${status} ${body.code}`).toMatch(/^41[35] (image|pdf)_/);
  }
  await allRead();
  const stored = 'select id, state from receipts where user_id = $1 order by created_at';
  expect(await bank.sql(stored, user.userId)).toEqual(kept);
  expect(kept.length).toBeGreaterThan(0);
});
