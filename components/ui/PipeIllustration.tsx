import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../providers/ThemeProvider';

const PIPE_PATH = 'M4 82H48a16 16 0 0 0 16-16V54a16 16 0 0 1 16-16H156';

export function PipeIllustration({ height = 120 }: { height?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={(height * 4) / 3} height={height} viewBox="0 0 160 120" fill="none" aria-hidden>
      <Circle cx={80} cy={60} r={58} fill={colors.primarySurface} />
      <Path d={PIPE_PATH} stroke={colors.accent} strokeWidth={19} />
      <Path d={PIPE_PATH} stroke={colors.surface} strokeWidth={11} />
      <Path
        d={PIPE_PATH}
        stroke={colors.primary}
        strokeWidth={3}
        strokeDasharray="6 8"
        strokeDashoffset={-4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
