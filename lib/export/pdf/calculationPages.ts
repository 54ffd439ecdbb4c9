import { isSeries } from '../../hydraulics/resultQueries';
import { buildBudget, listBudgetRows } from '../../report/budget';
import { buildLossChart } from '../../report/charts/lossChart';
import { buildProfileChart } from '../../report/charts/profileChart';
import { buildSchematicSvgs } from '../../report/charts/schematicSvg';
import { buildOutletTable } from '../../report/connections';
import { buildFixtureSchedule } from '../../report/fixtureSchedule';
import { listInputSections } from '../../report/inputs';
import { buildPipeSchedule } from '../../report/pipeSchedule';
import { buildPlanCheckReport } from '../../report/planCheck';
import { buildUpcTableReport } from '../../report/upcTable';
import { formatPhrase } from '../../units/phrase';
import {
  DRAWING_STYLE,
  formatSentence,
  renderCaption,
  renderChartSection,
  renderListSection,
  renderPairs,
  renderRows,
  renderRowSection,
  renderSection,
} from './blocks';
import { renderEquipmentSections } from './equipmentSections';
import { markup, type Content, type Markup } from './markup';
import { renderExclusionSection, renderMethodSection, renderSourceSection } from './methodSections';
import { buildMaterialTable, buildPipeDetailTable } from './pipeDetails';
import type { Sheet } from './sheet';
import { renderTable } from './tables';

function renderBudget({ subject, format }: Sheet): Content {
  const budget = buildBudget(subject);
  return (
    budget &&
    renderSection(
      formatPhrase(budget.title, format),
      renderRows(listBudgetRows(budget), format, budget.totalRow),
    )
  );
}

function renderResults({ report, format }: Sheet): Markup {
  return renderRowSection({ title: 'Results', rows: report.resultRows }, format);
}

function renderInputs({ subject, format }: Sheet): Markup[] {
  return listInputSections(subject).map((section) => renderRowSection(section, format));
}

function renderChecks({ report, format }: Sheet): Markup {
  const rows = report.checks.map(
    ({ title, outcome, tone, rule }) =>
      markup`<div class="notice"><span class="tag ${tone}">${outcome}</span><p><b>${title}.</b> ${formatSentence(rule, format)}.</p></div>`,
  );
  return renderSection('Checks', rows);
}

function renderSchematic({ subject, format, contentWidth }: Sheet): Markup {
  const { legend, strips } = buildSchematicSvgs(subject, {
    ...DRAWING_STYLE,
    width: contentWidth,
    format,
  });
  return renderListSection(
    'Schematic',
    strips.length,
    markup`<div class="legend">${{ html: legend }}</div>${strips.map((html) => ({ html }))}`,
  );
}

function renderPlanCheck({ subject, format }: Sheet): Content {
  const planCheck = buildPlanCheckReport(subject);
  const upcTable = buildUpcTableReport(subject);
  return renderPairs([
    planCheck && renderRowSection(planCheck.section, format, renderCaption(planCheck.note, format)),
    upcTable &&
      renderRowSection(
        upcTable.section,
        format,
        markup`<p class="remark ${upcTable.tone}">${formatSentence(upcTable.text, format)}</p>`,
      ),
    ...(planCheck?.capacityTables ?? []).map((table) => renderTable(table, format)),
  ]);
}

/** One pipe has no tree to draw or schedule, so its sections flow in two columns. */
function renderSinglePipe(sheet: Sheet): Content {
  const sections = [
    renderInputs(sheet),
    renderResults(sheet),
    renderBudget(sheet),
    renderChecks(sheet),
    renderChartSection(buildLossChart(sheet.subject), sheet),
    renderMethodSection(sheet),
    renderSourceSection(sheet),
    renderExclusionSection(sheet),
  ];
  return [
    markup`<div class="columns">${sections}</div>`,
    renderPlanCheck(sheet),
    renderEquipmentSections(sheet),
  ];
}

function renderSystem(sheet: Sheet): Content {
  const { subject, format } = sheet;
  return [
    renderPairs([renderBudget(sheet), renderChartSection(buildProfileChart(subject), sheet)]),
    renderPairs([renderChecks(sheet), [renderInputs(sheet), renderResults(sheet)]]),
    renderPlanCheck(sheet),
    renderEquipmentSections(sheet),
    renderSchematic(sheet),
    renderTable(buildPipeSchedule(subject), format),
    renderTable(buildPipeDetailTable(subject), format),
    sheet.report.connections.length > 1 && renderTable(buildOutletTable(subject), format),
    renderTable(buildFixtureSchedule(subject), format),
    renderPairs([
      renderMethodSection(sheet),
      renderTable(buildMaterialTable(subject), format),
      renderSourceSection(sheet),
      renderExclusionSection(sheet),
      isSeries(subject.result.input) && renderChartSection(buildLossChart(subject), sheet),
    ]),
  ];
}

/** Everything below the summary. CSS decides where the pages break. */
export function renderCalculationSections(sheet: Sheet): Content {
  return sheet.subject.result.pipes.length === 1 ? renderSinglePipe(sheet) : renderSystem(sheet);
}
