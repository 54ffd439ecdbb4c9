import { formatText } from '../../test/support/reportQueries';
import { createPump, solveRun, type RunOptions } from '../../test/support/systemBuilders';
import type { PipeInput } from '../hydraulics/input';
import { listCheckReports, listUncheckedReports } from './checks';
import { indexSystem } from './systemIndex';

function listActions(options: RunOptions, pipe: Partial<PipeInput> = {}): string[] {
  return listUncheckedReports(indexSystem(solveRun([pipe], options))).map(
    ({ title, action }) => `${title}: ${formatText(action.label)}`,
  );
}

const PRESSURES = { lowestPsi: 60, highestPsi: 70, requiredPsi: 20 };

it('lists nothing when every check was made', () => {
  expect(listActions(PRESSURES)).toEqual([]);
});

it('asks only for the highest pressure when the others are given', () => {
  expect(listActions({ ...PRESSURES, highestPsi: null })).toEqual([
    'Static pressure not checked: Add the highest pressure',
  ]);
});

it('asks only for the required pressure when the supply is given', () => {
  expect(listActions({ ...PRESSURES, requiredPsi: null })).toEqual([
    'Outlet pressure not checked: Add the pressure needed',
  ]);
});

it('asks for the curve of a fixed-speed pump', () => {
  expect(listActions({ ...PRESSURES, devices: [createPump({ boostPsi: 5 })] })).toEqual([
    'Static pressure not checked: Add the pump’s curve',
  ]);
});

it('asks for the printed rating of SIDR pipe', () => {
  expect(listActions(PRESSURES, { pipeTypeId: 'hdpe-sidr' })).toEqual([
    'Pipe rating not checked: Add the pipe’s rating',
  ]);
});

it('does not claim that a lowest pressure was entered when none was', () => {
  const bodies = listUncheckedReports(indexSystem(solveRun())).map(({ body }) => formatText(body));
  expect(bodies.join()).not.toContain('Only the lowest');
});

it('gives each check its outcome in words and its tone', () => {
  const checks = listCheckReports(
    indexSystem(solveRun([{ flowGpm: 14 }], { lowestPsi: 60, requiredPsi: 20 })),
  );
  expect(checks.map(({ title, outcome, tone }) => [title, outcome, tone])).toEqual(
    expect.arrayContaining([
      ['Velocity', 'Fails', 'danger'],
      ['Outlet pressure', 'Passes', 'success'],
      ['Static pressure', 'Not checked', 'neutral'],
    ]),
  );
});
