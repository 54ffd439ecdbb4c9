import { useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { Equation } from '../../../lib/report/formulas/equations';
import { RADII, SPACING } from '../../../lib/theme/metrics';
import { createStyleHook } from '../../ui/createStyleHook';
import { Caption } from '../../ui/Text';
import { LEFT_TO_RIGHT, TermRow } from './TermRow';

const FONT_SIZE = 20;
/** The widest equation fits a 320 pt screen at this size. */
const SMALL_PHONE_FONT_SIZE = 16;
const SMALL_PHONE_MAX_WIDTH = 370;

/** A typeset equation. It cannot wrap, so with large text it scrolls sideways. */
export function EquationView({
  equation,
  caption,
}: {
  equation: Equation;
  caption?: string;
}): ReactElement {
  const styles = useStyles();
  const [panelWidth, setPanelWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const { width, fontScale } = useWindowDimensions();
  const fontSize = (width > SMALL_PHONE_MAX_WIDTH ? FONT_SIZE : SMALL_PHONE_FONT_SIZE) * fontScale;
  return (
    <View style={styles.panel}>
      {caption !== undefined && <Caption style={styles.caption}>{caption}</Caption>}
      <ScrollView
        horizontal
        style={LEFT_TO_RIGHT}
        contentContainerStyle={styles.content}
        onLayout={({ nativeEvent }) => setPanelWidth(nativeEvent.layout.width)}
        onContentSizeChange={(newWidth) => setContentWidth(newWidth)}
      >
        <View accessible role="img" aria-label={equation.spokenText}>
          <TermRow terms={equation.terms} fontSize={fontSize} />
        </View>
      </ScrollView>
      {/* An equation cut off between two terms would look complete. */}
      {contentWidth > panelWidth + SPACING.sm && (
        <Caption aria-hidden style={styles.hint}>
          Scroll sideways for the rest
        </Caption>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  panel: { overflow: 'hidden', borderRadius: RADII.control, backgroundColor: colors.field },
  caption: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
  hint: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
}));
