import * as Keychain from 'react-native-keychain';
import {keychain} from '../../src/services/keychain';

jest.mock('react-native-keychain', () =>
  require('../../test/native_mocks/keychain'),
);

test('deleting one secret keeps the others', async () => {
  await keychain.setSecret('deviceId', 'device');
  await keychain.setSecret('tokens', 'token');

  await keychain.deleteSecret('tokens');

  expect(await keychain.getSecret('tokens')).toBeNull();
  expect(await keychain.getSecret('deviceId')).toBe('device');
});

test('a secret is usable while the phone is locked', async () => {
  await keychain.setSecret('tokens', 'token');

  expect(Keychain.setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlock',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});
