import { findMeter } from '../../lib/catalog/meters';
import { getKinematicViscosity } from '../../lib/catalog/water';
import type { CurvePoint, DeviceInput, PipeInput } from '../../lib/hydraulics/input';
import type { PipeResult, SystemResult } from '../../lib/hydraulics/result';

// A second implementation of the pressure rules, which shares no hydraulics code with the solver.
// It reads flows, diameters and equivalent lengths from the result, and the values that
// the solver chose for unset boosts, settings and switches. It reads none of the result's pressures.

const PSI_PER_FOOT = 0.4331;

export interface WalkPoint {
  pipeId: string;
  /** Set at a device's outlet. Null at the end of the pipe itself. */
  deviceId: string | null;
  /** NaN where a missing input leaves the pressure unknown. */
  flowingPsi: number;
  staticPsi: number;
  isUpstreamOfRegulator: boolean;
}

export interface Walk {
  points: WalkPoint[];
  /** The pressures after each pipe's end devices, by pipe id. */
  ends: Map<string, WalkPoint>;
  /** The highest pressure at either end of each pipe, by pipe id. */
  maxPressuresPsi: Map<string, number>;
}

/** A pipe or a device, with the elements that it feeds. */
interface Element {
  pipe: PipeInput;
  solved: PipeResult;
  device: DeviceInput | null;
  isLastOfPipe: boolean;
  next: Element[];
}

interface Context {
  result: SystemResult;
  unknownPsi: number;
}

interface State {
  flowingPsi: number;
  staticPsi: number;
  /** The same two pressures without the last pump. */
  unboostedFlowingPsi: number;
  unboostedStaticPsi: number;
}

export function calculateFrictionPsi(pipe: PipeInput, solved: PipeResult): number {
  const { flowGpm, diameterIn, cValue, roughnessMm, tempF, method } = solved;
  const lengthFt = pipe.lengthFt + solved.equivalentLengthFt;
  if (flowGpm === 0) return 0;
  if (method === 'hw') {
    return (PSI_PER_FOOT * 10.44 * lengthFt * (flowGpm / cValue) ** 1.852) / diameterIn ** 4.8655;
  }
  const diameterM = diameterIn * 0.0254;
  const velocityMps = (0.3048 * 0.4085 * flowGpm) / diameterIn ** 2;
  const reynolds = (velocityMps * diameterM) / getKinematicViscosity(tempF);
  const logarithm = Math.log10(roughnessMm / 1000 / diameterM / 3.7 + 5.74 / reynolds ** 0.9);
  const factor = reynolds < 2000 ? 64 / reynolds : 0.25 / logarithm ** 2;
  return (PSI_PER_FOOT * factor * (lengthFt / diameterM) * velocityMps ** 2) / (2 * 9.80665);
}

/** NaN where the curve gives no head: outside joined points, or past a fit's zero head. */
export function readCurveFt(curve: CurvePoint[], flowGpm: number): number {
  if (curve.length === 3 && curve[0].flowGpm === 0) {
    const [shutoff, middle, last] = curve;
    const exponent =
      Math.log((shutoff.headFt - last.headFt) / (shutoff.headFt - middle.headFt)) /
      Math.log(last.flowGpm / middle.flowGpm);
    const dropFt = (shutoff.headFt - middle.headFt) * (flowGpm / middle.flowGpm) ** exponent;
    return dropFt <= shutoff.headFt ? shutoff.headFt - dropFt : NaN;
  }
  const index = curve.findIndex((point, i) => i > 0 && point.flowGpm >= flowGpm - 1e-9);
  if (index === -1 || flowGpm < curve[0].flowGpm - 1e-9) return NaN;
  const [left, right] = [curve[index - 1], curve[index]];
  const fraction = (flowGpm - left.flowGpm) / (right.flowGpm - left.flowGpm);
  return left.headFt + fraction * (right.headFt - left.headFt);
}

function buildElements({ input, pipes }: SystemResult, parentId: string | null): Element[] {
  return input.pipes.flatMap((pipe, index) => {
    if (pipe.parentId !== parentId) return [];
    const listDevices = (position: string) =>
      input.devices.filter((device) => device.pipeId === pipe.id && device.position === position);
    return [...listDevices('inlet'), null, ...listDevices('end')].reduceRight(
      (next: Element[], device, i, all) => [
        { pipe, solved: pipes[index], device, isLastOfPipe: i === all.length - 1, next },
      ],
      buildElements({ input, pipes } as SystemResult, pipe.id),
    );
  });
}

function hasRegulator({ device, next }: Element): boolean {
  return device?.kind === 'valve' || device?.kind === 'tank' || next.some(hasRegulator);
}

/** The first tank downstream with no pump between, and its height above the start. */
function findTank(elements: Element[], riseFt = 0): { tankId: string; riseFt: number } | null {
  for (const { device, pipe, next } of elements) {
    if (device?.kind === 'tank') return { tankId: device.id, riseFt };
    const tank = device?.kind !== 'pump' && findTank(next, riseFt + (device ? 0 : pipe.riseFt));
    if (tank) return tank;
  }
  return null;
}

function calculateDeviceLossPsi(device: DeviceInput, flowGpm: number): number {
  if (device.kind !== 'loss' && device.kind !== 'heater') return 0;
  if (device.lossPsi === null) {
    const meter = device.kind === 'loss' ? findMeter(device.meterSizeIn) : undefined;
    return meter ? meter.lossAtMaxFlowPsi * (flowGpm / meter.maxFlowGpm) ** 2 : NaN;
  }
  const lossPsi = device.lossPsi * (flowGpm / (device.ratedFlowGpm ?? flowGpm)) ** 2;
  const isBackflow = device.kind === 'loss' && device.lossKind === 'backflow';
  return isBackflow ? Math.max(lossPsi, device.lossPsi) : lossPsi;
}

function getKnownMaximum(...pressuresPsi: number[]): number {
  const known = pressuresPsi.filter((psi) => !Number.isNaN(psi));
  return known.length > 0 ? Math.max(...known) : NaN;
}

function mapState(
  state: State,
  mapFlowing: (psi: number) => number,
  mapStatic: (psi: number) => number,
): State {
  return {
    flowingPsi: mapFlowing(state.flowingPsi),
    staticPsi: mapStatic(state.staticPsi),
    unboostedFlowingPsi: mapFlowing(state.unboostedFlowingPsi),
    unboostedStaticPsi: mapStatic(state.unboostedStaticPsi),
  };
}

function passElement(state: State, element: Element, { result, unknownPsi }: Context): State {
  const { device, pipe, solved } = element;
  const getResolved = (id: string) =>
    result.devices.find((other) => other.id === id) as unknown as Record<string, number>;
  const createDrop = (dropPsi: number) => (psi: number) => psi - dropPsi;
  const hasPump = result.input.devices.some(({ kind }) => kind === 'pump');
  const tank = findTank(element.next);
  const tankStaticPsi = tank
    ? getResolved(tank.tankId).cutOutPsi + PSI_PER_FOOT * tank.riseFt
    : NaN;

  if (!device) {
    const risePsi = PSI_PER_FOOT * pipe.riseFt;
    return mapState(
      state,
      createDrop(risePsi + calculateFrictionPsi(pipe, solved)),
      createDrop(risePsi),
    );
  }
  const { flowGpm } = getResolved(device.id);
  if (device.kind === 'valve') {
    const settingPsi = device.settingPsi ?? getResolved(device.id).settingPsi;
    const capAtSetting = (psi: number) => Math.min(psi, settingPsi);
    const reduced = mapState(state, (psi) => capAtSetting(psi) - device.falloffPsi, capAtSetting);
    const isPumped = hasPump || result.input.source.kind === 'open';
    return isPumped && tank
      ? { ...reduced, staticPsi: getKnownMaximum(tankStaticPsi, reduced.unboostedStaticPsi) }
      : reduced;
  }
  if (device.kind === 'tank') {
    const { cutInPsi, cutOutPsi } = getResolved(device.id);
    const suppliedPsi = hasPump ? Math.min(state.flowingPsi, cutInPsi) : cutInPsi;
    const flowingPsi = getKnownMaximum(suppliedPsi, state.unboostedFlowingPsi);
    const staticPsi = getKnownMaximum(cutOutPsi, state.unboostedStaticPsi);
    return {
      flowingPsi,
      staticPsi,
      unboostedFlowingPsi: flowingPsi,
      unboostedStaticPsi: staticPsi,
    };
  }
  if (device.kind !== 'pump') {
    return mapState(state, createDrop(calculateDeviceLossPsi(device, flowGpm)), createDrop(0));
  }

  const { curve } = device;
  const boostPsi = curve
    ? PSI_PER_FOOT * readCurveFt(curve, flowGpm)
    : (device.boostPsi ?? getResolved(device.id).boostPsi ?? NaN);
  const flowingPsi = state.flowingPsi + boostPsi;
  const unboosted = { unboostedFlowingPsi: state.flowingPsi, unboostedStaticPsi: state.staticPsi };
  const boosted = { ...unboosted, flowingPsi };
  if (tank) return { ...boosted, staticPsi: getKnownMaximum(tankStaticPsi, state.staticPsi) };
  if (!curve && device.control === 'constant-pressure') {
    const outletPsi = Number.isNaN(flowingPsi) ? state.staticPsi + unknownPsi : flowingPsi;
    return { ...boosted, staticPsi: Math.max(state.staticPsi, outletPsi) };
  }
  const listedPsi = curve ? PSI_PER_FOOT * curve[0].headFt : boostPsi || 0;
  const shutoffPsi = curve?.[0].flowGpm === 0 ? listedPsi : listedPsi + unknownPsi;
  return { ...boosted, staticPsi: state.staticPsi + shutoffPsi };
}

/**
 * The two pressures at every junction of a main or an open source. `unknownPsi` is added to each
 * value that is only a lower bound: a highest supply or a shut-off head that was not entered.
 */
export function walkPressures(result: SystemResult, unknownPsi = 0): Walk {
  const walk: Walk = { points: [], ends: new Map(), maxPressuresPsi: new Map() };
  const visit = (inlet: State, element: Element): void => {
    const outlet = passElement(inlet, element, { result, unknownPsi });
    const point = {
      ...outlet,
      pipeId: element.pipe.id,
      deviceId: element.device?.id ?? null,
      isUpstreamOfRegulator: element.next.some(hasRegulator),
    };
    walk.points.push(point);
    if (element.isLastOfPipe) walk.ends.set(point.pipeId, point);
    if (!element.device) {
      const pressures = [inlet, outlet].flatMap((state) => [state.flowingPsi, state.staticPsi]);
      walk.maxPressuresPsi.set(point.pipeId, getKnownMaximum(...pressures));
    }
    element.next.forEach((next) => visit(outlet, next));
  };

  const { kind, lowestPsi, highestPsi } = result.input.source;
  const roots = buildElements(result, null);
  const flowingPsi = kind === 'open' ? 0 : (lowestPsi ?? NaN);
  const unknownSupplyPsi = lowestPsi === null ? unknownPsi || NaN : lowestPsi + unknownPsi;
  const staticPsi = kind === 'open' ? 0 : (highestPsi ?? unknownSupplyPsi);
  const state = {
    flowingPsi,
    staticPsi,
    unboostedFlowingPsi: flowingPsi,
    unboostedStaticPsi: staticPsi,
  };

  // On an open source, the pump that a tank stands for is in the water, and its head is unknown.
  const tank = kind === 'open' ? findTank(roots) : null;
  const solvedTank = result.devices.find(({ id }) => id === tank?.tankId);
  if (tank && solvedTank?.kind === 'tank') {
    state.flowingPsi = NaN;
    state.staticPsi = Math.max(0, solvedTank.cutOutPsi + PSI_PER_FOOT * tank.riseFt);
  }
  roots.forEach((element) => visit(state, element));
  return walk;
}
