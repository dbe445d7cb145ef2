import { ApiError } from '../src/services/api/Api';
import { SessionManager } from '../src/services/session/SessionManager';
import { createTestServices } from './createTestServices';
import { launchApp, press, renderApp } from './renderApp';

/** Services whose server offers Sign in with Apple and password reset. */
export function createServicesWithAllSignInOptions() {
  const services = createTestServices();
  const { api } = services;
  Object.assign(api.handlers, {
    'get /auth/options': () => ({ appleSignIn: true, passwordReset: true }),
    'post /auth/apple': () => api.createSession(),
    'post /auth/reset-code': () => undefined,
    'post /auth/reset-password': () => api.createSession(),
  });
  return services;
}

/** A handler for `FakeApi` that answers with an error. */
export const createErrorHandler = (status: number, code: string) => () => {
  throw new ApiError(code, code, status);
};

export const listRequests = (api, route: string) => api.requests.filter((request) => request.route === route);

export async function openSettings(...renderArguments: Parameters<typeof renderApp>) {
  const services = await renderApp(...renderArguments);
  await press('Settings', 'tab');
  return services;
}

export async function openSettingsAsAppleUser(services = createServicesWithAllSignInOptions()) {
  new SessionManager(services).signIn(services.api.createSession(), 'apple');
  await launchApp(services);
  await press('Settings', 'tab');
  return services;
}
