import { act, screen } from '@testing-library/react-native';
import { advanceTime, press } from '../../test/renderApp';
import { renderShoot } from '../../test/renderShoot';

const CODE = 'K4071';
const REVEAL_LABEL = 'Reveal lockbox code';

const renderOnSite = () => renderShoot({ state: 'on_site', lockboxCode: CODE });

/** Includes the accessibility labels, and the screens below the top one. */
const isCodeRendered = () =>
  [screen.queryAllByText, screen.queryAllByLabelText].some(
    (queryAll) => queryAll(new RegExp(CODE), { includeHiddenElements: true }).length > 0,
  );

it('does not render the code before a tap', async () => {
  await renderOnSite();
  expect(isCodeRendered()).toBe(false);
});

it('reveals the code after a passed unlock check', async () => {
  const { deviceLock } = await renderOnSite();
  await press(REVEAL_LABEL);
  expect(deviceLock.requestUnlock).toHaveBeenCalledTimes(1);
  expect(screen.getByText(CODE)).toBeOnTheScreen();
});

it('keeps the code hidden after a failed or cancelled check', async () => {
  const { deviceLock } = await renderOnSite();
  deviceLock.requestUnlock.mockResolvedValue(false);
  await press(REVEAL_LABEL);
  expect(isCodeRendered()).toBe(false);
});

it('keeps the code hidden and shows an error if the check throws', async () => {
  const { deviceLock } = await renderOnSite();
  deviceLock.requestUnlock.mockRejectedValue(new Error('The activity is missing'));
  await press(REVEAL_LABEL);
  expect(isCodeRendered()).toBe(false);
  expect(screen.getByText(/Couldn't run the unlock check/)).toBeOnTheScreen();
});

it('hides the code after 30 seconds', async () => {
  await renderOnSite();
  await press(REVEAL_LABEL);

  await advanceTime(29_000);
  expect(isCodeRendered()).toBe(true);
  await advanceTime(1_000);

  expect(isCodeRendered()).toBe(false);
});

it('hides the code in the background', async () => {
  const { lifecycle } = await renderOnSite();
  await press(REVEAL_LABEL);
  await act(async () => lifecycle.emit(false));
  expect(isCodeRendered()).toBe(false);
});

it('keeps the screen awake until a second tap hides the code', async () => {
  const { screenWake } = await renderOnSite();
  await press(REVEAL_LABEL);
  const releaseScreen = screenWake.keepAwake.mock.results[0].value;
  expect(releaseScreen).not.toHaveBeenCalled();

  await press(`Lockbox code ${CODE}. Hide`);

  expect(isCodeRendered()).toBe(false);
  expect(releaseScreen).toHaveBeenCalledTimes(1);
});

describe('on Shoot detail', () => {
  it('hides the code when another screen opens', async () => {
    await renderOnSite();
    await press('Close');
    await press(REVEAL_LABEL);
    expect(isCodeRendered()).toBe(true);

    await press('Open on-site view');

    expect(isCodeRendered()).toBe(false);
  });

  it('ignores a check that passes after another screen has opened', async () => {
    const { deviceLock } = await renderOnSite();
    deviceLock.requestUnlock.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 1_000, true)),
    );
    await press('Close');
    await press(REVEAL_LABEL);

    await press('Open on-site view');
    await advanceTime(1_000);

    expect(isCodeRendered()).toBe(false);
  });
});
