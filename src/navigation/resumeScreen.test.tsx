import { screen } from '@testing-library/react-native';
import { getTimeFromNow } from '../../test/builders';
import { launchApp, press } from '../../test/renderApp';
import { applyOnOtherDevice, renderShoot } from '../../test/renderShoot';
import { deleteRecord, updateRecord } from '../features/records/changes';

async function reopenApp(services) {
  screen.unmount();
  await launchApp(services);
}

const getHeading = (name: string) => screen.getByRole('heading', { name });

it.each([
  ['On site', 'on_site'],
  ['Wrap', 'wrapping'],
  ['Shoots', 'packing'],
] as const)('reopens on "%s" when the screen of the state %s was open', async (title, state) => {
  const { services } = await renderShoot({ state });
  await reopenApp(services);
  expect(getHeading(title)).toBeOnTheScreen();
});

it('leads back from the resumed screen to the shoot', async () => {
  const { services } = await renderShoot({ state: 'wrapping' });
  await reopenApp(services);
  await press('Back');
  expect(getHeading('Shoot')).toBeOnTheScreen();
});

it('does not resume a screen that the user closed', async () => {
  const { services } = await renderShoot({ state: 'on_site' });
  await press('Close');
  await reopenApp(services);
  expect(getHeading('Shoots')).toBeOnTheScreen();
});

it("does not resume after the shoot's day", async () => {
  const { services } = await renderShoot({ state: 'on_site' });
  jest.setSystemTime(new Date(getTimeFromNow(48)));
  await reopenApp(services);
  expect(getHeading('Shoots')).toBeOnTheScreen();
});

it('resumes on the second day of a shoot that crosses midnight', async () => {
  const { services } = await renderShoot({ state: 'on_site', end: getTimeFromNow(26) });
  jest.setSystemTime(new Date(getTimeFromNow(25)));
  await reopenApp(services);
  expect(getHeading('On site')).toBeOnTheScreen();
});

it.each([
  ['finished', (shootId: string) => updateRecord('shoot', shootId, { state: 'done' })],
  ['deleted', (shootId: string) => deleteRecord('shoot', shootId)],
])('does not resume a shoot that was %s', async (_description, createChange) => {
  const { services, api, shoot } = await renderShoot({ state: 'wrapping' });
  await applyOnOtherDevice(api, [createChange(shoot.id)]);
  await reopenApp(services);
  expect(getHeading('Shoots')).toBeOnTheScreen();
});
