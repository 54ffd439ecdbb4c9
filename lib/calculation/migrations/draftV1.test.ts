import STORAGE_V1 from '../../../test/fixtures/storage-v1.json';
import { evaluateDocument } from '../evaluateDocument';
import { listPipeDevices } from '../tree';
import { migrateDraftFromV1 } from './draftV1';

const DRAFT = STORAGE_V1['truebore/draft'];
const [FIXTURE_PIPE, TYPED_PIPE] = DRAFT.segments;
const psi = (text) => ({ text, unit: 'psi' });

function migrate(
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
  expect(migrate().pipes.map(({ fields }) => fields.length)).toEqual([
    { text: '30', unit: 'm' },
    { text: '45.', unit: 'ft' },
  ]);
});

it('keeps the flow of each pipe', () => {
  expect(listFlowsGpm(migrate())).toEqual([16, 8]);
});

it('gives equal documents each time', () => {
  expect(migrate()).toEqual(migrate());
});

it('keeps the equipment and its settings', () => {
  expect(listPipeDevices(migrate(), 'pipe-1')).toMatchObject([
    { lossKind: 'meter', fields: { loss: psi('6') } },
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
  expect(migrate().system.fields.highestPressure).toEqual(psi('100'));
});

it('takes a supply pressure that was typed on the pump screen', () => {
  const document = migrate({
    supply: { pressure: psi('') },
    fields: { supplyPressure: psi('30') },
  });

  expect(document.system.fields.lowestPressure).toEqual(psi('30'));
});

it('keeps the fixture that gave the required pressure', () => {
  expect(evaluateDocument(migrate()).result?.connections).toMatchObject([
    { pipeId: 'pipe-2', requiredPsi: 20 },
  ]);
});

it('reads a supply of 0 as an open source', () => {
  expect(migrate({ supply: { pressure: psi('0') } }).system.sourceKind).toBe('open');
});

it('keeps a diameter of 1.025 typed on a phone with a decimal comma', () => {
  const pipe = { ...TYPED_PIPE, nominalSizeIn: null, diameter: { text: '1.025', unit: 'in' } };

  expect(evaluateDocument(migrate({ segments: [pipe] }, ',')).result?.pipes[0].diameterIn).toBe(
    1.025,
  );
});

it('keeps invalid text', () => {
  const pipe = { ...TYPED_PIPE, length: { text: '12abc', unit: 'ft' } };

  expect(migrate({ segments: [pipe] }).pipes[0].fields.length?.text).toBe('12abc');
});

describe('a required pressure equal to the cut-out', () => {
  const document = migrate({ supply: { required: psi('50'), requiredFixtureId: null } });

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
    expect(listFlowsGpm(migrate({ segments: [FIXTURE_PIPE, FIXTURE_PIPE, FIXTURE_PIPE] }))).toEqual(
      [16, 16, 16],
    );
  });

  it('are kept on each pipe', () => {
    const { outlets } = migrate({ segments: [FIXTURE_PIPE, FIXTURE_PIPE] });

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
    expect(migrate({ segments: [FIXTURE_PIPE] }).pipes[0].fields.flow).toBeUndefined();
  });

  it('keep the flow of one lavatory at the 3 gpm that it was saved with', () => {
    const fixtureDemand = {
      ...FIXTURE_PIPE.fixtureDemand,
      fixtureCounts: { 'lavatory-private': 1 },
      fixtureUnits: 0.7,
      demandGpm: 3,
    };

    expect(listFlowsGpm(migrate({ segments: [{ ...FIXTURE_PIPE, fixtureDemand }] }))).toEqual([3]);
  });

  it('do not replace a flow that was typed over them', () => {
    const pipe = { ...FIXTURE_PIPE, fixtureDemand: null, flow: { text: '9', unit: 'gpm' } };

    expect(migrate({ segments: [pipe] }).outlets[0]).toMatchObject({ isReference: true });
  });
});
