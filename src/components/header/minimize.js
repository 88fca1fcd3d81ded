import {useTranslation} from 'react-i18next';
import CloseButton from './close';

/** Leaves the Recorder while the recording continues. */
export default function MinimizeButton() {
  const {t} = useTranslation();
  return <CloseButton icon="chevronDown" label={t('recorder.minimize')} />;
}
