import type { PipeNode, SolvedDevice } from '../sizing/systemTree';

interface PathSteps<State> {
  passPipe: (state: State, node: PipeNode) => State;
  passDevice: (state: State, device: SolvedDevice) => State;
}

/** Carries `sourceState` down every path. Returns the state at each pipe's end, by pipe index. */
export function walkPaths<State>(
  nodes: readonly PipeNode[],
  sourceState: State,
  { passPipe, passDevice }: PathSteps<State>,
): State[] {
  const states: State[] = [];
  for (const node of nodes) {
    const passDevices = (state: State, position: SolvedDevice['input']['position']): State =>
      node.devices.filter(({ input }) => input.position === position).reduce(passDevice, state);
    const inletState = passDevices(states[node.parent?.index ?? -1] ?? sourceState, 'inlet');
    states.push(passDevices(passPipe(inletState, node), 'end'));
  }
  return states;
}
