import { File, Paths } from 'expo-file-system';
import { TurboModuleRegistry } from 'react-native';

import { shareFile } from './shareFile';

// expo-file-system runs on the in-memory native module that jest-expo provides. react-native-share
// runs its own JavaScript, on a native module that resolves as RNShare.mm and RNShareImpl.java do.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const nativeShare = { open: jest.fn(), getConstants: () => ({}) };
  return {
    ...registry,
    getEnforcing: (name: string) =>
      name === 'RNShare' ? nativeShare : registry.getEnforcing(name),
  };
});

const { open: openMock } = TurboModuleRegistry.getEnforcing<any>('RNShare');
const FILE = { fileName: 'Truebore backup.json', mimeType: 'application/json', text: '{"a":"ñ"}' };

/** On iOS, react-native-share moves `url` into `urls`. */
const getSharedUrl = (): string => openMock.mock.lastCall[0].urls[0];

beforeEach(() => openMock.mockReset().mockResolvedValue({ success: true, message: 'OK' }));

it('shares the text with its MIME type', async () => {
  expect(await shareFile(FILE)).toBe('shared');
  expect(openMock.mock.lastCall[0].type).toBe('application/json');
  expect(await new File(getSharedUrl()).text()).toBe('{"a":"ñ"}');
});

it('percent-encodes the file name once', async () => {
  await shareFile({ ...FILE, fileName: 'Baño [2].json' });
  expect(getSharedUrl()).toBe(`${Paths.cache.uri}Ba%C3%B1o%20%5B2%5D.json`);
});

it('replaces an older file of the same name', async () => {
  await shareFile(FILE);
  await shareFile({ ...FILE, text: '{}' });
  expect(await new File(getSharedUrl()).text()).toBe('{}');
});

it('splits no surrogate pair in a text of several chunks', async () => {
  const text = `x${`${'🚿'.repeat(300_000)}\n`.repeat(4)}end`;
  await shareFile({ ...FILE, text });
  expect((await new File(getSharedUrl()).text()) === text).toBe(true);
});

it('reports a dismissed share sheet as canceled', async () => {
  openMock.mockResolvedValue({ success: false, message: 'CANCELED' });
  expect(await shareFile(FILE)).toBe('canceled');
});

it('rejects when sharing fails', async () => {
  openMock.mockRejectedValue(new Error('not_available'));
  await expect(shareFile(FILE)).rejects.toThrow('not_available');
});
