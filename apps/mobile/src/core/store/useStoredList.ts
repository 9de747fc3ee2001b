import { useShallow } from 'zustand/react/shallow';
import { catchUp } from './catch-up';
import { useBankStore } from './store';

/** The accounts or the tags, in the shape of any other list. */
export const useStoredList = <Name extends 'accounts' | 'tags'>(name: Name) =>
  useBankStore(
    useShallow((state) => ({
      items: state[name],
      updatedAt: state.updatedAt,
      error: state.error,
      refresh: catchUp,
    })),
  );
