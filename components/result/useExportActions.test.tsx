import { screen } from '@testing-library/react-native';

import { SCENARIOS } from '../../dev/scenarios';
import { renderResult } from '../../test/support/screenSetups';
import {
  doublePressButton,
  getButton,
  pressButton,
  saveResult,
} from '../../test/support/userActions';

const mockPasteboard = { plainText: null as string | null, isAvailable: true };

// The library's JavaScript runs here. The mock replaces only its native module, and follows
// ClipboardModule.swift and ClipboardModule.kt: the format defaults to plain text, a write resolves
// to true, and an exception from the system service rejects.
jest.mock('expo-clipboard', () => jest.requireActual('expo-clipboard'));
jest.mock('../../node_modules/expo-clipboard/build/ExpoClipboard', () => ({
  __esModule: true,
  default: {
    async setStringAsync(content: unknown, options: { inputFormat?: string }) {
      if (!mockPasteboard.isAvailable) throw new Error("'CLIPBOARD_SERVICE' is unavailable");
      if (typeof content !== 'string') throw new TypeError('content is not a string');
      if ((options.inputFormat ?? 'plainText') === 'plainText') mockPasteboard.plainText = content;
      return true;
    },
  },
}));

describe('Copy', () => {
  beforeEach(() => Object.assign(mockPasteboard, { plainText: null, isAvailable: true }));

  it('writes the result to the native clipboard as plain text', async () => {
    await renderResult();
    await pressButton('Copy');

    expect(mockPasteboard.plainText).toContain('11.07 psi');
    expect(screen.getByText('Copied')).toBeOnTheScreen();
  });

  it('reports a rejection by the native module', async () => {
    mockPasteboard.isAvailable = false;
    await renderResult();
    await pressButton('Copy');

    expect(screen.getByText('Could not copy')).toBeOnTheScreen();
  });
});

describe('Export PDF', () => {
  it('includes the saved name, escaped', async () => {
    const { exportedPdfs } = await renderResult({ isPro: true });
    await saveResult({ Name: 'Riser <b>A</b>' });
    await pressButton('Export PDF');

    expect(exportedPdfs[0].html).toMatch(/Riser &(lt|#60);b&(gt|#62);A/);
  });

  it('reports a failure and can be tried again', async () => {
    await renderResult(SCENARIOS['failing-pdf']);
    await pressButton('Export PDF');

    expect(screen.getByText(/Could not export the PDF/)).toBeOnTheScreen();
    expect(getButton('Export PDF')).toBeEnabled();
  });

  it('exports once on a double tap', async () => {
    const { exportedPdfs } = await renderResult({ isPro: true });
    await doublePressButton('Export PDF');

    expect(exportedPdfs).toHaveLength(1);
  });
});

it('shares one CSV file on a double tap, without Pro', async () => {
  const { files } = await renderResult();
  await doublePressButton('Export CSV');

  expect(files.sharedFiles).toEqual([
    expect.objectContaining({ mimeType: 'text/csv', text: expect.stringContaining('11.07') }),
  ]);
});
