import type { TokenSource } from '../../../core/api/http-client';
import { sessionMachine } from './phone';

export const tokenSource: TokenSource = {
  current: sessionMachine.tokens,
  replace: (tokens) => sessionMachine.rotate(tokens),
};
