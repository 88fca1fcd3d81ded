require('../../dev/screenshots/test_globals');
const {createRootStore} = require('../../src/stores/Root');
const {createHeadlessServices} = require('../../test/headless_services');
const {readSignInCode} = require('./mail');
const {apiUrl} = require('./settings');

/** The app's stores without screens, signed in to the real server over a link that can lose responses. */
async function startDevice(email) {
  const services = createHeadlessServices({
    apiUrl,
    async fetch(request) {
      const response = await fetch(request);
      if (device.isDroppingResponses) {
        throw new TypeError('Network request failed');
      }
      return response;
    },
  });

  const device = {
    store: null,
    isDroppingResponses: false,
    setOnline: services.network.setOnline,

    async stopApp() {
      device.store?.stop();
      await device.store?.sync.requestSync();
      await device.store?.flushWrites();
    },

    async restartApp() {
      await device.stopApp();
      device.store = createRootStore(services);
      await device.store.start();
    },
  };

  await device.restartApp();
  await device.store.account.requestCode(email);
  await device.store.account.signIn(email, await readSignInCode(email));
  await device.store.sync.requestSync();
  return device;
}

module.exports = {startDevice};
