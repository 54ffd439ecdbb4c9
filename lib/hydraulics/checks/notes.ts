import { exceedsLimit } from '../../units/compare';
import { createFinding, type Finding } from '../findings';
import {
  HAZEN_WILLIAMS_RANGE,
  isOutsideHazenWilliamsTemperature,
  MAX_REDUCTION_RATIO,
} from '../limits';
import { getNodeLocation, type Network, type PipeNode } from '../network/nodes';
import type { PipeFriction } from '../pipeFriction';
import {
  calculateReynolds,
  MIN_TRANSITIONAL_REYNOLDS,
  MIN_TURBULENT_REYNOLDS,
  type Method,
} from '../pipeLoss';
import type { SolvedDevice } from './equipmentCheck';

type RangeNote = [cause: Finding['cause'], value: number, limit: number];

/** The velocity or Reynolds number of `friction` that calls for a note under `method`. */
export function findRangeNote(
  { diameterIn, tempF }: Pick<PipeNode, 'diameterIn' | 'tempF'>,
  method: Method,
  { velocityFps, reynolds }: Pick<PipeFriction, 'velocityFps' | 'reynolds'>,
): RangeNote | null {
  const { maxVelocityFps } = HAZEN_WILLIAMS_RANGE;
  if (method === 'hw' && exceedsLimit(velocityFps, maxVelocityFps)) {
    return ['hw-high-velocity', velocityFps, maxVelocityFps];
  }
  const value = reynolds ?? calculateReynolds(velocityFps, diameterIn, tempF);
  if (value >= MIN_TURBULENT_REYNOLDS || value === 0) return null;
  if (method === 'hw') return ['hw-low-reynolds', value, MIN_TURBULENT_REYNOLDS];
  return value < MIN_TRANSITIONAL_REYNOLDS
    ? ['laminar', value, MIN_TRANSITIONAL_REYNOLDS]
    : ['transitional', value, MIN_TURBULENT_REYNOLDS];
}

/** Laminar flow is within the range of Darcy-Weisbach, where 64 / Re is exact. */
export function isWithinMethodRange(
  pipe: PipeNode,
  method: Method,
  friction: Pick<PipeFriction, 'velocityFps' | 'reynolds'>,
): boolean {
  if (method === 'hw' && isOutsideHazenWilliamsTemperature(pipe.tempF)) return false;
  const note = findRangeNote(pipe, method, friction);
  return note === null || note[0] === 'laminar';
}

function listValveNotes(devices: readonly SolvedDevice[]): Finding[] {
  return devices.flatMap(({ node, result }) => {
    const ratio = result.kind === 'valve' ? (result.reductionRatios?.atSetting ?? 0) : 0;
    return exceedsLimit(ratio, MAX_REDUCTION_RATIO)
      ? createFinding('valve-ratio', getNodeLocation(node), ratio, MAX_REDUCTION_RATIO)
      : [];
  });
}

export function listNotes({ pipes, input }: Network, devices: readonly SolvedDevice[]): Finding[] {
  const notes = listValveNotes(devices);
  const outOfRange = pipes.find(
    ({ method, tempF }) => method === 'hw' && isOutsideHazenWilliamsTemperature(tempF),
  );
  if (outOfRange) {
    notes.push(createFinding('hw-temperature', getNodeLocation(outOfRange), outOfRange.tempF));
  }
  for (const pipe of pipes) {
    const note = findRangeNote(pipe, pipe.method, pipe.friction);
    if (note) notes.push(createFinding(note[0], getNodeLocation(pipe), note[1], note[2]));
    if (pipe.method !== input.method) {
      notes.push(createFinding('override-method', getNodeLocation(pipe)));
    }
  }
  if (pipes.every((pipe) => pipe.friction.equivalentLengthFt === 0 && pipe.elevationFt === 0)) {
    notes.push(createFinding('straight-pipe-only'));
  }
  return notes;
}
