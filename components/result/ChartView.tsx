import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { Chart } from '../../lib/report/charts';
import { buildChartSvg } from '../../lib/report/chartSvg';
import { FONTS } from '../../lib/theme/metrics';
import { useTheme } from '../../providers/ThemeProvider';

const CHART_HEIGHT = 184;

export function ChartView({ chart }: { chart: Chart }): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const svg =
    width > 0 &&
    buildChartSvg(chart, {
      width,
      height: CHART_HEIGHT,
      fontFamily: FONTS.regular,
      fontSize: 12,
      colors: {
        curve: colors.primary,
        grid: colors.border,
        label: colors.textSecondary,
        shade: colors.dangerSurface,
        shadeLabel: colors.danger,
        background: colors.surface,
      },
    });

  return (
    <View
      accessible
      role="img"
      aria-label={chart.description}
      style={{ height: CHART_HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {svg && <SvgXml xml={svg} />}
    </View>
  );
}
