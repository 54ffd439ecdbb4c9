import { Platform, Share } from 'react-native';

import type { PickedFile, PickFile, SharedFile, ShareFile } from '../lib/export/backup/files';
import { pickFile } from '../lib/export/backup/pickFile';

const URL_LIFETIME_MS = 60_000;

function downloadFile({ fileName, mimeType, text }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), URL_LIFETIME_MS);
}

function openFileChooser(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
    });
    input.click();
  });
}

/** A browser downloads the file. Expo Go has no react-native-share, so it shares the text. */
export const previewShareFile: ShareFile = async (file) => {
  if (Platform.OS === 'web') {
    downloadFile(file);
    return 'shared';
  }
  const { action } = await Share.share({ title: file.fileName, message: file.text });
  return action === Share.sharedAction ? 'shared' : 'canceled';
};

export const previewPickFile: PickFile = Platform.OS === 'web' ? openFileChooser : pickFile;
