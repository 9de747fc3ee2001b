import { EXPORT_TYPES, exportFileName, type ExportFormat } from '@bank/contract/exports';
import type { TransactionFilter } from '@bank/contract/wire/transactions';
import { useEffect, useRef, useState } from 'react';
import { api } from '../../../core/api/api';
import { ApiError, hasCode } from '../../../core/api/api-error';
import { saveDocument, shareDocument } from '../../../core/device/documents';
import { i18n } from '../../../core/i18n/i18n';
import { errorMessage } from '../../../core/i18n/messages';
import { bankToday } from '../../update-gate/application/bank-day';

export type Destination = 'save' | 'share';

interface ExportState {
  running?: Destination;
  /** A streamed file has no known size, so progress is the bytes so far. */
  received?: number;
  failure?: string;
}

/** Downloads a result and hands it to the phone. Unmounting cancels the download. */
export function useExport(filter: TransactionFilter, subject: string | undefined) {
  const [state, setState] = useState<ExportState>({});
  const download = useRef<AbortController>(undefined);
  // Kept, so that choosing another folder or Share does not download it again.
  const file = useRef<{ request: string; bytes: Uint8Array }>(undefined);
  useEffect(() => () => download.current?.abort(), []);

  async function fetchFile(format: ExportFormat): Promise<Uint8Array> {
    const query = { ...filter, format };
    const request = JSON.stringify(query);
    if (file.current?.request !== request) {
      download.current = new AbortController();
      const { bytes } = await api.call('GET /transactions/export', {
        query,
        download: true,
        signal: download.current.signal,
        onProgress: (received) => setState((held) => (held.running ? { ...held, received } : held)),
      });
      file.current = { request, bytes };
    }
    return file.current.bytes;
  }

  /** Resolves to true once the file has been handed over. */
  async function run(format: ExportFormat, destination: Destination): Promise<boolean> {
    setState({ running: destination });
    try {
      const bytes = await fetchFile(format);
      const document = {
        name: exportFileName(format, bankToday(), subject),
        type: EXPORT_TYPES[format],
        bytes,
      };
      const outcome = await (destination === 'save' ? saveDocument(document) : shareDocument(document));
      setState({});
      return outcome !== 'cancelled';
    } catch (error) {
      const failure =
        error instanceof ApiError ? errorMessage(error) : i18n.t(`history.export.${destination}Failed`);
      setState(hasCode(error, 'cancelled') ? {} : { failure });
      return false;
    }
  }

  return { ...state, run, cancel: () => download.current?.abort() };
}
