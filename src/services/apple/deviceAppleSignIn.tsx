import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  isAvailableAsync,
  signInAsync,
} from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { AppleButtonProps, AppleCredential, AppleSignIn } from './appleServices';

const BUTTON_STYLES = {
  black: AppleAuthenticationButtonStyle.BLACK,
  white: AppleAuthenticationButtonStyle.WHITE,
};

const DeviceAppleButton = ({ color, height, onPress }: AppleButtonProps) => (
  <AppleAuthenticationButton
    buttonType={AppleAuthenticationButtonType.SIGN_IN}
    buttonStyle={BUTTON_STYLES[color]}
    cornerRadius={0}
    style={{ height }}
    onPress={onPress}
  />
);

async function requestCredential(): Promise<AppleCredential | null> {
  // Apple puts the hash in the token, so the token alone does not reveal the nonce that the server asks for.
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    if (!identityToken || !authorizationCode)
      throw new Error('Apple returned no identityToken or authorizationCode');
    return { identityToken, authorizationCode, nonce };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

export const deviceAppleSignIn: AppleSignIn = {
  isAvailable: isAvailableAsync,
  requestCredential,
  Button: DeviceAppleButton,
};
