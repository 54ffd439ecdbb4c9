import type { ReactElement } from 'react';

import { Button } from '../ui/Button';
import { useCalculate } from './useCalculate';

export function CalculateButton(): ReactElement {
  return <Button label="Calculate" isGuarded onPress={useCalculate()} />;
}
