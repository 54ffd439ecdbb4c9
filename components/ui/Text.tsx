import { createContext, useContext, type ReactElement, type Ref } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import type { ColorName } from '../../lib/theme/colors';
import { LIMITED_FONT_SCALE, TYPOGRAPHY, type TextVariant } from '../../lib/theme/metrics';
import { useTheme } from '../../providers/ThemeProvider';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  ref?: Ref<NativeText>;
}

/** True inside a pinned bar, which at full text size would leave no room for the content. */
export const LimitedFontScaleContext = createContext(false);

export function Text({ variant = 'body', color = 'text', style, ...props }: Props): ReactElement {
  const { colors } = useTheme();
  const typography = TYPOGRAPHY[variant];
  const isLimited =
    useContext(LimitedFontScaleContext) || typography.fontSize >= TYPOGRAPHY.title.fontSize;
  return (
    <NativeText
      maxFontSizeMultiplier={isLimited ? LIMITED_FONT_SCALE : undefined}
      style={[typography, { color: colors[color] }, style]}
      {...props}
    />
  );
}

export function Heading({ children }: { children: string }): ReactElement {
  return (
    <Text variant="heading" role="heading">
      {children}
    </Text>
  );
}

export function Caption(props: Props): ReactElement {
  return <Text variant="caption" color="textSecondary" {...props} />;
}

export function Label(props: Props): ReactElement {
  return <Text variant="label" color="textSecondary" {...props} />;
}
