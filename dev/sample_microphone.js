import {permissions} from '../web/services/permissions';
import {createRecorder, openMicrophone} from '../web/services/recorder';
import {getPreviewOption} from './preview_options';

const SAMPLE_URL = '/synthetic_meeting.wav';

async function shouldUseSample() {
  if (getPreviewOption('microphone') === 'sample') {
    return true;
  }
  const devices = await navigator.mediaDevices.enumerateDevices();
  return !devices.some(device => device.kind === 'audioinput');
}

/** Returns a stream that plays the sample meeting once, and then silence. */
async function openSample() {
  const audioContext = new AudioContext();
  const response = await fetch(SAMPLE_URL);
  const buffer = await audioContext.decodeAudioData(
    await response.arrayBuffer(),
  );
  const source = new AudioBufferSourceNode(audioContext, {buffer});
  const destination = audioContext.createMediaStreamDestination();
  source.connect(destination);
  source.start();
  return destination.stream;
}

function grantSampleAccess(getBrowserStatus) {
  return async name =>
    name === 'microphone' && (await shouldUseSample())
      ? 'granted'
      : getBrowserStatus(name);
}

export const previewRecorder = createRecorder(async () =>
  (await shouldUseSample()) ? openSample() : openMicrophone(),
);

export const previewPermissions = {
  ...permissions,
  getStatus: grantSampleAccess(permissions.getStatus),
  requestPermission: grantSampleAccess(permissions.requestPermission),
};
