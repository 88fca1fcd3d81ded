import './test_globals';
import {when} from 'mobx';
import i18next from '../../src/i18n';
import {linking} from '../../src/screens/stacks/linking';
import {createRootStore} from '../../src/stores/Root';
import {createFakeEnvironment} from '../../test/fake_environment';
import {mountApp} from '../../web/mount_app';
import {createBrowserServices} from '../../web/services';
import {emulateFontScale} from './font_scale';
import {SCENARIOS} from './scenarios';

/** scenario_page.js provides `pressControl` and `fillField` on the window. */
window.showScenario = async (name, {fontScale}) => {
  const {
    path = '/',
    isCompanion,
    prepare,
    interact,
    ...state
  } = SCENARIOS[name];
  const {services, api} = createFakeEnvironment(state);
  const {bodyFontFamily, components, locale} = createBrowserServices();
  Object.assign(services, {bodyFontFamily, components, locale});
  prepare?.({services, api});

  const store = createRootStore(services, api);
  if (fontScale !== 1) {
    emulateFontScale(fontScale);
  }
  window.history.replaceState(null, '', path);
  mountApp({services, linking, isCompanion, createStore: () => store});

  if (interact) {
    await when(() => store.isReady);
    const {pressControl, fillField} = window;
    await interact({
      store,
      services,
      api,
      t: i18next.t,
      pressControl,
      fillField,
    });
  }
};

window.listScenarios = () =>
  Object.entries(SCENARIOS).map(([name, {isCompanion}]) => ({
    name,
    isCompanion,
  }));
