import { HOUSE, ONE_PIPE, PUMP_CURVE } from '../../dev/samples/documents';
import { createSampleDocument } from '../../dev/samples/sampleDocument';
import { createSeries, createTree } from '../../test/support/documentBuilders';
import { setFieldText } from './edits/fieldEdits';
import { selectMaterial } from './edits/pipeEdits';
import { updateDevice, updatePipe, updateSystem } from './edits/update';
import { evaluateDocument } from './evaluateDocument';

function listErrors(document) {
  return evaluateDocument(document).errors.map(
    ({ ownerId, name, message }) => `${ownerId} ${name}: ${message}`,
  );
}

function typeInPipe(name, text, document = ONE_PIPE) {
  return setFieldText(document, 'pipe-1', name, text);
}

describe('a pipe', () => {
  it('reports the three empty fields of the form in order', () => {
    const { errors } = evaluateDocument(createSampleDocument({ pipes: [{}] }));

    expect(errors.map(({ name, isMissing }) => [name, isMissing])).toEqual([
      ['flow', true],
      ['diameter', true],
      ['length', true],
    ]);
  });

  it.each([
    ['flow', '0', 'Enter more than 0, up to 10,000 GPM.'],
    ['diameter', '0', 'Enter a value from 0.25 to 48 in.'],
    ['length', '100001', 'Enter a value from 1 to 100,000 ft.'],
    ['rise', '101', 'The rise cannot be more than the pipe’s length, 100 ft.'],
    ['cValue', '39', 'Enter a value from 40 to 160.'],
    ['roughness', '10', 'Enter less than the radius of the pipe.'],
    ['fitting:elbow-90', '1.5', 'Enter a whole number from 0 to 999.'],
    ['diameter', '5/8', '5/8″ is not made in Type L copper. Pick another size.'],
  ])('gives one error for %s %s', (name, text, message) => {
    expect(listErrors(typeInPipe(name, text))).toEqual([`pipe-1 ${name}: ${message}`]);
  });

  it('has no result while a field has an error', () => {
    expect(evaluateDocument(typeInPipe('length', '12abc')).result).toBeNull();
  });

  it('reads a typed 3/4 as the trade size', () => {
    const pex = typeInPipe('diameter', '3/4', selectMaterial(ONE_PIPE, 'pipe-1', 'pex', 'us'));

    expect(evaluateDocument(pex).result?.pipes[0].frictionPsi).toBeCloseTo(20.9, 2);
  });

  it('reads a typed 0.75 as the diameter', () => {
    expect(
      evaluateDocument(typeInPipe('diameter', '0.75')).result?.pipes[0].frictionPsi,
    ).toBeCloseTo(13.82, 2);
  });

  it('reads a decimal comma', () => {
    const document = typeInPipe('flow', '1,125', { ...ONE_PIPE, decimalSeparator: ',' });

    expect(evaluateDocument(document).result?.pipes[0].flowGpm).toBe(1.125);
  });

  it('reads a drop as a negative rise', () => {
    const document = updatePipe(typeInPipe('rise', '20'), 'pipe-1', { isDrop: true });

    expect(evaluateDocument(document).result?.input.pipes[0].riseFt).toBe(-20);
  });

  it('refuses a negative drop', () => {
    expect(listErrors(updatePipe(typeInPipe('rise', '-20'), 'pipe-1', { isDrop: true }))).toEqual([
      'pipe-1 rise: Enter the drop without a minus sign.',
    ]);
  });

  it('does not read the empty rise of a riser as level', () => {
    expect(listErrors(updatePipe(ONE_PIPE, 'pipe-1', { isRiseRequired: true }))).toEqual([
      'pipe-1 rise: Enter the rise, or 0 if this pipe is level.',
    ]);
  });
});

describe('an incomplete system', () => {
  it('gives the velocity before the length is typed', () => {
    expect(evaluateDocument(typeInPipe('length', '')).pipeFlows[0].velocityFps).toBeCloseTo(
      6.63,
      2,
    );
  });

  it('gives no velocity without a size', () => {
    expect(evaluateDocument(typeInPipe('diameter', '')).pipeFlows[0].velocityFps).toBeNull();
  });

  it('gives no flows while a flow is invalid', () => {
    expect(evaluateDocument(typeInPipe('flow', 'abc')).pipeFlows).toEqual([]);
  });

  it('lists errors in outline order', () => {
    const document = setFieldText(
      setFieldText(createTree(), 'right', 'length', ''),
      'tip-outlet',
      'continuousFlow',
      'x',
    );

    expect(evaluateDocument(document).errors.map(({ pipeId }) => pipeId)).toEqual(['tip', 'right']);
  });
});

describe('the supply', () => {
  const supply = { lowestPressure: 60, highestPressure: 50 };

  it('refuses a highest pressure below the lowest', () => {
    expect(listErrors(createSeries({ system: { values: supply } }))).toEqual([
      'system highestPressure: Enter at least the lowest supply pressure, 60 psi.',
    ]);
  });

  it('ignores the pressures of a main once the source is open', () => {
    expect(listErrors(createSeries({ system: { sourceKind: 'open', values: supply } }))).toEqual(
      [],
    );
  });
});

describe('devices', () => {
  const createTank = (tank) => createSeries({ devices: [{ id: 'tank', kind: 'tank', ...tank }] });

  it('asks for the volume of an existing tank', () => {
    expect(evaluateDocument(createTank({ isExistingTank: true })).errors).toMatchObject([
      { name: 'tankVolume', isMissing: true },
    ]);
  });

  it('refuses a cut-out below the cut-in', () => {
    expect(
      listErrors(createTank({ switchSetting: 'custom', values: { cutIn: 40, cutOut: 30 } })),
    ).toEqual(['tank cutOut: Cut-out must be above cut-in, 40 psi.']);
  });

  it('refuses a precharge above the cut-in', () => {
    expect(listErrors(createTank({ switchSetting: '30/50', values: { precharge: 35 } }))).toEqual([
      'tank precharge: Precharge cannot be above cut-in, 30 psi.',
    ]);
  });

  it('marks a repeated flow on a pump curve', () => {
    expect(listErrors(setFieldText(PUMP_CURVE, 'pump', 'curveFlow:2', '10'))).toEqual([
      'pump curveFlow:2: Another point has this flow.',
    ]);
  });

  it('marks a head that rises with flow', () => {
    expect(listErrors(setFieldText(PUMP_CURVE, 'pump', 'curveHead:2', '300'))).toEqual([
      'pump curveHead:2: Head must fall as the flow rises.',
    ]);
  });

  it('reads curve points in any order', () => {
    const { fields } = PUMP_CURVE.devices[0];
    const reordered = {
      ...fields,
      'curveFlow:0': fields['curveFlow:2'],
      'curveHead:0': fields['curveHead:2'],
      'curveFlow:2': fields['curveFlow:0'],
      'curveHead:2': fields['curveHead:0'],
    };

    const { result } = evaluateDocument(updateDevice(PUMP_CURVE, 'pump', { fields: reordered }));

    expect(result?.pipes[0].flowGpm).toBeCloseTo(11.94, 2);
  });

  it('ignores an invalid curve while the pump is being sized', () => {
    const invalid = typeInPipe(
      'flow',
      '10',
      setFieldText(PUMP_CURVE, 'pump', 'curveHead:2', 'abc'),
    );

    expect(listErrors(updateDevice(invalid, 'pump', { hasCurve: false }))).toEqual([]);
  });
});

describe('demand methods', () => {
  const createLoad = (demandMethod, values, systemValues = {}) =>
    createSampleDocument({
      system: { demandMethod, values: systemValues },
      pipes: [{ sizeId: '2', values: { length: 10 } }],
      outlets: [{ id: 'load', values }],
    });
  const FLUSHOMETER = 'water-closet-flushometer-valve-public';

  it.each([
    ['ipc', 21.5],
    ['upc', 19],
    ['iapmo', 14],
  ])('gives the example house’s service demand under %s', (demandMethod, expectedGpm) => {
    const { result } = evaluateDocument(updateSystem(HOUSE, { demandMethod }));

    expect(result?.pipes[0].flowGpm).toBeCloseTo(expectedGpm, 2);
  });

  it('asks again for fixture units typed under another method', () => {
    expect(listErrors(createLoad('upc', { ipcLoad: 10 }))).toEqual([
      'load upcLoad: This load was typed under IPC. Enter its UPC fixture units.',
    ]);
  });

  it('reads UPC fixture units on the UPC curve', () => {
    const { result } = evaluateDocument(createLoad('upc', { ipcLoad: 30, upcLoad: 10 }));

    expect(result?.pipes[0].flowGpm).toBe(8);
  });

  it.each(['upc', 'iapmo'])('asks for the value of a flushometer under %s', (method) => {
    expect(
      evaluateDocument(createLoad(method, { [`fixture:${FLUSHOMETER}`]: 1 })).errors,
    ).toMatchObject([{ name: `${method}Value:${FLUSHOMETER}`, isMissing: true }]);
  });

  it('counts a flushometer at the value that the user gave', () => {
    const document = createLoad(
      'upc',
      { [`fixture:${FLUSHOMETER}`]: 2 },
      { [`upcValue:${FLUSHOMETER}`]: 20 },
    );

    expect(evaluateDocument(document).result?.pipes[0].demand?.fixtureUnits).toBe(40);
  });

  it('refuses an IAPMO flow above the method’s own', () => {
    const document = createLoad(
      'iapmo',
      { 'fixture:lavatory-private': 1 },
      { 'iapmoValue:lavatory-private': 2 },
    );

    expect(listErrors(document)).toEqual([
      'system iapmoValue:lavatory-private: Enter at most the method’s 1.5 GPM.',
    ]);
  });
});
