import {linking} from '../src/screens/stacks/linking';
import {mountApp} from '../web/mount_app';
import {createBrowserServices} from '../web/services';
import {createFakeBilling} from './fake_billing';
import {getPreviewOption} from './preview_options';
import {previewPermissions, previewRecorder} from './sample_microphone';

mountApp({
  linking,
  services: {
    ...createBrowserServices(),
    billing: createFakeBilling(getPreviewOption('billing')),
    permissions: previewPermissions,
    recorder: previewRecorder,
  },
});
