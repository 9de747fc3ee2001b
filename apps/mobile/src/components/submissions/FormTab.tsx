import type { ReactNode } from 'react';
import { refreshEverything } from '../../core/query/query-client';
import { OfflineNotice } from '../feedback/Notice';
import { RefreshButton } from '../feedback/refreshing';
import { Header } from '../layout/Header';
import { Screen } from '../layout/Screen';

/** A tab with a form above the list of what it has sent. */
export function FormTab({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Screen
      header={
        <Header title={title} onBack={null} actions={<RefreshButton onRefresh={refreshEverything} />} />
      }
      onRefresh={refreshEverything}
    >
      <OfflineNotice />
      {children}
    </Screen>
  );
}
