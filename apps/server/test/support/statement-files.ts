import { readStatement } from '../../src/features/imports/reading/read-statement';

export const read = (content, accountType?, choices = {}) =>
  readStatement(Buffer.from(Array.isArray(content) ? content.join('\r\n') : content), {
    accountType,
    choicesFor: async () => choices,
  });
export const linesOf = ({ rows }) =>
  rows.map(({ day, amount, description }) => `${day} ${amount} ${description}`);
export const asked = ({ questions }) => questions.map(({ choice }) => choice);
export const refusalOf = (content) =>
  read(content, 'checking').then(
    () => 'read',
    ({ refusal }) => `${refusal.code}: ${refusal.message}`,
  );
