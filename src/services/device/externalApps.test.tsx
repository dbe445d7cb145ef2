import { Linking, Platform } from 'react-native';
import { deviceExternalApps } from './externalApps';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', 'maps://?q=Unit%20%234%2C%20Oak%20%26%20Elm'],
  ['android', 'geo:0,0?q=Unit%20%234%2C%20Oak%20%26%20Elm'],
] as const)('hands the encoded address to the maps app on %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  await deviceExternalApps.openMaps('Unit #4, Oak & Elm');

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});
