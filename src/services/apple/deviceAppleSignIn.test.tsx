import { createHash } from 'node:crypto';
import { signInAsync } from 'expo-apple-authentication';
import { deviceAppleSignIn } from './deviceAppleSignIn';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => 'random-nonce',
  digestStringAsync: async (algorithm, text) =>
    jest.requireActual('node:crypto').createHash(algorithm).update(text).digest('hex'),
}));

it('gives Apple the hash of the nonce that it returns', async () => {
  signInAsync.mockResolvedValue({ identityToken: 'token', authorizationCode: 'code' });

  const credential = await deviceAppleSignIn.requestCredential();

  expect(credential).toEqual({ identityToken: 'token', authorizationCode: 'code', nonce: 'random-nonce' });
  expect(signInAsync.mock.lastCall[0].nonce).toBe(createHash('sha256').update('random-nonce').digest('hex'));
});

it('resolves with null if the user cancels', async () => {
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

  expect(await deviceAppleSignIn.requestCredential()).toBeNull();
});

it('rejects on any other failure', async () => {
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_FAILED' });

  await expect(deviceAppleSignIn.requestCredential()).rejects.toEqual({ code: 'ERR_REQUEST_FAILED' });
});
