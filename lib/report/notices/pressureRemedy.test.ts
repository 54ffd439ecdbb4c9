import {
  createPump,
  createTank,
  createValve,
  solveRun,
  type RunOptions,
} from '../../../test/support/systemBuilders';
import type { PipeInput } from '../../hydraulics/input';
import { indexSystem } from '../systemIndex';
import { findPressureRemedy, type PressureRemedy } from './pressureRemedy';

function findRemedy(pipes: Partial<PipeInput>[], options: RunOptions): PressureRemedy {
  const index = indexSystem(solveRun(pipes, options));
  const finding = index.findings.find(({ cause }) => cause === 'outlet-short');
  if (!finding) throw new Error('The run has no outlet-short finding');
  return findPressureRemedy(finding, index);
}

// Each default pipe loses 11.07 psi.
const SHORT_BY_1_PSI = { lowestPsi: 30, requiredPsi: 20 };
const SHORT_BY_21_PSI = { lowestPsi: 30, requiredPsi: 40 };

it('offers sizing when friction exceeds the shortfall', () => {
  expect(findRemedy([{}], SHORT_BY_1_PSI).action?.kind).toBe('size-system');
});

it.each([{ isSizeLocked: true }, { diameterIn: 0.785 }])(
  'opens a pipe with %j, which sizing keeps',
  (pipe) => {
    expect(findRemedy([pipe], SHORT_BY_1_PSI).action).toMatchObject({
      kind: 'edit-pipe',
      pipeId: 'pipe',
    });
  },
);

it('offers a pump, not sizing, when the shortfall exceeds friction', () => {
  expect(findRemedy([{}], SHORT_BY_21_PSI).action).toMatchObject({ equipmentKind: 'pump' });
});

it('opens a pump that adds too little instead of adding another', () => {
  const devices = [createPump({ boostPsi: 5 })];
  expect(findRemedy([{}], { ...SHORT_BY_21_PSI, devices }).action).toMatchObject({
    deviceId: 'pump',
  });
});

it('ignores friction upstream of a regulating valve', () => {
  const devices = [createValve({ position: 'end', settingPsi: 28 })];
  expect(findRemedy([{}], { lowestPsi: 100, requiredPsi: 20, devices }).action).toMatchObject({
    deviceId: 'valve',
  });
});

it('offers nothing when the valve cannot be set high enough', () => {
  const devices = [createValve({ position: 'end' })];
  expect(findRemedy([{}], { lowestPsi: 130, requiredPsi: 75, devices }).action).toBeNull();
});

it('opens the tank whose cut-in is too low', () => {
  const devices = [createPump(), createTank({ cutInPsi: 20, cutOutPsi: 40 })];
  expect(findRemedy([{}], { lowestPsi: 10, requiredPsi: 30, devices }).action).toMatchObject({
    deviceId: 'tank',
  });
});

it('opens the tank, not its pump, when the supply alone stays above cut-in', () => {
  const devices = [createPump(), createTank({ cutInPsi: 20, cutOutPsi: 40 })];
  expect(findRemedy([{}], { lowestPsi: 25, requiredPsi: 30, devices }).action).toMatchObject({
    deviceId: 'tank',
  });
});
