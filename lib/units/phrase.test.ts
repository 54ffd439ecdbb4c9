import { createAmount, createDisplayFormat } from './amount';
import { createNumberLocale } from './numberLocale';
import { createPhraseMeasure, formatPhrase, joinPhrases, PER_100_LENGTH, phrase } from './phrase';

const FORMAT = createDisplayFormat('si', createNumberLocale(','));
const LENGTH = createAmount('length', 100);

it('formats the figures of nested phrases in their lead unit', () => {
  expect(formatPhrase(phrase`At ${phrase`${LENGTH} out`}.`, FORMAT)).toBe('At 30,48 m out.');
});

it('labels a gradient with the length of its unit system', () => {
  expect(formatPhrase(phrase`Per ${PER_100_LENGTH}`, FORMAT)).toBe('Per 100 m');
});

it('selects the wording of the unit system', () => {
  expect(formatPhrase(phrase`A ${{ us: '3/4″', si: '20 mm' }} meter`, FORMAT)).toBe(
    'A 20 mm meter',
  );
});

it('puts the separator only between joined phrases', () => {
  expect(formatPhrase(joinPhrases(['Copper', LENGTH], ' · '), FORMAT)).toBe('Copper · 30,48 m');
});

it.each([
  [LENGTH, { value: '30,48', unit: 'm', secondary: '100 ft' }],
  [phrase`over ${LENGTH}`, { value: 'over 30,48 m', unit: '', secondary: null }],
])('creates a measure from %j', (part, expectedMeasure) => {
  expect(createPhraseMeasure(part, FORMAT)).toEqual(expectedMeasure);
});
