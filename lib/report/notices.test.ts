import {
  createHouseInput,
  createInput,
  createResult,
  createSegment,
} from '../../test/support/builders';
import { calculateSupplyRun } from '../hydraulics/supplyRun';
import { buildComparisonReport } from './comparisonReport';
import { buildNotices } from './notices';

it.each([
  ['high-velocity', 'danger', '9.07 ft/s', { materialId: 'pex' }, {}],
  ['erosion', 'warning', 'At 130 °F, water above 5 ft/s', {}, { tempF: 130 }],
  ['erosion', 'warning', 'At 70 °C, water above 3 ft/s', {}, { tempF: 158, tempUnit: 'c' }],
  [
    'service-temperature',
    'warning',
    'PVC is usually rated to 140 °F',
    { materialId: 'pvc' },
    { tempF: 150 },
  ],
  ['negative-pressure', 'warning', 'before the end of the pipe', {}, { supplyPressurePsi: 5 }],
  ['high-static-pressure', 'warning', '90.00 psi', {}, { supplyPressurePsi: 90 }],
  ['excessive-loss', 'warning', 'Check the units', { lengthFt: 1000 }, {}],
  ['hw-high-velocity', 'note', '10 ft/s', { flowGpm: 20 }, {}],
  ['hw-low-reynolds', 'note', '4,000', { flowGpm: 0.5 }, {}],
  ['hw-temperature', 'note', '40 °F to 75 °F', {}, { tempF: 90 }],
  ['laminar', 'note', '64 / Re', { flowGpm: 0.3 }, { method: 'dw' }],
  ['transitional', 'note', '2,000 and 4,000', { flowGpm: 0.8 }, { method: 'dw' }],
  ['straight-pipe-only', 'note', 'not counted', {}, {}],
] as const)('shows %s as a %s that says "%s"', (id, tone, text, segment, input) => {
  expect(buildNotices(createResult(segment, input), 'us')).toContainEqual(
    expect.objectContaining({ id, tone, body: expect.stringContaining(text) }),
  );
});

it('has nothing to say about a sound run', () => {
  expect(buildNotices(calculateSupplyRun(createHouseInput()), 'us')).toEqual([]);
});

it('puts the most serious first', () => {
  const notices = buildNotices(createResult({ flowGpm: 40 }), 'us');
  expect(notices.map((notice) => notice.tone)).toEqual(['danger', 'warning', 'note', 'note']);
});

it('does not attribute the velocity limit to the IPC', () => {
  const [{ title, body }] = buildNotices(createResult({ materialId: 'pex' }), 'us');
  expect(title + body).not.toContain('IPC');
});

describe('with several pipes', () => {
  const segments = [13, 5, 15].map((flowGpm) => createSegment({ flowGpm }));
  const findNotice = (id: string, overrides = {}) =>
    buildNotices(calculateSupplyRun(createInput({ segments, ...overrides })), 'us').find(
      (notice) => notice.id === id,
    );

  it('names the fastest pipe first', () => {
    expect(findNotice('high-velocity')).toMatchObject({
      segmentIndex: 2,
      body: expect.stringMatching(/pipe 3 \(3\/4″ Type L copper\).*pipe 1/),
    });
  });

  it('names the pipes that share a warning', () => {
    expect(findNotice('erosion', { tempF: 120 })?.body).toMatch(/^Pipes 1 and 3\./);
  });

  it('names the pipe where the pressure runs out', () => {
    expect(findNotice('negative-pressure', { supplyPressurePsi: 20 })?.body).toContain('pipe 2');
  });
});

describe('method comparison', () => {
  it('notes agreement', () => {
    const { conclusion } = buildComparisonReport(createResult({ diameterIn: 0.75 }), 'us');
    expect(conclusion).toMatchObject({ tone: 'note', title: 'Hazen-Williams is 8.3% higher' });
  });

  it('explains a large difference and advises the higher figure', () => {
    const { conclusion } = buildComparisonReport(
      createResult({ materialId: 'wrought-iron' }),
      'us',
    );
    expect(conclusion).toMatchObject({
      tone: 'warning',
      body: expect.stringMatching(/aged pipe.*higher figure is the safe one/),
    });
  });
});
