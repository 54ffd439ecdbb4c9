import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';

import type { ShareFile } from './files';

/** Android copies each written string into the Java heap, which a large backup would exhaust. */
const CHUNK_LENGTH = 1_000_000;

/** Chunks end at a line break, so that no surrogate pair is split. */
function writeInChunks(file: File, text: string): void {
  file.create({ overwrite: true });
  let startIndex = 0;
  while (startIndex < text.length) {
    const endIndex = text.indexOf('\n', startIndex + CHUNK_LENGTH) + 1 || text.length;
    file.write(text.slice(startIndex, endIndex), { append: true });
    startIndex = endIndex;
  }
}

export const shareFile: ShareFile = async ({ fileName, mimeType, text }) => {
  // react-native-share's FileProvider exposes the cache directory. `fileName` is encoded here
  // because `Paths.join` leaves characters such as `[` unescaped, which java.net.URI rejects.
  const file = new File(Paths.cache.uri + encodeURIComponent(fileName));
  writeInChunks(file, text);

  // The file is not deleted afterwards: on Android, the promise resolves before the target reads it.
  const { success } = await Share.open({ url: file.uri, type: mimeType, failOnCancel: false });
  return success ? 'shared' : 'canceled';
};
