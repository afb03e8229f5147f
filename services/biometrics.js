import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'mastwatch.biometricToken';
const STORE_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const biometrics = {
  /** Resolves to "fingerprint" or "face", or to null when nothing is enrolled. */
  async getKind() {
    if (!(await LocalAuthentication.isEnrolledAsync())) return null;
    const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
    return types.includes(LocalAuthentication.AuthenticationType.FINGERPRINT)
      ? 'fingerprint'
      : 'face';
  },

  /** Resolves to whether the user passed the system's prompt. */
  async authenticate(promptMessage) {
    const { success } = await LocalAuthentication.authenticateAsync({ promptMessage });
    return success;
  },

  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, STORE_OPTIONS),
  saveToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, STORE_OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, STORE_OPTIONS),
};
