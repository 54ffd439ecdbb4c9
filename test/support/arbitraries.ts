import * as fc from 'fast-check';

import { FITTING_IDS } from '../../lib/catalog/fittings';
import { MATERIAL_IDS, MATERIALS } from '../../lib/catalog/materials';
import { listPipeSizes, listPipeTypes } from '../../lib/catalog/pipeSizes';
import type { CurvePoint, DeviceInput, PipeInput, SystemInput } from '../../lib/hydraulics/input';
import {
  createHeater,
  createLoss,
  createOutlet,
  createPipe,
  createPump,
  createSystem,
  createTank,
  createValve,
} from './systemBuilders';

export { PROPERTY_OPTIONS } from './propertyOptions';

const PIPE_KINDS = MATERIAL_IDS.flatMap((materialId) =>
  (MATERIALS[materialId].defaultPipeTypeId
    ? listPipeTypes(materialId, 'us').map(({ id }) => id)
    : [null]
  ).map((pipeTypeId) => ({ materialId, pipeTypeId })),
);

/** Evenly distributed, with two decimals. `fc.double` would crowd its values near zero. */
export function generateDecimal(min: number, max: number): fc.Arbitrary<number> {
  return fc
    .integer({ min: Math.round(min * 100), max: Math.round(max * 100) })
    .map((hundredths) => hundredths / 100);
}

/** Null in one case out of `nullFrequency`. */
function generateOptional<Value>(arbitrary: fc.Arbitrary<Value>, nullFrequency = 2) {
  return fc.option(arbitrary, { freq: nullFrequency });
}

/** True in one case out of `frequency`. */
function generateRare(frequency: number): fc.Arbitrary<boolean> {
  return fc.noBias(fc.integer({ min: 1, max: frequency })).map((value) => value === frequency);
}

/** Three points from zero flow, which are fitted, or two to five, which are joined. */
export const pumpCurve: fc.Arbitrary<CurvePoint[]> = fc
  .record({
    shutoffHeadFt: generateDecimal(60, 400),
    maxFlowGpm: generateDecimal(10, 60),
    exponent: generateDecimal(1.3, 2.6),
    fractions: fc.constantFrom(
      [0, 0.5, 0.9],
      [0, 0.4, 0.95],
      [0, 0.95],
      [0.1, 0.5, 0.9],
      [0, 0.3, 0.55, 0.8, 0.98],
    ),
  })
  .map(({ shutoffHeadFt, maxFlowGpm, exponent, fractions }) =>
    fractions.map((fraction) => ({
      flowGpm: fraction * maxFlowGpm,
      headFt: shutoffHeadFt * (1 - fraction ** exponent),
    })),
  );

const device: fc.Arbitrary<DeviceInput> = fc.oneof(
  fc
    .record({
      lossKind: fc.constantFrom('meter', 'backflow', 'filter'),
      lossPsi: generateDecimal(0, 10),
      ratedFlowGpm: generateOptional(generateDecimal(8, 40)),
    })
    .map(createLoss),
  fc
    .constantFrom(0.625, 0.75, 1, 2)
    .map((meterSizeIn) => createLoss({ lossKind: 'meter', lossPsi: null, meterSizeIn })),
  fc.record({ tempF: fc.constantFrom(120, 150), lossPsi: generateDecimal(0, 4) }).map(createHeater),
  fc
    .record({
      control: fc.constantFrom('fixed-speed', 'constant-pressure'),
      boostPsi: generateOptional(generateDecimal(10, 90)),
    })
    .map(createPump),
  pumpCurve.map((curve) => createPump({ curve })),
  fc
    .record({
      settingPsi: generateOptional(generateDecimal(35, 90)),
      falloffPsi: generateDecimal(0, 10),
    })
    .map(createValve),
  fc
    .record({
      cutInPsi: generateOptional(fc.constantFrom(20, 30, 40, 60, 70)),
      volumeGal: generateOptional(fc.constantFrom(20, 120, 400)),
    })
    .map(({ cutInPsi, volumeGal }) =>
      createTank({ cutInPsi, cutOutPsi: cutInPsi && cutInPsi + 20, volumeGal }),
    ),
);

const pipeDraw = fc.record({
  /** How many levels above the previous pipe this one branches off. */
  levelsUp: fc.constantFrom(0, 0, 1, 1, 2),
  kind: fc.oneof(
    fc.constant({ materialId: 'copper' as const, pipeTypeId: 'copper-type-l' }),
    fc.constantFrom(...PIPE_KINDS),
  ),
  velocityFps: generateDecimal(1.5, 9.5),
  isAuto: generateRare(8),
  isTyped: generateRare(15),
  isSizeLocked: generateRare(10),
  isRepeated: generateRare(8),
  hasOutlet: generateRare(5),
  lengthFt: generateDecimal(5, 150),
  slope: fc.oneof(fc.constant(0), generateDecimal(-0.4, 0.6)),
  fittingCounts: fc.dictionary(fc.constantFrom(...FITTING_IDS), fc.integer({ min: 1, max: 3 }), {
    maxKeys: 1,
    noNullPrototype: true,
  }),
  flowGpm: generateDecimal(1, 10),
  requiredPsi: generateOptional(generateDecimal(8, 35), 15),
});
type PipeDraw = typeof pipeDraw extends fc.Arbitrary<infer Draw> ? Draw : never;

/** A pipe of the smallest size that keeps `flowGpm` within the drawn velocity. */
function buildPipe(draw: PipeDraw, flowGpm: number): Partial<PipeInput> {
  const sizes = listPipeSizes(draw.kind.pipeTypeId);
  const size =
    sizes.find(({ diameterIn }) => (0.4085 * flowGpm) / diameterIn ** 2 <= draw.velocityFps) ??
    sizes[sizes.length - 1];
  const isAuto = draw.isAuto && draw.kind.pipeTypeId !== null;
  return {
    ...draw.kind,
    sizeId: isAuto || draw.isTyped ? null : size.id,
    diameterIn: isAuto ? null : size.diameterIn,
    isSizeLocked: draw.isSizeLocked && !isAuto,
    lengthFt: draw.lengthFt,
    riseFt: Math.round(draw.slope * draw.lengthFt),
    fittingCounts: draw.fittingCounts,
  };
}

function buildTree(draws: PipeDraw[], isSeries: boolean): Pick<SystemInput, 'pipes' | 'outlets'> {
  const path: number[] = [];
  const parentIndexes = draws.map(({ levelsUp }, index) => {
    path.length = Math.max(Math.min(path.length, 1), path.length - (isSeries ? 0 : levelsUp));
    const parentIndex = path.at(-1);
    path.push(index);
    return parentIndex;
  });
  const hasOutlet = draws.map(
    (draw, index) => !parentIndexes.includes(index) || (draw.hasOutlet && !isSeries),
  );
  const repeatCounts = draws.map((draw, index) =>
    draw.isRepeated && index > 0 && !isSeries ? 2 : 1,
  );
  const flowsGpm = draws.map((draw, index) => (hasOutlet[index] ? draw.flowGpm : 0));
  for (let index = draws.length - 1; index > 0; index -= 1) {
    flowsGpm[parentIndexes[index] ?? 0] += flowsGpm[index] * repeatCounts[index];
  }
  return {
    pipes: draws.map((draw, index) => ({
      ...createPipe({ id: `p${index}`, flowGpm: null, repeatCount: repeatCounts[index] }),
      parentId: index === 0 ? null : `p${parentIndexes[index]}`,
      jointTypeId: MATERIALS[draw.kind.materialId].jointTypeIds[0] ?? null,
      ...buildPipe(draw, flowsGpm[index]),
    })),
    outlets: draws.flatMap(({ flowGpm, requiredPsi }, index) =>
      hasOutlet[index]
        ? createOutlet({
            id: `o${index}`,
            pipeId: `p${index}`,
            continuousFlowGpm: flowGpm,
            requiredPsi,
          })
        : [],
    ),
  };
}

const source: fc.Arbitrary<SystemInput['source']> = fc
  .record({
    isOpen: generateRare(5),
    lowestPsi: generateOptional(generateDecimal(25, 105), 12),
    spreadPsi: generateOptional(generateDecimal(1, 25), 4),
  })
  .map(({ isOpen, lowestPsi, spreadPsi }) =>
    isOpen
      ? { kind: 'open', lowestPsi: null, highestPsi: null }
      : { kind: 'main', lowestPsi, highestPsi: spreadPsi && (lowestPsi ?? 60) + spreadPsi },
  );

interface SystemOptions {
  maxPipeCount: number;
  minDeviceCount?: number;
  maxDeviceCount: number;
  isSeries?: boolean;
}

/**
 * A system of any materials whose outlets have typed flows, with devices of any kind anywhere. It
 * may fail its checks, and some mixes of devices are input problems.
 */
export function generateSystem(options: SystemOptions): fc.Arbitrary<SystemInput> {
  const placedDevice = fc.record({
    device,
    pipeIndex: fc.oneof(fc.constant(0), fc.nat(options.maxPipeCount)),
    position: fc.constantFrom('inlet', 'end'),
  });
  return fc
    .record({
      source,
      method: fc.constantFrom('hw', 'dw'),
      tempF: fc.constantFrom(40, 60, 60, 60, 110),
      fittingAllowancePercent: fc.constantFrom(0, 0, 30),
      draws: fc.array(pipeDraw, { minLength: 1, maxLength: options.maxPipeCount, size: 'max' }),
      placed: fc.array(placedDevice, {
        minLength: options.minDeviceCount ?? 0,
        maxLength: options.maxDeviceCount,
      }),
    })
    .map(({ draws, placed, ...settings }) =>
      createSystem({
        ...settings,
        ...buildTree(draws, options.isSeries ?? false),
        devices: placed.map(({ device: drawn, pipeIndex, position }, index) => ({
          ...drawn,
          id: `d${index}`,
          pipeId: `p${pipeIndex % draws.length}`,
          position,
        })),
      }),
    );
}

/** A run of up to six pipes in series, without devices. */
export const typicalInput = generateSystem({ maxPipeCount: 6, maxDeviceCount: 0, isSeries: true });
