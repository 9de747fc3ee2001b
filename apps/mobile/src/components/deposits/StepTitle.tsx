import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../kit/Text';

export function StepTitle({ number, title }: { number: number; title: string }) {
  const { t } = useTranslation();
  return (
    <View aria-live="polite">
      <Text variant="label" ink="accent">
        {t('deposits.step', { number })}
      </Text>
      <Text variant="title" role="heading" aria-level={2}>
        {title}
      </Text>
    </View>
  );
}
