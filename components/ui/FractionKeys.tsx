import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { Keyboard, View } from 'react-native';

import { LIMITED_FONT_SCALE, MIN_TOUCH_SIZE, RADII, SPACING } from '../../lib/theme/metrics';
import { createStyleHook } from './createStyleHook';
import { playSelectionHaptic } from './haptics';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The focused field that the keys type into. */
export interface KeyTarget {
  insertText: (text: string) => void;
}

const KEYS = [
  { text: '/', face: '/', label: 'Fraction slash' },
  { text: '-', face: '-', label: 'Hyphen' },
  { text: ' ', face: 'space', label: 'Space' },
  { text: "'", face: '′ ft', label: 'Foot mark, ft' },
  { text: '"', face: '″ in', label: 'Inch mark, in' },
];

export const FRACTION_KEYS_HEIGHT = MIN_TOUCH_SIZE + 2 * SPACING.xs;

const TargetContext = createContext<KeyTarget | null>(null);
const SetTargetContext = createContext<Dispatch<SetStateAction<KeyTarget | null>>>(() => undefined);

/** Connects the fields of one screen or sheet to its `FractionKeys`. */
export function FractionKeyHost({ children }: PropsWithChildren): ReactElement {
  const [target, setTarget] = useState<KeyTarget | null>(null);
  return (
    <SetTargetContext value={setTarget}>
      <TargetContext value={target}>{children}</TargetContext>
    </SetTargetContext>
  );
}

/** Shows the keys for `target` while it is not null. `target` must keep its identity between renders. */
export function useFractionKeys(target: KeyTarget | null): void {
  const setTarget = useContext(SetTargetContext);
  useEffect(() => {
    if (!target) return undefined;
    const attach = (): void => setTarget(target);
    const detach = (): void => setTarget((current) => (current === target ? null : current));
    attach();
    // Android's back button hides the keyboard without blurring the input.
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', attach),
      Keyboard.addListener('keyboardDidHide', detach),
    ];
    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      detach();
    };
  }, [target, setTarget]);
}

/** The characters of `1-1/4` and `12' 6"` that a decimal pad lacks. */
export function FractionKeys(): ReactElement | null {
  const styles = useStyles();
  const target = useContext(TargetContext);
  if (!target) return null;
  return (
    <View style={styles.bar}>
      <View role="toolbar" aria-label="Fraction keys" style={[layout.contentColumn, styles.keys]}>
        {KEYS.map(({ text, face, label }) => (
          <Touchable
            key={text}
            label={label}
            style={styles.key}
            onPress={() => {
              playSelectionHaptic();
              target.insertText(text);
            }}
          >
            <Text variant="bodyMedium" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
              {face}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { backgroundColor: colors.border },
  keys: { flexDirection: 'row', gap: SPACING.xs, padding: SPACING.xs },
  key: {
    flex: 1,
    alignItems: 'center',
    borderRadius: RADII.control - SPACING.xs,
    backgroundColor: colors.selectedSegment,
  },
}));
