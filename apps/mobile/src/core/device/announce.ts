import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say this after what it is saying. On a phone, `role="alert"` alone says nothing. */
export const announce = (text: string): void =>
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
