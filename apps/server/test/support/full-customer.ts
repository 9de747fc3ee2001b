import { createHash, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { form } from './http';

const picture = (background) =>
  sharp({ create: { width: 220, height: 100, channels: 3, background } })
    .jpeg()
    .toBuffer();

/** A customer with at least one of everything that the product stores. It stops the bank's clock. */
export async function customerWithEverything(bank) {
  await bank.setNow('2027-01-05T15:00:00Z');
  const user = await bank.customer({ checking: '900.00', savings: '100.00' });
  const create = async (path, body) => {
    const answer = await user.post(path, body, { 'idempotency-key': randomUUID() });
    if (answer.status >= 300) throw new Error(`${path}: ${answer.body.message}`);
    return answer.body;
  };
  const { checking, savings } = user;
  const row = await bank.post(checking, '-4.35', 'Café Émile');
  await bank.post(checking, '-20.00', 'Northway Fuel', '--pending');
  await bank.cli('settle', (await bank.post(checking, '-9.00', 'Voided hold', '--pending')).id, '--void');
  const { tags } = await create(`/transactions/${row.id}/tags`, { name: 'Résumé' });
  await create('/tag-rules', { contains: 'café', tagId: tags[0].id });
  await user.patch(`/transactions/${row.id}/note`, { note: 'Two lines\nand an emoji 👩‍🍳' });
  const photo = await create(
    `/transactions/${row.id}/attachments`,
    form({ kind: 'receipt', file: await picture('orange') }),
  );
  const outside = await create('/accounts', {
    institutionName: 'Lakeside',
    nickname: 'Fund',
    type: 'savings',
    last4: '2290',
    currentBalance: '500',
  });
  await create(`/accounts/${outside.id}/transactions`, {
    postedAt: '2027-01-05',
    amount: '-15',
    description: 'By hand',
  });
  const payee = await create('/payees', { kind: 'company', name: 'City Power', accountRef: '77-1' });
  await create('/movements', {
    kind: 'transfer',
    fromAccountId: checking.id,
    toAccountId: savings.id,
    amount: '50',
  });
  await create('/movements', {
    kind: 'payment',
    fromAccountId: checking.id,
    payeeId: payee.id,
    amount: '30',
    scheduledFor: '2027-03-01',
  });
  await create(
    '/deposits',
    form({ accountId: savings.id, amount: '75', front: await picture('white'), back: await picture('grey') }),
  );
  const card = await bank.cli('card', 'add', checking.id);
  await create(`/cards/${card.id}/reorder`, { reason: 'damaged' });
  await create('/alerts', { accountId: checking.id, threshold: '100' });
  await bank.setNow('2027-02-02T15:00:00Z');
  await bank.cli('statements', 'publish', '--month', '2027-01');
  const [statement] = (await user.get('/statements')).body.items;

  const lists = [
    'me',
    'accounts',
    'transactions',
    'tags',
    'tag-rules',
    'payees',
    'movements',
    'deposits',
    'cards',
    'alerts',
    'statements',
  ];
  const files = [
    `attachments/${photo.id}/file`,
    `attachments/${photo.id}/file?size=thumb`,
    `statements/${statement.id}/file`,
  ];
  return {
    ...user,
    row,
    photo,
    statement,
    payee,
    outside,
    paths: [...lists, `transactions/${row.id}`, ...files].map((path) => `/${path}`),
  };
}

/** What each path answers: its JSON, or a file's hash. */
export async function readAll(user, paths) {
  const answers = {};
  for (const path of paths) {
    const { status, body, bytes } = await user.get(path);
    if (status !== 200) throw new Error(`${path} answered ${status}`);
    answers[path] = body ?? createHash('sha256').update(bytes).digest('hex');
  }
  return answers;
}
