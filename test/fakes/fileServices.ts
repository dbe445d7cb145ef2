import type { Files, FileServices } from '../../src/services/files/fileServices';

/** The user cancels the picker, unless a test calls `chooseFile` first. */
export function createFakeFileServices() {
  let chosenFile: { name: string; bytes: Uint8Array } | undefined;
  const files = {
    pickFile: jest.fn(async ({ maxByteCount }) => {
      if (!chosenFile) return null;
      return {
        name: chosenFile.name,
        bytes: chosenFile.bytes.length > maxByteCount ? null : chosenFile.bytes,
      };
    }),
    shareText: jest.fn(async (_file: Parameters<Files['shareText']>[0]) => {}),
    sharePdf: jest.fn(async (_file: Parameters<Files['sharePdf']>[0]) => {}),
    chooseFile(name: string, content: string | Uint8Array) {
      chosenFile = { name, bytes: Buffer.from(content) };
    },
  };
  return { files } satisfies FileServices;
}
