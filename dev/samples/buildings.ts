import type { SystemDocument } from '../../lib/calculation/document';
import {
  createSampleDocument,
  type SamplePipe,
  type SampleSystem,
  type SampleValues,
} from './sampleDocument';

type SampleOutlet = NonNullable<SampleSystem['outlets']>[number];
type PipeRow = [
  id: string,
  parentId: string | null,
  name: string,
  sizeId: string,
  length: number,
  rise?: number,
];

const TOILET = 'fixture:water-closet-flush-tank-private';
const LAVATORY = 'fixture:lavatory-private';
const KITCHEN: SampleValues = {
  'fixture:kitchen-sink-private': 1,
  'fixture:dishwasher-private': 1,
};
const FULL_BATH: SampleValues = { 'fixture:bathtub-private': 1, [TOILET]: 1, [LAVATORY]: 1 };

function createPipe(
  [id, parentId, name, sizeId, length, rise]: PipeRow,
  values: SampleValues = {},
): SamplePipe {
  return { id, parentId, name, sizeId, values: { length, ...(rise && { rise }), ...values } };
}

function createRoom(id: string, name: string, values: SampleValues): SampleOutlet {
  return { id, name, pipeId: `${id}-cold`, hotPipeId: `${id}-hot`, values };
}

const HOUSE_PIPES: PipeRow[] = [
  ['front-hose-bibb', 'service', 'Front hose bibb', '1/2', 10],
  ['main', 'service', 'Main', '1', 12],
  ['cold-trunk', 'main', 'Cold trunk', '3/4', 20],
  ['kitchen-cold', 'cold-trunk', 'Kitchen', '1/2', 14, 3],
  ['laundry-cold', 'cold-trunk', 'Laundry', '1/2', 10, 3],
  ['powder-room-cold', 'cold-trunk', 'Powder room', '1/2', 12, 3],
  ['rear-hose-bibb', 'cold-trunk', 'Rear hose bibb', '1/2', 22],
  ['cold-riser', 'cold-trunk', 'Cold riser', '3/4', 16, 10],
  ['hall-bath-cold', 'cold-riser', 'Hall bath', '1/2', 12, 4],
  ['master-bath-cold', 'cold-riser', 'Master bath', '1/2', 24, 6],
  ['water-heater', 'main', 'Water heater', '3/4', 8],
  ['hot-trunk', 'water-heater', 'Hot trunk', '3/4', 22],
  ['kitchen-hot', 'hot-trunk', 'Kitchen', '1/2', 14, 3],
  ['laundry-hot', 'hot-trunk', 'Laundry', '1/2', 10, 3],
  ['powder-room-hot', 'hot-trunk', 'Powder room', '1/2', 12, 3],
  ['hot-riser', 'hot-trunk', 'Hot riser', '3/4', 16, 10],
  ['hall-bath-hot', 'hot-riser', 'Hall bath', '1/2', 12, 4],
  ['master-bath-hot', 'hot-riser', 'Master bath', '1/2', 24, 6],
];

/** A two-story house as first guessed, and so undersized. */
export const HOUSE = createSampleDocument({
  system: { values: { lowestPressure: 50, highestPressure: 70 } },
  pipes: [
    {
      ...createPipe(['service', null, 'Service', '1', 60, 4]),
      pipeTypeId: 'copper-type-k',
      isService: true,
    },
    ...HOUSE_PIPES.map((row) => createPipe(row)),
  ],
  devices: [
    { id: 'meter', kind: 'loss', lossKind: 'meter', values: { loss: 6 } },
    { id: 'heater', kind: 'heater', pipeId: 'water-heater', position: 'end' },
  ],
  outlets: [
    { name: 'Front hose bibb', pipeId: 'front-hose-bibb', values: { 'fixture:hose-bibb': 1 } },
    { name: 'Rear hose bibb', pipeId: 'rear-hose-bibb', values: { 'fixture:hose-bibb': 1 } },
    createRoom('kitchen', 'Kitchen', KITCHEN),
    createRoom('laundry', 'Laundry', { 'fixture:washing-machine-8-lb-private': 1 }),
    createRoom('powder-room', 'Powder room', { [TOILET]: 1, [LAVATORY]: 1 }),
    createRoom('hall-bath', 'Hall bath', FULL_BATH),
    createRoom('master-bath', 'Master bath', {
      'fixture:shower-head-private': 1,
      [TOILET]: 1,
      [LAVATORY]: 2,
    }),
  ],
});

const FLOOR_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8];

function listFloorPipes(floor: number): SamplePipe[] {
  const feedId = floor === 1 ? 'service' : `riser-${floor - 1}`;
  return [
    createPipe([`riser-${floor}`, feedId, `Riser to floor ${floor}`, 'auto', 12, 12]),
    createPipe([`floor-${floor}`, `riser-${floor}`, `Floor ${floor}`, 'auto', 30]),
    {
      ...createPipe([`unit-${floor}`, `floor-${floor}`, `Floor ${floor} apartment`, 'auto', 25], {
        repeatCount: 3,
      }),
      isDwelling: true,
    },
  ];
}

/** Three apartments on each of eight floors, with a booster and a valve on each low floor. */
export const APARTMENTS = createSampleDocument({
  system: { values: { lowestPressure: 45, highestPressure: 60, fittingAllowance: 25 } },
  pipes: [
    {
      ...createPipe(['service', null, 'Service', 'auto', 80]),
      pipeTypeId: 'copper-type-k',
      isService: true,
    },
    ...FLOOR_NUMBERS.flatMap(listFloorPipes),
  ],
  devices: [
    { id: 'meter', kind: 'loss', lossKind: 'meter', meterSizeIn: 2 },
    {
      id: 'booster',
      kind: 'pump',
      position: 'end',
      isConstantPressure: true,
      values: { boost: 55 },
    },
    ...[1, 2].map((floor) => ({ kind: 'valve' as const, pipeId: `floor-${floor}` })),
  ],
  outlets: FLOOR_NUMBERS.map((floor) => ({
    pipeId: `unit-${floor}`,
    values: { ...KITCHEN, ...FULL_BATH },
  })),
});

const ROOMS_PER_WING = 9;

/** A main with wings of nine bathrooms each, `pipeCount` pipes in all. */
export function createLargeSystem(pipeCount: number): SystemDocument {
  const pipes = Array.from({ length: pipeCount }, (_, index) => {
    if (index === 0) return createPipe(['pipe-0', null, 'Service', 'auto', 60]);
    const room = (index - 1) % (ROOMS_PER_WING + 1);
    const wing = Math.ceil(index / (ROOMS_PER_WING + 1));
    return room === 0
      ? createPipe([`pipe-${index}`, 'pipe-0', `Wing ${wing}`, 'auto', 20 + (wing % 7) * 10])
      : createPipe([
          `pipe-${index}`,
          `pipe-${index - room}`,
          `Room ${wing}0${room}`,
          '1/2',
          10 + room * 3,
          3,
        ]);
  });
  const parentIds = new Set(pipes.map(({ parentId }) => parentId));
  return createSampleDocument({
    system: { values: { lowestPressure: 55, highestPressure: 75 } },
    pipes,
    outlets: pipes
      .filter(({ id }) => !parentIds.has(id))
      .map(({ id }) => ({ pipeId: id, values: { [TOILET]: 1, [LAVATORY]: 1 } })),
  });
}
