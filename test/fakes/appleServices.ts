import { createElement } from 'react';
import { Pressable } from 'react-native';
import type { AppleServices } from '../../src/services/apple/appleServices';

export const APPLE_CREDENTIAL = {
  identityToken: 'identity-token',
  authorizationCode: 'code',
  nonce: 'nonce',
};

const FakeAppleButton = ({ onPress }) =>
  createElement(Pressable, { role: 'button', 'aria-label': 'Sign in with Apple', onPress });

export const createFakeAppleServices = () =>
  ({
    appleSignIn: {
      isAvailable: jest.fn(async () => true),
      requestCredential: jest.fn(async () => APPLE_CREDENTIAL),
      Button: FakeAppleButton,
    },
  }) satisfies AppleServices;
