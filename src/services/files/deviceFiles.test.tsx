import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { deviceFiles } from './deviceFiles';
import { createDeviceFileServices } from './fileServices';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const TEXT_FILE = { fileName: 'gear.csv', mimeType: 'text/csv', text: 'Name' };

const getSharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall[0]);

function createCachedFile(name: string, text: string) {
  const file = new File(Paths.cache, name);
  file.create();
  file.write(text);
  return file;
}

afterEach(() => jest.restoreAllMocks());

it('shares the text, and deletes the file when the sheet closes', async () => {
  let sharedText;
  jest
    .mocked(shareAsync)
    .mockImplementationOnce(async (uri) => void (sharedText = await new File(uri).text()));

  await deviceFiles.shareText(TEXT_FILE);

  expect(sharedText).toBe('Name');
  expect(getSharedFile().exists).toBe(false);
});

it('deletes the file when sharing fails', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No view controller'));

  await expect(deviceFiles.shareText(TEXT_FILE)).rejects.toThrow();

  expect(getSharedFile().exists).toBe(false);
});

it('keeps the file for a minute on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await deviceFiles.shareText(TEXT_FILE);
  expect(getSharedFile().exists).toBe(true);
  jest.advanceTimersByTime(60_000);

  expect(getSharedFile().exists).toBe(false);
});

it('deletes a leftover file at the next start', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await deviceFiles.shareText(TEXT_FILE);

  createDeviceFileServices();

  expect(getSharedFile().exists).toBe(false);
});

it('shares a PDF under its name and leaves no printed copy', async () => {
  const printedFile = createCachedFile('printed.pdf', '%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });

  await deviceFiles.sharePdf({ fileName: 'report.pdf', html: '<p></p>' });

  expect(getSharedFile().name).toBe('report.pdf');
  expect(printedFile.exists).toBe(false);
});

it.each([
  [4, [...Buffer.from('Name')]],
  [3, null],
])(
  'reads a 4-byte file with a limit of %i as %j and deletes the copy',
  async (maxByteCount, expectedBytes) => {
    const copy = createCachedFile('picked.csv', 'Name');
    jest
      .mocked(getDocumentAsync)
      .mockResolvedValue({ canceled: false, assets: [{ name: 'gear.csv', uri: copy.uri, lastModified: 0 }] });

    const { bytes } = await deviceFiles.pickFile({ mimeTypes: ['text/csv'], maxByteCount });

    expect(bytes && [...bytes]).toEqual(expectedBytes);
    expect(copy.exists).toBe(false);
  },
);
