import type { ReactElement } from 'react';

import { editTemperature } from '../../lib/form/runEdits';
import { METHODS } from '../../lib/hydraulics/pipeLoss';
import { METHOD_NAMES } from '../../lib/report/descriptions';
import { TEMPERATURE_UNITS } from '../../lib/units/units';
import { useCalculatorForm, useFormSelector } from '../../providers/CalculatorFormProvider';
import { Card } from '../ui/Card';
import { SegmentedControl } from '../ui/SegmentedControl';
import { FormQuantityField } from './FormFields';

const METHOD_OPTIONS = METHODS.map((value) => ({
  value,
  label: METHOD_NAMES[value],
}));

export function MethodCard(): ReactElement {
  const { form, decimalSeparator } = useCalculatorForm();
  const method = useFormSelector((values) => values.method);
  const temperature = useFormSelector((values) => values.temperature);

  return (
    <Card isCompact>
      <SegmentedControl
        label="Method"
        options={METHOD_OPTIONS}
        value={method}
        onChange={(value) => form.setValue('method', value)}
      />
      <FormQuantityField
        path="temperature"
        label="Water temperature"
        isInline
        units={TEMPERATURE_UNITS}
        value={temperature}
        onChange={(next) =>
          form.setValue('temperature', editTemperature(temperature, next, decimalSeparator))
        }
      />
    </Card>
  );
}
