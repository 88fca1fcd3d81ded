import {v4 as createUuid} from 'uuid';

const DEVICE_ID_SECRET = 'deviceId';
const TOKENS_SECRET = 'tokens';

/** Holds the device id and the account's tokens, which are stored only in the Keychain. */
export function createCredentials(keychain) {
  let deviceId = null;
  let tokens = null;

  return {
    async loadSecrets() {
      deviceId = await keychain.getSecret(DEVICE_ID_SECRET);
      if (!deviceId) {
        deviceId = createUuid();
        await keychain.setSecret(DEVICE_ID_SECRET, deviceId);
      }
      tokens = JSON.parse(await keychain.getSecret(TOKENS_SECRET));
    },

    async saveTokens({accessToken, refreshToken}) {
      await keychain.setSecret(
        TOKENS_SECRET,
        JSON.stringify({accessToken, refreshToken}),
      );
      tokens = {accessToken, refreshToken};
    },

    async clearTokens() {
      tokens = null;
      await keychain.deleteSecret(TOKENS_SECRET);
    },

    getRefreshToken: () => tokens?.refreshToken ?? null,

    getHeaders: () =>
      tokens
        ? {Authorization: `Bearer ${tokens.accessToken}`}
        : {'X-Device-Id': deviceId},

    getGuestHeaders: () => ({'X-Device-Id': deviceId}),

    getSocketMessage: () => (tokens ? {token: tokens.accessToken} : {deviceId}),
  };
}
