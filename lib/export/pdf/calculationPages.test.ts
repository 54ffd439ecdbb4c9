import {
  APARTMENTS,
  createLargeSystem,
  EXTREME,
  GRAVITY_LINE,
  HOUSE,
  LOOP,
  ONE_PIPE,
  PUMP_CURVE,
  SHORT_RUN,
  WELL,
} from '../../../dev/samples/documents';
import { createSampleDocument } from '../../../dev/samples/sampleDocument';
import { readCsvFixture } from '../../../test/support/csv';
import { createSubject, SI_COMMA_FORMAT } from '../../../test/support/exportSubjects';
import {
  buildPdfHtml,
  buildPdfText,
  extractText,
  readPdfTable,
} from '../../../test/support/pdfText';
import type { SystemDocument } from '../../calculation/document';
import type { DemandMethod } from '../../demand/types';

interface HouseRow {
  demand_method: DemandMethod;
  velocity_fps: number;
  end_pressure_psi: number;
}

const SAMPLES = Object.entries({
  ONE_PIPE,
  SHORT_RUN,
  WELL,
  PUMP_CURVE,
  GRAVITY_LINE,
  LOOP,
  HOUSE,
  APARTMENTS,
  EXTREME,
});

function createHouse(demandMethod: DemandMethod): SystemDocument {
  return { ...HOUSE, system: { ...HOUSE.system, demandMethod } };
}

function listHeadings(html: string): string[] {
  return html.match(/<h2>.*?<\/h2>/g)?.map(extractText) ?? [];
}

describe('one pipe', () => {
  it.each([
    'Pressure loss 11.07 psi',
    'Head loss 25.56 ft',
    'Velocity 6.63 ft/s',
    'Flow 10 GPM',
    'Pipe type Type L, ASTM B88',
    'Internal diameter 0.785 in',
    'Length 100 ft',
    'Method: Hazen-Williams',
    'Water hammer',
  ])('shows "%s"', (expectedText) => {
    expect(buildPdfText(createSubject(ONE_PIPE))).toContain(expectedText);
  });

  it.each([
    ['hw', 10, [/^Head loss equals 10\.44/, /^Velocity/]],
    [
      'dw',
      10,
      [/^Head loss equals the friction/, /^The Reynolds/, /^The friction factor equals 0\.25/],
    ],
    [
      'dw',
      0.1,
      [/^Head loss equals the friction/, /^The Reynolds/, /^The friction factor equals 64/],
    ],
  ] as const)('prints only the equations applied by %s at %d gpm', (method, flow, patterns) => {
    const document = createSampleDocument({
      system: { method },
      pipes: [{ sizeId: '3/4', values: { flow, length: 100 } }],
    });
    const labels = buildPdfHtml(createSubject(document)).match(
      /(?<=equation" role="img" aria-label=")[^"]*/g,
    );
    expect(labels).toEqual(patterns.map((pattern) => expect.stringMatching(pattern)));
  });

  it.each([
    ['the flow of a gravity line', GRAVITY_LINE, /22\.67 GPM/],
    ['the head of a circulator', LOOP, /12\.7 ft/],
    ['the operating range of a well pump', PUMP_CURVE, /Well pump.*10\.2.*11\.9.*Pressure tank/],
  ])('gives %s', (_description, document, expectedPattern) => {
    expect(buildPdfText(createSubject(document))).toMatch(expectedPattern);
  });
});

describe('a system', () => {
  it('has every section of a permit sheet', () => {
    expect(listHeadings(buildPdfHtml(createSubject(HOUSE)))).toEqual(
      expect.arrayContaining([
        'Pressure budget to Master bath, cold',
        'Checks',
        'Schematic',
        'Pipe schedule',
        'Fixture schedule',
        'Materials',
        'Not included',
      ]),
    );
  });

  it.each(['ipc', 'upc', 'iapmo'] as const)('schedules the example house under %s', (method) => {
    const rows = readPdfTable(buildPdfHtml(createSubject(createHouse(method))), 'Pipe schedule');
    const expectedRows = readCsvFixture<HouseRow>('example_house_results.csv').filter(
      (row) => row.demand_method === method,
    );
    expect(rows.map((row) => [Number(row['Velocity ft/s']), Number(row['Flowing psi'])])).toEqual(
      expectedRows.map((row) => [row.velocity_fps, row.end_pressure_psi]),
    );
  });

  it.each([
    ['ipc', /E103\.3\(3\).*IPC 604\.8/, /UPC 6|IAPMO/],
    ['upc', /UPC Table 610\.3.*UPC 608\.2/, /E103|IPC 604\.8|IAPMO/],
    ['iapmo', /Peak Water Demand Study/, /E103|IPC 604\.8|610\.4/],
  ] as const)('cites the sources of %s only', (method, expectedPattern, otherPattern) => {
    const text = buildPdfText(createSubject(createHouse(method)));
    expect(text).toMatch(expectedPattern);
    expect(text).not.toMatch(otherPattern);
  });

  it('gives the developed length to the critical outlet', () => {
    // 60 + 12 + 20 + 16 + 24 ft to the master bath's cold side.
    expect(buildPdfText(createSubject(HOUSE))).toMatch(/Developed length\D* 132 ft/);
  });

  it('gives the meter and building supply of UPC Table 610.4', () => {
    expect(buildPdfText(createSubject(createHouse('upc')))).toMatch(
      /Table 610\.4.*30.{1,8}45 psi.*150 ft.*1″.*1-1\/4″/,
    );
  });

  it('marks only the pipes that fail or warn', () => {
    const schedule = buildPdfHtml(createSubject(HOUSE)).split('<h2>Pipe schedule')[1] ?? '';
    expect(schedule).toMatch(/<tbody class="danger"><tr><td[^>]*>Service</);
    expect(schedule).toMatch(/<tbody class=""><tr><td[^>]*>Main</);
  });

  it('says under its row why a pipe is marked', () => {
    expect(buildPdfText(createSubject(HOUSE))).toMatch(
      /Cold trunk Main 3\/4″ Type L copper [\d. ]+ Too fast/,
    );
  });

  it('tells two devices of one name apart by their pipes', () => {
    expect(listHeadings(buildPdfHtml(createSubject(APARTMENTS)))).toEqual(
      expect.arrayContaining([
        'Booster pump',
        'Pressure reducing valve: Floor 1',
        'Pressure reducing valve: Floor 2',
      ]),
    );
  });

  it('lists the counted fittings and the loss rate of each pipe in a run', () => {
    expect(
      readPdfTable(buildPdfHtml(createSubject(SHORT_RUN)), 'Friction and fittings'),
    ).toMatchObject([
      { 'Loss rate psi/100 ft': '4.90', Fittings: '' },
      {
        'Loss rate psi/100 ft': '13.83',
        Fittings: 'Joints: Plastic insert · 2 × 90° elbow: 37.8 ft',
      },
    ]);
  });

  it('lists each material once, with its standard', () => {
    expect(readPdfTable(buildPdfHtml(createSubject(HOUSE)), 'Materials')).toEqual([
      { Material: 'Copper', Bore: 'Type K, ASTM B88', C: '140' },
      { Material: 'Copper', Bore: 'Type L, ASTM B88', C: '140' },
    ]);
  });

  it('puts 500 pipes in one table, which CSS breaks', () => {
    expect(
      readPdfTable(buildPdfHtml(createSubject(createLargeSystem(500))), 'Pipe schedule'),
    ).toHaveLength(500);
  });
});

it.each(SAMPLES)('prints %s in SI without an unformatted or US-only figure', (_name, document) => {
  const html = buildPdfHtml(createSubject(document), { format: SI_COMMA_FORMAT });
  expect(html).not.toMatch(/NaN|Infinity|undefined|\[object/);
  // An input is shown as entered, with its metric value in parentheses.
  const unpairedText = extractText(html).replace(/\S+ \([^)]*\)/g, '');
  expect(unpairedText.match(/.{0,40}\d (psi|GPM|ft|°F|gal)\b/g)).toBeNull();
});
