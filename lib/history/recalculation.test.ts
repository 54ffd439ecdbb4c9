import { ONE_PIPE } from '../../dev/samples/documents';
import { createTestRecord } from '../../test/support/historyBuilders';
import { setFieldText } from '../calculation/edits/fieldEdits';
import { createDisplayFormat } from '../units/amount';
import { US_NUMBER_LOCALE } from '../units/numberLocale';
import { formatPhrase } from '../units/phrase';
import { describeSavedStatus, recalculateRecord } from './recalculation';

const FORMAT = createDisplayFormat('us', US_NUMBER_LOCALE);

it.each([
  ['100', false, '11.07 psi loss (Within limit)'],
  ['110', true, '12.18 psi loss (Within limit)'],
  ['', true, null],
])('compares a result for 100 ft with a document of length %j', (text, isOutdated, outcomeText) => {
  const document = setFieldText(ONE_PIPE, ONE_PIPE.pipes[0].id, 'length', text);
  const recalculation = recalculateRecord(createTestRecord({ document }));
  expect([
    recalculation.isOutdated,
    recalculation.outcome && formatPhrase(recalculation.outcome, FORMAT),
  ]).toEqual([isOutdated, outcomeText]);
});

it.each([
  [undefined, 'success'],
  [true, 'warning'],
])('with isOutdated %s gives a passing record the tone %s', (isOutdated, tone) => {
  expect(describeSavedStatus({ ...createTestRecord().summary, isOutdated }).tone).toBe(tone);
});
