import * as fc from 'fast-check';

import { PROPERTY_OPTIONS, typicalInput } from '../../test/support/arbitraries';
import { createResult } from '../../test/support/builders';
import { createEpanetModel, loadEpanetWorkspace } from '../../test/support/epanet';
import { calculateRelativeError } from '../../test/support/tolerance';
import { calculateSupplyRun } from './supplyRun';

it('builds a model that gives the recorded EPANET loss on every solve', async () => {
  const model = createEpanetModel(await loadEpanetWorkspace(), createResult({ diameterIn: 0.75 }));
  expect(model.solveHeadLossFt()).toBeCloseTo(32.03, 2);
  expect(model.solveHeadLossFt()).toBeCloseTo(32.03, 2);
  model.close();
});

it('agrees with EPANET within 2% on random runs', async () => {
  const workspace = await loadEpanetWorkspace();
  fc.assert(
    fc.property(typicalInput, (input) => {
      const result = calculateSupplyRun({ ...input, method: 'hw' });
      const model = createEpanetModel(workspace, result);
      const expectedLossFt = model.solveHeadLossFt();
      model.close();
      expect(calculateRelativeError(result.headLossFt, expectedLossFt)).toBeLessThan(0.02);
    }),
    PROPERTY_OPTIONS,
  );
});
