import {useTranslation} from 'react-i18next';
import CloseButton from './close';

export default function BackButton() {
  const {t} = useTranslation();
  return <CloseButton icon="chevronBack" label={t('common.back')} />;
}
