import { METERS } from '../../catalog/meters';
import type { Finding } from '../../hydraulics/findings';
import { MAX_STATIC_PRESSURE_PSI } from '../../hydraulics/limits';
import type { TankResult } from '../../hydraulics/result';
import { createAmount, type Amount } from '../../units/amount';
import { phrase, type Phrase } from '../../units/phrase';
import { describeNominalSize } from '../descriptions';
import type { ReportAction } from '../model';
import { findIndexedDevice, listPathSteps, type SystemIndex } from '../systemIndex';
import { capitalizeText, createComparison, createSetting, joinSentences } from '../text';
import {
  createDeviceAction,
  createPipeAction,
  getFindingReference,
  type NoticeWriters,
} from './noticeText';

function findDeviceAction({ deviceId }: Finding, index: SystemIndex): ReportAction | null {
  const device = findIndexedDevice(index, deviceId);
  return device ? createDeviceAction(device) : null;
}

function getSubject(finding: Finding, index: SystemIndex): string {
  const device = findIndexedDevice(index, finding.deviceId);
  const hasNamesake = [...index.devices.values()].some(
    (other) => other !== device && other.name === device?.name,
  );
  return capitalizeText(
    device && !hasNamesake ? device.reference : getFindingReference(finding, index),
  );
}

function findTank({ deviceId }: Finding, index: SystemIndex): TankResult | null {
  const result = findIndexedDevice(index, deviceId)?.result;
  return result?.kind === 'tank' ? result : null;
}

/** Rounded up, so that a tank of the displayed volume is large enough. */
export function createMinVolume({ minVolumeGal }: TankResult): Amount {
  return { ...createAmount('volume', minVolumeGal), rounding: 'up' };
}

function describeDuration(minutes: number): Amount {
  return minutes < 1 ? createAmount('seconds', minutes * 60) : createAmount('minutes', minutes);
}

function describeCurveEnd(finding: Finding, index: SystemIndex, relation: string): Phrase {
  const [flow, curveFlow] = createComparison(finding, 'flow');
  const wouldRun = finding.value === null ? 'would run' : phrase`would run at ${flow},`;
  return phrase`${getSubject(finding, index)} ${wouldRun} ${relation} of its curve, at ${curveFlow}.`;
}

export const EQUIPMENT_WRITERS = {
  'valve-no-setting': (finding, index) => ({
    title: 'No valve setting works',
    body: phrase`${getSubject(finding, index)} needs a setting of ${createSetting(finding.value ?? 0)} to meet the fixtures, and anything over ${createSetting(finding.limit ?? 0)} puts the lowest point above ${createSetting(MAX_STATIC_PRESSURE_PSI)}.`,
    action: { kind: 'size-system', label: 'Find what would work' },
  }),

  'valve-low-supply': (finding, index) => {
    const [required, inlet] = createComparison(finding, 'pressureSetting');
    return {
      title: 'Too little pressure reaches the valve',
      body: phrase`${getSubject(finding, index)} needs ${required} at its inlet to meet the fixtures, and gets ${inlet} at peak flow. No setting can make that up.`,
      action: { kind: 'size-system', label: 'Find what would work' },
    };
  },

  'tank-short-cycle': (finding, index) => {
    const tank = findTank(finding, index);
    const [drawdown, required] = createComparison(finding, 'volume');
    return {
      title: 'The pump will short-cycle',
      body: joinSentences([
        phrase`${getSubject(finding, index)} delivers ${drawdown} a cycle, and the pump’s run time takes ${required}.`,
        tank && phrase`It needs a tank of ${createMinVolume(tank)}.`,
      ]),
      action: findDeviceAction(finding, index),
    };
  },

  'tank-drawdown': (finding, index) => {
    const tank = findTank(finding, index);
    return {
      title: 'Peak demand draws the tank down',
      body: joinSentences([
        tank &&
          phrase`The pump gives ${createAmount('flow', tank.pumpFlowGpm)} and peak demand is ${createAmount('flow', tank.peakDemandGpm ?? 0)}.`,
        phrase`The tank’s drawdown makes up the difference for ${describeDuration(finding.value ?? 0)}, and then the pressure falls below cut-in. A larger tank lasts longer.`,
      ]),
      action: findDeviceAction(finding, index),
    };
  },

  'pump-misses-cut-out': (finding, index) => {
    const [pressure, cutOut] = createComparison(finding, 'pressure', 'pressureSetting');
    const reach =
      pressure.value > 0 ? phrase`gives at most ${pressure} at` : 'cannot lift water to';
    return {
      title: 'The pump cannot reach cut-out',
      body: phrase`${getSubject(finding, index)} ${reach} the tank, and the switch cuts out at ${cutOut}, so it would never stop.`,
      action: findDeviceAction(finding, index),
    };
  },

  'pump-cannot-reach': (finding, index) => {
    const [head, requiredHead] = createComparison(finding, 'pumpHead');
    return {
      title: 'The pump cannot reach the outlet',
      body: phrase`${getSubject(finding, index)} gives ${head} of head with no flow, and the outlet takes ${requiredHead} before any water moves. Larger pipe will not help.`,
      action: findDeviceAction(finding, index),
    };
  },

  'pump-short': (finding, index) => {
    const [head, requiredHead] = createComparison(finding, 'pumpHead');
    return {
      title: 'The circulator is too small',
      body: phrase`${getSubject(finding, index)} gives ${head} of head at the flow you need, and the loop takes ${requiredHead}. Use a stronger circulator or larger pipe.`,
      action: findDeviceAction(finding, index),
    };
  },

  'pump-above-curve': (finding, index) => ({
    title: 'The pump runs off its curve',
    body: phrase`${describeCurveEnd(finding, index, 'past the end')} Add the maker’s points for higher flows, or choose a pump made for more flow.`,
    action: findDeviceAction(finding, index),
  }),

  'pump-below-curve': (finding, index) => ({
    title: 'The pump runs off its curve',
    body: phrase`${describeCurveEnd(finding, index, 'short of the first point')} Add the maker’s points for lower flows, or choose a pump made for less flow.`,
    action: findDeviceAction(finding, index),
  }),

  'pump-past-points': (finding, index) => ({
    title: 'Past the points you entered',
    body: phrase`${describeCurveEnd(finding, index, 'past the last point')} The curve is an estimate there, so check that the maker allows this flow.`,
    action: findDeviceAction(finding, index),
  }),

  'meter-over-maximum': (finding, index) => {
    const [flow, maxFlow] = createComparison(finding, 'flow');
    const meter = METERS.find(({ maxFlowGpm }) => maxFlowGpm >= flow.value);
    return {
      title: 'The meter is over its maximum flow',
      body: joinSentences([
        phrase`${getSubject(finding, index)} carries ${flow}, and is made for ${maxFlow}.`,
        meter
          ? phrase`The smallest that carries it is ${describeNominalSize(meter.sizeIn)}.`
          : 'No listed size carries it: ask the water utility.',
      ]),
      action: findDeviceAction(finding, index),
    };
  },

  'unheated-hot-side': (finding, index) => {
    const coldPipeId = index.outlets.get(finding.outletId ?? '')?.pipeId ?? null;
    const coldPipes = new Set(listPathSteps(index, coldPipeId).map(({ pipe }) => pipe));
    const hotStep = listPathSteps(index, finding.pipeId).find(({ pipe }) => !coldPipes.has(pipe));
    return {
      title: 'The hot side has no water heater',
      body: `The pipe to ${getFindingReference(finding, index)} is checked as cold water, without the limits for hot.`,
      action: hotStep ? createPipeAction(hotStep.pipe, 'Add a water heater') : null,
    };
  },

  'valve-ratio': (finding, index) => {
    const [ratio, limit] = createComparison(finding, 'ratio');
    return {
      title: 'Use two stages',
      body: phrase`${getSubject(finding, index)} reduces the pressure ${ratio}:1. Makers’ guidance is at most ${limit}:1 across one valve. Fit two valves in series.`,
      action: null,
    };
  },
} satisfies NoticeWriters;
