import {
  createExampleHouse,
  createLoss,
  createPump,
  createRun,
  createTank,
  createValve,
} from '../../test/support/systemBuilders';
import { findDefaultPlacement } from './placement';

const METER = createLoss({ position: 'end' });
const OPEN = { sourceKind: 'open' } as const;

it.each([
  ['a valve after the meter', 'valve', { devices: [METER] }, ['pipe', 'end', null]],
  [
    'a valve after a later pump',
    'valve',
    { devices: [createPump({ pipeId: 'pipe-2' }), METER] },
    ['pipe-2', 'inlet', null],
  ],
  [
    'a booster before a valve',
    'pump',
    { devices: [createLoss(), createValve()] },
    ['pipe', 'inlet', 'valve'],
  ],
  ['a booster before its tank', 'pump', { devices: [createTank()] }, ['pipe', 'inlet', 'tank']],
  [
    'a well pump before a filter',
    'pump',
    { ...OPEN, devices: [createLoss()] },
    ['pipe', 'inlet', 'loss'],
  ],
  [
    "a main's tank after the pump",
    'tank',
    { devices: [createPump({ position: 'end' })] },
    ['pipe', 'end', null],
  ],
  [
    "a well's tank before the outlet",
    'tank',
    { ...OPEN, devices: [createPump()] },
    ['pipe-2', 'end', null],
  ],
] as const)('places %s', (_title, kind, options, [pipeId, position, beforeDeviceId]) => {
  const input = createRun([{}, {}], { ...options, devices: [...options.devices] });
  expect(findDefaultPlacement(input, kind)).toEqual({ pipeId, position, beforeDeviceId });
});

it("places a well's tank before the first branch", () => {
  const input = { ...createExampleHouse(), source: { kind: 'open' as const } };
  expect(findDefaultPlacement(input, 'tank')).toMatchObject({ pipeId: 'service', position: 'end' });
});
