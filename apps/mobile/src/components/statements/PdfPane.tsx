import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/useColors';
import { EmptyState } from '../feedback/EmptyState';
import type { PdfViewProps } from './pdf-view-props';
import { PdfView } from './PdfView';

const DRAW_TIMEOUT_MS = 20_000;

/** Where the sentences that name the document are. */
export type DocumentWords = 'statements' | 'photos.document';

/** A PDF, or what to do instead on a phone that cannot draw it. */
export function PdfPane({
  words = 'statements',
  ...props
}: Pick<PdfViewProps, 'document' | 'title'> & { words?: DocumentWords }) {
  const { t } = useTranslation();
  const { page, accent } = useColors();
  const [state, setState] = useState<'drawing' | 'shown' | 'failed'>('drawing');
  const onShown = useCallback(() => setState('shown'), []);
  const onFailed = useCallback(() => setState('failed'), []);
  useEffect(() => {
    if (state !== 'drawing') return;
    const timer = setTimeout(onFailed, DRAW_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [state, onFailed]);

  if (state === 'failed') {
    return (
      <ScrollView>
        <EmptyState
          icon="document-outline"
          tone="neutral"
          title={t(`${words}.cannotShow`)}
          body={t('statements.cannotShowBody')}
        />
      </ScrollView>
    );
  }
  return (
    <View style={styles.pane}>
      <PdfView {...props} onShown={onShown} onFailed={onFailed} />
      {state === 'drawing' && (
        <View style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: page }]}>
          <ActivityIndicator aria-label={t('common.loading')} color={accent} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ pane: { flex: 1 }, cover: { justifyContent: 'center' } });
