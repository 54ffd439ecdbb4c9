import { createAmount } from '../../units/amount';
import { phrase, type Phrase } from '../../units/phrase';
import { sumBy } from '../../units/sumBy';
import { PSI_PER_FOOT_OF_HEAD } from '../../units/units';
import { findPressurePath } from '../budget';
import { findConnection, getConnectionReference } from '../connections';
import type { ReportSource } from '../model';
import { isMarginNegative } from '../status';
import { getIndexedPipe, indexSystem, type PathStep, type SystemIndex } from '../systemIndex';
import { createPressure, createSetting, joinPhrases, joinSentences } from '../text';
import type { Chart, ChartMarker, ChartPoint, ChartSeries } from './chart';

/** The change in pressure across one pipe or device. */
interface ProfileLeg {
  step: PathStep;
  start: ChartPoint;
  end: ChartPoint;
  color: 'cold' | 'hot';
}

/** On a longer path, a dot at each junction would hide the line. */
const MAX_DOTTED_LEG_COUNT = 16;
const MAX_DESCRIBED_DEVICE_COUNT = 6;

function listLegs(steps: readonly PathStep[], startPsi: number): ProfileLeg[] {
  let start: ChartPoint = { x: 0, y: startPsi };
  let isHot = false;
  return steps.map((step) => {
    const { pipe, device } = step;
    isHot = device ? isHot || device.input.kind === 'heater' : pipe.result.isHot;
    const pipeDropPsi = pipe.result.frictionPsi + pipe.input.riseFt * PSI_PER_FOOT_OF_HEAD;
    const end = device
      ? { x: start.x, y: device.result.outletFlowingPsi ?? start.y }
      : { x: start.x + pipe.input.lengthFt, y: start.y - pipeDropPsi };
    const leg: ProfileLeg = { step, start, end, color: isHot ? 'hot' : 'cold' };
    start = end;
    return leg;
  });
}

/** The boost at an open source of the existing pump that a tank without one stands for. */
function findWellBoostPsi(steps: readonly PathStep[], { input }: SystemIndex): number {
  if (input.source.kind !== 'open') return 0;
  return sumBy(steps, ({ device }) =>
    device?.result.kind === 'tank' ? (device.result.existingBoostPsi ?? 0) : 0,
  );
}

function listSeries(legs: readonly ProfileLeg[]): ChartSeries[] {
  return (['cold', 'hot'] as const).flatMap((color) => {
    const sideLegs = legs.filter((leg) => leg.color === color);
    const [first] = sideLegs;
    if (!first) return [];
    const points = [first.start, ...sideLegs.map((leg) => leg.end)];
    return { points, color, isDashed: false, label: null };
  });
}

function listMarkers(legs: readonly ProfileLeg[]): ChartMarker[] {
  return legs.flatMap(({ step, start, end, color }, index): ChartMarker[] => {
    if (step.device) {
      const point = end.y > start.y ? end : start;
      return [{ point, shape: 'dot', color, label: step.device.name }];
    }
    const isDotted = legs.length <= MAX_DOTTED_LEG_COUNT && legs[index + 1]?.step.device === null;
    return isDotted ? [{ point: end, shape: 'dot', color, label: null }] : [];
  });
}

function describeDevices(legs: readonly ProfileLeg[]): Phrase | false {
  const items = legs
    .flatMap(({ step: { device }, start, end }) =>
      device && end.y !== start.y
        ? [phrase`${createPressure(end.y)} after ${device.reference}`]
        : [],
    )
    .slice(0, MAX_DESCRIBED_DEVICE_COUNT);
  return items.length > 0 && phrase`It is ${joinPhrases(items, ', ')}.`;
}

/** Flowing pressure against distance, to a connection. Null where that pressure is unknown. */
export function buildProfileChart({ result }: ReportSource, connectionId?: string): Chart | null {
  const connection = findConnection(result, connectionId);
  if (!connection) return null;
  const index = indexSystem(result);
  const { start, steps } = findPressurePath(index, connection.pipeId);
  const legs = start ? listLegs(steps, start.pressurePsi + findWellBoostPsi(steps, index)) : [];
  const end = legs.at(-1)?.end;
  if (!start || !end || end.x === 0) return null;

  const required = connection.requiredPsi ? createSetting(connection.requiredPsi) : null;
  const sideColor = getIndexedPipe(index, connection.pipeId).result.isHot ? 'hot' : 'cold';
  const isShort = isMarginNegative(connection.marginPsi ?? end.y);
  return {
    title: 'Pressure along the way',
    description: joinSentences([
      phrase`The pressure goes from ${createPressure(start.pressurePsi)} to ${createPressure(end.y)} over the ${createAmount('length', end.x)} to ${getConnectionReference(index, connection)}${required ? phrase`, which needs ${required}` : ''}.`,
      describeDevices(legs),
    ]),
    xKind: 'length',
    yKind: 'pressure',
    yUnitSuffix: null,
    series: listSeries(legs),
    markers: [
      ...listMarkers(legs),
      { point: end, shape: 'ring', color: isShort ? 'danger' : sideColor, label: null },
    ],
    bands: [
      {
        axis: 'y',
        from: null,
        to: required?.value ?? 0,
        tone: 'danger',
        label: required && phrase`Needs ${required}`,
      },
    ],
  };
}
