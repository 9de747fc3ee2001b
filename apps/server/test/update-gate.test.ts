import { expect, test } from 'vitest';
import { useBank } from './support/bank';

const bank = useBank();

test('a new bank retires no version', async () => {
  expect((await bank.http.get('/config')).body).toMatchObject({ minVersion: '0.0.0', upcoming: null });
});
