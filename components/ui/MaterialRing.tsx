import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import type { MaterialId } from '../../lib/catalog/materials';
import { MATERIAL_COLORS } from '../../lib/theme/colors';
import { useTheme } from '../../providers/ThemeProvider';

/** A pipe seen end-on, in its material's color. */
export function MaterialRing({
  materialId,
  size = 36,
  children,
}: PropsWithChildren<{ materialId: MaterialId; size?: number }>): ReactElement {
  const { scheme, colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        borderWidth: Math.max(3, Math.round(size / 8)),
        borderColor: MATERIAL_COLORS[materialId][scheme],
        backgroundColor: colors.primarySurface,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {children}
    </View>
  );
}
