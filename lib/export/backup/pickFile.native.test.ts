import { requireNativeModule } from 'expo';
import { File, Paths } from 'expo-file-system';

import { pickFile } from './pickFile';

// expo-file-system runs on the in-memory native module that jest-expo provides. The picker follows
// FilePickingHandler.swift and FileSystemModule.kt: it resolves to a file, and rejects on cancel.
const pickMock = jest.spyOn(requireNativeModule('FileSystem'), 'pickFileAsync');

function setPickedContent(content: string | Uint8Array): File {
  const file = new File(Paths.document, 'picked.json');
  file.create({ overwrite: true });
  file.write(content);
  pickMock.mockResolvedValue({ uri: file.uri });
  return file;
}

async function readPickedText(onProgress = () => {}) {
  return (await pickFile())?.readText(onProgress);
}

it('offers files of every type', async () => {
  setPickedContent('{}');
  await pickFile();
  expect(pickMock).toHaveBeenLastCalledWith({ mimeTypes: ['*/*'] });
});

it('resolves to null when the picker is canceled', async () => {
  pickMock.mockRejectedValue(new Error('File picking was cancelled by the user'));
  expect(await pickFile()).toBeNull();
});

it('gives the size in bytes', async () => {
  setPickedContent('ñ');
  expect((await pickFile())?.sizeBytes).toBe(2);
});

it('decodes a character that spans two chunks, and reports progress', async () => {
  const text = `x${'ñ'.repeat(999_999)}x`;
  const onProgress = jest.fn();
  setPickedContent(text);
  expect((await readPickedText(onProgress)) === text).toBe(true);
  expect(onProgress.mock.calls).toEqual([[0], [0.5]]);
});

it('resolves to null for a file that is not UTF-8', async () => {
  setPickedContent(new Uint8Array([0xff, 0xd8, 0xff, 0xe0]));
  expect(await readPickedText()).toBeNull();
});

it('deletes its copy and keeps the picked file', async () => {
  const file = setPickedContent('{}');
  await readPickedText();
  expect([file.exists, new File(Paths.cache, 'picked-file').exists]).toEqual([true, false]);
});

it('rejects when the picked file no longer exists', async () => {
  const file = setPickedContent('{}');
  const picked = await pickFile();
  file.delete();
  await expect(picked?.readText(() => {})).rejects.toThrow();
});
