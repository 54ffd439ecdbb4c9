import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { announce } from './announce';

/** Has screen readers speak `message` when it appears or changes. */
export function Announcement({
  message,
  children,
}: PropsWithChildren<{ message: string }>): ReactElement {
  useEffect(() => {
    announce(message);
  }, [message]);
  return <View role="alert">{children}</View>;
}
