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

/** Rows are `[day, amount, description, id?]`. */
export const csvOf = (rows) =>
  ['Date,Description,Amount', ...rows.map(([day, amount, name]) => `${day},"${name}",${amount}`)].join('\n');

export const ofxAccount = (rows, { id = '55512290', balance = undefined, currency = 'USD' } = {}) =>
  [
    `<STMTTRNRS><STATUS><CODE>0<SEVERITY>INFO</STATUS><STMTRS><CURDEF>${currency}`,
    `<BANKACCTFROM><BANKID>1<ACCTID>${id}<ACCTTYPE>CHECKING</BANKACCTFROM><BANKTRANLIST>`,
    ...rows.map(
      ([day, amount, name, fitId = '']) =>
        `<STMTTRN><TRNTYPE>OTHER<DTPOSTED>${day.replace(/^(\d+)-(\d+)-/, '$1$2')}<TRNAMT>${amount}<FITID>${fitId}<NAME>${name}</STMTTRN>`,
    ),
    '</BANKTRANLIST>',
    balance ? `<LEDGERBAL><BALAMT>${balance[1]}<DTASOF>${balance[0].replaceAll('-', '')}</LEDGERBAL>` : '',
    '<AVAILBAL><BALAMT>1.00<DTASOF>20200101</AVAILBAL></STMTRS></STMTTRNRS>',
  ].join('\n');

export const ofxFile = (...accounts) =>
  [
    'OFXHEADER:100\nDATA:OFXSGML\nVERSION:102\nENCODING:USASCII\nCHARSET:1252\n',
    '<OFX><SIGNONMSGSRSV1><SONRS><STATUS><CODE>0<SEVERITY>INFO</STATUS><FI><ORG>Lakeside</FI></SONRS></SIGNONMSGSRSV1>',
    `<BANKMSGSRSV1>${accounts.join('\n')}</BANKMSGSRSV1></OFX>`,
  ].join('\n');

export const ofxOf = (rows, details = {}) => ofxFile(ofxAccount(rows, details));
