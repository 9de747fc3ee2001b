import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { LiveText } from '../../components/feedback/announcements';
import { Notice } from '../../components/feedback/Notice';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { FactRow } from '../../components/kit/FactRow';
import { IconTile } from '../../components/kit/IconTile';
import { RowGroup } from '../../components/kit/RowGroup';
import { Text } from '../../components/kit/Text';
import { Screen } from '../../components/layout/Screen';
import { BankContactRows } from '../../components/update-gate/BankContactRows';
import { StoreButton } from '../../components/update-gate/StoreButton';
import { appInfo } from '../../core/config/app-info';
import { usePolicy } from '../../features/update-gate/application/policy';
import { useCheckAgain, useOldSystem } from '../../features/update-gate/application/updating';
import { radius, space } from '../../theme/tokens';

export function UpdateRequiredScreen() {
  const { t } = useTranslation();
  const { minVersion, message } = usePolicy();
  const oldSystem = useOldSystem();
  const { check, status } = useCheckAgain();
  // It can replace the app in the middle of a task, which a screen reader would not mention.
  useEffect(() => AccessibilityInfo.announceForAccessibility(t('updateGate.title')), [t]);
  return (
    <Screen centered>
      <Card style={styles.card}>
        <View style={styles.words}>
          <IconTile round name="download-outline" size={74} />
          <Text variant="title" role="heading" centered>
            {t('updateGate.title')}
          </Text>
          <Text ink="second" centered>
            {message ?? t('updateGate.message', { name: appInfo.bankName })}
          </Text>
        </View>
        <RowGroup>
          <FactRow label={t('updateGate.installed')}>{appInfo.version}</FactRow>
          <FactRow label={t('updateGate.required')}>{minVersion}</FactRow>
        </RowGroup>
        {oldSystem ? (
          <Notice
            tone="warning"
            title={t('updateGate.oldSystem.title')}
            detail={t('updateGate.oldSystem.detail', { ...oldSystem })}
          />
        ) : (
          <StoreButton />
        )}
        <Button
          variant="secondary"
          label={t('updateGate.checkAgain')}
          busy={status === 'checking'}
          onPress={check}
        />
        <LiveText variant="detail" ink="second" centered>
          {t(status && status !== 'checking' ? `updateGate.${status}` : 'updateGate.nothingLost')}
        </LiveText>
      </Card>
      <BankContactRows />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.sheet, padding: space.section },
  words: { alignItems: 'center', gap: space.m, marginBottom: space.xs },
});
