import {writeBlob} from './blob_store';

const ACCEPTED_TYPES = {
  audio: 'audio/*,.m4a,.mp3,.wav,.webm',
  document: '.pdf,.docx,.txt',
};

/** Resolves to the chosen files, which are none when the user cancels. */
function openFileChooser(attributes) {
  const input = document.createElement('input');
  Object.assign(input, {type: 'file', hidden: true, ...attributes});
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = () => resolve([...input.files]);
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

export const pickers = {
  async pickFile(kind) {
    const [file] = await openFileChooser({accept: ACCEPTED_TYPES[kind]});
    if (!file) {
      return null;
    }
    return {
      name: file.name,
      size: file.size,
      modifiedAt: new Date(file.lastModified).toISOString(),
      keepCopy: fileName => writeBlob(fileName, file),
    };
  },

  async pickPhotos(source) {
    const photos = await openFileChooser({
      accept: 'image/*',
      ...(source === 'camera' ? {capture: 'environment'} : {multiple: true}),
    });
    return photos.map(photo => URL.createObjectURL(photo));
  },
};
