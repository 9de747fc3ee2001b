import type { SignedInDevice } from '@bank/contract/wire/session';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../../core/api/api';
import { unlessAlreadyGone } from '../../../core/api/api-error';
import { queryClient } from '../../../core/query/query-client';

const queryKey = ['signed-in-devices'];

/** Never saved on the phone: an old list could hide the very sign-in that the user is looking for. */
export const useSignedInDevices = () =>
  useQuery({
    queryKey,
    staleTime: 0,
    queryFn: async ({ signal }) => (await api.call('GET /sessions', { signal })).items,
  });

export async function endDeviceSignIn(id: string): Promise<void> {
  await api.call('DELETE /sessions/:id', { params: { id } }).catch(unlessAlreadyGone);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<SignedInDevice[]>(queryKey, (devices) =>
    devices?.filter((other) => other.id !== id),
  );
}
