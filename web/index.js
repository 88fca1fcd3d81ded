import {linking} from '../src/screens/stacks/linking';
import {claimActiveTab} from './active_tab';
import {mountApp} from './mount_app';
import {createBrowserServices} from './services';

const unmountApp = mountApp({
  services: createBrowserServices(),
  linking,
  isCompanion: true,
});
claimActiveTab(unmountApp);
