import type { TextReader } from './textReader';

export const READ_TIMEOUT_MS = 15_000;

/** Resolves to `null` if the reader fails or does not answer in time. */
export function readTextWithTimeout(textReader: TextReader, imageUri: string): Promise<string | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), READ_TIMEOUT_MS);
    void textReader
      .readText(imageUri)
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}
