import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import type { Document } from '../../core/device/document';
import { saveDocument, shareDocument } from '../../core/device/documents';
import { space } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { toast } from '../feedback/toast';
import { Button } from '../kit/Button';
import { Text } from '../kit/Text';
import { useBottomClearance } from '../layout/Screen';
import type { DocumentWords } from './PdfPane';

/** Save and Share, at the foot of the viewer. */
export function DocumentActions({
  document,
  words = 'statements',
}: {
  document: Document;
  words?: DocumentWords;
}) {
  const { t } = useTranslation();
  const share = useMutation({
    mutationFn: () => shareDocument(document),
    onError: () => toast({ title: t(`${words}.shareFailed`), failed: true }),
  });
  const save = useMutation({
    mutationFn: () => saveDocument(document),
    onSuccess: (outcome) => outcome === 'saved' && toast({ title: t(`${words}.saved`) }),
    onError: () =>
      toast({ title: t(`${words}.saveFailed`), detail: t('statements.saveFailedHint'), failed: true }),
  });
  const frame = { borderColor: useColors().outline, paddingBottom: space.m + useBottomClearance() };
  return (
    <View style={[styles.bar, frame]}>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon="share-outline"
          label={t('common.share')}
          busy={share.isPending}
          onPress={() => share.mutate()}
          style={styles.button}
        />
        <Button
          icon="download-outline"
          label={t('common.save')}
          busy={save.isPending}
          onPress={() => save.mutate()}
          style={styles.button}
        />
      </View>
      {Platform.OS === 'android' && (
        <Text variant="caption" ink="second" centered>
          {t('statements.androidFolderHint')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingTop: space.m, paddingHorizontal: space.gutter, gap: space.s },
  buttons: { flexDirection: 'row', gap: space.m },
  button: { flex: 1 },
});
