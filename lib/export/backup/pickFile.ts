import { File, FileMode, Paths } from 'expo-file-system';

import type { PickFile, ReportProgress } from './files';

/** `File.text()` holds the whole file in Android's Java heap, which a large backup would exhaust. */
const CHUNK_BYTES = 1_000_000;

/** Null if `bytes` is not UTF-8. */
function decodeChunk(decoder: TextDecoder, bytes: Uint8Array): string | null {
  try {
    return decoder.decode(bytes, { stream: true });
  } catch {
    return null;
  }
}

async function readInChunks(file: File, onProgress: ReportProgress): Promise<string | null> {
  const { size } = file;
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const chunks: string[] = [];
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let offset = 0; offset < size; offset += CHUNK_BYTES) {
      if (offset > 0) await new Promise((resolve) => setTimeout(resolve));
      onProgress(offset / size);
      const chunk = decodeChunk(decoder, handle.readBytes(Math.min(CHUNK_BYTES, size - offset)));
      if (chunk === null) return null;
      chunks.push(chunk);
    }
    return chunks.join('');
  } finally {
    handle.close();
  }
}

/** Reads a local copy, because an Android document provider can supply a stream with no size. */
async function readText(pickedFile: File, onProgress: ReportProgress): Promise<string | null> {
  const copy = new File(Paths.cache, 'picked-file');
  try {
    await pickedFile.copy(copy, { overwrite: true });
    return await readInChunks(copy, onProgress);
  } finally {
    if (copy.exists) copy.delete();
  }
}

export const pickFile: PickFile = async () => {
  // Mail and chat apps store a JSON file under various MIME types, so none is filtered out.
  const { result } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
  return (
    result && {
      sizeBytes: result.size ?? 0,
      readText: (onProgress) => readText(result, onProgress),
    }
  );
};
