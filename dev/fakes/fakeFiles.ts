import type { PickedFile, PickFile, SharedFile, ShareFile } from '../../lib/export/backup/files';

export interface FakeFiles {
  shareFile: ShareFile;
  pickFile: PickFile;
  /** Every file passed to `shareFile`, in order. */
  sharedFiles: SharedFile[];
  /** Sets the content of the file that `pickFile` returns. Null cancels the picker. */
  setPickedText: (text: string | null) => void;
}

export function createPickedFile(text: string): PickedFile {
  return { sizeBytes: text.length, readText: async () => text };
}

export function createFakeFiles(): FakeFiles {
  const sharedFiles: SharedFile[] = [];
  let pickedText: string | null = null;
  return {
    sharedFiles,
    setPickedText: (text) => void (pickedText = text),
    pickFile: async () => (pickedText === null ? null : createPickedFile(pickedText)),
    async shareFile(file) {
      sharedFiles.push(file);
      return 'shared';
    },
  };
}
