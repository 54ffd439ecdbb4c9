import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import Share from 'react-native-share';

import { sharePdf } from './sharePdf';

// expo-file-system runs on the in-memory native module that jest-expo provides.
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const printMock = jest.mocked(printToFileAsync);
const shareMock = jest.mocked(Share.open);

const DOCUMENT = {
  html: '<h1>Riser A</h1>',
  fileName: 'Riser A.pdf',
  paperSize: 'letter',
} as const;
const PRINTED_URI = `${Paths.cache.uri}Print/0b5fc7.pdf`;

function getSharedUrl() {
  return shareMock.mock.lastCall?.[0].url ?? '';
}

beforeEach(() => {
  printMock.mockReset().mockImplementation(async (options) => {
    const printedFile = new File(PRINTED_URI);
    printedFile.create({ intermediates: true, overwrite: true });
    printedFile.write(`PDF of ${options?.html}`);
    return { uri: printedFile.uri, numberOfPages: 1 };
  });
  shareMock.mockReset().mockResolvedValue({ success: true, message: 'OK' });
});

describe('page setup', () => {
  it.each([
    ['on US Letter', { width: 612, height: 792 }],
    ['with 0.5 in margins', { margins: { top: 36, right: 36, bottom: 36, left: 36 } }],
    ['independently of the system font scale', { textZoom: 100 }],
  ])('prints %s', async (_description, expectedOptions) => {
    await sharePdf(DOCUMENT);

    expect(printMock).toHaveBeenCalledWith(expect.objectContaining(expectedOptions));
  });

  it('prints on A4', async () => {
    await sharePdf({ ...DOCUMENT, paperSize: 'a4' });

    expect(printMock).toHaveBeenCalledWith(expect.objectContaining({ width: 595, height: 842 }));
  });
});

describe('shared file', () => {
  it('contains the printed document', async () => {
    await sharePdf(DOCUMENT);

    expect(await new File(getSharedUrl()).text()).toBe('PDF of <h1>Riser A</h1>');
  });

  it('has the PDF MIME type', async () => {
    await sharePdf(DOCUMENT);

    expect(shareMock).toHaveBeenCalledWith(expect.objectContaining({ type: 'application/pdf' }));
  });

  it.each([
    ['Riser A.pdf', 'Riser%20A.pdf'],
    ['Baño.pdf', 'Ba%C3%B1o.pdf'],
    ['Unit #2 [50%].pdf', 'Unit%20%232%20%5B50%25%5D.pdf'],
  ])('is in the cache directory with %s percent-encoded once', async (fileName, expectedName) => {
    await sharePdf({ ...DOCUMENT, fileName });

    expect(getSharedUrl()).toBe(Paths.cache.uri + expectedName);
  });

  it('replaces an older export of the same name', async () => {
    await sharePdf(DOCUMENT);
    await sharePdf({ ...DOCUMENT, html: '<h1>Revised</h1>' });

    expect(await new File(getSharedUrl()).text()).toBe('PDF of <h1>Revised</h1>');
  });

  it('leaves no temporary copy', async () => {
    await sharePdf(DOCUMENT);

    expect(new File(PRINTED_URI).exists).toBe(false);
  });
});

describe('outcome', () => {
  it('resolves when the user cancels the share sheet', async () => {
    shareMock.mockImplementation(async ({ failOnCancel = true }) => {
      if (failOnCancel) throw new Error('User did not share');
      return { success: false, dismissedAction: true, message: 'CANCELED' };
    });

    await expect(sharePdf(DOCUMENT)).resolves.toBeUndefined();
  });

  it('rejects when printing fails', async () => {
    printMock.mockRejectedValue(new Error('Print failed'));

    await expect(sharePdf(DOCUMENT)).rejects.toThrow('Print failed');
  });

  it('rejects when the printed file cannot be moved', async () => {
    printMock.mockResolvedValue({ uri: `${Paths.cache.uri}missing.pdf`, numberOfPages: 1 });

    await expect(sharePdf(DOCUMENT)).rejects.toThrow('does not exist');
  });

  it('rejects when sharing fails', async () => {
    shareMock.mockRejectedValue(new Error('Share failed'));

    await expect(sharePdf(DOCUMENT)).rejects.toThrow('Share failed');
  });
});
