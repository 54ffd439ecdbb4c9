import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  createContext,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardController,
  KeyboardStickyView,
  useKeyboardState,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../lib/theme/metrics';
import { IconButton } from './Button';
import { createStyleHook } from './createStyleHook';
import { FRACTION_KEYS_HEIGHT, FractionKeyHost, FractionKeys } from './FractionKeys';
import { layout } from './layout';
import { LimitedFontScaleContext, Text } from './Text';

export type ScreenScrollView = KeyboardAwareScrollViewRef;

/** The toast list, which every screen draws above its own footer. */
export const ScreenToastContext = createContext<ReactNode>(null);

interface Props extends PropsWithChildren {
  /** A tab's large title. Stack screens take theirs from the navigator. */
  title?: string;
  titleAccessory?: ReactNode;
  /** Pinned at the bottom, and above the keyboard while it is open. */
  footer?: ReactNode;
  /** Pinned between the content and the footer. */
  banner?: ReactNode;
  /** False for content that scrolls itself. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScreenScrollView>;
}

/** The space under a focused input for the rest of its frame and a three-line error. */
const FIELD_CLEARANCE = 88;

function HideKeyboardButton(): ReactElement | null {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return isKeyboardVisible ? (
    <IconButton
      label="Hide keyboard"
      icon="keyboard-off"
      onPress={() => void KeyboardController.dismiss()}
    />
  ) : null;
}

export function Screen({
  title,
  titleAccessory,
  footer,
  banner,
  isScrollable = true,
  scrollRef,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const toastList = useContext(ScreenToastContext);
  const [footerHeight, setFooterHeight] = useState(0);
  // The tab bar already clears the home indicator.
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const contentInset = footer ? 0 : bottomInset;

  return (
    <View style={[styles.screen, title !== undefined && { paddingTop: insets.top }]}>
      {title !== undefined && (
        <View style={[layout.contentColumn, layout.spread, styles.titleRow]}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          <LimitedFontScaleContext value>{titleAccessory}</LimitedFontScaleContext>
        </View>
      )}
      <FractionKeyHost>
        <View style={layout.fill}>
          {isScrollable ? (
            <KeyboardAwareScrollView
              ref={scrollRef}
              bottomOffset={footerHeight + FRACTION_KEYS_HEIGHT + FIELD_CLEARANCE}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              contentContainerStyle={[
                layout.contentColumn,
                styles.content,
                { paddingBottom: contentInset + SPACING.lg },
              ]}
            >
              {children}
            </KeyboardAwareScrollView>
          ) : (
            <View style={[layout.contentColumn, layout.fill]}>{children}</View>
          )}
          <KeyboardStickyView
            offset={{ opened: tabBarHeight ?? insets.bottom }}
            style={[styles.floating, { bottom: contentInset }]}
          >
            {toastList}
            <FractionKeys />
          </KeyboardStickyView>
        </View>
      </FractionKeyHost>
      {banner}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: tabBarHeight ?? insets.bottom }}
          style={[styles.footer, { paddingBottom: bottomInset }]}
        >
          <View
            style={[layout.contentColumn, styles.footerRow]}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            <View style={layout.fill}>
              <LimitedFontScaleContext value>{footer}</LimitedFontScaleContext>
            </View>
            <HideKeyboardButton />
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  titleRow: {
    minHeight: 52,
    alignContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  floating: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  footerRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
}));
