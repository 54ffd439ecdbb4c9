import {
  useEffect,
  useEffectEvent,
  useRef,
  type ComponentProps,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
  type Text as NativeText,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { LIMITED_FONT_SCALE, RADII, SPACING } from '../../lib/theme/metrics';
import { IconButton } from './Button';
import { createStyleHook } from './createStyleHook';
import { FractionKeyHost, FractionKeys } from './FractionKeys';
import { layout } from './layout';
import { usePressGuard } from './PressGuard';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: string;
  /** For a sheet whose content has its own `SheetTitle` and cancel button. */
  isHeaderHidden?: boolean;
  onClose: () => void;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
}

const TRANSITION_MS = 220;
const CLOSE_DRAG_DISTANCE = 80;

function useAndroidBackButton(onPress: () => void): void {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

/** A sheet's heading. It takes the screen reader's focus once the sheet has opened. */
export function SheetTitle(props: ComponentProps<typeof Text>): ReactElement {
  const heading = useRef<NativeText>(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      if (heading.current) AccessibilityInfo.sendAccessibilityEvent(heading.current, 'focus');
    }, TRANSITION_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Text
      ref={heading}
      accessible
      variant="input"
      role="heading"
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      {...props}
    />
  );
}

/** A bottom sheet. Render it, or the component that holds its state, inside an `Overlay`. */
export function Sheet({ title, isHeaderHidden, onClose, footer, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const acceptPress = usePressGuard();
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }));
  const drag = Gesture.Pan()
    .activeOffsetY(SPACING.sm)
    .onChange((event) => dragDistance.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > CLOSE_DRAG_DISTANCE) scheduleOnRN(onClose);
      else dragDistance.set(withTiming(0));
    });

  useAndroidBackButton(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View
      role="dialog"
      accessibilityViewIsModal
      collapsable={false}
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={layout.fill}
    >
      <Animated.View
        entering={FadeIn.duration(TRANSITION_MS)}
        exiting={FadeOut.duration(TRANSITION_MS)}
        style={styles.scrim}
      >
        <Pressable
          accessible={false}
          focusable={false}
          onPress={(event) => acceptPress(event) && onClose()}
          style={layout.fill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + SPACING.md }]}
      >
        <Animated.View
          entering={SlideInDown.duration(TRANSITION_MS)}
          exiting={SlideOutDown.duration(TRANSITION_MS)}
          style={[layout.contentColumn, layout.shrink]}
        >
          <Animated.View
            style={[styles.panel, { paddingBottom: insets.bottom + SPACING.md }, dragStyle]}
          >
            <GestureDetector gesture={drag}>
              <View collapsable={false}>
                <View style={styles.handle} />
                {!isHeaderHidden && (
                  <View style={styles.header}>
                    <SheetTitle style={layout.fill}>{title}</SheetTitle>
                    <IconButton label="Close" icon="x" color="textSecondary" onPress={onClose} />
                  </View>
                )}
              </View>
            </GestureDetector>
            <FractionKeyHost>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
              <FractionKeys />
            </FractionKeyHost>
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.sm,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
}));
