import { createFixtureStore } from '../../test/support/historyBuilders';
import { extractText } from '../../test/support/pdfText';
import { renderTab } from '../../test/support/screenSetups';
import { getButton, pressButton } from '../../test/support/userActions';

// The figures in storage-v1.json, in the SI units that its settings select.
it.each([
  [/^3\/4″ Type L copper/, '76.33'],
  [/^Top-floor bath/, '104.00'],
  [/^House main/, '47.57'],
  [/^Well,/, '413.69'],
])('exports the format 1 record %s with %s kPa, and loads it', async (title, savedKpa) => {
  const keyValueStore = createFixtureStore('storage-v1.json');
  const { exportedPdfs } = await renderTab('History', { isPro: true }, { keyValueStore });
  await pressButton(title);
  await pressButton('Export PDF');
  expect(extractText(exportedPdfs[0].html)).toContain(`${savedKpa} kPa`);

  await pressButton('Load into calculator');
  await pressButton('Calculate');
  expect(getButton('Compare method')).toBeOnTheScreen();
});
