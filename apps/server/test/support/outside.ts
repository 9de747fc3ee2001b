/** An outside account of `user`, with the calls that its tests repeat. */
export async function outsideAccount(user, fields = {}) {
  const { body: account } = await user.post('/accounts', {
    institutionName: 'Lakeside',
    nickname: 'Fund',
    type: 'checking',
    last4: '2290',
    currentBalance: '500.00',
    ...fields,
  });
  const path = `/accounts/${account.id}`;
  const read = async () => (await user.get('/accounts')).body.items.find(({ id }) => id === account.id);
  const rows = async () => (await user.get(`${path}/transactions?limit=200`)).body.items;
  return {
    id: account.id,
    read,
    rows,
    balance: async () => (await read()).currentBalance,
    /** Oldest first, as in `2026-10-01 -4.50 Coffee`. */
    lines: async () =>
      (await rows()).map((row) => `${row.postedAt} ${row.amount} ${row.description}`).reverse(),
    edit: (changes) => user.patch(path, changes),
    type: async (postedAt, amount, more = {}) =>
      (await user.post(`${path}/transactions`, { postedAt, amount, description: 'By hand', ...more })).body,
    preview: async (content, choices?) =>
      (await user.post('/imports/preview', statementForm(content, choices, { accountId: account.id }))).body,
    import: (content, choices?, headers?) =>
      user.post(`${path}/imports`, statementForm(content, choices), headers),
  };
}

export function statementForm(content, choices?, fields = {}) {
  const data = new FormData();
  data.append('file', new Blob([content]), 'statement.txt');
  if (choices) data.append('choices', JSON.stringify(choices));
  for (const [name, value] of Object.entries(fields)) data.append(name, value);
  return data;
}
