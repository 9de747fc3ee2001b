import { useQuery } from '@tanstack/react-query';
import type { UnsentWork } from '../domain/session';
import { findUnsentWork } from '../infrastructure/unsent-work';

/** What a wipe would lose, as of when it was first `wanted`. */
export const useUnsentWork = (wanted = true): UnsentWork[] =>
  useQuery({ queryKey: ['unsent-work'], queryFn: findUnsentWork, enabled: wanted, staleTime: 0, gcTime: 0 })
    .data ?? [];
