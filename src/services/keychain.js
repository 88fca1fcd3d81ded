import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

export const keychain = {
  async getSecret(name) {
    const credentials = await getGenericPassword({service: name});
    return credentials ? credentials.password : null;
  },

  async setSecret(name, value) {
    await setGenericPassword(name, value, {
      service: name,
      // An upload may refresh the tokens while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async deleteSecret(name) {
    await resetGenericPassword({service: name});
  },
};
