import { getFirstSegment } from '../../hydraulics/supplyRun';
import type { CalculationResult } from '../../hydraulics/types';
import { isOverVelocityLimit } from '../../hydraulics/velocityLimit';
import type { Preparer } from '../../storage/storedValues';
import { formatQuantity } from '../../units/measure';
import type { UnitSystem } from '../../units/units';
import { describeRun, METHOD_NAMES } from '../descriptions';
import { buildPressureBudget } from '../pressureBudget';
import type { BoostedRun } from '../pumpBoost';
import type { ReportSubject } from '../reportSections';
import { buildLossRows, buildSegmentRows } from '../resultRows';
import type { ReportRow } from '../rows';
import { markup, type Content, type Markup } from './markup';

/** A note with more lines than this is set in columns, so that it does not fill the page. */
const MAX_FULL_WIDTH_LINE_COUNT = 6;

interface Status {
  isMet: boolean;
  text: string;
}

function renderPreparer({ name, company, licenseNumber }: Preparer): Content {
  const lines = [
    name.trim() && markup`<b><bdi>${name}</bdi></b>`,
    company.trim() && markup`<bdi>${company}</bdi>`,
    licenseNumber.trim() && markup`License <bdi>${licenseNumber}</bdi>`,
  ].filter(Boolean);
  return (
    lines.length > 0 &&
    markup`<div class="preparer"><p class="caption">Prepared by</p>${lines.map((line) => markup`<p>${line}</p>`)}</div>`
  );
}

export function renderNotes(notes: string | null): Content {
  if (!notes) return null;
  const text = notes.trim().replace(/\n\s*\n/g, '\n\n');
  const isList = text.split('\n').length > MAX_FULL_WIDTH_LINE_COUNT;
  return markup`<p class="${isList ? 'notes list' : 'notes'}">${text}</p>`;
}

export function renderTitleBlock(
  title: string,
  subject: ReportSubject,
  preparedBy: Preparer,
): Markup {
  return markup`<div class="title"><div><h1 dir="auto">${title}</h1><p class="subtitle">${describeRun(subject)} · ${METHOD_NAMES[subject.method]}</p></div>${renderPreparer(preparedBy)}</div>`;
}

function renderFigure({ label, value, unit, si }: ReportRow, status?: Status | null): Markup {
  const verdict =
    status && markup`<p class="status ${status.isMet ? 'pass' : 'fail'}">${status.text}</p>`;
  return markup`<div><p>${label}</p><p><b class="value">${value}</b> ${unit} ${si && markup`<span class="si">(${si})</span>`}</p>${verdict}</div>`;
}

/** The velocity of the pipe that is nearest to its limit, or furthest over it. */
function renderVelocityFigure(result: CalculationResult, unitSystem: UnitSystem): Markup {
  const { segments } = result;
  const governing = segments.reduce(
    (a, b) => (b.velocityFps / b.velocityLimitFps > a.velocityFps / a.velocityLimitFps ? b : a),
    getFirstSegment(result),
  );
  const { velocity } = buildSegmentRows(governing, unitSystem);
  const isMet = !isOverVelocityLimit(governing);
  const limit = formatQuantity('velocityLimit', governing.velocityLimitFps, 'us');
  const suffix = segments.length > 1 ? ` in pipe ${segments.indexOf(governing) + 1}` : '';
  return renderFigure(
    { ...velocity, label: velocity.label + suffix },
    { isMet, text: `${isMet ? 'Within' : 'Over'} the ${limit} limit` },
  );
}

/** The three figures that a reader looks for first. */
export function renderKeyFigures(result: BoostedRun, unitSystem: UnitSystem): Markup {
  const budget = buildPressureBudget(result, unitSystem);
  const { pressureLoss, headLoss } = buildLossRows(result, unitSystem);
  const figures = budget
    ? [renderFigure(budget.headline, budget.verdict), renderFigure(pressureLoss)]
    : [renderFigure(pressureLoss), renderFigure(headLoss)];
  return markup`<div class="figures">${figures}${renderVelocityFigure(result, unitSystem)}</div>`;
}
