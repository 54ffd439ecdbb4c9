import {
  createExampleHouse,
  createFactory,
  solveRun,
  solveSystem,
} from '../../../test/support/systemBuilders';
import type { SystemResult } from '../result';
import { listPipeNodes } from '../sizing/systemTree';
import { listCapacityTables } from './capacityTables';
import type { CapacityRow, CapacityTable } from './types';

function listTables(result: SystemResult, psiPer100Ft: number): CapacityTable[] {
  return listCapacityTables(listPipeNodes(result), psiPer100Ft, result.input.demandMethod);
}

function findRow(table: CapacityTable, sizeId: string): CapacityRow | undefined {
  return table.rows.find((row) => row.sizeId === sizeId);
}

const house = solveSystem(createExampleHouse());

// 3/4 in Type L loses 11.07 psi per 100 ft at 10 gpm, and IPC row 5 is 9.4 gpm.
it('gives the flow and fixture units at the allowable loss', () => {
  const row = findRow(listTables(solveRun(), 11.07)[0], '3/4');
  expect(row).toMatchObject({ limitedBy: 'friction', maxFixtureUnits: 5 });
  expect(row?.maxFlowGpm).toBeCloseTo(10, 2);
});

// 8 ft/s and 5 ft/s in 1.025 in.
it.each([
  ['cold', 1, 20.58],
  ['hot', 2, 12.86],
])('stops at the %s velocity limit', (_side, tableIndex, expectedGpm) => {
  const row = findRow(listTables(house, 50)[tableIndex], '1');
  expect(row?.limitedBy).toBe('velocity');
  expect(row?.maxFlowGpm).toBeCloseTo(expectedGpm, 2);
});

it('has one table for each type on each side, cold first', () => {
  expect(listTables(house, 10).map(({ pipeTypeId, isHot }) => [pipeTypeId, isHot])).toEqual([
    ['copper-type-k', false],
    ['copper-type-l', false],
    ['copper-type-l', true],
  ]);
});

it('runs from 1/2 in to the size above the largest in use', () => {
  const { rows } = listTables(solveSystem(createFactory()), 3.5)[0];
  expect([rows[0].sizeId, rows.at(-1)?.sizeId]).toEqual(['1/2', '3']);
});

// 1 in carries 10.8 gpm at this rate, and the flushometer column starts at 15.
it('reads the flushometer column where the pipes serve flushometers', () => {
  const [table] = listTables(solveSystem(createFactory()), 3.5);
  expect([table.hasFlushometers, findRow(table, '1')?.maxFixtureUnits]).toEqual([true, 0]);
});

it('takes the lowest capacity where pipes of one type differ in C', () => {
  const row = findRow(listTables(solveRun([{}, { cValue: 70 }]), 11.07)[0], '3/4');
  expect(row?.maxFlowGpm).toBeCloseTo(5, 2);
});

it('has no fixture units under IAPMO', () => {
  const [table] = listTables(solveSystem(createExampleHouse('iapmo')), 10);
  expect(table.rows[0].maxFixtureUnits).toBeNull();
});
