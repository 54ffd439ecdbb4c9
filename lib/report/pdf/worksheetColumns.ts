import type { SegmentResult } from '../../hydraulics/types';
import { isOverVelocityLimit } from '../../hydraulics/velocityLimit';
import { formatTrimmed } from '../../units/formatNumber';
import { createMeasure, type Measure, type QuantityKind } from '../../units/measure';
import { sumBy } from '../../units/sumBy';
import type { UnitSystem } from '../../units/units';
import type { BoostedRun } from '../pumpBoost';
import { buildSegmentRows, listSegmentPressureRows } from '../resultRows';
import { createRow, type ReportRow } from '../rows';
import { markup, type Content } from './markup';

export const OVER_LIMIT_MARK = '▲';

export interface WorksheetColumn {
  label: string;
  units: Content;
  renderCell: (segment: SegmentResult) => Content;
  total?: Content;
}

const FIXTURE_UNITS_COLUMN: WorksheetColumn = {
  label: 'Fixture units',
  units: markup`<small>wsfu</small>`,
  renderCell: ({ fixtureDemand }) => fixtureDemand && formatTrimmed(fixtureDemand.fixtureUnits),
};

/** Splits "76.33 kPa" or "< 0.01 kPa/100 m" into its number and its unit. */
function splitSiText(si: string | null): { number?: string; unit?: string } {
  const [, number, unit] = si?.match(/^((?:[<>] )?\S+) (.*)$/) ?? [];
  return { number, unit };
}

/** A cell holds only numbers. The column's header holds their units. */
function renderNumbers({ value, si }: Measure): Content {
  return markup`${value}${si && markup`<small>${splitSiText(si).number}</small>`}`;
}

function createHeader({ label, unit, si }: ReportRow): Pick<WorksheetColumn, 'label' | 'units'> {
  return { label, units: markup`<small>${unit}</small><small>${splitSiText(si).unit}</small>` };
}

/** The numeric columns of the worksheet, from left to right. */
export function listWorksheetColumns(
  result: BoostedRun,
  unitSystem: UnitSystem,
): WorksheetColumn[] {
  const { segments } = result;

  /** One column for each of the rows that `listRows` gives a pipe. */
  const createColumns = (listRows: (segment: SegmentResult) => ReportRow[]): WorksheetColumn[] =>
    segments
      .slice(0, 1)
      .flatMap(listRows)
      .map((headerRow, index) => ({
        ...createHeader(headerRow),
        renderCell: (segment) =>
          listRows(segment)
            .slice(index, index + 1)
            .map(renderNumbers),
      }));
  const createColumn = (
    label: string,
    kind: QuantityKind,
    getValue: (segment: SegmentResult) => number,
    total?: number,
  ): WorksheetColumn => ({
    ...createHeader(createRow(label, kind, 0, unitSystem)),
    renderCell: (segment) => renderNumbers(createMeasure(kind, getValue(segment), unitSystem)),
    total: total !== undefined && renderNumbers(createMeasure(kind, total, unitSystem)),
  });

  const velocityColumn = createColumn('Velocity', 'velocity', (segment) => segment.velocityFps);
  const totalLoss = renderNumbers(createMeasure('pressure', result.pressureLossPsi, unitSystem));

  return [
    createColumn('Bore', 'diameter', (segment) => segment.diameterIn),
    ...(segments.some((segment) => segment.fixtureDemand) ? [FIXTURE_UNITS_COLUMN] : []),
    createColumn('Flow', 'flow', (segment) => segment.flowGpm),
    createColumn(
      'Length',
      'length',
      (segment) => segment.lengthFt,
      sumBy(segments, (segment) => segment.lengthFt),
    ),
    createColumn(
      'Fittings',
      'equivalentLength',
      (segment) => segment.equivalentLengthFt,
      sumBy(segments, (segment) => segment.equivalentLengthFt),
    ),
    createColumn('Rise', 'length', (segment) => segment.elevationRiseFt, result.elevationRiseFt),
    {
      ...velocityColumn,
      renderCell: (segment) =>
        isOverVelocityLimit(segment)
          ? markup`<span class="status fail">${OVER_LIMIT_MARK}&nbsp;${velocityColumn.renderCell(segment)}</span>`
          : velocityColumn.renderCell(segment),
    },
    ...createColumns((segment) => {
      const { coefficients, pressurePer100Ft } = buildSegmentRows(segment, unitSystem);
      return [...coefficients, pressurePer100Ft];
    }),
    ...createColumns((segment) => listSegmentPressureRows(segment, result, unitSystem)).map(
      (column, index) => ({ ...column, total: index === 0 && totalLoss }),
    ),
  ];
}
