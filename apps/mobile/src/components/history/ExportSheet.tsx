import { EXPORT_FORMATS, type ExportFormat } from '@bank/contract/exports';
import type { TransactionFilter } from '@bank/contract/wire/transactions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { i18n } from '../../core/i18n/i18n';
import { useExport, type Destination } from '../../features/history/application/useExport';
import { ErrorNotice, Notice, OfflineNotice } from '../feedback/Notice';
import { toast } from '../feedback/toast';
import { RadioRow } from '../inputs/RadioRow';
import { Button } from '../kit/Button';
import { RowGroup } from '../kit/RowGroup';
import { Sheet } from '../overlays/Sheet';
import { ButtonPair } from './ButtonPair';

const ICONS = { xlsx: 'grid-outline', csv: 'document-text-outline', zip: 'images-outline' } as const;

interface Props {
  filter: TransactionFilter;
  /** Starts the file's name. */
  subject: string | undefined;
  count: number | undefined;
  onClose: () => void;
}

function progress(bytes: number | undefined): string {
  if (!bytes) return i18n.t('history.export.preparing');
  if (bytes < 1e6) return i18n.t('history.export.kilobytes', { size: Math.ceil(bytes / 1e3) });
  return i18n.t('history.export.megabytes', { size: (bytes / 1e6).toFixed(1) });
}

function ExportForm({ filter, subject, onClose }: Props) {
  const { t } = useTranslation();
  const [format, setFormat] = useState<ExportFormat>('xlsx');
  const { running, received, failure, run, cancel } = useExport(filter, subject);
  const send = async (destination: Destination) => {
    if (!(await run(format, destination))) return;
    onClose();
    if (destination === 'save') toast({ title: t('history.export.saved') });
  };
  const sends = (destination: Destination) => ({
    needsConnection: true,
    disabled: running !== undefined,
    busy: running === destination,
    onPress: () => void send(destination),
  });
  return (
    <>
      <View role="radiogroup" aria-label={t('history.export.format')}>
        <RowGroup>
          {EXPORT_FORMATS.map((choice) => (
            <RadioRow
              key={choice}
              checked={choice === format}
              disabled={running !== undefined}
              icon={ICONS[choice]}
              title={t(`history.export.formats.${choice}.title`)}
              detail={t(`history.export.formats.${choice}.detail`)}
              onPress={() => setFormat(choice)}
            />
          ))}
        </RowGroup>
      </View>
      {running && (
        <Notice icon="download-outline" title={progress(received)}>
          <Button compact variant="secondary" label={t('common.cancel')} onPress={cancel} />
        </Notice>
      )}
      <ErrorNotice message={failure} />
      <OfflineNotice />
      <ButtonPair>
        <Button variant="secondary" icon="share-outline" label={t('common.share')} {...sends('share')} />
        <Button icon="download-outline" label={t('common.save')} {...sends('save')} />
      </ButtonPair>
    </>
  );
}

export function ExportSheet(props: Props) {
  const { t } = useTranslation();
  const { count, onClose } = props;
  return (
    <Sheet
      title={t('history.export.title')}
      hint={count === undefined ? undefined : t('history.count', { count })}
      onClose={onClose}
    >
      <ExportForm {...props} />
    </Sheet>
  );
}
