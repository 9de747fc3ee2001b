import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { customerWithEverything } from './full-customer';
import { form } from './http';
import { csvOf, statementForm } from './outside';

const blank = sharp({ create: { width: 40, height: 20, channels: 3, background: 'teal' } }).jpeg();
const SMALL_IMAGES = [await blank.toBuffer(), await blank.resize(30).toBuffer()];
const STATEMENT = Buffer.from(csvOf([['2026-12-13', '-3.00', 'Kiosk']]));
const OUTSIDE_ACCOUNT = {
  institutionName: 'CU',
  nickname: 'Fund',
  type: 'savings',
  last4: '1234',
  currentBalance: '5',
};

/** A signed-in customer, with the id of one of their rows of each kind. */
export async function customerWithIds(bank) {
  const user = await customerWithEverything(bank);
  const find = async (path, isWanted = () => true) => (await user.get(path)).body.items.find(isWanted).id;
  const spare = await bank.signIn(user.username);
  const tag = await find('/tags');
  const otherTag = (await user.post('/tags', { name: 'Other' })).body.id;
  const tagging = { transactionIds: [user.row.id], add: ['In bulk'] };
  const fund = (await user.post('/accounts', OUTSIDE_ACCOUNT)).body;
  const move = async ({ id }, amount) =>
    (await user.post(`/accounts/${id}/transactions`, { postedAt: '2026-01-05', amount, description: 'Move' }))
      .body.id;
  const ids = {
    checking: user.checking.id,
    savings: user.savings.id,
    outside: user.outside.id,
    row: user.row.id,
    manualRow: await find('/transactions', ({ isManual }) => isManual),
    import: (await user.post(`/accounts/${user.outside.id}/imports`, statementForm(STATEMENT))).body.id,
    moneyOut: await move(user.outside, '-77.00'),
    moneyIn: await move(fund, '77.00'),
    photo: user.photo.id,
    receipt: (await user.post('/receipts', form({ file: SMALL_IMAGES[0] }))).body.id,
    tag,
    otherTag,
    rule: await find('/tag-rules'),
    undo: (await user.post('/transactions/bulk-tags', tagging)).body.undoId,
    payee: user.payee.id,
    movement: await find('/movements', ({ status }) => status === 'scheduled'),
    card: (await bank.cli('card', 'add', user.savings.id)).id,
    deposit: await find('/deposits'),
    alert: await find('/alerts'),
    statement: user.statement.id,
    session: await find('/sessions', ({ current }) => !current),
  };
  return { ...user, ids, spare };
}

/**
 * Requests that succeed for this customer, by route, in an order in which they all can: `{path, query, body}`.
 * Between them, a route's examples use every input that takes an id.
 */
export function examplesFor({ ids, username, password, spare }, [image, otherImage] = SMALL_IMAGES) {
  const at = (id, body?) => [{ path: { id }, body }];
  const sending = (...bodies) => bodies.map((body) => ({ body }));
  const plain = [{}];
  const filter = { accountId: ids.checking, tagId: [ids.tag] };
  const filtered = [{ query: filter }, {}];
  const from = { fromAccountId: ids.checking, amount: '1.00' };
  return {
    'GET /health': plain,
    'GET /config': plain,
    'GET /demo-users': plain,
    'POST /auth/login': sending({ username, password }),
    'POST /auth/otp': [{ body: { challengeId: randomUUID(), code: '123456' }, status: 401 }],
    'POST /auth/refresh': sending({ refreshToken: spare.refreshToken }),
    'GET /me': plain,
    'GET /sessions': plain,
    'GET /changes': plain,
    'GET /accounts': plain,
    'GET /accounts/{id}/numbers': at(ids.checking),
    'POST /accounts': sending(OUTSIDE_ACCOUNT),
    'PATCH /accounts/{id}': at(ids.outside, { nickname: 'Renamed' }),
    'GET /accounts/{id}/transactions': [
      { path: { id: ids.checking }, query: { tagId: [ids.tag] } },
      ...at(ids.checking),
    ],
    'POST /accounts/{id}/transactions': at(ids.outside, {
      postedAt: '2027-02-01',
      amount: '-1',
      description: 'Tea',
    }),
    'POST /imports/preview': sending({ file: STATEMENT, accountId: ids.outside }),
    'POST /accounts/{id}/imports': at(ids.outside, { file: STATEMENT, choices: { dateOrder: 'mdy' } }),
    'GET /accounts/{id}/imports': at(ids.outside),
    'GET /imports/{id}': at(ids.import),
    'DELETE /imports/{id}': at(ids.import),
    'GET /imports/samples': plain,
    'GET /net-worth': plain,
    'GET /transfer-suggestions': plain,
    'PATCH /transfer-suggestions': sending({ fromId: ids.moneyOut, toId: ids.moneyIn, isTransfer: true }),
    'GET /transactions/{id}/transfer': at(ids.moneyOut),
    'PATCH /transactions/{id}/transfer': at(ids.moneyOut, { isTransfer: false }),
    'GET /transactions': filtered,
    'GET /transactions/summary': filtered,
    'GET /transactions/photos': filtered,
    'GET /transactions/export': filtered,
    'GET /transactions/{id}': at(ids.row),
    'PATCH /transactions/{id}': at(ids.manualRow, { amount: '-2' }),
    'PATCH /transactions/{id}/note': at(ids.row, { note: 'Changed' }),
    'GET /transactions/{id}/tag-suggestions': at(ids.row),
    'POST /transactions/{id}/tags': [
      ...at(ids.row, { name: 'Added' }),
      ...at(ids.manualRow, { name: 'Any', tagId: ids.tag }),
    ],
    'PATCH /transactions/{id}/parts': at(ids.row, {
      parts: [{ name: 'Kept', tagId: ids.tag, amount: '0.01' }],
    }),
    'PATCH /transactions/{id}/tags/{tagId}': [
      { path: { id: ids.row, tagId: ids.tag }, body: { amount: '0.02' } },
    ],
    'POST /transactions/{id}/attachments': at(ids.row, { kind: 'receipt', file: image }),
    'GET /attachments/{id}/file': at(ids.photo),
    'POST /receipts': sending({ file: image }),
    'GET /receipts': plain,
    'GET /receipts/{id}': at(ids.receipt),
    'GET /receipts/{id}/file': at(ids.receipt),
    'PATCH /receipts/{id}': at(ids.receipt, { transactionId: ids.manualRow }),
    'PATCH /attachments/{id}': at(ids.photo, { kind: 'check' }),
    'POST /undo/{undoId}': [{ path: { undoId: ids.undo } }],
    'POST /transactions/bulk-tags': sending(
      { transactionIds: [ids.manualRow], remove: [ids.otherTag] },
      { filter, exceptIds: [ids.row], remove: [ids.otherTag] },
    ),
    'GET /tags': plain,
    'POST /tags': sending({ name: 'New' }),
    'PATCH /tags/{id}': at(ids.tag, { color: 'teal' }),
    'GET /tag-rules': plain,
    'GET /tag-rules/preview': [{ query: { contains: 'fuel', tagId: ids.tag } }],
    'POST /tag-rules': sending({ contains: 'fuel', tagId: ids.tag }),
    'PATCH /tag-rules/{id}': at(ids.rule, { contains: 'émile', tagId: ids.otherTag }),
    'GET /merchants/untagged': [{ query: { accountId: ids.checking } }],
    'POST /merchants/tag': sending({ accountId: ids.checking, merchant: 'Bistro', tag: 'Dining' }),
    'GET /payees': plain,
    'POST /payees': sending({
      kind: 'person',
      name: 'Ada',
      email: 'ada@example.com',
      linkedAccountId: ids.outside,
    }),
    'PATCH /payees/{id}': at(ids.payee, { name: 'Renamed', linkedAccountId: ids.outside }),
    'GET /movements': plain,
    'GET /movements/{id}': at(ids.movement),
    'POST /movements': sending(
      { kind: 'transfer', ...from, toAccountId: ids.savings },
      { kind: 'payment', ...from, payeeId: ids.payee },
    ),
    'POST /movements/void-key': sending({ idempotencyKey: 'never-sent' }),
    'POST /movements/{id}/seen': at(ids.movement),
    'PATCH /movements/{id}': at(ids.movement, { amount: '2', memo: 'Rent' }),
    'POST /movements/{id}/cancel': at(ids.movement, { endSeries: false }),
    'GET /deposits': plain,
    'POST /deposits': sending({ accountId: ids.checking, amount: '5', front: image, back: otherImage }),
    'POST /deposits/void-key': sending({ idempotencyKey: 'never-sent' }),
    'POST /deposits/{id}/seen': at(ids.deposit),
    'GET /cards': plain,
    'PATCH /cards/{id}': at(ids.card, { status: 'off' }),
    'POST /cards/{id}/reorder': at(ids.card, { reason: 'stolen' }),
    'GET /alerts': plain,
    'POST /alerts': sending({ accountId: ids.checking, threshold: '5' }),
    'PATCH /alerts/{id}': at(ids.alert, { accountId: ids.savings, threshold: '6' }),
    'POST /devices': sending({ platform: 'ios', token: 'a1b2' }),
    'GET /statements': [{ query: { accountId: ids.checking } }, {}],
    'GET /statements/{id}/file': at(ids.statement),
    'GET /locations': [
      { query: { lat: 42.35, lng: -71.06 } },
      { query: { zip: '02134' } },
      { query: { city: 'Boston, MA' } },
    ],
    'DELETE /alerts/{id}': at(ids.alert),
    'DELETE /attachments/{id}': at(ids.photo),
    'DELETE /receipts/{id}': at(ids.receipt),
    'DELETE /payees/{id}': at(ids.payee),
    'DELETE /tag-rules/{id}': at(ids.rule),
    'DELETE /transactions/{id}/tags/{tagId}': [{ path: { id: ids.row, tagId: ids.tag } }],
    'POST /tags/{id}/merge': at(ids.otherTag, { intoTagId: ids.tag }),
    'DELETE /tags/{id}': at(ids.tag),
    'DELETE /transactions/{id}': at(ids.manualRow),
    'DELETE /accounts/{id}': at(ids.outside),
    'POST /sessions/{id}/recognize': at(ids.session),
    'DELETE /sessions/{id}': at(ids.session),
    'POST /sessions/end-others': plain,
    'POST /auth/logout': sending({ refreshToken: spare.refreshToken }),
  };
}
