import { useMemo } from 'react';

import { createDisplayFormat, type DisplayFormat } from '../lib/units/amount';
import { getNumberLocale } from '../lib/units/locale';
import type { UnitChoices } from '../lib/units/units';
import { useUnitSystem } from './SettingsProvider';

/** How figures are displayed. `preferredUnits` are the units of the calculation on screen. */
export function useDisplayFormat(preferredUnits: Partial<UnitChoices> = {}): DisplayFormat {
  const unitSystem = useUnitSystem();
  const { flow, pressure } = preferredUnits;
  return useMemo(
    () => createDisplayFormat(unitSystem, getNumberLocale(), { flow, pressure }),
    [unitSystem, flow, pressure],
  );
}
