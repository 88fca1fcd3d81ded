import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../../i18n/errors';
import {getLanguageName} from '../../i18n/languages';
import {useStore} from '../app_context';
import {useAsyncAction} from '../async_action';
import Banner from '../banner';
import Button from '../button';
import Card from '../card';
import Row from '../cells/row';
import PhotoStrip from '../photo_strip';
import {useDiscardGuard} from './discard_guard';
import Sheet, {openSheet, useCloseSheet} from './sheet';

/** Collects photos of pages from `source`, reads them, and resolves with the run's id. */
export default observer(function PhotoPagesSheet({source, initialUris}) {
  const {t} = useTranslation();
  const {imports, settings} = useStore();
  const closeSheet = useCloseSheet();
  const [uris, setUris] = useState(initialUris);
  const [language, setLanguage] = useState(settings.activeUiLanguage);
  const {isPending, errorCode, runAction} = useAsyncAction();
  // Photos from the camera exist nowhere else.
  const handleCloseRequest = useDiscardGuard(
    source === 'camera' && uris.length > 0,
  );
  const progress = imports.photoProgress;

  async function addPages() {
    setUris([...uris, ...(await imports.pickPhotos(source))]);
  }

  async function pickLanguage() {
    const code = await openSheet('languagePicker', {
      title: t('add.textLanguage'),
      selectedCode: language,
    });
    setLanguage(code ?? language);
  }

  async function importPhotos() {
    closeSheet(await imports.importPhotos(uris, language));
  }

  const footer = (
    <>
      {errorCode && (
        <Banner
          tone="danger"
          icon="alert"
          message={getErrorMessage(errorCode)}
        />
      )}
      <Button
        title={
          progress
            ? t('add.readingPage', {
                number: progress.readCount + 1,
                total: progress.totalCount,
              })
            : t('add.createBrief')
        }
        isLoading={isPending}
        disabled={uris.length === 0}
        onPress={() => runAction(importPhotos)}
      />
    </>
  );
  return (
    <Sheet
      footer={footer}
      title={t('add.photosTitle')}
      message={t('add.photosMessage')}
      onRequestClose={() => !isPending && handleCloseRequest()}>
      <PhotoStrip
        uris={uris}
        disabled={isPending}
        onAdd={() => runAction(addPages)}
        onRemove={removedIndex =>
          setUris(uris.filter((_, index) => index !== removedIndex))
        }
      />
      <Card>
        <Row
          icon="languages"
          title={t('add.textLanguage')}
          value={getLanguageName(language)}
          disabled={isPending}
          onPress={pickLanguage}
        />
      </Card>
    </Sheet>
  );
});
