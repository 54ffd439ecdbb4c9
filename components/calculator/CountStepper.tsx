import type { ReactElement } from 'react';

import type { Range } from '../../lib/form/limits';
import { readCount } from '../../lib/form/quantity';
import { useCalculatorForm } from '../../providers/CalculatorFormProvider';
import { StepperRow, type StepperRowProps } from '../ui/StepperRow';

export interface CountStepperProps extends Omit<StepperRowProps, 'count' | 'maxCount'> {
  range: Range;
}

export function CountStepper({ range, ...props }: CountStepperProps): ReactElement {
  const { decimalSeparator } = useCalculatorForm();
  return (
    <StepperRow
      {...props}
      count={readCount(props.text, range, decimalSeparator)}
      maxCount={range.max}
    />
  );
}
