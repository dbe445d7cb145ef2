import { extractTextFromImage } from 'expo-text-extractor';

export type TextReader = {
  /** Returns the text in an upright image, with line breaks. Rejects if recognition fails. */
  readText(imageUri: string): Promise<string>;
};

/** Apple Vision on iOS and ML Kit on Android. Both run on the device. */
export const deviceTextReader: TextReader = {
  // The library strips `file://` and opens the rest as a path, so percent-encoding must go first.
  readText: async (imageUri) => (await extractTextFromImage(decodeURI(imageUri))).join('\n'),
};
