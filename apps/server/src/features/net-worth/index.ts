import { netWorthEndpoints } from '@bank/contract/wire/net-worth';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';
import { readNetWorth } from './net-worth';

export const netWorth: Feature = {
  routes: routes(netWorthEndpoints, { 'GET /net-worth': ({ db, userId }) => readNetWorth(db, userId) }),
};
