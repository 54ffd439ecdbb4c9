import {
  createExampleHouse,
  createFactory,
  createOutlet,
  createRun,
  solveRun,
  solveSystem,
} from '../../../test/support/systemBuilders';
import type { SystemInput } from '../input';
import { compareDemandMethods, hasFixtureDemand } from './demandComparison';
import type { DemandComparison } from './types';

function compareWithIpcOnly(ipc: SystemInput): DemandComparison[] {
  return compareDemandMethods(solveSystem(ipc), { ipc, upc: null, iapmo: null });
}

it("gives the example house's demand and sizes under each method", () => {
  const inputs = {
    ipc: createExampleHouse('ipc'),
    upc: createExampleHouse('upc'),
    iapmo: createExampleHouse('iapmo'),
  };
  const createColumn = (method: string, flowGpm: number, service: string, hallBath: string) => ({
    method,
    flowGpm: expect.closeTo(flowGpm, 1),
    sizeIds: { service, 'hall-bath-cold': hallBath },
  });
  expect(compareDemandMethods(solveSystem(inputs.ipc), inputs)).toMatchObject([
    { ...createColumn('ipc', 21.5, '1-1/4', '3/4'), fixtureUnits: expect.closeTo(21.4, 6) },
    { ...createColumn('upc', 19, '1', '1/2'), fixtureUnits: 28 },
    { ...createColumn('iapmo', 14, '1', '3/4'), fixtureUnits: null },
  ]);
});

it("does not read typed fixture units on another method's curve", () => {
  const kinds = compareWithIpcOnly(createFactory()).map(({ kind }) => kind);
  expect(kinds).toEqual(['calculated', 'typed-units', 'typed-units']);
});

it('names the fixtures that a method does not list', () => {
  const outlets = [createOutlet({ fixtureCounts: { 'lavatory-public': 2, 'hose-bibb': 1 } })];
  expect(compareWithIpcOnly(createRun([{ flowGpm: null }], { outlets }))[2]).toEqual({
    method: 'iapmo',
    kind: 'unlisted-fixtures',
    fixtureIds: ['lavatory-public'],
  });
});

it('gives the demand without sizes where no sizes pass', () => {
  const source = { kind: 'main', lowestPsi: 25, highestPsi: null } as const;
  expect(compareWithIpcOnly({ ...createExampleHouse(), source })[0]).toMatchObject({
    flowGpm: 21.5,
    sizeIds: null,
  });
});

it('applies to fixtures, and not to typed flows', () => {
  expect([solveSystem(createExampleHouse()), solveRun()].map(hasFixtureDemand)).toEqual([
    true,
    false,
  ]);
});
