import { screen } from '@testing-library/react-native';

import { createFixtureStore } from '../../test/support/historyBuilders';
import { extractText } from '../../test/support/pdfText';
import { renderTab } from '../../test/support/screenSetups';
import { pressButton } from '../../test/support/userActions';

// The figures in storage-v1.json, in the SI units that its settings select.
describe.each([
  [/^3\/4″ Type L copper/, '76.33'],
  [/^Top-floor bath/, '104.00'],
  [/^House main/, '47.57'],
  [/^Well,/, '413.69'],
])('the format 1 record %s', (title, savedKpa) => {
  async function openRecord() {
    const keyValueStore = createFixtureStore('storage-v1.json');
    const app = await renderTab('History', { isPro: true }, { keyValueStore });
    await pressButton(title);
    return app;
  }

  it('is exported with its saved figure', async () => {
    const { exportedPdfs } = await openRecord();

    await pressButton('Export PDF');

    expect(extractText(exportedPdfs[0].html)).toContain(`${savedKpa} kPa`);
  });

  it('is loaded and calculated', async () => {
    await openRecord();
    await pressButton('Load into calculator');

    await pressButton('Calculate');

    expect(screen.getByRole('button', { name: 'Compare method' })).toBeOnTheScreen();
  });
});
