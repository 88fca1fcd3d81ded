import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../../i18n/errors';
import {useServices} from '../app_context';
import Banner from '../banner';
import Button from '../button';
import Sheet, {useCloseSheet} from './sheet';

const LIMIT_ERROR_CODES = ['unsupported_type', 'file_too_large'];

/** Explains why a picked source was refused. Resolves with true to pick another. */
export default function ImportErrorSheet({category, errorCode}) {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const closeSheet = useCloseSheet();
  const isCameraDenied = errorCode === 'camera_denied';

  function openSettings() {
    closeSheet(false);
    permissions.openSettings();
  }

  return (
    <Sheet
      title={t(isCameraDenied ? 'add.cameraDeniedTitle' : 'add.errorTitle')}
      message={getErrorMessage(errorCode)}>
      {LIMIT_ERROR_CODES.includes(errorCode) && (
        <Banner
          tone="neutral"
          icon="info"
          message={t(`add.${category}Limits`)}
        />
      )}
      {isCameraDenied ? (
        <Button title={t('common.openSettings')} onPress={openSettings} />
      ) : (
        <Button
          title={t('add.chooseAnother')}
          onPress={() => closeSheet(true)}
        />
      )}
      <Button
        title={t('common.cancel')}
        variant="secondary"
        onPress={() => closeSheet(false)}
      />
    </Sheet>
  );
}
