import type { EquipmentKind } from '../../equipment/equipment';
import type { UnitSystem } from '../../units/units';
import { buildSystemCurveChart } from '../charts';
import { EQUIPMENT_TITLES } from '../equipmentReport';
import { EQUATIONS, type Equation } from '../formulas/equations';
import { listEquipmentReports, type ReportSubject } from '../reportSections';
import { renderChart, renderNotices, renderRows, renderSection } from './blocks';
import { renderEquations } from './equationMarkup';
import { markup, type Content, type Markup } from './markup';
import type { Page } from './runPages';

const SYSTEM_CURVE_HEIGHT = 130;

const DENSITY_BY_SECTION_COUNT: Record<number, Page['density']> = {
  1: 'regular',
  2: 'medium',
  3: 'compact',
};

const EQUIPMENT_EQUATIONS: Record<EquipmentKind, Equation[]> = {
  pump: [EQUATIONS.pumpHead, EQUATIONS.brakePower],
  valve: [EQUATIONS.minSetting, EQUATIONS.maxSetting],
  tank: [EQUATIONS.drawdown],
};

function renderSystemCurve(subject: ReportSubject, unitSystem: UnitSystem): Content {
  const { pump } = subject.equipment;
  if (!pump?.isNeeded) return null;
  const chart = buildSystemCurveChart(subject, pump, unitSystem);
  return markup`<b>${chart.title}</b>${renderChart(chart, SYSTEM_CURVE_HEIGHT)}`;
}

/** One section for each sized item: its answer, its working and the equations behind it. */
function renderEquipmentSections(subject: ReportSubject, unitSystem: UnitSystem): Markup[] {
  return listEquipmentReports(subject, subject.equipment, unitSystem).map(
    ({ kind, summary, explanation, notices, workingRows }) =>
      renderSection(EQUIPMENT_TITLES[kind], [
        markup`<p class="answer">${summary}</p><p>${explanation}</p>`,
        renderNotices(notices),
        markup`<div class="columns working"><div>${renderRows(workingRows)}</div><div>${kind === 'pump' && renderSystemCurve(subject, unitSystem)}${renderEquations(EQUIPMENT_EQUATIONS[kind])}</div></div>`,
      ]),
  );
}

/** One page, or none if no equipment was sized. */
export function listEquipmentPages(subject: ReportSubject, unitSystem: UnitSystem): Page[] {
  const sections = renderEquipmentSections(subject, unitSystem);
  const density = DENSITY_BY_SECTION_COUNT[sections.length];
  return density ? [{ content: sections, density }] : [];
}
