import { formatText, SI_FORMAT } from '../../test/support/reportQueries';
import { createPipe } from '../../test/support/systemBuilders';
import { describeFixtures, describeNominalSize, describePipe } from './descriptions';

it.each([
  ['3/4″ Type L copper', {}],
  ['3/4″ PEX', { materialId: 'pex' }],
  ['0.75 in bore copper', { diameterIn: 0.75 }],
  ['Auto Type L copper', { sizeId: null }],
] as const)('describes a pipe as "%s"', (expectedText, pipe) => {
  expect(formatText(describePipe(createPipe(pipe)))).toBe(expectedText);
});

it('counts variants of one fixture together', () => {
  const counts = {
    'kitchen-sink-private': 1,
    'lavatory-private': 1,
    'lavatory-public': 1,
    'hose-bibb': 0,
  };
  expect(describeFixtures(counts)).toBe('Kitchen sink, 2 lavatories');
});

it('gives an inch size its customary metric name in SI', () => {
  expect(formatText(describeNominalSize(1.25), SI_FORMAT)).toBe('32 mm');
});
