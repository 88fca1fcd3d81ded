import {useTranslation} from 'react-i18next';
import {useIsCompanion} from '../app_context';
import {RowGroup} from '../card';
import Row from '../cells/row';
import Sheet, {useCloseSheet} from './sheet';

/** Resolves with "file", "camera" or "gallery". */
export default function DocumentSourceSheet() {
  const {t} = useTranslation();
  const closeSheet = useCloseSheet();
  const isCompanion = useIsCompanion();
  return (
    <Sheet title={t('briefs.addDocument')}>
      <RowGroup>
        <Row
          icon="document"
          title={t('add.file')}
          subtitle={t('add.fileHint')}
          onPress={() => closeSheet('file')}
        />
        {!isCompanion && (
          <Row
            icon="camera"
            title={t('add.camera')}
            subtitle={t('add.cameraHint')}
            onPress={() => closeSheet('camera')}
          />
        )}
        <Row
          icon="photos"
          title={t('add.gallery')}
          subtitle={t('add.galleryHint')}
          onPress={() => closeSheet('gallery')}
        />
      </RowGroup>
    </Sheet>
  );
}
