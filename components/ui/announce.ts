import { AccessibilityInfo } from 'react-native';

/** Has the screen reader, if one is on, speak `message`. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}
