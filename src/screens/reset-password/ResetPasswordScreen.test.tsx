import { screen } from '@testing-library/react-native';
import {
  createErrorHandler,
  createServicesWithAllSignInOptions,
  listRequests,
} from '../../../test/accountSteps';
import { launchApp, press, typeInto } from '../../../test/renderApp';

async function openResetPassword() {
  const services = await launchApp(createServicesWithAllSignInOptions());
  typeInto('Email', 'user@example.com');
  await press('Forgot password?');
  return services;
}

async function resetPassword() {
  await press('Send code');
  typeInto('Code', 'ABCD-2345');
  typeInto('New password', 'a new passphrase');
  await press('Save and sign in');
}

it('requests a code for the email that was typed on Sign in', async () => {
  const { api } = await openResetPassword();

  await press('Send code');

  expect(listRequests(api, 'post /auth/reset-code')[0].body).toEqual({ email: 'user@example.com' });
});

it('sets the password with the code and leads to Shoots', async () => {
  const { api } = await openResetPassword();

  await resetPassword();

  expect(await screen.findByText('No shoots yet')).toBeOnTheScreen();
  expect(listRequests(api, 'post /auth/reset-password')[0].body).toEqual({
    email: 'user@example.com',
    code: 'ABCD-2345',
    newPassword: 'a new passphrase',
  });
});

it('shows a wrong code and keeps the new password', async () => {
  const { api } = await openResetPassword();
  api.handlers['post /auth/reset-password'] = createErrorHandler(401, 'invalid_code');

  await resetPassword();

  expect(screen.getByText('This code is wrong or has expired')).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('a new passphrase');
});

it('says that the email could not be sent', async () => {
  const { api } = await openResetPassword();
  api.handlers['post /auth/reset-code'] = createErrorHandler(503, 'mail_failed');

  await press('Send code');

  expect(screen.getByText(/couldn't be sent/)).toBeOnTheScreen();
});

it('returns to the email for another code', async () => {
  await openResetPassword();
  await press('Send code');

  await press('Get another code');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('user@example.com');
});
