import { createSampleDocument } from '../../dev/samples/sampleDocument';
import { locateField, type FieldTarget } from './fieldLocation';

const SINGLE_PIPE = createSampleDocument({ pipes: [{}], outlets: [{}] });
const BRANCHES = createSampleDocument({
  pipes: [{}, {}, { parentId: 'pipe-1' }],
  devices: [{ kind: 'pump' }],
  outlets: [
    { id: 'end', pipeId: 'pipe-2', values: { requiredPressure: 20 } },
    { id: 'second', pipeId: 'pipe-2', values: { requiredPressure: 30 } },
    { id: 'bath', values: { 'fixture:bathroom-group-flush-tank-private': 1 } },
  ],
});

type Case = [ownerId: string, name: FieldTarget['name'], screen: string];

it.each<Case>([
  ['pipe-1', 'flow', 'Calculator'],
  ['pipe-1', 'rise', 'Fittings'],
  ['pipe-1', 'rating', 'Fittings'],
  ['pipe-1', 'repeatCount', 'Pipe'],
  ['system', 'temperature', 'Calculator'],
  ['system', 'highestPressure', 'Supply'],
  ['outlet-1', 'requiredPressure', 'Supply'],
  ['outlet-1', 'continuousFlow', 'Outlet'],
])('locates %s %s of a single pipe on %s', (ownerId, name, screen) => {
  expect(locateField(SINGLE_PIPE, { ownerId, name }).screen).toBe(screen);
});

it.each<Case>([
  ['pipe-2', 'flow', 'Pipe'],
  ['pipe-2', 'rise', 'Pipe'],
  ['pipe-2', 'fitting:elbow-90', 'Fittings'],
  ['pipe-2', 'roughness', 'Fittings'],
  ['system', 'temperature', 'Supply'],
  ['system', 'sourceKind', 'Supply'],
  ['device-1', 'curve', 'Device'],
  ['end', 'requiredPressure', 'Pipe'],
  ['second', 'requiredPressure', 'Outlet'],
  ['bath', 'requiredPressure', 'Outlet'],
])('locates %s %s of a tree on %s', (ownerId, name, screen) => {
  expect(locateField(BRANCHES, { ownerId, name }).screen).toBe(screen);
});

it('locates the value of a part at the outlet that counts its bathroom group', () => {
  const target = { ownerId: 'system', name: 'iapmoValue:lavatory-private' } as const;

  expect(locateField(BRANCHES, target)).toEqual({
    screen: 'Outlet',
    pipeId: 'pipe-3',
    outletId: 'bath',
  });
});
