import { useEffect, type ComponentType, type ReactElement } from 'react';

import type { CalculationResult } from '../../lib/hydraulics/types';
import { useCurrentCalculation } from '../../providers/useCurrentCalculation';
import { useAppNavigation } from '../navigation/routes';

/**
 * Renders `view` with the form's result. An Undo can bring back an incomplete form while a result is
 * showing, in which case this returns to the Calculator.
 */
export function WithCalculation({
  view: View,
}: {
  view: ComponentType<{ result: CalculationResult }>;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const result = useCurrentCalculation();
  useEffect(() => {
    if (!result && navigation.isFocused()) navigation.popToTop();
  }, [result, navigation]);
  return result && <View result={result} />;
}
