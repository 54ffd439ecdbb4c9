import { createSampleDocument } from '../../../dev/samples/sampleDocument';
import { selectFlowGoal } from './flowGoal';

const RUN = createSampleDocument({
  pipes: [{ values: { flow: 12 } }, { values: { flow: 8 } }, {}],
  devices: [
    { kind: 'loss', values: { loss: 6 } },
    { kind: 'loss', pipeId: 'pipe-3', values: { loss: 3 } },
    { kind: 'loss', values: { loss: 2, ratedFlow: 20 } },
  ],
});

it('clears every typed flow', () => {
  const { pipes } = selectFlowGoal(RUN, 'open-outlet');

  expect(pipes.map(({ fields }) => fields.flow)).toEqual([undefined, undefined, undefined]);
});

it('keeps each loss at the flow that it was stated at', () => {
  const { devices } = selectFlowGoal(RUN, 'open-outlet');

  expect(devices.map(({ fields }) => fields.ratedFlow?.text)).toEqual(['12', '8', '20']);
});

it('changes nothing when it stops a search that is not running', () => {
  expect(selectFlowGoal(RUN, undefined)).toBe(RUN);
});

it.each([[{}], [{ values: { flow: 12 } }]])(
  'keeps a loss on an automatic pipe at the flow that it feeds, after %j',
  (firstPipe) => {
    const run = createSampleDocument({
      pipes: [firstPipe, {}, { values: { flow: 8 } }],
      devices: [{ kind: 'loss', pipeId: 'pipe-2', values: { loss: 6 } }],
    });

    expect(selectFlowGoal(run, 'open-outlet').devices[0].fields.ratedFlow?.text).toBe('8');
  },
);
