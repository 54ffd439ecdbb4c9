import {
  createHouseInput,
  createSavedCalculation,
  createSegment,
} from '../../../test/support/builders';
import { sizeBoosterPump } from '../../equipment/boosterPump';
import { sizePressureTank } from '../../equipment/pressureTank';
import { sizeReducingValve } from '../../equipment/reducingValve';
import { calculateFixtureDemand } from '../../hydraulics/demand';
import { formatMeasure } from '../../units/measure';
import { EQUATIONS } from '../formulas/equations';
import {
  buildReportSections,
  DISCLAIMER,
  listEquipmentReports,
  type ReportSubject,
} from '../reportSections';
import type { ReportRow } from '../rows';
import { buildPdfDocument, type PdfOptions } from './buildPdfDocument';

const OPTIONS: PdfOptions = {
  unitSystem: 'us',
  preparedBy: { name: '', company: '', licenseNumber: '' },
  now: new Date(2027, 2, 4, 12),
};

const FIXTURE_DEMAND = calculateFixtureDemand({
  fixtureCounts: { 'bathtub-private': 2 },
  supplyKind: 'total',
  extraFixtureUnits: 0,
  hasExtraFlushometers: false,
  continuousFlowGpm: 0,
});

function buildHtml(subject: ReportSubject, options: Partial<PdfOptions> = {}): string {
  return buildPdfDocument(subject, { ...OPTIONS, ...options }).html;
}

/** The visible text, with each run of tags and whitespace as one space. */
function buildText(subject: ReportSubject, options?: Partial<PdfOptions>): string {
  return buildHtml(subject, options)
    .replace(/^.*<body>/s, '')
    .replace(/(<[^>]*>|\s)+/g, ' ')
    .replace(/&#(\d+);/g, (_, code: string) => String.fromCharCode(Number(code)));
}

function findMissingRows(text: string, rows: ReportRow[]): ReportRow[] {
  return rows.filter((row) => !text.includes(`${row.label} ${formatMeasure(row)}`));
}

function addEquipment(subject: ReportSubject, supplyPressurePsi: number): ReportSubject {
  const requiredPressurePsi = 20;
  const equipment = {
    pump: sizeBoosterPump(subject, {
      supplyPressurePsi,
      requiredPressurePsi,
      efficiencyPercent: 60,
    }),
    valve: sizeReducingValve(subject, {
      highestSupplyPsi: 110,
      requiredPressurePsi,
      falloffPsi: 10,
    }),
    tank: sizePressureTank({
      pumpFlowGpm: 10,
      runTimeMin: 1,
      cutInPsi: 40,
      cutOutPsi: 60,
      prechargePsi: 38,
      existingVolumeGal: null,
    }),
    entries: {},
  };
  return { ...subject, equipment };
}

describe('buildPdfDocument', () => {
  it('dates a saved record by when it was saved', () => {
    const createdAt = new Date(2026, 10, 5, 12).toISOString();
    const document = buildPdfDocument(
      createSavedCalculation({ name: 'Riser A', createdAt }),
      OPTIONS,
    );
    expect(document.html).toContain('November 5, 2026');
    expect(document.fileName).toBe('Truebore Riser A 2026-11-05.pdf');
  });

  it('dates an unsaved result now', () => {
    expect(buildText({ ...createSavedCalculation(), createdAt: null })).toContain('March 4, 2027');
  });

  it.each(['us', 'si'] as const)(
    'shows every row of the screen for one pipe in %s',
    (unitSystem) => {
      const segment = createSegment({
        fixtureDemand: FIXTURE_DEMAND,
        cValue: 120,
        elevationRiseFt: 10,
        fittingCounts: { 'elbow-90': 3 },
      });
      const subject = createSavedCalculation({}, { segments: [segment], supplyPressurePsi: 50 });
      const rows = buildReportSections(subject, unitSystem).flatMap((section) => section.rows);
      expect(findMissingRows(buildText(subject, { unitSystem }), rows)).toEqual([]);
    },
  );

  it('shows the stored output instead of recomputing it', () => {
    expect(buildText(createSavedCalculation({ pressureLossPsi: 12.34 }))).toContain(
      'Pressure loss 12.34 psi',
    );
  });

  it('writes out the tone of a warning', () => {
    const subject = createSavedCalculation({}, { segments: [createSegment({ flowGpm: 14 })] });
    expect(buildText(subject)).toContain('Warning Velocity is above 8 ft/s.');
  });

  it('leads a run with the pressure at the fixture and its verdict', () => {
    expect(buildText(createSavedCalculation({}, createHouseInput()))).toContain(
      'Pressure at the fixture 20.31 psi Met, 0.31 psi to spare',
    );
  });

  it('leads with the pipe that is over its own limit, though another is faster', () => {
    const segments = [
      createSegment({ materialId: 'pex', flowGpm: 8 }),
      createSegment({ flowGpm: 9 }),
    ];
    expect(buildText(createSavedCalculation({}, { segments, tempF: 120 }))).toContain(
      'Velocity in pipe 2 5.97 ft/s (1.82 m/s) Over the 5 ft/s limit',
    );
  });

  it.each([
    ['hw', 10, ['velocity', 'hazenWilliams']],
    ['dw', 10, ['darcyWeisbach', 'reynolds', 'swameeJain']],
    ['dw', 0.1, ['darcyWeisbach', 'reynolds', 'laminar']],
  ] as const)(
    'prints only the equations applied by %s at %d gpm',
    (method, flowGpm, expectedIds) => {
      const html = buildHtml(
        createSavedCalculation({}, { method, segments: [createSegment({ flowGpm })] }),
      );
      const printed = Object.entries(EQUATIONS).filter(([, { spokenText }]) =>
        html.includes(spokenText),
      );
      expect(printed.map(([id]) => id)).toEqual(expectedIds);
    },
  );

  it('prints the disclaimer', () => {
    expect(buildText(createSavedCalculation())).toContain(DISCLAIMER);
  });

  it('omits the preparer when every field is blank', () => {
    const preparedBy = { name: ' ', company: '', licenseNumber: '' };
    expect(buildText(createSavedCalculation(), { preparedBy })).not.toContain('Prepared by');
  });

  it('prints the preparer fields that are filled in', () => {
    const preparedBy = { name: 'Test Preparer', company: '', licenseNumber: 'MP-204' };
    expect(buildText(createSavedCalculation(), { preparedBy })).toContain(
      'Prepared by Test Preparer License MP-204',
    );
  });

  it('keeps markup in every user field as text', () => {
    const text = '</title><img src="x"> 🚿 שלום';
    const deviceLosses = [{ name: text, pressureLossPsi: 1, unit: 'psi' as const }];
    const subject = addEquipment(
      createSavedCalculation({ name: text, notes: text }, { deviceLosses }),
      0,
    );
    const options = { preparedBy: { name: text, company: text, licenseNumber: text } };
    expect(buildHtml(subject, options)).not.toContain('<img');
    // Name and device on both pages, the notes, and three preparer fields.
    expect(buildText(subject, options).split(text).length - 1).toBe(8);
  });

  it('keeps the line breaks of a note', () => {
    expect(buildHtml(createSavedCalculation({ notes: 'One\nTwo' }))).toContain('One\nTwo');
  });

  it('refers to no external asset', () => {
    const html = buildHtml(addEquipment(createSavedCalculation({}, createHouseInput()), 0));
    expect(html).not.toMatch(/src=|href=|url\(|@import/);
  });

  it.each([2, 8, 20])('lists fixtures and fittings once in a run of %d pipes', (segmentCount) => {
    const segments = Array.from({ length: segmentCount - 1 }, () => createSegment());
    segments.push(createSegment({ fixtureDemand: FIXTURE_DEMAND, fittingCounts: { coupling: 3 } }));
    expect(buildText(createSavedCalculation({}, { segments })).match(/\d × \w+/g)).toEqual([
      '3 × Coupling',
      '2 × Bathtub',
    ]);
  });

  it('shows the working of all sized equipment', () => {
    const subject = addEquipment(createSavedCalculation(), 0);
    const rows = listEquipmentReports(subject, subject.equipment, 'us').flatMap(
      (report) => report.workingRows,
    );
    expect(findMissingRows(buildText(subject), rows)).toEqual([]);
  });

  it('draws the system curve only for a pump that is needed', () => {
    expect(buildText(addEquipment(createSavedCalculation(), 0))).toContain('System curve');
    expect(buildText(addEquipment(createSavedCalculation(), 70))).not.toContain('System curve');
  });
});
