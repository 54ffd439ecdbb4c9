import { ONE_PIPE } from '../../dev/samples/documents';
import { SYSTEM_ID } from '../../lib/calculation/document';
import { selectFieldUnit, setFieldText } from '../../lib/calculation/edits/fieldEdits';
import { addOutlet } from '../../lib/calculation/edits/outletEdits';
import { createDisplayFormat } from '../../lib/units/amount';
import { US_NUMBER_LOCALE } from '../../lib/units/numberLocale';
import { formatPhrase } from '../../lib/units/phrase';
import { describeRise, describeSupply } from './summaries';

const US_FORMAT = createDisplayFormat('us', US_NUMBER_LOCALE);

it('states a rise in the unit selected for the length', () => {
  const metric = selectFieldUnit(ONE_PIPE, 'pipe-1', 'length', 'm', false);
  const document = setFieldText(metric, 'pipe-1', 'rise', '3');

  expect(formatPhrase(describeRise(document, document.pipes[0])!, US_FORMAT)).toBe('up 3 m');
});

it('states the required pressure in the unit typed for the supply', () => {
  const supplied = setFieldText(ONE_PIPE, SYSTEM_ID, 'lowestPressure', '400 kPa');
  const document = setFieldText(
    addOutlet(supplied, 'end', 'pipe-1'),
    'end',
    'requiredPressure',
    '100',
  );

  expect(formatPhrase(describeSupply(document, 'pipe-1')!, US_FORMAT)).toBe(
    '400 kPa · needs 100 kPa',
  );
});
