import * as v from 'valibot';

import type { FixtureDemand } from '../hydraulics/demand';
import { UNITS, type Unit } from '../units/units';

// Parts that the draft and saved calculations have in common.

export const unitSchema = v.picklist(Object.keys(UNITS) as Unit[]);

export const supplyKindSchema = v.picklist(['cold', 'hot', 'total']);

export const fixtureDemandSchema: v.GenericSchema<FixtureDemand> = v.object({
  fixtureCounts: v.record(v.string(), v.number()),
  supplyKind: supplyKindSchema,
  extraFixtureUnits: v.number(),
  hasExtraFlushometers: v.boolean(),
  continuousFlowGpm: v.number(),
  fixtureUnits: v.number(),
  hasFlushometers: v.boolean(),
  demandGpm: v.number(),
});
