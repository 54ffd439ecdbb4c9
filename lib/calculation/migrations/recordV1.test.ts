import STORAGE_V1 from '../../../test/fixtures/storage-v1.json';
import { decodeJson } from '../../storage/format';
import { evaluateDocument } from '../evaluateDocument';
import { CALCULATION_FORMAT, findRecordProblem } from '../record';

const OLD_RECORDS = Object.entries(STORAGE_V1).flatMap(([key, value]) =>
  key.startsWith('truebore/calculation/') ? [value] : [],
);
const [ONE_PIPE, SHORT_RUN, , WELL] = OLD_RECORDS;

function migrateRecord(oldRecord) {
  const outcome = decodeJson(CALCULATION_FORMAT, oldRecord);
  if (outcome.status !== 'read')
    throw new Error(`Expected status read, received ${outcome.status}`);
  return outcome.value;
}

function editPipe(changes) {
  return { ...ONE_PIPE, segments: [{ ...ONE_PIPE.segments[0], ...changes }] };
}

describe.each(OLD_RECORDS.map((record) => [record.name ?? 'unnamed', record]))(
  'the record %s',
  (_name, oldRecord) => {
    const record = migrateRecord(oldRecord);

    it('keeps its id, name, notes and dates', () => {
      const { id, name, notes, createdAt, updatedAt } = oldRecord;

      expect(record).toMatchObject({ id, name, notes, createdAt, updatedAt });
    });

    it('keeps the saved figures of each pipe', () => {
      expect(record.result.pipes).toMatchObject(
        oldRecord.segments.map(({ flowGpm, diameterIn, velocityFps, pressureLossPsi }) => ({
          flowGpm,
          diameterIn,
          velocityFps,
          frictionPsi: pressureLossPsi,
        })),
      );
    });

    it('gives the same friction when it is calculated again', () => {
      expect(
        evaluateDocument(record.document).result?.pipes.map(({ frictionPsi }) => frictionPsi),
      ).toEqual(
        oldRecord.segments.map(({ pressureLossPsi }) => expect.closeTo(pressureLossPsi, 6)),
      );
    });

    it('keeps its units', () => {
      expect(record.document.pipes.map(({ fields }) => fields.length?.unit)).toEqual(
        oldRecord.segments.map(({ lengthUnit }) => lengthUnit),
      );
    });

    it('can be restored from a backup', () => {
      expect(findRecordProblem(record)).toBeNull();
    });
  },
);

it.each([
  ['a drop', { elevationRiseFt: -12 }, { riseFt: -12 }],
  ['a C value', { cValue: 110 }, { cValue: 110 }],
  ['an extra length', { extraLengthFt: 15 }, { extraLengthFt: 15 }],
])('keeps %s in the document', (_title, changes, expectedPipe) => {
  const { document } = migrateRecord(editPipe(changes));

  expect(evaluateDocument(document).result?.input.pipes).toMatchObject([expectedPipe]);
});

it('marks a shortfall in the summary', () => {
  expect(migrateRecord(SHORT_RUN).summary).toMatchObject({
    status: { level: 'fail', causes: ['outlet-short'] },
    figure: { kind: 'outlet-pressure', value: expect.closeTo(15.08, 2) },
  });
});

// 45 psi less the saved drop of 29.92, against 20 required.
it('gives the margin of the saved pressure', () => {
  expect(migrateRecord(SHORT_RUN).result.connections[0].marginPsi).toBeCloseTo(-4.92, 2);
});

// 0 psi plus the saved boost of 270.16, less the saved drop of 210.16.
it('adds the saved boost to the pressure', () => {
  expect(migrateRecord(WELL).result.connections[0].flowingPsi).toBeCloseTo(60, 6);
});

it.each([
  ['erosion', 'warn', editPipe({ velocityLimitFps: 5, notesFlags: ['erosion'] })],
  ['high-velocity', 'fail', editPipe({ velocityFps: 9, highVelocity: true })],
  ['negative-pressure', 'fail', { ...ONE_PIPE, supplyPressurePsi: 5 }],
  [
    'high-static-pressure',
    'fail',
    {
      ...ONE_PIPE,
      supplyPressurePsi: 90,
      maxStaticPressurePsi: 90,
      notesFlags: ['high-static-pressure'],
    },
  ],
  ['valve-no-setting', 'fail', WELL],
  [
    'tank-short-cycle',
    'fail',
    {
      ...WELL,
      equipment: {
        ...WELL.equipment,
        valve: undefined,
        tank: { ...WELL.equipment.tank, neededDrawdownGal: 30 },
      },
    },
  ],
])('keeps the saved finding %s as a %s', (cause, level, oldRecord) => {
  expect(migrateRecord(oldRecord).summary.status).toMatchObject({ level, causes: [cause] });
});

it('keeps the saved pump, tank and valve figures', () => {
  expect(migrateRecord(WELL).result.devices).toMatchObject([
    { kind: 'pump', headFt: expect.closeTo(623.8, 1), motorHp: 3 },
    { kind: 'tank', existingDrawdownGal: expect.closeTo(25.1, 1) },
    { kind: 'valve', minSettingPsi: 280.2, maxSettingPsi: 80 },
  ]);
});

describe('a record whose valve was left out of the budget', () => {
  const record = migrateRecord({
    ...ONE_PIPE,
    supplyPressurePsi: 130,
    requiredPressurePsi: 20,
    maxStaticPressurePsi: 130,
    notesFlags: ['high-static-pressure'],
    equipment: {
      entries: {},
      valve: {
        status: 'required',
        maxStaticPressurePsi: 130,
        minSettingPsi: 41.1,
        maxSettingPsi: 80,
        reductionRatios: { atMaxSetting: 1.625, atMinSetting: 3.163 },
      },
    },
  });

  it('keeps the saved pressure', () => {
    expect(record.summary.figure.value).toBeCloseTo(118.93, 2);
  });

  it('is marked as outdated', () => {
    expect(record.summary.isOutdated).toBe(true);
  });

  it('gives the right pressure when it is calculated again', () => {
    expect(evaluateDocument(record.document).result?.connections[0].flowingPsi).toBeCloseTo(
      58.93,
      2,
    );
  });
});

it.each([ONE_PIPE, SHORT_RUN])(
  'does not mark a record as outdated when today’s outcome is the same',
  (oldRecord) => {
    expect(migrateRecord(oldRecord).summary.isOutdated).toBeUndefined();
  },
);

it('reports a record without pipes as unreadable', () => {
  expect(decodeJson(CALCULATION_FORMAT, { ...ONE_PIPE, segments: [] }).status).toBe('unreadable');
});
