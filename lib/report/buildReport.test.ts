import { readFileSync } from 'node:fs';

import * as samples from '../../dev/samples/documents';
import { calculateSample } from '../../dev/samples/sampleDocument';
import { generateSystem } from '../../test/support/arbitraries';
import { checkSystems } from '../../test/support/checkSystems';
import {
  createRunSource,
  createSource,
  formatLines,
  formatText,
  SI_FORMAT,
  US_FORMAT,
} from '../../test/support/reportQueries';
import { createExampleHouse, solveSystem } from '../../test/support/systemBuilders';
import { CALCULATION_FORMAT } from '../calculation/record';
import { decodeValue } from '../storage/format';
import type { DisplayFormat } from '../units/amount';
import type { Phrase } from '../units/phrase';
import { buildLongestPipeReport, buildMaxFlowReport } from './advice';
import { buildBudget } from './budget';
import { buildReport, DISCLAIMER } from './buildReport';
import { buildLossChart } from './charts/lossChart';
import { buildProfileChart } from './charts/profileChart';
import { buildPumpChart } from './charts/pumpChart';
import { buildMethodComparison } from './comparison';
import { buildEquipmentReport } from './equipment/equipmentReports';
import { buildPipeSection, listInputSections } from './inputs';
import type { ReportSource } from './model';
import { buildPipeSchedule } from './pipeSchedule';
import { buildPlanCheckReport } from './planCheck';
import { buildUpcTableReport } from './upcTable';

/** Every string and number in a report section, with each figure in its lead unit. */
function listTexts(value: unknown, format: DisplayFormat): string[] {
  if (typeof value !== 'object' || value === null) return [String(value)];
  const isFigure = ('kind' in value && 'value' in value && !('label' in value)) || 'si' in value;
  if (isFigure) return [formatText(value as Phrase, format)];
  return Object.values(value).flatMap((child) => listTexts(child, format));
}

function formatAllSections(source: ReportSource, format: DisplayFormat): string {
  const deviceIds = source.result.devices.map(({ id }) => id);
  const builders = [
    buildReport,
    buildBudget,
    buildPipeSchedule,
    listInputSections,
    buildPlanCheckReport,
    buildUpcTableReport,
    buildMaxFlowReport,
    buildLongestPipeReport,
    buildMethodComparison,
    buildProfileChart,
    buildLossChart,
  ];
  const sections = [
    ...builders.map((buildSection) => buildSection(source)),
    ...source.result.pipes.map(({ id }) => buildPipeSection(source, id)),
    ...deviceIds.flatMap((id) => [buildEquipmentReport(source, id), buildPumpChart(source, id)]),
  ];
  return listTexts(sections, format).join('\n');
}

describe('of one pipe', () => {
  it('has its results', () => {
    expect(formatLines(buildReport(createRunSource()).resultRows)).toEqual([
      'Pressure loss: 11.07 psi',
      'Head loss: 25.56 ft',
      'Velocity: 6.63 ft/s (2.02 m/s)',
      'Pressure loss per 100 ft: 11.07 psi',
      'Head loss per 100 ft: 25.56 ft',
      'C value: 140',
    ]);
  });

  it.each([
    ['Reynolds number: 37,300', { diameterIn: 0.75 }, { method: 'dw' }],
    ['Friction factor: 0.0225', { diameterIn: 0.75 }, { method: 'dw' }],
    ['Pressure loss: < 0.01 psi', { sizeId: '12' }, {}],
    ['Pressure loss per 100 ft: 11.07 psi', { lengthFt: 40, extraLengthFt: 30 }, {}],
  ] as const)('has "%s"', (expectedLine, pipe, options) => {
    expect(formatLines(buildReport(createRunSource([pipe], options)).resultRows)).toContain(
      expectedLine,
    );
  });

  it('leads with metric in SI', () => {
    const { primary } = buildReport(createRunSource());
    expect(formatLines([primary.row], SI_FORMAT)).toEqual(['Pressure loss: 76.33 kPa (11.07 psi)']);
  });
});

it.each([
  ['Pressure loss: 11.07 psi', '10 GPM · 100 ft of 3/4″ Type L copper', samples.ONE_PIPE],
  ['Weakest fixture: 7.78 psi', 'Master bath, cold · needs 20 psi', samples.HOUSE],
  [
    'Delivered flow: 22.67 GPM',
    'To an open outlet · 200 ft of 1″ Sch 40 PVC',
    samples.GRAVITY_LINE,
  ],
  ['Circulator head: 12.7 ft', '8 GPM · 275 ft of 1″ Type L copper', samples.LOOP],
])('leads with "%s"', (expectedLine, expectedCaption, document) => {
  const { row, caption } = buildReport(calculateSample(document)).primary;
  expect([...formatLines([row]), formatText(caption)]).toEqual([expectedLine, expectedCaption]);
});

describe('of the example house', () => {
  const report = buildReport(calculateSample(samples.HOUSE));

  it('lists the connections by margin', () => {
    const margins = report.connections.map(
      ({ flowing, required }) => (flowing?.value ?? NaN) - (required?.value ?? NaN),
    );
    expect(margins).toEqual([...margins].sort((a, b) => a - b));
  });

  it('counts the connections that are met', () => {
    // Two hose bibbs and five rooms with two sides. Both sides of both upstairs baths are short.
    expect(report.connectionSummary).toBe('8 of 12 are met');
  });

  it('gives the velocity of the fastest pipe', () => {
    expect(report.velocity).toMatchObject({ pipeName: 'Cold trunk', tone: 'danger' });
  });
});

it.each([
  ['ipc', 'IPC Table E103.3(2)', /610\.3|608\.|IAPMO/],
  ['upc', 'UPC Table 610.3', /E103|604\.[58]|603\.1|IAPMO/],
  ['iapmo', 'Peak Water Demand Study', /E103|604\.[58]|603\.1|610\.3/],
] as const)('cites only the sections of the %s', (method, expectedText, otherSections) => {
  const text = formatAllSections(createSource(solveSystem(createExampleHouse(method))), US_FORMAT);
  expect(text).toContain(expectedText);
  expect(text).not.toMatch(otherSections);
});

it('tells the reader to verify against the code in force', () => {
  expect(DISCLAIMER).toMatch(/Verify.*plumbing code in force/);
});

it('reports the figures of a result as they were saved', () => {
  const source = createRunSource();
  const pipes = source.result.pipes.map((pipe) => ({
    ...pipe,
    pathFrictionPsi: 9,
    pathDropPsi: 9,
  }));
  const { primary } = buildReport({ ...source, result: { ...source.result, pipes } });
  expect(formatText(primary.row.value)).toBe('9.00 psi');
});

it('builds every section of every format 1 record', () => {
  const stored: object = JSON.parse(readFileSync('test/fixtures/storage-v1.json', 'utf8'));
  const texts = Object.entries(stored)
    .filter(([key]) => key.includes('/calculation/'))
    .map(([, value]) => decodeValue(CALCULATION_FORMAT, JSON.stringify(value)))
    .map((read) =>
      read.status === 'read' ? formatAllSections(read.value, US_FORMAT) : 'undefined',
    );
  expect(texts.length).toBeGreaterThan(1);
  expect(texts.join().match(/.{0,60}(NaN|Infinity|undefined)/)?.[0]).toBeUndefined();
});

it('has no NaN, Infinity or undefined at the input limits', () => {
  const text = formatAllSections(calculateSample(samples.EXTREME), US_FORMAT);
  expect(text).not.toMatch(/NaN|Infinity|undefined/);
});

describe('of seeded systems with any mix of devices', () => {
  const systems = generateSystem({ maxPipeCount: 5, maxDeviceCount: 3 });

  it('has only finite, metric figures in SI', () => {
    const counts = checkSystems(
      systems,
      (result) => {
        const text = formatAllSections(createSource(result), SI_FORMAT);
        const pattern = /^.*?(NaN|Infinity|undefined|\b(psi|ft|GPM|gpm|gal|hp)\b|°F|\d in\b)/m;
        expect(text.match(pattern)?.[0]).toBeUndefined();
        return 'checked';
      },
      70,
    );
    expect(counts.checked).toBeGreaterThan(40);
  });

  it('has a notice as severe as the status, and a way to complete each check that was not made', () => {
    const counts = checkSystems(systems, (result) => {
      const { status, notices, unchecked } = buildReport(createSource(result));
      const worstTone = notices.find(({ tone }) => tone !== 'note')?.tone ?? 'success';
      expect(worstTone).toBe(status.tone);
      expect(unchecked.map(({ id }) => id)).toEqual(result.status.uncheckedIds);
      return status.tone;
    });
    expect(Math.min(counts.success ?? 0, counts.danger ?? 0)).toBeGreaterThan(10);
  });
});
