import {linking} from '../src/screens/stacks/linking';
import {mountApp} from '../web/mount_app';
import {createBrowserServices} from '../web/services';
import {createFakeBilling} from './fake_billing';
import {getPreviewOption} from './preview_options';
import {previewPermissions, previewRecorder} from './sample_microphone';

// A reload stands for a new launch, which never starts by recording.
if (location.pathname === '/record') {
  history.replaceState(null, '', '/');
}

mountApp({
  linking,
  services: {
    ...createBrowserServices(),
    billing: createFakeBilling(getPreviewOption('billing')),
    permissions: previewPermissions,
    recorder: previewRecorder,
  },
});
