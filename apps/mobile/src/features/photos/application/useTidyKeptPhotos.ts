import { useEffect } from 'react';
import { useBankStore } from '../../../core/store/store';
import { tidyKeptPhotos } from '../infrastructure/kept-photos';

/** So that a delete made anywhere reaches the pictures on this phone. */
export function useTidyKeptPhotos(): void {
  const rows = useBankStore((held) => held.restored && held.cursor !== undefined && held.rows);
  useEffect(() => void (rows && tidyKeptPhotos()), [rows]);
}
