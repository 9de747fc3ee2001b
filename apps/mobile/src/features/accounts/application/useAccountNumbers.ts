import { useQuery } from '@tanstack/react-query';
import { api } from '../../../core/api/api';

/** Held only while they are shown, and never saved on the phone. */
export const useAccountNumbers = (id: string) =>
  useQuery({
    queryKey: ['account-numbers', id],
    queryFn: ({ signal }) => api.call('GET /accounts/:id/numbers', { params: { id }, signal }),
    gcTime: 0,
  });
