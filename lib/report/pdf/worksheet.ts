import { MATERIALS } from '../../catalog/materials';
import { findPipeType } from '../../catalog/pipeSizes';
import type { CalculationResult, SegmentResult } from '../../hydraulics/types';
import { isOverVelocityLimit } from '../../hydraulics/velocityLimit';
import { formatInUnit } from '../../units/formatNumber';
import type { UnitSystem } from '../../units/units';
import { describePipe } from '../descriptions';
import { listSegmentInputRows } from '../inputRows';
import type { BoostedRun } from '../pumpBoost';
import type { ReportRow } from '../rows';
import { renderMeasure, renderTableSection } from './blocks';
import { markup, type Content, type Markup } from './markup';
import { listWorksheetColumns, OVER_LIMIT_MARK } from './worksheetColumns';

/** Leaves room on a page for some rows to wrap onto a third line. */
const MAX_ROWS_PER_TABLE = 20;

function describeBoreSource({ nominalSizeIn, pipeTypeId }: SegmentResult): string {
  if (nominalSizeIn === null) return 'Bore as typed';
  return findPipeType(pipeTypeId)?.standard ?? 'Trade size taken as the bore';
}

function renderPipeCell(segment: SegmentResult, { method }: CalculationResult): Markup {
  const roughness = method === 'dw' && ` · ε ${formatInUnit(segment.roughnessMm, 'roughnessMm')}`;
  return markup`<td class="text">${describePipe(segment)}<small>${describeBoreSource(segment)}${roughness}</small></td>`;
}

/**
 * The worksheet, as one table per page. WebKit does not repeat a `thead` after a page break, so
 * each table has its own.
 */
export function renderWorksheetTables(result: BoostedRun, unitSystem: UnitSystem): Markup[] {
  const { segments } = result;
  const columns = listWorksheetColumns(result, unitSystem);
  const header = markup`<tr><th class="text number">No.</th><th class="text pipe">Pipe</th>${columns.map((column) => markup`<th>${column.label}</th>`)}</tr>
<tr><td colspan="2"></td>${columns.map((column) => markup`<td>${column.units}</td>`)}</tr>`;
  const rows = segments.map(
    (segment, index) =>
      markup`<tr><td class="text"><b>${index + 1}</b></td>${renderPipeCell(segment, result)}${columns.map((column) => markup`<td>${column.renderCell(segment)}</td>`)}</tr>`,
  );
  const totalRow = markup`<tr class="total"><td class="text" colspan="2">Whole run</td>${columns.map((column) => markup`<td>${column.total}</td>`)}</tr>`;
  const caption = [
    'Pipes are in order from the source. Fittings are given as equivalent length, and a negative rise is a drop.',
    result.supplyPressurePsi !== null &&
      result.deviceLosses.length > 0 &&
      ' Device losses are taken before pipe 1.',
    segments.some(isOverVelocityLimit) && ` ${OVER_LIMIT_MARK} Over the pipe’s velocity limit.`,
  ];

  const tableCount = Math.ceil(rows.length / MAX_ROWS_PER_TABLE);
  const rowsPerTable = Math.ceil(rows.length / tableCount);
  return Array.from({ length: tableCount }, (_, index) =>
    renderTableSection(
      index === 0 ? 'Pipes' : 'Pipes, continued',
      markup`<table><thead>${header}</thead><tbody>${rows.slice(index * rowsPerTable, (index + 1) * rowsPerTable)}${index === tableCount - 1 && totalRow}</tbody></table><p class="caption">${caption}</p>`,
    ),
  );
}

/** The inputs that the worksheet has no column for: fittings, overrides and non-US entries. */
function listDetailRows(segment: SegmentResult, unitSystem: UnitSystem): ReportRow[] {
  const { c, roughnessMm } = MATERIALS[segment.materialId];
  const worksheetRows = listSegmentInputRows(
    {
      ...segment,
      cValue: c,
      roughnessMm,
      fittingCounts: {},
      extraLengthFt: 0,
      flowUnit: 'gpm',
      diameterUnit: 'in',
      lengthUnit: 'ft',
      elevationUnit: 'ft',
    },
    unitSystem,
  );
  return listSegmentInputRows(segment, unitSystem).filter(
    (row) => !worksheetRows.some(({ label, value }) => label === row.label && value === row.value),
  );
}

export function renderPipeDetails(
  { segments }: CalculationResult,
  unitSystem: UnitSystem,
): Content {
  const rows = segments.flatMap((segment, index) => {
    const details = listDetailRows(segment, unitSystem).map(
      (row) => markup`<span class="detail">${row.label}: ${renderMeasure(row)}</span> `,
    );
    return details.length > 0
      ? markup`<tr><td class="text" width="52"><b>Pipe ${index + 1}</b></td><td class="text">${details}</td></tr>`
      : [];
  });
  return (
    rows.length > 0 &&
    renderTableSection('Fittings and other inputs', markup`<table>${rows}</table>`)
  );
}
