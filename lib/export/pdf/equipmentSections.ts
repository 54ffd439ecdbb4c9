import { buildPumpChart } from '../../report/charts/pumpChart';
import { createEquations, type EquationId } from '../../report/formulas/equations';
import type { DeviceReportKind, EquipmentReport } from '../../report/model';
import { formatPhrase } from '../../units/phrase';
import { listOwnNotices } from '../notices';
import {
  formatSentence,
  renderBadge,
  renderChart,
  renderListSection,
  renderNotices,
  renderPairs,
  renderRows,
  renderSection,
} from './blocks';
import { renderEquations } from './equationMarkup';
import { markup, type Content, type Markup } from './markup';
import type { Sheet } from './sheet';

/** The kinds that are sized, and so have a section each. The others share one list. */
const EQUATION_IDS: Partial<Record<DeviceReportKind, EquationId[]>> = {
  pump: ['pumpHead', 'brakePower'],
  valve: ['minSetting', 'maxSetting'],
  tank: ['drawdown'],
};

function renderSizedEquipment(equipment: EquipmentReport, sheet: Sheet): Markup {
  const { subject, report, format } = sheet;
  const { deviceId, kind, title, badge, summary, explanation, calculationRows } = equipment;
  const chart = kind === 'pump' && buildPumpChart(subject, deviceId);
  const equations = createEquations(format);
  const isFirstOfKind = report.equipment.find((other) => other.kind === kind) === equipment;
  return renderSection(title, [
    markup`<p class="answer"><span>${formatPhrase(summary, format)}</span> ${badge && renderBadge(badge, format)}</p><p>${formatSentence(explanation, format)}</p>`,
    renderNotices(listOwnNotices(equipment, report), format),
    renderPairs([
      renderRows(calculationRows, format),
      [
        chart && markup`<h3>${chart.title}</h3>${renderChart(chart, sheet)}`,
        isFirstOfKind && renderEquations((EQUATION_IDS[kind] ?? []).map((id) => equations[id])),
      ],
    ]),
  ]);
}

function renderOtherDevices(devices: EquipmentReport[], { report, format }: Sheet): Content {
  const rows = devices.map(
    (device) =>
      markup`<tbody><tr><td class="text">${device.title}</td><td class="text">${formatSentence(device.summary, format)} ${device.badge && renderBadge(device.badge, format)}</td><td class="text">${formatSentence(device.explanation, format)}${renderNotices(listOwnNotices(device, report), format)}</td></tr></tbody>`,
  );
  return (
    rows.length > 0 && renderListSection('Devices', rows.length, markup`<table>${rows}</table>`)
  );
}

export function renderEquipmentSections(sheet: Sheet): Content {
  const { equipment } = sheet.report;
  return [
    renderOtherDevices(
      equipment.filter(({ kind }) => !EQUATION_IDS[kind]),
      sheet,
    ),
    equipment
      .filter(({ kind }) => EQUATION_IDS[kind])
      .map((item) => renderSizedEquipment(item, sheet)),
  ];
}
