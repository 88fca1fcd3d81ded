import {useTranslation} from 'react-i18next';
import LargeTitle from '../../components/header/large_title';

export default function Tasks() {
  const {t} = useTranslation();
  return <LargeTitle title={t('tabs.tasks')} />;
}
