import type { FileServices } from '../../src/services/files/fileServices';

function chooseFile(mimeTypes: string[]): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: mimeTypes.join(',') });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

function downloadText(fileName: string, mimeType: string, text: string): void {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

export const createBrowserFileServices = (): FileServices => ({
  files: {
    async pickFile({ mimeTypes, maxByteCount }) {
      const file = await chooseFile(mimeTypes);
      if (!file) return null;
      const bytes = file.size > maxByteCount ? null : new Uint8Array(await file.arrayBuffer());
      return { name: file.name, bytes };
    },
    shareText: async ({ fileName, mimeType, text }) => downloadText(fileName, mimeType, text),
    // A page cannot write a PDF. The downloaded document prints to one.
    sharePdf: async ({ fileName, html }) =>
      downloadText(fileName.replace(/\.pdf$/, '.html'), 'text/html', html),
  },
});
