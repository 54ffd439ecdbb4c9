import { createHouseInput, createInput, createSegment } from '../../../test/support/builders';
import { calculateSupplyRun } from '../../hydraulics/supplyRun';
import type { CalculationInput } from '../../hydraulics/types';
import type { UnitSystem } from '../../units/units';
import { markup, type Content } from './markup';
import { renderPipeDetails, renderWorksheetTables } from './worksheet';

/** The text of each table row, with one space between cells. */
function readRows(content: Content): string[] {
  return (markup`${content}`.html.match(/<tr.*?<\/tr>/g) ?? []).map((row) =>
    row.replace(/(<[^>]*>|&nbsp;|\s)+/g, ' ').trim(),
  );
}

function readWorksheet(input: CalculationInput, unitSystem: UnitSystem = 'us'): string[] {
  return readRows(renderWorksheetTables(calculateSupplyRun(input), unitSystem));
}

function readDetails(input: CalculationInput): string[] {
  return readRows(renderPipeDetails(calculateSupplyRun(input), 'us'));
}

describe('renderWorksheetTables', () => {
  const longInput = createInput({ segments: Array.from({ length: 50 }, () => createSegment()) });

  it('gives each pipe a row, then totals the run', () => {
    expect(readWorksheet(createHouseInput()).slice(2)).toEqual([
      '1 1″ Type K copper ASTM B88 0.995 12 60 0 0 4.95 140 4.90 2.94 36.06',
      '2 3/4″ PEX ASTM F876 0.671 8 45 0 22 7.26 150 13.83 6.22 20.31',
      'Whole run 105 0 22 9.16',
    ]);
  });

  it('puts SI units in the header and SI numbers under the US ones', () => {
    const [, unitRow, firstPipeRow] = readWorksheet(createHouseInput(), 'si');
    expect(unitRow).toContain('ft/s m/s psi kPa/100 m psi kPa');
    expect(firstPipeRow).toContain('0.995 25.273 12 45.42 60 18.29');
  });

  it('keeps the bound of a value too small to show in SI', () => {
    const input = createHouseInput({ flowGpm: 0.0001 });
    expect(readWorksheet(input, 'si')[3]).toContain('&#60; 0.01 &#60; 0.01');
  });

  it('shows Reynolds number and friction factor under Darcy-Weisbach', () => {
    expect(readWorksheet({ ...createHouseInput(), method: 'dw' })[0]).toContain(
      'Velocity Reynolds number Friction factor',
    );
  });

  it('marks only the pipe that is over its velocity limit', () => {
    const rows = readWorksheet(createHouseInput({ flowGpm: 10 }));
    expect(rows.filter((row) => row.includes('▲'))).toEqual([expect.stringMatching(/^2 .*▲ 9.07/)]);
  });

  it('repeats the header in each table of a long run', () => {
    expect(readWorksheet(longInput).filter((row) => row.startsWith('No.'))).toHaveLength(3);
  });

  it('lists every pipe of a long run once, in order', () => {
    const pipeNumbers = readWorksheet(longInput).map((row) => parseInt(row, 10));
    expect(pipeNumbers.filter(Boolean)).toEqual(longInput.segments.map((_, index) => index + 1));
  });
});

describe('renderPipeDetails', () => {
  it('is empty when the worksheet holds every input', () => {
    expect(readDetails(createHouseInput())).toEqual([]);
  });

  it.each([
    [{ fittingCounts: { 'elbow-90': 2 } }, 'Joints: Plastic insert 2 × 90° elbow: 37.8 ft'],
    [{ cValue: 100 }, 'Hazen-Williams C: 100 (overrides 150)'],
    [{ lengthUnit: 'm' as const }, 'Length: 13.716 m (45 ft)'],
  ])('lists %j under its pipe', (overrides, expectedText) => {
    expect(readDetails(createHouseInput(overrides))).toEqual([`Pipe 2 ${expectedText}`]);
  });
});
