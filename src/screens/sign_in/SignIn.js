import {useTranslation} from 'react-i18next';
import ScrollScreen from '../../components/scroll_screen';
import SignInForm from './sign_in_form';

export default function SignIn({navigation}) {
  const {t} = useTranslation();
  // The user can close this screen while the code is being verified.
  const closeScreen = () => navigation.isFocused() && navigation.goBack();
  return (
    <ScrollScreen>
      <SignInForm message={t('signIn.message')} onSignedIn={closeScreen} />
    </ScrollScreen>
  );
}
