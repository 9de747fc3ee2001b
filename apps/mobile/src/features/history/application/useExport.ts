import { EXPORT_TYPES, exportFileName, type ExportFormat } from '@bank/contract/exports';
import type { TransactionFilter } from '@bank/contract/wire/transactions';
import { useEffect, useRef, useState } from 'react';
import { api } from '../../../core/api/api';
import { ApiError, hasCode } from '../../../core/api/api-error';
import type { DownloadFile } from '../../../core/device/document';
import { createDownloadFile } from '../../../core/device/download-file';
import { i18n } from '../../../core/i18n/i18n';
import { lastingMessage } from '../../../core/i18n/messages';
import { bankToday } from '../../../core/bank-day';

export type Destination = 'save' | 'share';

interface ExportState {
  running?: Destination;
  /** A streamed file has no known size, so progress is the bytes so far. */
  received?: number;
  failure?: string;
}

/** Downloads a result and hands it to the phone. Unmounting cancels the download, and removes the app's copy. */
export function useExport(filter: TransactionFilter, subject: string | undefined) {
  const [state, setState] = useState<ExportState>({});
  const download = useRef<AbortController>(undefined);
  // Kept, so that choosing another folder or Share does not download it again.
  const kept = useRef<{ request: string; file: DownloadFile }>(undefined);
  const lastRun = useRef(Promise.resolve(false));
  useEffect(
    () => () => {
      download.current?.abort();
      // The app may lock behind the folder picker, which still needs the file.
      void lastRun.current.then(() => kept.current?.file.discard());
    },
    [],
  );

  async function fetchFile(format: ExportFormat): Promise<DownloadFile> {
    const query = { ...filter, format };
    const request = JSON.stringify(query);
    if (kept.current?.request === request) return kept.current.file;
    kept.current?.file.discard();
    kept.current = undefined;
    const file = createDownloadFile(exportFileName(format, bankToday(), subject), EXPORT_TYPES[format]);
    download.current = new AbortController();
    try {
      await api.call('GET /transactions/export', {
        query,
        into: file.fill,
        signal: download.current.signal,
        onProgress: (received) => setState((held) => (held.running ? { ...held, received } : held)),
      });
    } catch (error) {
      file.discard();
      throw error;
    }
    kept.current = { request, file };
    return file;
  }

  async function handOver(format: ExportFormat, destination: Destination): Promise<boolean> {
    setState({ running: destination });
    try {
      const outcome = await (await fetchFile(format))[destination]();
      setState({});
      return outcome !== 'cancelled';
    } catch (error) {
      const step = kept.current ? destination : 'download';
      const failure =
        error instanceof ApiError ? lastingMessage(error) : i18n.t(`history.export.${step}Failed`);
      setState(hasCode(error, 'cancelled') ? {} : { failure });
      return false;
    }
  }

  return {
    ...state,
    /** Resolves to true once the file has been handed over. */
    run: (format: ExportFormat, destination: Destination) =>
      (lastRun.current = handOver(format, destination)),
    cancel: () => download.current?.abort(),
  };
}
