import { useCallback, useRef } from 'react';
import { newId } from '../ids';
import { ApiError } from './api-error';

/** For a form that creates something: its retries share one key until the bank has given a definite answer. */
export function useIdempotencyKey() {
  const key = useRef<string>(undefined);
  return useCallback(async <Result>(send: (idempotencyKey: string) => Promise<Result>) => {
    try {
      const result = await send((key.current ??= newId()));
      key.current = undefined;
      return result;
    } catch (error) {
      if (error instanceof ApiError && !error.outcomeUnknown) key.current = undefined;
      throw error;
    }
  }, []);
}
