import { MAX_IMPORT_BYTES } from '@bank/contract/imports';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import { api } from '../../../core/api/api';
import { pickFile, type PickedFile } from '../../../core/device/file-picker';
import { i18n } from '../../../core/i18n/i18n';
import { newId } from '../../../core/ids';
import { perSignIn } from '../../../core/sign-in';

export interface ChosenFile extends PickedFile {
  id: string;
}

interface Choice {
  file?: ChosenFile;
  problem?: string;
}

/** Outside the screen, since a file is picked before that screen opens. */
const choice = perSignIn(() => createStore<Choice>(() => ({})));

/** Canceling keeps what was chosen before. */
export async function chooseFile(): Promise<void> {
  const store = choice();
  const settle = (outcome: Choice) => store.setState(outcome, true);
  try {
    // Phones know no media type for OFX or QFX, and would gray those files out.
    const picked = await pickFile(['*/*'], MAX_IMPORT_BYTES);
    if (picked === 'tooLarge')
      settle({ problem: i18n.t('imports.tooLarge', { size: MAX_IMPORT_BYTES / 2 ** 20 }) });
    else if (picked) settle({ file: { ...picked, id: newId() } });
  } catch {
    settle({ problem: i18n.t('imports.notOpened') });
  }
}

/** The choice lasts until the screen that shows it closes. */
export function useChosenFile(): Choice {
  const store = choice();
  useEffect(() => () => store.setState({}, true), [store]);
  return useStore(store);
}

/** Undefined outside the sandbox. */
export function useChooseSample(): (() => void) | undefined {
  const sample = useQuery({ queryKey: ['import-samples'], queryFn: () => api.call('GET /imports/samples') })
    .data?.items[0];
  if (!sample) return undefined;
  return () => {
    const bytes = new TextEncoder().encode(sample.content);
    choice().setState({ file: { id: newId(), name: sample.name, bytes } }, true);
  };
}
