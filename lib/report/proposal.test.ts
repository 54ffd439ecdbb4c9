import { createRunSource, createSource, formatText } from '../../test/support/reportQueries';
import {
  createExampleHouse,
  createPump,
  createTank,
  solveSystem,
} from '../../test/support/systemBuilders';
import { proposeSizes } from '../hydraulics/sizing/proposeSizes';
import type { ReportSource } from './model';
import { describeProposal, type ProposalReport } from './proposal';

function describeSizing(source: ReportSource): ProposalReport {
  return describeProposal(source, proposeSizes(source.result));
}

it('names the size and its velocity on the button of one pipe', () => {
  expect(formatText(describeSizing(createRunSource([{ flowGpm: 14 }])).buttonLabel)).toBe(
    'Use 1″ pipe · 5.44 ft/s',
  );
});

it('gives the button and the change the same size', () => {
  const source = createRunSource([{ materialId: 'pex', lengthFt: 300 }], {
    lowestPsi: 40,
    requiredPsi: 30,
  });
  const { buttonLabel, changes } = describeSizing(source);
  expect([formatText(buttonLabel), changes[0]?.to]).toEqual([
    expect.stringMatching(/^Use 1-1\/4″/),
    '1-1/4″',
  ]);
});

it('describes the change of the pipe that is too fast, and keeps a typed diameter', () => {
  const source = createRunSource([
    { name: 'Main', diameterIn: 2, flowGpm: 14 },
    { name: 'Riser', flowGpm: 14 },
  ]);
  const { changes, unchangedText } = describeSizing(source);
  const texts = changes.flatMap(({ name, reason, from, to }) => [name, reason, from, to]);
  expect([...texts, unchangedText].map((text) => formatText(text))).toEqual([
    'Riser',
    'For velocity: 9.28 ft/s is over 8',
    '3/4″',
    '1″',
    'Main keeps its size.',
  ]);
});

it('gives the figure and the status before and after', () => {
  const { before, after } = describeSizing(createSource(solveSystem(createExampleHouse())));
  expect([formatText(before.row.value), before.status.tone, after?.status.tone]).toEqual([
    '7.78 psi',
    'danger',
    'success',
  ]);
});

it('lists a proposed valve as a change', () => {
  const source = createRunSource([{}], { lowestPsi: 130, highestPsi: 130, requiredPsi: 20 });
  const valve = describeSizing(source).changes.at(-1);
  expect([valve?.name, formatText(valve?.to)]).toEqual([
    'Pressure reducing valve',
    'Add, at 80 psi',
  ]);
});

it('asks only for the pressure that is missing', () => {
  expect(formatText(describeSizing(createRunSource([{}], { lowestPsi: 60 })).text)).toBe(
    'Nothing to change for velocity. Add the pressure needed to size for pressure too.',
  );
});

it('offers a pump and nothing to apply when no size can help', () => {
  const report = describeSizing(
    createRunSource([{ riseFt: 60 }], { lowestPsi: 40, requiredPsi: 20 }),
  );
  expect(report.buttonLabel).toBeNull();
  expect(report.actions.map(({ label }) => formatText(label))).toContain('Add a booster pump');
});

it('does not credit a pump with the loss after its tank', () => {
  const devices = [createPump(), createTank({ cutInPsi: 40, cutOutPsi: 60 })];
  const source = createRunSource([{}], { lowestPsi: 20, requiredPsi: 20, devices });
  expect(formatText(describeSizing(source).text)).toContain('as far as the tank');
});
