import { screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { launchApp, press, renderApp } from '../../test/renderApp';

const getStatusBarStyle = () => screen.UNSAFE_getByType(StatusBar).props.style;

async function chooseAppearance(label) {
  const services = await renderApp();
  await press('Settings', 'tab');
  await press(label, 'radio');
  return services;
}

beforeEach(() => useColorScheme.mockReturnValue('light'));

it('starts dark, also on a phone in light mode', async () => {
  await renderApp();
  expect(getStatusBarStyle()).toBe('light');
});

it('keeps daylight after a restart', async () => {
  const services = await chooseAppearance('Daylight');
  screen.unmount();
  await launchApp(services);
  expect(getStatusBarStyle()).toBe('dark');
});

it.each([
  ['light', 'dark'],
  ['dark', 'light'],
])('follows a phone in %s mode', async (colorScheme, expectedStatusBarStyle) => {
  useColorScheme.mockReturnValue(colorScheme);
  await chooseAppearance('Follow phone');
  expect(getStatusBarStyle()).toBe(expectedStatusBarStyle);
});
