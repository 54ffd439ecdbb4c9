import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { SymbolDefinition } from '../../../lib/report/formulas/symbols';
import { TYPOGRAPHY } from '../../../lib/theme/metrics';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { TermRow } from './TermRow';

/** Holds the widest symbol, p with the subscript "max". */
const SYMBOL_COLUMN_WIDTH_EM = 2.4;

/** The meaning and unit of each symbol. */
export function SymbolList({ symbols }: { symbols: readonly SymbolDefinition[] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const fontSize = TYPOGRAPHY.body.fontSize * fontScale;
  return (
    <View>
      {symbols.map((symbol) => {
        const { text, subscript, meaning, unit } = symbol;
        const name = subscript ? `${text} sub ${subscript}` : text;
        const unitText = unit && ` (${unit})`;
        return (
          <View
            key={meaning + unit}
            accessible
            role="group"
            aria-label={`${name}: ${meaning}${unitText}`}
            style={styles.row}
          >
            <View style={{ minWidth: fontSize * SYMBOL_COLUMN_WIDTH_EM }}>
              <TermRow terms={[symbol]} fontSize={fontSize} />
            </View>
            <Text variant="detail" style={[layout.fill, { paddingTop: 3 * fontScale }]}>
              {meaning}
              <Text variant="detail" color="textSecondary">
                {unitText}
              </Text>
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
});
