import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

/** Has screen readers speak `message` when it appears or changes. */
export function Announcement({
  message,
  children,
}: PropsWithChildren<{ message: string }>): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return <View role="alert">{children}</View>;
}
