import type { AccountType } from '@bank/contract/accounts';
import type { ImportChoices, ImportPreview, PastImport } from '@bank/contract/wire/imports';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../../../core/api/api';
import type { Upload } from '../../../core/api/api-client';
import { unlessAlreadyGone } from '../../../core/api/api-error';
import { useIdempotencyKey } from '../../../core/api/useIdempotencyKey';
import { queryClient } from '../../../core/query/query-client';
import { withPlainCopy } from '../../../core/storage/plain-copies';
import { catchUp } from '../../../core/store/catch-up';
import type { ChosenFile } from './chosen-file';

const PAST_IMPORTS_PER_PAGE = 20;
/** For the largest file on a busy day. */
const patienceMs = 90_000;

const sending = <Result>(
  { bytes }: ChosenFile,
  send: (upload: { files: { file: Upload }; patienceMs: number }) => Promise<Result>,
) => withPlainCopy('statement', bytes, (uri) => send({ files: { file: { uri } }, patienceMs }));

/** One file on its way into an account, or into a new one: the bank's reading of it, the user's answers, and the import. */
export function useImport(file: ChosenFile, accountId: string | undefined) {
  const [choices, setChoices] = useState<ImportChoices>({});
  const [accountType, setAccountType] = useState<AccountType>();
  const withKey = useIdempotencyKey();
  const body = { choices, fileName: file.name };
  const reading = useQuery({
    queryKey: ['import-preview', file.id, accountId, choices, accountType],
    queryFn: ({ signal }) =>
      sending(file, (upload) =>
        api.call('POST /imports/preview', { ...upload, body: { ...body, accountId, accountType }, signal }),
      ),
    // A refresh of the app must not send the file again.
    staleTime: 'static',
    gcTime: 0,
  });
  const isSettled = !reading.isFetching && reading.data?.questions.length === 0;
  // It outlasts a later question or failure, so that the form which it filled keeps what the user typed.
  const [settledPreview, setSettledPreview] = useState<ImportPreview>();
  if (isSettled && reading.data !== settledPreview) setSettledPreview(reading.data);

  async function importInto(id: string): Promise<PastImport> {
    const done = await withKey((idempotencyKey) =>
      sending(file, (upload) =>
        api.call('POST /accounts/:id/imports', { ...upload, params: { id }, body, idempotencyKey }),
      ),
    );
    await catchUp();
    return done;
  }

  return {
    settledPreview,
    isSettled,
    question: reading.data?.questions[0],
    isReading: reading.isFetching,
    error: reading.error,
    readAgain: () => void reading.refetch(),
    answer: (more: ImportChoices) => setChoices({ ...choices, ...more }),
    forgetAnswers: Object.keys(choices).length > 0 ? () => setChoices({}) : undefined,
    setAccountType,
    importInto,
  };
}
export type ImportUnderWay = ReturnType<typeof useImport>;

export function usePastImports(accountId: string) {
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['imports', accountId],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.call('GET /accounts/:id/imports', {
        params: { id: accountId },
        query: { cursor, limit: PAST_IMPORTS_PER_PAGE },
        signal,
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 0,
    meta: { changesWith: ['transactions'] },
  });
  return {
    items: data?.pages.flatMap((page) => page.items),
    error,
    refresh: refetch,
    showOlder: hasNextPage ? () => void fetchNextPage() : undefined,
  };
}

export const readUndoEffect = (id: string) => api.call('GET /imports/:id', { params: { id } });

export async function undoImport(id: string): Promise<void> {
  await api.call('DELETE /imports/:id', { params: { id }, patienceMs }).catch(unlessAlreadyGone);
  await Promise.all([catchUp(), queryClient.invalidateQueries({ queryKey: ['imports'] })]);
}
