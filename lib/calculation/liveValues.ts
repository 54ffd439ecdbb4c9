import { calculateDemand, findDemandProblem } from '../demand/calculateDemand';
import type { Demand } from '../demand/types';
import type { SystemDocument } from './document';
import { FieldReader, type FieldError } from './fieldReader';
import { readOutlet } from './parser/readOutlet';
import { readFixtureValues } from './parser/readSystem';
import { findOutlet } from './tree';

/** The peak demand of one outlet alone, with its continuous flow. Null while it has an error. */
export function readOutletDemand(document: SystemDocument, outletId: string): Demand | null {
  const outlet = findOutlet(document, outletId);
  if (!outlet) return null;
  const errors: FieldError[] = [];
  const input = readOutlet(new FieldReader(document, outlet, null, errors));
  const options = {
    method: document.system.demandMethod,
    fixtureValues: readFixtureValues(new FieldReader(document, document.system, null, errors), [
      input,
    ]),
  };
  const side = input.hotPipeId === null ? input.supplyKind : 'total';
  const load = {
    fixtureCounts: { total: {}, cold: {}, hot: {}, [side]: input.fixtureCounts },
    typedFixtureUnits: input.typedFixtureUnits,
    hasTypedFlushometers: input.hasTypedFlushometers && side !== 'hot',
    dwellingCount: 1,
  };
  if (errors.some(({ name }) => name !== 'name' && name !== 'requiredPressure')) return null;
  if (findDemandProblem(load, options)) return null;
  const demand = calculateDemand(load, options);
  return { ...demand, flowGpm: demand.flowGpm + input.continuousFlowGpm };
}
