import {neverResolve} from '../../../test/fake_environment';
import {createPickedFile} from '../../../test/fake_services';
import {SAMPLE_LIST} from '../sample_list';

function drawPage(heading) {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: 300,
    height: 400,
  });
  const context = canvas.getContext('2d');
  context.fillStyle = '#FDFCF8';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = '#333333';
  context.font = '26px serif';
  context.fillText(heading, 28, 64);
  context.font = '12px serif';
  for (let y = 104; y < 370; y += 20) {
    context.fillText(
      'Lunch for 120 guests, served from noon at the venue.',
      28,
      y,
      244,
    );
  }
  return canvas.toDataURL();
}

function pickAudio(fileFields) {
  return {
    ...SAMPLE_LIST,
    prepare: ({services}) =>
      services.pickers.pickFile.mockResolvedValue(
        createPickedFile(services.files, fileFields),
      ),
    interact: ({pressControl, t}) => pressControl(t('briefs.uploadAudio')),
  };
}

function addDocument(labelKeys, prepare) {
  return {
    ...SAMPLE_LIST,
    prepare,
    async interact({pressControl, t}) {
      for (const key of ['briefs.addDocument', ...labelKeys]) {
        await pressControl(t(key));
      }
    },
  };
}

function preparePhotos({services}) {
  services.pickers.pickPhotos.mockResolvedValue(
    ['Catering quote', 'Terms'].map(drawPage),
  );
  services.textRecognizer.recognizeText.mockImplementation(neverResolve);
}

export default {
  'add-source': addDocument([]),
  'add-meeting-date': pickAudio({
    name: 'Supplier call.m4a',
    size: 8600000,
    modifiedAt: '2027-02-25T14:10:00Z',
  }),
  'add-wrong-type': pickAudio({name: 'Slides.pptx'}),
  'add-too-large': pickAudio({size: 2 ** 30}),
  'add-camera-denied': addDocument(['add.camera'], ({services}) =>
    services.permissions.requestPermission.mockResolvedValue('denied'),
  ),
  'add-photos': addDocument(['add.camera'], preparePhotos),
  'add-reading-photo': addDocument(
    ['add.camera', 'add.createBrief'],
    preparePhotos,
  ),
};
