import { screen } from '@testing-library/react-native';
import { createErrorHandler, listRequests } from '../../../test/accountSteps';
import { TEST_PASSWORD } from '../../../test/fakes/FakeApi';
import { launchApp, press, typeInto } from '../../../test/renderApp';

async function createAccount(password = TEST_PASSWORD) {
  await press('Create account');
  typeInto('Email', ' new@example.com ');
  typeInto('Password', password);
  await press('Create account');
}

it('creates the account with a trimmed email and leads to Shoots', async () => {
  const { api } = await launchApp();

  await createAccount();

  expect(await screen.findByText('No shoots yet')).toBeOnTheScreen();
  expect(listRequests(api, 'post /auth/signup')[0].body).toEqual({
    email: 'new@example.com',
    password: TEST_PASSWORD,
  });
});

it('refuses a password of seven characters', async () => {
  await launchApp();

  await createAccount('1234567');

  expect(screen.getByText('Use at least 8 characters')).toBeOnTheScreen();
});

it('says that the email is taken', async () => {
  const { api } = await launchApp();
  api.handlers['post /auth/signup'] = createErrorHandler(409, 'email_taken');

  await createAccount();

  expect(screen.getByText(/already has an account/)).toBeOnTheScreen();
});

it('keeps the form without a network', async () => {
  const { api } = await launchApp();
  api.isOffline = true;

  await createAccount();

  expect(screen.getByText(/No network/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(TEST_PASSWORD);
});
