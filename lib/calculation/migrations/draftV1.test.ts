import STORAGE_V1 from '../../../test/fixtures/storage-v1.json';
import { evaluateDocument } from '../evaluateDocument';
import { listPipeDevices } from '../tree';
import { migrateDraftFromV1 } from './draftV1';

const DRAFT = STORAGE_V1['truebore/draft'];
const [FIXTURE_PIPE, TYPED_PIPE] = DRAFT.segments;

function createPsi(text) {
  return { text, unit: 'psi' };
}

function migrateDraft(
  { segments = DRAFT.segments, supply = {}, equipment = {}, fields = {} } = {},
  separator = '.',
) {
  return migrateDraftFromV1(
    {
      ...DRAFT,
      segments,
      supply: { ...DRAFT.supply, ...supply },
      equipment: {
        ...DRAFT.equipment,
        ...equipment,
        fields: { ...DRAFT.equipment.fields, ...fields },
      },
    },
    separator,
  );
}

function listFlowsGpm(document) {
  return evaluateDocument(document).result?.pipes.map(({ flowGpm }) => Number(flowGpm.toFixed(4)));
}

it('keeps text and units as typed', () => {
  expect(migrateDraft().pipes.map(({ fields }) => fields.length)).toEqual([
    { text: '30', unit: 'm' },
    { text: '45.', unit: 'ft' },
  ]);
});

it.each([
  ['a drop', { isDrop: true }, { riseFt: -22 }],
  ['an extra length', { extraLength: { text: '15', unit: 'ft' } }, { extraLengthFt: 15 }],
  ['a C value', { cValue: { text: '110', unit: 'none' } }, { cValue: 110 }],
])('keeps %s', (_title, changes, expectedPipe) => {
  const document = migrateDraft({ segments: [{ ...TYPED_PIPE, ...changes }] });

  expect(evaluateDocument(document).result?.input.pipes).toMatchObject([expectedPipe]);
});

it.each([
  ['pump', 'efficiency', { text: '72', unit: 'percent' }],
  ['valve', 'falloff', createPsi('4')],
  ['tank', 'precharge', createPsi('25')],
  ['tank', 'pumpFlow', { text: '12', unit: 'gpm' }],
  ['tank', 'runTime', { text: '2', unit: 'min' }],
])('keeps the %s field %s', (kind, name, quantity) => {
  const { devices } = migrateDraft({ fields: { [name]: quantity } });

  expect(devices.find((device) => device.kind === kind)?.fields[name]).toEqual(quantity);
});

it('keeps the flow of each pipe', () => {
  expect(listFlowsGpm(migrateDraft())).toEqual([16, 8]);
});

it('gives equal documents each time', () => {
  expect(migrateDraft()).toEqual(migrateDraft());
});

it('keeps the equipment and its settings', () => {
  expect(listPipeDevices(migrateDraft(), 'pipe-1')).toMatchObject([
    { lossKind: 'meter', fields: { loss: createPsi('6') } },
    { kind: 'pump' },
    {
      kind: 'tank',
      switchSetting: '30/50',
      isExistingTank: true,
      fields: { tankVolume: { text: '85' } },
    },
    { kind: 'valve' },
  ]);
});

it('takes the highest pressure from the valve screen', () => {
  expect(migrateDraft().system.fields.highestPressure).toEqual(createPsi('100'));
});

it('takes a supply pressure that was typed on the pump screen', () => {
  const document = migrateDraft({
    supply: { pressure: createPsi('') },
    fields: { supplyPressure: createPsi('30') },
  });

  expect(document.system.fields.lowestPressure).toEqual(createPsi('30'));
});

it('keeps the fixture that gave the required pressure', () => {
  expect(evaluateDocument(migrateDraft()).result?.connections).toMatchObject([
    { pipeId: 'pipe-2', requiredPsi: 20 },
  ]);
});

it('reads a supply of 0 as an open source', () => {
  expect(migrateDraft({ supply: { pressure: createPsi('0') } }).system.sourceKind).toBe('open');
});

it('keeps the flow of each pipe of a well with a tank', () => {
  expect(listFlowsGpm(migrateDraft({ supply: { pressure: createPsi('0') } }))).toEqual([16, 8]);
});

it('orders a pump screen supply that exceeds the valve screen’s highest supply', () => {
  const document = migrateDraft({
    supply: { pressure: createPsi('') },
    fields: { supplyPressure: createPsi('70'), highestSupply: createPsi('50') },
  });

  expect(evaluateDocument(document).result?.input.source).toMatchObject({
    lowestPsi: 50,
    highestPsi: 70,
  });
});

it('keeps a diameter of 1.025 typed on a phone with a decimal comma', () => {
  const pipe = { ...TYPED_PIPE, nominalSizeIn: null, diameter: { text: '1.025', unit: 'in' } };

  expect(
    evaluateDocument(migrateDraft({ segments: [pipe] }, ',')).result?.pipes[0].diameterIn,
  ).toBe(1.025);
});

it('keeps invalid text', () => {
  const pipe = { ...TYPED_PIPE, length: { text: '12abc', unit: 'ft' } };

  expect(migrateDraft({ segments: [pipe] }).pipes[0].fields.length?.text).toBe('12abc');
});

describe('a required pressure equal to the cut-out', () => {
  const document = migrateDraft({ supply: { required: createPsi('50'), requiredFixtureId: null } });

  it('is not required at cut-in', () => {
    expect(evaluateDocument(document).result?.connections[0].requiredPsi).toBeNull();
  });

  it('puts the tank at the end of the run', () => {
    expect(document.devices.find(({ kind }) => kind === 'tank')).toMatchObject({
      pipeId: 'pipe-2',
      position: 'end',
    });
  });
});

describe('fixture lists', () => {
  it('do not add up upstream', () => {
    expect(
      listFlowsGpm(migrateDraft({ segments: [FIXTURE_PIPE, FIXTURE_PIPE, FIXTURE_PIPE] })),
    ).toEqual([16, 16, 16]);
  });

  it('are kept on each pipe', () => {
    const { outlets } = migrateDraft({ segments: [FIXTURE_PIPE, FIXTURE_PIPE] });

    expect(
      outlets.map(({ pipeId, fields }) => [
        pipeId,
        fields['fixture:bathroom-group-flush-tank-private']?.text,
      ]),
    ).toEqual([
      ['pipe-1', '2'],
      ['pipe-2', '2'],
    ]);
  });

  it('still set the flow of the last pipe', () => {
    expect(migrateDraft({ segments: [FIXTURE_PIPE] }).pipes[0].fields.flow).toBeUndefined();
  });

  it('keep the flow of one lavatory at the 3 gpm that it was saved with', () => {
    const fixtureDemand = {
      ...FIXTURE_PIPE.fixtureDemand,
      fixtureCounts: { 'lavatory-private': 1 },
      fixtureUnits: 0.7,
      demandGpm: 3,
    };

    expect(listFlowsGpm(migrateDraft({ segments: [{ ...FIXTURE_PIPE, fixtureDemand }] }))).toEqual([
      3,
    ]);
  });

  it.each([
    ['continuousFlow', 'continuousFlow', { text: '5', unit: 'gpm' }],
    ['extraUnits', 'ipcLoad', { text: '8', unit: 'wsfu' }],
  ])('keep their %s', (oldName, name, quantity) => {
    const fixtures = { ...TYPED_PIPE.fixtures, [oldName]: quantity };

    expect(migrateDraft({ segments: [{ ...TYPED_PIPE, fixtures }] }).outlets[0].fields).toEqual({
      [name]: quantity,
    });
  });

  it.each([
    ['supply column', { supplyKind: 'hot' }, { supplyKind: 'hot' }],
    ['flushometer flag', { hasExtraFlushometers: true }, { hasFlushometers: true }],
  ])('keep their %s', (_title, changes, expectedOutlet) => {
    const fixtures = { ...FIXTURE_PIPE.fixtures, ...changes };

    expect(migrateDraft({ segments: [{ ...TYPED_PIPE, fixtures }] }).outlets[0]).toMatchObject(
      expectedOutlet,
    );
  });

  it('do not replace a flow that was typed over them', () => {
    const pipe = { ...FIXTURE_PIPE, fixtureDemand: null, flow: { text: '9', unit: 'gpm' } };

    expect(migrateDraft({ segments: [pipe] }).outlets[0]).toMatchObject({ isReference: true });
  });
});
