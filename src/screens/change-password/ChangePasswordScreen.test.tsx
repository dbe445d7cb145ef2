import { screen } from '@testing-library/react-native';
import { createErrorHandler, listRequests, openSettings } from '../../../test/accountSteps';
import { press, typeInto } from '../../../test/renderApp';

async function fillForm() {
  const services = await openSettings();
  await press('Change password');
  typeInto('Current password', 'the old passphrase');
  typeInto('New password', 'a new passphrase');
  return services;
}

it('sends both passwords and returns to Settings', async () => {
  const { api } = await fillForm();
  api.handlers['post /auth/change-password'] = () => undefined;

  await press('Save password');

  expect(listRequests(api, 'post /auth/change-password')[0].body).toEqual({
    currentPassword: 'the old passphrase',
    newPassword: 'a new passphrase',
  });
  expect(screen.getByText('Password changed')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

it('shows a wrong current password and stays signed in', async () => {
  const { api } = await fillForm();
  api.handlers['post /auth/change-password'] = createErrorHandler(403, 'wrong_password');

  await press('Save password');

  expect(screen.getByText('Wrong password')).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('a new passphrase');
});

it('shows no network', async () => {
  const { api } = await fillForm();
  api.isOffline = true;

  await press('Save password');

  expect(screen.getByText(/No network/)).toBeOnTheScreen();
});

it('asks before it discards typed text', async () => {
  await fillForm();

  await press('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
