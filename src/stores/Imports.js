import {flow} from 'mobx-state-tree';
import {v4 as createUuid} from 'uuid';
import {AppError} from '../utils/errors';
import {FILE_LIMITS, MAX_PHOTO_COUNT} from '../utils/limits';
import {BaseStore} from './models/BaseStore';
import {getMediaFileName} from './models/brief_record';

const getFileType = fileName => fileName.split('.').pop().toLowerCase();

function findFileErrorCode(category, {name, size}) {
  const {fileTypes, maxBytes} = FILE_LIMITS[category];
  if (category === 'document' && getFileType(name) === 'doc') {
    return 'legacy_format';
  }
  if (!fileTypes.includes(getFileType(name))) {
    return 'unsupported_type';
  }
  if (size === 0) {
    return category === 'audio' ? 'no_speech' : 'no_text';
  }
  return size > maxBytes ? 'file_too_large' : null;
}

/** Turns picked files and photos into runs. Each action rejects with an AppError, and `import…` returns the run's id. */
export const Imports = BaseStore.named('Imports')
  .volatile(() => ({
    // `{readCount, totalCount}` while photos are being read.
    photoProgress: null,
  }))
  .actions(self => {
    const {files, locale, permissions, pickers, textRecognizer} = self.services;

    function describeSource({
      recordedAt = new Date(),
      sourceLanguage = 'auto',
      ...fields
    }) {
      return {
        sessionId: createUuid(),
        recordedAt: recordedAt.toISOString(),
        timeZone: locale.getTimeZone(),
        sourceLanguage,
        ...fields,
      };
    }

    async function importFile(pickedFile, fields) {
      const source = describeSource({...fields, fileName: pickedFile.name});
      const fileType = getFileType(pickedFile.name);
      const fileName = getMediaFileName({id: source.sessionId, fileType});
      try {
        await pickedFile.keepCopy(fileName);
      } catch (error) {
        const isStorageFull = (await files.getFreeBytes()) < pickedFile.size;
        throw new AppError(
          isStorageFull ? 'device_storage_full' : 'file_missing',
          {detail: error.message},
        );
      }
      const file = {
        fileName,
        fileType,
        sizeBytes: await files.getSize(fileName),
      };
      return self.root.runs.enqueueBrief(source, {file});
    }

    return {
      /** `category` is 'audio' or 'document'. Returns `{name, size, modifiedAt}`, or null when cancelled. */
      async pickFile(category) {
        const pickedFile = await pickers.pickFile(category);
        const errorCode = pickedFile && findFileErrorCode(category, pickedFile);
        if (errorCode) {
          throw new AppError(errorCode);
        }
        return pickedFile;
      },

      /** `recordedAt` is the Date of the meeting. */
      importAudio(pickedFile, {recordedAt, sourceLanguage}) {
        return importFile(pickedFile, {
          kind: 'meeting',
          sourceType: 'audio',
          recordedAt,
          sourceLanguage,
        });
      },

      importDocument(pickedFile) {
        return importFile(pickedFile, {
          kind: 'document',
          sourceType: getFileType(pickedFile.name),
        });
      },

      /** `source` is 'camera' or 'gallery'. Returns the photos' URIs, none when cancelled. */
      async pickPhotos(source) {
        if (
          source === 'camera' &&
          (await permissions.requestPermission('camera')) !== 'granted'
        ) {
          throw new AppError('camera_denied');
        }
        return pickers.pickPhotos(source);
      },

      /** `language` selects the script that the photos are read in. */
      importPhotos: flow(function* (
        uris,
        language = self.root.settings.activeUiLanguage,
      ) {
        if (uris.length > MAX_PHOTO_COUNT) {
          throw new AppError('too_many_pages');
        }
        const pageTexts = [];
        try {
          for (const uri of uris) {
            self.photoProgress = {
              readCount: pageTexts.length,
              totalCount: uris.length,
            };
            pageTexts.push(yield textRecognizer.recognizeText(uri, {language}));
          }
        } catch (error) {
          throw new AppError('no_text', {detail: error.message});
        } finally {
          self.photoProgress = null;
        }
        return self.root.runs.enqueueBrief(
          describeSource({kind: 'document', sourceType: 'photo', pageTexts}),
        );
      }),
    };
  });
