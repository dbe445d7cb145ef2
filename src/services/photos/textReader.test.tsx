import { deviceTextReader } from './textReader';

const mockExtractText = jest.fn();

// Only the native module is replaced, so the library's handling of the URI is part of the test.
jest.mock('expo-text-extractor/build/ExpoTextExtractorModule', () => ({
  isSupported: true,
  extractTextFromImage: (path) => mockExtractText(path),
}));

it.each([
  ["iOS's lines", ['Canon DS126831', 'No. 032021004417'], 'Canon DS126831\nNo. 032021004417'],
  ["Android's blocks", ['Canon\nDS126831', 'No. 032021004417'], 'Canon\nDS126831\nNo. 032021004417'],
  ['an empty result', [], ''],
])('joins %s', async (_name, result, expected) => {
  mockExtractText.mockResolvedValue(result);

  expect(await deviceTextReader.readText('file:///cache/photo.jpg')).toBe(expected);
});

it('hands the native module a decoded path', async () => {
  mockExtractText.mockResolvedValue([]);

  await deviceTextReader.readText('file:///data/my%20cache/photo.jpg');

  expect(mockExtractText).toHaveBeenLastCalledWith('/data/my cache/photo.jpg');
});

it.each(['err', 'UNKNOWN_ERROR'])('rejects when the native module fails with the code %s', async (code) => {
  mockExtractText.mockRejectedValue(Object.assign(new Error('Recognition failed'), { code }));

  await expect(deviceTextReader.readText('file:///cache/photo.jpg')).rejects.toMatchObject({ code });
});
