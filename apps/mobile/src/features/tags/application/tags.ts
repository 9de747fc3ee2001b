import { useStoredList } from '../../../core/store/useStoredList';

/** The user's tags by name, with their counts. */
export const useTags = () => useStoredList('tags');
