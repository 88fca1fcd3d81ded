const items = new Map();

export const ACCESSIBLE = {AFTER_FIRST_UNLOCK: 'AccessibleAfterFirstUnlock'};
export const STORAGE_TYPE = {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'};

export const getGenericPassword = async ({service}) =>
  items.get(service) ?? false;

export const resetGenericPassword = async ({service}) => items.delete(service);

export const setGenericPassword = jest.fn(
  async (username, password, {service}) =>
    items.set(service, {username, password}),
);
