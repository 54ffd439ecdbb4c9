import * as fc from 'fast-check';

import { extremeInput, PROPERTY_OPTIONS } from '../../test/support/arbitraries';
import {
  createHouseInput,
  createResult,
  createSavedCalculation,
} from '../../test/support/builders';
import { createEquipmentValues } from '../../test/support/formBuilders';
import { collectEquipment } from '../form/parseEquipment';
import { calculateFixtureDemand } from '../hydraulics/demand';
import { findMaxFlow } from '../hydraulics/flowRange';
import { proposeRunSizes } from '../hydraulics/runSizing';
import { calculateSupplyRun } from '../hydraulics/supplyRun';
import type { CalculationInput } from '../hydraulics/types';
import type { UnitSystem } from '../units/units';
import { buildLossChart, buildSystemCurveChart } from './charts';
import { buildChartSvg, type ChartStyle } from './chartSvg';
import { buildClipboardText } from './clipboardText';
import { buildComparisonReport } from './comparisonReport';
import { buildNotices } from './notices';
import { buildReportSections, listEquipmentReports } from './reportSections';

const CHART_STYLE: ChartStyle = {
  width: 320,
  height: 180,
  fontFamily: 'sans-serif',
  fontSize: 12,
  colors: {
    curve: 'blue',
    grid: 'gray',
    label: 'black',
    shade: 'pink',
    shadeLabel: 'red',
    background: 'white',
  },
};

function listLines(input: CalculationInput, unitSystem: UnitSystem = 'us'): string[] {
  return buildClipboardText(createSavedCalculation({}, input), unitSystem).split('\n');
}

describe('report text', () => {
  it.each([
    'Pressure loss: 11.07 psi',
    'Head loss: 25.56 ft',
    'Velocity: 6.63 ft/s (2.02 m/s)',
    'Pressure loss per 100 ft: 11.07 psi',
    'Head loss per 100 ft: 25.56 ft',
    'C value: 140',
    'Flow: 10 GPM',
    'Pipe type: Type L, ASTM B88',
    'Internal diameter: 0.785 in',
    'Length: 100 ft',
    'Method: Hazen-Williams',
    'Water temperature: 60 °F',
  ])('for one pipe has "%s"', (expectedLine) => {
    expect(listLines(createResult())).toContain(expectedLine);
  });

  it.each([
    ['Reynolds number: 37,300', { diameterIn: 0.75 }, { method: 'dw' }],
    ['Friction factor: 0.0225', { diameterIn: 0.75 }, { method: 'dw' }],
    ['Pressure loss: < 0.01 psi', { nominalSizeIn: 12 }, {}],
    ['Length: 30.48 m (100 ft)', { lengthUnit: 'm' }, {}],
    ['Hazen-Williams C: 80 (overrides 140)', { cValue: 80 }, {}],
    ['Drop of 100 ft: +43.31 psi', { elevationRiseFt: -100 }, {}],
    ['Total pressure gain: 32.24 psi', { elevationRiseFt: -100 }, {}],
    ['Supply pressure needed: 31.07 psi', {}, { requiredPressurePsi: 20 }],
  ] as const)('has "%s"', (expectedLine, segment, input) => {
    expect(listLines(createResult(segment, input))).toContain(expectedLine);
  });

  it('shows SI beside US values', () => {
    expect(listLines(createResult(), 'si')).toContain('Pressure loss: 11.07 psi (76.33 kPa)');
  });

  it('accounts for the pressure of a run', () => {
    expect(listLines(createHouseInput())).toEqual(
      expect.arrayContaining([
        'Supply: 45.00 psi',
        'Meter: −6.00 psi',
        'Rise of 22 ft: −9.53 psi',
        'Pressure at the fixture: 20.31 psi',
        'Outcome: Met, 0.31 psi to spare',
        'Pipe 2: 3/4″ PEX',
      ]),
    );
  });

  it('says how far a run is short', () => {
    const input = createHouseInput({ fittingCounts: { 'elbow-90': 2 } });
    expect(listLines(input)).toContain('Outcome: 4.92 psi short');
  });

  it('lists the fixtures behind a flow', () => {
    const fixtureDemand = calculateFixtureDemand({
      fixtureCounts: { 'bathroom-group-flush-tank-private': 2 },
      supplyKind: 'total',
      extraFixtureUnits: 0,
      hasExtraFlushometers: false,
      continuousFlowGpm: 0,
    });
    expect(listLines(createResult({ fixtureDemand }))).toEqual(
      expect.arrayContaining([
        '2 × Bathroom group, flush tank, private: 7.2 wsfu',
        'Peak demand, flush tank column: 12.8 GPM',
      ]),
    );
  });
});

describe('loss chart', () => {
  it('marks the design flow and shades the flows above the velocity limit', () => {
    expect(buildLossChart(createResult({ materialId: 'pex' }), 'us')).toMatchObject({
      marker: { x: 10, y: expect.closeTo(20.9, 2) },
      shade: { fromX: expect.closeTo(8.82, 2), label: 'Over 8 ft/s' },
      alternative: { label: '1″' },
    });
  });

  it('keeps the curve within its axes', () => {
    fc.assert(
      fc.property(extremeInput, (input) => {
        const { curve, marker, xMax, yMax } = buildLossChart(calculateSupplyRun(input), 'us');
        return [...curve, marker].every(({ x, y }) => x / xMax < 1.000001 && y / yMax < 1.000001);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

it('yields no NaN, Infinity or undefined for any input within the limits', () => {
  const values = createEquipmentValues(
    {
      supplyPressure: { text: '0', unit: 'psi' },
      requiredPressure: { text: '0', unit: 'psi' },
      highestSupply: { text: '500', unit: 'psi' },
      falloff: { text: '0', unit: 'psi' },
      efficiency: { text: '1', unit: 'percent' },
      tankVolume: { text: '100000', unit: 'gal' },
    },
    { includedKinds: ['pump', 'valve', 'tank'], isExistingTank: true },
  );

  fc.assert(
    fc.property(extremeInput, fc.constantFrom('us', 'si'), (input, unitSystem) => {
      const result = calculateSupplyRun(input);
      const equipment = collectEquipment({ values, result, decimalSeparator: '.' });
      const subject = createSavedCalculation({ equipment }, input);
      const charts = [
        buildLossChart(result, unitSystem),
        buildSystemCurveChart(result, equipment.pump!, unitSystem),
      ];
      const outputs = [
        subject,
        findMaxFlow(result),
        proposeRunSizes(result),
        buildReportSections(result, unitSystem),
        buildNotices(result, unitSystem),
        buildComparisonReport(input, unitSystem),
        listEquipmentReports(result, equipment, unitSystem),
        buildClipboardText(subject, unitSystem),
        charts,
        charts.map((chart) => buildChartSvg(chart, CHART_STYLE)),
      ];
      // JSON would write a non-finite number as null.
      const text = JSON.stringify(outputs, (_key, value) =>
        typeof value === 'number' ? String(value) : value,
      );
      expect(text.match(/.{0,60}(NaN|Infinity|undefined)/)?.[0]).toBeUndefined();
    }),
    { ...PROPERTY_OPTIONS, numRuns: 150 },
  );
});
