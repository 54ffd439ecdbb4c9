import { MATERIALS } from '../../catalog/materials';
import { findPipeSize } from '../../catalog/pipeSizes';
import type { DeviceInput, PipeInput, SystemInput } from '../input';
import type { PipeFriction } from '../pipeFriction';
import type { Method } from '../pipeLoss';
import { createPumpCurve } from '../pumpCurve';
import { getVelocityLimit } from '../velocityLimit';
import { UNKNOWN_PSI, type DeviceNode, type PipeNode } from './nodes';

export interface Water {
  isHot: boolean;
  tempF: number;
}

const NO_FRICTION: PipeFriction = {
  velocityFps: 0,
  frictionPsi: 0,
  fittingLossPsi: 0,
  equivalentLengthFt: 0,
  fittingLengthsFt: {},
  reynolds: null,
  frictionFactor: null,
};

/** The method that reads a pipe's only override. Null with both overrides or neither. */
export function findOverrideMethod({ cValue, roughnessMm }: PipeInput): Method | null {
  if ((cValue === null) === (roughnessMm === null)) return null;
  return cValue === null ? 'dw' : 'hw';
}

/** The rises of a loop cancel. */
export function getRiseFt(pipe: PipeInput, system: SystemInput): number {
  return system.source.kind === 'loop' ? 0 : pipe.riseFt;
}

// The fields are listed in one literal, without a spread, which keeps creation fast.
export function createPipeNode(
  input: PipeInput,
  index: number,
  parentPipe: PipeNode | null,
  water: Water,
  system: SystemInput,
): PipeNode {
  const material = MATERIALS[input.materialId];
  return {
    kind: 'pipe',
    parent: null,
    children: [],
    connections: [],
    elevationFt: (parentPipe?.elevationFt ?? 0) + getRiseFt(input, system),
    chargedTank: null,
    flowGpm: 0,
    dropPsi: 0,
    pathDropPsi: 0,
    flowingPsi: UNKNOWN_PSI,
    staticPsi: UNKNOWN_PSI,
    maxStaticPsi: Infinity,
    hasPumpDownstream: false,
    hasRegulatorDownstream: false,
    input,
    index,
    parentPipe,
    childPipes: [],
    firstDevice: null,
    lastDevice: null,
    count: (parentPipe?.count ?? 1) * input.repeatCount,
    isHot: water.isHot,
    tempF: water.tempF,
    method: findOverrideMethod(input) ?? system.method,
    cValue: input.cValue ?? material.c,
    roughnessMm: input.roughnessMm ?? material.roughnessMm,
    velocityLimit: getVelocityLimit(input.materialId, water, system),
    fixtureMinimumSizeIn: 0,
    demand: null,
    continuousFlowGpm: 0,
    automaticFlowGpm: 0,
    designFlowGpm: null,
    sizeId: input.sizeId,
    diameterIn: input.diameterIn ?? findPipeSize(input.pipeTypeId, input.sizeId)?.diameterIn ?? 0,
    friction: NO_FRICTION,
    distanceFt: (parentPipe?.distanceFt ?? 0) + input.lengthFt,
    pathFrictionPsi: 0,
    cutOutPeakPsi: UNKNOWN_PSI,
  };
}

export function createDeviceNode(
  input: DeviceInput,
  pipe: PipeNode,
  isImplied: boolean,
): DeviceNode {
  const state = {
    parent: null,
    children: [],
    connections: [],
    elevationFt: input.position === 'end' ? pipe.elevationFt : (pipe.parentPipe?.elevationFt ?? 0),
    chargedTank: null,
    flowGpm: 0,
    dropPsi: 0,
    pathDropPsi: 0,
    flowingPsi: UNKNOWN_PSI,
    staticPsi: UNKNOWN_PSI,
    maxStaticPsi: Infinity,
    hasPumpDownstream: false,
    hasRegulatorDownstream: false,
    pipe,
  };
  switch (input.kind) {
    case 'loss':
    case 'heater':
      return { ...state, kind: 'loss', input, statedFlowGpm: null };
    case 'pump':
      return {
        ...state,
        kind: 'pump',
        input,
        isImplied,
        curve: input.curve && createPumpCurve(input.curve),
        tank: null,
        boostPsi: input.boostPsi ?? 0,
        solutions: {},
      };
    case 'valve':
      return { ...state, kind: 'valve', input, settingPsi: 0, settingLimitPsi: 0 };
    case 'tank':
      return {
        ...state,
        kind: 'tank',
        input,
        pump: null,
        chargingNodes: [],
        cutInPsi: 0,
        cutOutPsi: 0,
        curveFlowGpm: null,
      };
  }
}
