import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import {
  hasFraction,
  type Atom,
  type Fraction,
  type Group,
  type Term,
} from '../../../lib/report/formulas/terms';
import { useTheme } from '../../../providers/ThemeProvider';

interface SizeProps {
  /** In points, with the system text size already applied: every offset is a multiple of it. */
  fontSize: number;
}

/** The app's own font ships without italics, which tell a variable from a constant. */
const FONT_FAMILY = Platform.select({ ios: 'Times New Roman', default: 'serif' });
const LINE_HEIGHT_EM = 1.5;
const SCRIPT_SIZE_EM = 0.68;
const SCRIPT_OFFSETS_EM = {
  superscript: { top: 0, left: 0 },
  subscript: { top: 0.58, left: -0.1 },
};
const STROKE_WIDTH = 1;

/** Keeps an equation from being mirrored on a right-to-left phone. Children inherit it. */
export const LEFT_TO_RIGHT: ViewStyle = { direction: 'ltr' };

function Glyphs({
  text,
  fontSize,
  isItalic = false,
}: SizeProps & { text: string; isItalic?: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      allowFontScaling={false}
      style={{
        color: colors.text,
        fontFamily: FONT_FAMILY,
        fontSize,
        fontStyle: isItalic ? 'italic' : 'normal',
        lineHeight: fontSize * LINE_HEIGHT_EM,
        // Android clips the part of an italic letter that overhangs its box.
        paddingHorizontal: fontSize * (isItalic ? 0.1 : 0.04),
      }}
    >
      {text}
    </Text>
  );
}

function Script({
  text,
  position,
  fontSize,
}: SizeProps & { text?: string; position: keyof typeof SCRIPT_OFFSETS_EM }): ReactElement | null {
  const { top, left } = SCRIPT_OFFSETS_EM[position];
  return text === undefined ? null : (
    <View style={{ top: fontSize * top, left: fontSize * left }}>
      <Glyphs text={text} fontSize={fontSize * SCRIPT_SIZE_EM} />
    </View>
  );
}

function AtomView({ atom, fontSize }: SizeProps & { atom: Atom }): ReactElement {
  return (
    <View style={[styles.row, atom.kind === 'operator' && { marginHorizontal: fontSize * 0.18 }]}>
      <Glyphs text={atom.text} fontSize={fontSize} isItalic={atom.kind === 'variable'} />
      <Script text={atom.subscript} position="subscript" fontSize={fontSize} />
      <Script text={atom.superscript} position="superscript" fontSize={fontSize} />
    </View>
  );
}

function FractionView({ fraction, fontSize }: SizeProps & { fraction: Fraction }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.fraction}>
      <TermRow terms={fraction.numerator} fontSize={fontSize} />
      <View style={[styles.bar, { backgroundColor: colors.text }]} />
      <TermRow terms={fraction.denominator} fontSize={fontSize} />
    </View>
  );
}

/** Two lines tall, which is the height of the fraction that every group holds. */
function Bracket({
  bracket,
  isClosing = false,
  fontSize,
}: SizeProps & Pick<Group, 'bracket'> & { isClosing?: boolean }): ReactElement {
  const { colors } = useTheme();
  const width = fontSize * 0.4;
  const height = 2 * (fontSize * LINE_HEIGHT_EM + STROKE_WIDTH);
  const [tipX, top, bottom] = [width * 0.85, height * 0.06, height * 0.96];
  const outline =
    bracket === 'round'
      ? `Q${-width / 2} ${height / 2} ${tipX} ${bottom}`
      : `H${width / 4}V${bottom}H${tipX}`;
  return (
    <View style={isClosing && styles.mirrored}>
      <Svg width={width} height={height}>
        <Path
          d={`M${tipX} ${top}${outline}`}
          fill="none"
          stroke={colors.text}
          strokeWidth={STROKE_WIDTH}
        />
      </Svg>
    </View>
  );
}

function GroupView({ group, fontSize }: SizeProps & { group: Group }): ReactElement {
  return (
    <View style={styles.row}>
      <Bracket bracket={group.bracket} fontSize={fontSize} />
      <TermRow terms={group.terms} fontSize={fontSize} />
      <Bracket bracket={group.bracket} fontSize={fontSize} isClosing />
      <Script text={group.superscript} position="superscript" fontSize={fontSize} />
    </View>
  );
}

function TermView({ term, fontSize }: SizeProps & { term: Term }): ReactElement {
  if (term.kind === 'fraction') return <FractionView fraction={term} fontSize={fontSize} />;
  if (term.kind === 'group') return <GroupView group={term} fontSize={fontSize} />;
  return <AtomView atom={term} fontSize={fontSize} />;
}

/** Terms side by side. Beside a fraction, the others move down half a line to meet its bar. */
export function TermRow({ terms, fontSize }: SizeProps & { terms: readonly Term[] }): ReactElement {
  const axisOffset = terms.some(hasFraction) ? (fontSize * LINE_HEIGHT_EM) / 2 : 0;
  return (
    <View style={[styles.row, LEFT_TO_RIGHT]}>
      {terms.map((term, index) => (
        <View key={index} style={{ marginTop: hasFraction(term) ? 0 : axisOffset }}>
          <TermView term={term} fontSize={fontSize} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  fraction: { alignItems: 'center', marginHorizontal: 2 },
  bar: { alignSelf: 'stretch', height: STROKE_WIDTH, marginBottom: 1 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
