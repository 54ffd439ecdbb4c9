import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { Chart } from '../../lib/report/charts/chart';
import { buildChartSvg } from '../../lib/report/charts/chartSvg';
import { FONTS, LIMITED_FONT_SCALE } from '../../lib/theme/metrics';
import type { DisplayFormat } from '../../lib/units/amount';
import { formatPhrase } from '../../lib/units/phrase';
import { useTheme } from '../../providers/ThemeProvider';
import { Card } from '../ui/Card';

export const CHART_HEIGHT = 208;
const FONT_SIZE = 12;

interface Props {
  chart: Chart;
  format: DisplayFormat;
}

export function ChartView({ chart, format }: Props): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  // SVG text does not follow the system text size by itself.
  const fontSize = FONT_SIZE * Math.min(useWindowDimensions().fontScale, LIMITED_FONT_SCALE);
  const svg = useMemo(
    () =>
      width > 0 &&
      buildChartSvg(chart, {
        width,
        height: CHART_HEIGHT,
        fontFamily: FONTS.regular,
        fontSize,
        colors,
        format,
        target: 'native',
      }),
    [chart, width, fontSize, colors, format],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={formatPhrase(chart.description, format)}
      style={{ height: CHART_HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {svg && <SvgXml xml={svg} />}
    </View>
  );
}

export function ChartCard({ children, ...props }: PropsWithChildren<Props>): ReactElement {
  return (
    <Card title={props.chart.title}>
      <ChartView {...props} />
      {children}
    </Card>
  );
}
