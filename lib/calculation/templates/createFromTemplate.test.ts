import { calculateSample } from '../../../dev/samples/sampleDocument';
import { describeTree } from '../../../test/support/documentBuilders';
import { createDocument } from '../createDocument';
import { setFieldText } from '../edits/fieldEdits';
import { evaluateDocument } from '../evaluateDocument';
import { createFromTemplate } from './createFromTemplate';
import { copyColdLengths, listLengthFields, listUnmeasuredPipes } from './missingLengths';
import { readCounts, TEMPLATE_KINDS, TEMPLATES } from './templates';

function createTemplate(kind, texts = {}, demandMethod = 'ipc', unitSystem = 'us') {
  const empty = createDocument({ unitSystem, decimalSeparator: '.', demandMethod });
  const { counts } = readCounts(kind, texts, '.');
  return createFromTemplate(empty, { kind, counts, materialId: 'copper', unitSystem });
}

function measurePipes(document, pipes = document.pipes) {
  return pipes
    .flatMap(listLengthFields)
    .reduce((edited, { ownerId, name }) => setFieldText(edited, ownerId, name, '10'), document);
}

it('names the pipes of a 2.5-bath house', () => {
  expect(describeTree(createTemplate('house'))).toEqual([
    'source > Service',
    'Service > Main',
    'Main > Hose bibb 1',
    'Main > Hose bibb 2',
    'Main > Kitchen',
    'Main > Laundry',
    'Main > Half bath',
    'Main > Riser to floor 2',
    'Riser to floor 2 > Bathroom 1',
    'Riser to floor 2 > Bathroom 2',
    'Main > Water heater',
    'Water heater > Kitchen',
    'Water heater > Laundry',
    'Water heater > Half bath',
    'Water heater > Riser to floor 2',
    'Riser to floor 2 > Bathroom 1',
    'Riser to floor 2 > Bathroom 2',
  ]);
});

it('adds up the house’s fixture units', () => {
  const [service] = calculateSample(measurePipes(createTemplate('house'))).result.pipes;

  // 2 bathtubs, sink, dishwasher and washer at 1.4; 3 toilets at 2.2; 3 lavatories at 0.7; 2 bibbs at 2.5.
  expect(service.demand?.fixtureUnits).toBeCloseTo(20.7);
});

it('counts every apartment', () => {
  const [service] = calculateSample(measurePipes(createTemplate('apartments'))).result.pipes;

  // 12 apartments of 4 fixtures at 1.4, a toilet at 2.2 and a lavatory at 0.7.
  expect(service.demand?.fixtureUnits).toBeCloseTo(102);
});

it.each([
  ['house', 0.75],
  ['apartments', 1.5],
])('offers a meter that carries the %s template’s demand', (kind, expectedSizeIn) => {
  // 21.5 and 48 gpm, against maximums of 30 gpm for 3/4 in, 50 for 1 in and 100 for 1-1/2 in.
  expect(createTemplate(kind).devices[0].meterSizeIn).toBe(expectedSizeIn);
});

describe.each(TEMPLATE_KINDS)('the %s template', (kind) => {
  const createTexts = (bound) =>
    Object.fromEntries(TEMPLATES[kind].counts.map((count) => [count.name, String(count[bound])]));

  it('invents no length or rise', () => {
    expect(createTemplate(kind).pipes.filter(({ fields }) => fields.length || fields.rise)).toEqual(
      [],
    );
  });

  it.each([
    ['min', 'ipc', 'us'],
    ['initial', 'upc', 'si'],
    ['initial', 'iapmo', 'us'],
  ])('lacks only its lengths with %s counts under %s in %s units', (bound, method, unitSystem) => {
    const document = measurePipes(createTemplate(kind, createTexts(bound), method, unitSystem));

    expect(evaluateDocument(document).errors).toEqual([]);
  });

  it('stays within the pipe limit with the largest counts', () => {
    expect(createTemplate(kind, createTexts('max')).pipes.length).toBeLessThan(500);
  });
});

it('copies the cold lengths to the hot pipes of the same name', () => {
  const house = createTemplate('house');

  const copied = copyColdLengths(measurePipes(house, house.pipes.slice(0, 11)));

  expect(listUnmeasuredPipes(copied)).toEqual([]);
});

it('refuses a count beyond the template’s limit', () => {
  expect(readCounts('house', { floors: '40' }, '.').errors).toEqual({
    floors: 'Enter a whole number from 1 to 4.',
  });
});

it('asks for the rise of the service, the riser and each bathroom', () => {
  const coldPipes = createTemplate('house').pipes.slice(0, 10);

  expect(coldPipes.filter(({ isRiseRequired }) => isRiseRequired).map(({ name }) => name)).toEqual([
    'Service',
    'Riser to floor 2',
    'Bathroom 1',
    'Bathroom 2',
  ]);
});
