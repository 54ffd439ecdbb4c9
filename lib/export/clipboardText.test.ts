import {
  GRAVITY_LINE,
  HOUSE,
  LOOP,
  ONE_PIPE,
  PUMP_CURVE,
  SHORT_RUN,
} from '../../dev/samples/documents';
import { createSampleDocument } from '../../dev/samples/sampleDocument';
import { createSubject, SI_FORMAT, US_FORMAT } from '../../test/support/exportSubjects';
import { buildClipboardText } from './clipboardText';

function listLines(document = ONE_PIPE, format = US_FORMAT): string[] {
  return buildClipboardText(createSubject(document), format).split('\n');
}

it.each([
  'Status: Within limit (Pressure not checked)',
  'Pressure loss: 11.07 psi',
  'Head loss: 25.56 ft',
  'Velocity: 6.63 ft/s (2.02 m/s)',
  'Pressure loss per 100 ft: 11.07 psi',
  'Head loss per 100 ft: 25.56 ft',
  'C value: 140',
  'Flow: 10 GPM',
  'Pipe type: Type L, ASTM B88',
  'Internal diameter: 0.785 in',
  'Length: 100 ft',
  'Method: Hazen-Williams',
  'Water temperature: 60 °F',
])('has "%s" for one pipe', (expectedLine) => {
  expect(listLines()).toContain(expectedLine);
});

it('leads with the name and notes, and ends with the disclaimer', () => {
  const text = buildClipboardText(
    createSubject(ONE_PIPE, { name: 'Riser A', notes: 'East' }),
    US_FORMAT,
  );
  expect(text).toMatch(/^Truebore: Riser A\nEast\n\n.*\n\nVerify [^\n]*code in force[^\n]*$/s);
});

it('leads with metric values in SI', () => {
  expect(listLines(ONE_PIPE, SI_FORMAT)).toContain('Pressure loss: 76.33 kPa (11.07 psi)');
});

it('accounts for the pressure of a run that is short', () => {
  expect(listLines(SHORT_RUN)).toEqual(
    expect.arrayContaining([
      'Supply: 45.00 psi',
      'Meter: −6.00 psi',
      'Rise of 22 ft: −9.53 psi',
      expect.stringMatching(/^Status: 4\.92 psi short/),
    ]),
  );
});

it('lists the fixtures behind a flow', () => {
  const document = createSampleDocument({
    pipes: [{ sizeId: '1', values: { length: 100 } }],
    outlets: [{ values: { 'fixture:bathroom-group-flush-tank-private': 2 } }],
  });
  expect(listLines(document)).toEqual(
    expect.arrayContaining(['2 × Bathroom group, flush tank: 7.2 wsfu', 'Flow: 12.8 GPM']),
  );
});

it('gives each pipe of a system a line with its units', () => {
  expect(listLines(HOUSE)).toContainEqual(
    expect.stringMatching(/^Service · .*Load: 21\.4 wsfu.*Flow: 21\.5 GPM.*Flowing: 33\.62 psi/),
  );
});

it.each([
  ['the flow of a gravity line', GRAVITY_LINE, /22\.67 GPM/],
  ['the head of a circulator', LOOP, /12\.7 ft/],
  ['the operating range of a pump', PUMP_CURVE, /10\.2.*11\.9/s],
])('gives %s', (_description, document, expectedPattern) => {
  expect(listLines(document).join('\n')).toMatch(expectedPattern);
});

it('warns that an outdated record must be recalculated', () => {
  const text = buildClipboardText(createSubject(ONE_PIPE, { isOutdated: true }), US_FORMAT);
  expect(text).toContain('Status: Needs recalculating\n\nWarning: These are the figures as saved.');
});
