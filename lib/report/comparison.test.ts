import {
  createRunSource,
  formatLines,
  formatText,
  SI_FORMAT,
} from '../../test/support/reportQueries';
import { createPump } from '../../test/support/systemBuilders';
import { buildMethodComparison } from './comparison';

it('notes agreement', () => {
  const conclusion = buildMethodComparison(createRunSource([{ diameterIn: 0.75 }]))?.conclusion;
  expect([conclusion?.tone, formatText(conclusion?.title)]).toEqual([
    'note',
    'Hazen-Williams is 8.3% higher',
  ]);
});

it('explains a large difference and advises the higher figure', () => {
  const conclusion = buildMethodComparison(
    createRunSource([{ materialId: 'wrought-iron' }]),
  )?.conclusion;
  expect([conclusion?.tone, formatText(conclusion?.body)]).toEqual([
    'warning',
    expect.stringMatching(/aged pipe.*higher figure is the safe one/),
  ]);
});

it('does not claim agreement when an override fixes the method', () => {
  const conclusion = buildMethodComparison(createRunSource([{ cValue: 80 }]))?.conclusion;
  expect(conclusion?.title).toBe('Both give the same figures');
});

it('includes the pump', () => {
  const source = createRunSource([{}], {
    lowestPsi: 30,
    requiredPsi: 20,
    devices: [createPump({ boostPsi: 20 })],
  });
  const column = buildMethodComparison(source)?.columns[0];
  expect(formatText(column?.primaryRow.value)).toBe('38.93 psi');
});

it('gives each method its own status', () => {
  const pipe = { materialId: 'cast-iron', sizeId: '2', flowGpm: 60, lengthFt: 500 } as const;
  const columns = buildMethodComparison(
    createRunSource([pipe], { lowestPsi: 40, requiredPsi: 20 }),
  )?.columns;
  expect(columns?.map(({ status }) => status.tone)).toEqual(['warning', 'danger']);
});

it('labels the loss rate with the length that its value is for', () => {
  const source = createRunSource([{ diameterIn: 0.75, flowGpm: 37.85 * 0.264172 }]);
  const rows = buildMethodComparison(source)?.columns[0]?.rows ?? [];
  expect(formatLines(rows, SI_FORMAT)[1]).toMatch(/^Per 100 m: 312\.58 kPa/);
});
