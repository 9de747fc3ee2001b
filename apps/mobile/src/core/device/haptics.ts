import * as Haptics from 'expo-haptics';

// A phone without a motor rejects these, and nothing depends on them.
const quietly = (feedback: Promise<void>) => void feedback.catch(() => undefined);

export const haptics = {
  tap: () => quietly(Haptics.selectionAsync()),
  success: () => quietly(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  error: () => quietly(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
