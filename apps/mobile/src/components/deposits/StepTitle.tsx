import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../feedback/announcements';
import { Text } from '../kit/Text';

export function StepTitle({ number, title }: { number: number; title: string }) {
  const { t } = useTranslation();
  const step = t('deposits.step', { number });
  useAnnouncement(step, title);
  return (
    <View role="status">
      <Text variant="label" ink="accent">
        {step}
      </Text>
      <Text variant="title" role="heading" aria-level={2}>
        {title}
      </Text>
    </View>
  );
}
