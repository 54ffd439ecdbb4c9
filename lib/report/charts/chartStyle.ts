import type { Colors } from '../../theme/colors';
import type { DisplayFormat } from '../../units/amount';
import type { ChartMarker } from './chart';
import type { SvgFont } from './svgText';

export interface ChartStyle extends SvgFont {
  width: number;
  height: number;
  colors: Colors;
  format: DisplayFormat;
}

export function getMarkColor(color: ChartMarker['color'], colors: Colors): string {
  return {
    cold: colors.primary,
    hot: colors.accent,
    muted: colors.textSecondary,
    danger: colors.danger,
    text: colors.text,
  }[color];
}
