import type { NewSignIn, SignedInDevice } from '@bank/contract/wire/session';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../../core/api/api';
import { unlessAlreadyGone } from '../../../core/api/api-error';
import { updateCachedList, useCachedList, type CachedList } from '../../../core/query/cached-list';
import { queryClient } from '../../../core/query/query-client';

const queryKey = ['signed-in-devices'];

/** Never saved on the phone: an old list could hide the very sign-in that the user is looking for. */
export const useSignedInDevices = () =>
  useQuery({
    queryKey,
    meta: { changesWith: ['sessions'] },
    staleTime: 0,
    queryFn: async ({ signal }) => (await api.call('GET /sessions', { signal })).items,
  });

const newSignIns: CachedList<NewSignIn> = {
  name: 'new-sign-ins',
  changesWith: ['sessions'],
  fetch: async (signal) => (await api.call('GET /sessions', { signal })).newSignIns,
};

/** Sign-ins made since this phone's that the user has not answered for here, newest first. */
export const useNewSignIns = (): NewSignIn[] => useCachedList(newSignIns).items ?? [];

export async function recognizeSignIn(id: string): Promise<void> {
  await api.call('POST /sessions/:id/recognize', { params: { id } }).catch(unlessAlreadyGone);
  updateCachedList(newSignIns, (list) => list.filter((other) => other.id !== id));
}

async function showOnly(stays: (device: { id: string; current?: boolean }) => unknown): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<SignedInDevice[]>(queryKey, (devices) => devices?.filter(stays));
  updateCachedList(newSignIns, (list) => list.filter(stays));
}

export async function endDeviceSignIn(id: string): Promise<void> {
  await api.call('DELETE /sessions/:id', { params: { id } }).catch(unlessAlreadyGone);
  await showOnly((other) => other.id !== id);
}

export async function endOtherSignIns(): Promise<void> {
  await api.call('POST /sessions/end-others');
  await showOnly(({ current }) => current);
}
