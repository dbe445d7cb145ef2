import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Files } from './fileServices';

const SHARE_DIRECTORY_NAME = 'shared-files';
// On Android `shareAsync` can resolve before the receiving app has read the file.
const ANDROID_DELETION_DELAY_MS = 60_000;
// In points. iOS takes the margins from this option, and Android from the document's `@page` rule.
const PDF_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

export const deleteSharedFiles = () => deleteDirectory(new Directory(Paths.cache, SHARE_DIRECTORY_NAME));

/** Shares a file that `writeFile` creates, and deletes it afterwards, because it is not encrypted. */
async function shareTemporaryFile(
  fileName: string,
  mimeType: string,
  writeFile: (file: File) => Promise<void> | void,
): Promise<void> {
  const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  try {
    const file = new File(directory, fileName);
    await writeFile(file);
    await shareAsync(file.uri, { mimeType });
  } finally {
    if (Platform.OS === 'android') setTimeout(() => deleteDirectory(directory), ANDROID_DELETION_DELAY_MS);
    else deleteDirectory(directory);
  }
}

export const deviceFiles: Files = {
  async pickFile({ mimeTypes, maxByteCount }) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const cachedCopy = new File(asset.uri);
    try {
      return { name: asset.name, bytes: cachedCopy.size > maxByteCount ? null : await cachedCopy.bytes() };
    } finally {
      cachedCopy.delete();
    }
  },

  shareText: ({ fileName, mimeType, text }) =>
    shareTemporaryFile(fileName, mimeType, (file) => {
      file.create();
      file.write(text);
    }),

  sharePdf: ({ fileName, html }) =>
    shareTemporaryFile(fileName, 'application/pdf', async (file) => {
      const { uri } = await printToFileAsync({ html, margins: PDF_MARGINS });
      await new File(uri).move(file);
    }),
};
