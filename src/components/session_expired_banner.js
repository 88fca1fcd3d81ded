import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Banner from './banner';

export default function SessionExpiredBanner({style}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      icon="personCircle"
      message={t('me.sessionExpired')}
      actionLabel={t('signIn.title')}
      onAction={() => navigation.navigate('SignIn')}
      style={style}
    />
  );
}
