import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';

import type { AuthenticationResult, Authenticator, SecureStorage } from '@/core/ports/system';

const resultsByError: Partial<
  Record<LocalAuthentication.LocalAuthenticationError, AuthenticationResult>
> = {
  authentication_failed: 'failed',
  user_cancel: 'failed',
  timeout: 'failed',
  app_cancel: 'interrupted',
  system_cancel: 'interrupted',
};

export const authenticator: Authenticator = {
  async getSecurityLevel() {
    const level = await LocalAuthentication.getEnrolledLevelAsync();
    if (level === LocalAuthentication.SecurityLevel.NONE) return 'none';
    return level === LocalAuthentication.SecurityLevel.SECRET ? 'passcode' : 'biometric';
  },
  async authenticate({ message, cancelLabel, allowsPasscode }) {
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage: message,
      cancelLabel,
      disableDeviceFallback: !allowsPasscode,
    });
    return result.success ? 'success' : (resultsByError[result.error] ?? 'passcodeRequired');
  },
};

/** Siri can start the app in the background while the device is locked. */
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItem(key, options),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
};
