import type { ComponentType } from 'react';
import type { ApiSchemas } from '../api/Api';
import { deviceAppleSignIn } from './deviceAppleSignIn';

export type AppleCredential = ApiSchemas['AppleCredential'];

export type AppleButtonProps = { color: 'black' | 'white'; height: number; onPress(): void };

export type AppleSignIn = {
  isAvailable(): Promise<boolean>;
  /** Shows Apple's sheet. Resolves with `null` if the user cancels. */
  requestCredential(): Promise<AppleCredential | null>;
  /** Apple's own button, which its guidelines require. */
  Button: ComponentType<AppleButtonProps>;
};

export type AppleServices = { appleSignIn: AppleSignIn };

export const createDeviceAppleServices = (): AppleServices => ({ appleSignIn: deviceAppleSignIn });
