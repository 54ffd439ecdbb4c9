import * as v from 'valibot';

import { PSI_PER_FOOT_OF_HEAD } from '../catalog/water';
import { exceedsLimit } from '../units/compare';
import type { Finding } from './findings';
import {
  finiteSchema,
  type DeviceInput,
  type DevicePosition,
  type PipeInput,
  type SystemInput,
} from './input';
import type { ConnectionResult, DeviceResult, PipeResult, SystemResult } from './result';

export interface PathPipe {
  input: PipeInput;
  result: PipeResult;
}

export interface PathDevice {
  input: DeviceInput;
  result: DeviceResult;
}

export const PRIMARY_FIGURE_KINDS = [
  'friction-loss',
  'total-drop',
  'outlet-pressure',
  'delivered-flow',
  'circulator-head',
] as const;

export const primaryFigureSchema = v.object({
  kind: v.picklist(PRIMARY_FIGURE_KINDS),
  /** In gpm for `delivered-flow`, in ft for `circulator-head`, otherwise in psi. */
  value: finiteSchema,
});

export type PrimaryFigure = v.InferOutput<typeof primaryFigureSchema>;

/** One path without repeats, with outlets only at its end. */
export function isSeries({ pipes, outlets, source }: SystemInput): boolean {
  const lastId = pipes.at(-1)?.id;
  return (
    pipes.every(
      (pipe, index) => pipe.repeatCount === 1 && pipe.parentId === (pipes[index - 1]?.id ?? null),
    ) &&
    (source.kind === 'loop' ||
      outlets.every(
        ({ isReference, pipeId, hotPipeId }) =>
          isReference || (pipeId === lastId && (hotPipeId ?? lastId) === lastId),
      ))
  );
}

function findLowest<Item>(items: readonly Item[], getValue: (item: Item) => number): Item | null {
  return items.reduce<Item | null>(
    (lowest, item) => (lowest === null || getValue(item) < getValue(lowest) ? item : lowest),
    null,
  );
}

/**
 * The connection with the lowest margin. Where no margin is known: the one with the lowest flowing
 * pressure, else the one that requires the most supply. Null in a loop.
 */
export function findCriticalConnection(result: SystemResult): ConnectionResult | null {
  const { connections, pipes } = result;
  if (connections.some(({ marginPsi }) => marginPsi !== null)) {
    return findLowest(connections, ({ marginPsi }) => marginPsi ?? Infinity);
  }
  if (connections.every(({ flowingPsi }) => flowingPsi !== null)) {
    return findLowest(connections, ({ flowingPsi }) => flowingPsi ?? Infinity);
  }
  const dropsPsi = new Map(pipes.map(({ id, pathDropPsi }) => [id, pathDropPsi]));
  return findLowest(
    connections,
    ({ pipeId, requiredPsi }) => -(dropsPsi.get(pipeId) ?? 0) - (requiredPsi ?? 0),
  );
}

/** The pipe of the critical connection, or the last pipe of a loop. */
export function findCriticalPipe(result: SystemResult): PipeResult {
  const pipeId = findCriticalConnection(result)?.pipeId;
  const pipe = result.pipes.find(({ id }) => id === pipeId) ?? result.pipes.at(-1);
  if (!pipe) throw new RangeError('result.pipes is empty');
  return pipe;
}

/** The pipes from the source to `pipeId`, inclusive. Empty for an unknown id. */
export function listPath({ input, pipes }: SystemResult, pipeId: string): PathPipe[] {
  const path: PathPipe[] = [];
  let nextId: string | null = pipeId;
  for (let index = pipes.length - 1; index >= 0 && nextId !== null; index -= 1) {
    const pipeInput: PipeInput | undefined = input.pipes[index];
    const result = pipes[index];
    if (pipeInput?.id !== nextId || !result) continue;
    path.push({ input: pipeInput, result });
    nextId = pipeInput.parentId;
  }
  return path.reverse();
}

/** The devices at one position of a pipe, in flow order. */
export function listPipeDevices(
  { input, devices }: SystemResult,
  pipeId: string,
  position: DevicePosition,
): PathDevice[] {
  return input.devices.flatMap((deviceInput, index) => {
    const result = devices[index];
    const isMatch = deviceInput.pipeId === pipeId && deviceInput.position === position;
    return isMatch && result ? { input: deviceInput, result } : [];
  });
}

export function listFindings({ checks, notes }: SystemResult): Finding[] {
  return checks.flatMap(({ findings }) => findings).concat(notes);
}

/** The flow that was solved for or, where a pump's curve is the only source of one, its flow. */
function findDeliveredFlowGpm(result: SystemResult, pipe: PipeResult): number | null {
  if (pipe.flowSource === 'solved') return pipe.flowGpm;
  const hasCurve = result.input.devices.some((device) => device.kind === 'pump' && device.curve);
  const hasDemand = result.devices.some(
    (device) => device.kind === 'tank' && device.peakDemandGpm !== null,
  );
  return pipe.flowSource === 'pump' && hasCurve && !hasDemand ? pipe.flowGpm : null;
}

/** The figure that answers the user's question, which Result and a History row lead with. */
export function getPrimaryFigure(result: SystemResult): PrimaryFigure {
  const pipe = findCriticalPipe(result);
  const deliveredFlowGpm = findDeliveredFlowGpm(result, pipe);
  if (deliveredFlowGpm !== null) return { kind: 'delivered-flow', value: deliveredFlowGpm };
  if (result.input.source.kind === 'loop') {
    const headFt = result.circulatorHeadFt ?? pipe.pathDropPsi / PSI_PER_FOOT_OF_HEAD;
    return { kind: 'circulator-head', value: headFt };
  }
  if (pipe.flowingPsi !== null) return { kind: 'outlet-pressure', value: pipe.flowingPsi };
  return exceedsLimit(Math.abs(pipe.pathDropPsi - pipe.pathFrictionPsi), 0)
    ? { kind: 'total-drop', value: pipe.pathDropPsi }
    : { kind: 'friction-loss', value: pipe.pathFrictionPsi };
}
