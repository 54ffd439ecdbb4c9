import { File, Paths } from 'expo-file-system';

import { pickFile } from './pickFile';

// expo-file-system runs on the in-memory native module that jest-expo provides, whose picker
// always returns this file.
const PICKED_URI = 'file:///mock/picked/file.txt';
const pickSpy = jest.spyOn(File, 'pickFileAsync');

function setPickedContent(content: string | Uint8Array): File {
  const file = new File(PICKED_URI);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

async function readPickedText(onProgress = () => {}) {
  return (await pickFile())?.readText(onProgress);
}

it('offers files of every type', async () => {
  setPickedContent('{}');
  await pickFile();
  expect(pickSpy).toHaveBeenLastCalledWith({ mimeTypes: ['*/*'] });
});

it('resolves to null when the picker is canceled', async () => {
  // Both native pickers reject on cancel, which `pickFileAsync` converts to this result.
  pickSpy.mockResolvedValueOnce({ result: null, canceled: true } as never);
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
