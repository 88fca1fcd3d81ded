import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from '../../components/app_context';
import AppIcon from '../../components/app_icon';
import {useAsyncAction} from '../../components/async_action';
import Banner from '../../components/banner';
import Button from '../../components/button';
import Text from '../../components/text';
import TextField from '../../components/text_field';
import {getErrorMessage} from '../../i18n/errors';
import {spacing} from '../../theme';
import {CODE_LENGTH, isPlausibleEmail} from '../../utils/sign_in_input';
import CodeField from './code_field';

const MAX_EMAIL_LENGTH = 254;
const UNUSABLE_CODE_ERRORS = ['code_expired', 'too_many_attempts'];

function Step({title, message, children}) {
  return (
    <View style={styles.step}>
      <View style={styles.introduction}>
        <AppIcon size={48} />
        <Text role="heading" variant="display" style={styles.title}>
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </View>
      {children}
    </View>
  );
}

function EmailStep({message, email, onChangeEmail, onCodeSent}) {
  const {t} = useTranslation();
  const {account} = useStore();
  const {isPending, errorCode, setErrorCode, runAction} = useAsyncAction();

  function submitEmail() {
    if (isPlausibleEmail(email)) {
      runAction(() => account.requestCode(email).then(onCodeSent));
    } else {
      setErrorCode('invalid_email');
    }
  }

  function changeEmail(text) {
    setErrorCode(null);
    onChangeEmail(text);
  }

  return (
    <Step title={t('signIn.title')} message={message}>
      <TextField
        autoFocus
        label={t('account.email')}
        placeholder="name@example.com"
        value={email}
        onChangeText={changeEmail}
        editable={Boolean(onChangeEmail)}
        error={errorCode && getErrorMessage(errorCode)}
        maxLength={MAX_EMAIL_LENGTH}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        submitBehavior="submit"
        onSubmitEditing={submitEmail}
      />
      <Button
        title={t('signIn.sendCode')}
        isLoading={isPending}
        onPress={submitEmail}
      />
    </Step>
  );
}

function CodeStep({email, onEditEmail, onSignedIn}) {
  const {t} = useTranslation();
  const {account} = useStore();
  const [code, setCode] = useState('');
  const [wasResent, setWasResent] = useState(false);
  const {isPending, errorCode, setErrorCode, runAction} = useAsyncAction();
  const needsNewCode = UNUSABLE_CODE_ERRORS.includes(errorCode);

  function submitCode(fullCode) {
    runAction(() => account.signIn(email, fullCode).then(onSignedIn));
  }

  function changeCode(newCode) {
    setCode(newCode);
    setErrorCode(null);
    setWasResent(false);
    if (newCode.length === CODE_LENGTH) {
      submitCode(newCode);
    }
  }

  function resendCode() {
    runAction(async () => {
      await account.requestCode(email);
      setCode('');
      setWasResent(true);
    });
  }

  return (
    <Step
      title={t('signIn.codeTitle')}
      message={t('signIn.codeMessage', {email: email.trim()})}>
      <CodeField
        code={code}
        onChange={changeCode}
        error={errorCode && getErrorMessage(errorCode)}
      />
      {wasResent && !errorCode && (
        <Banner icon="mail" message={t('signIn.codeResent')} />
      )}
      {needsNewCode ? (
        <Button title={t('signIn.resendCode')} onPress={resendCode} />
      ) : (
        <Button
          title={t('common.continue')}
          disabled={code.length < CODE_LENGTH}
          isLoading={isPending}
          onPress={() => submitCode(code)}
        />
      )}
      <View>
        {!needsNewCode && (
          <Button
            title={t('signIn.resendCode')}
            variant="plain"
            onPress={resendCode}
          />
        )}
        {onEditEmail && (
          <Button
            title={t('signIn.changeEmail')}
            variant="plain"
            onPress={onEditEmail}
          />
        )}
      </View>
    </Step>
  );
}

export default function SignInForm({message, onSignedIn}) {
  const {t} = useTranslation();
  const {account} = useStore();
  // An expired session keeps its address: signing in as another user would drop its unsynced changes.
  const [fixedEmail] = useState(account.profile.email);
  const [email, setEmail] = useState(fixedEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);
  return isCodeSent ? (
    <CodeStep
      email={email}
      onEditEmail={fixedEmail ? undefined : () => setIsCodeSent(false)}
      onSignedIn={onSignedIn}
    />
  ) : (
    <EmailStep
      message={fixedEmail ? t('me.sessionExpired') : message}
      email={email}
      onChangeEmail={fixedEmail ? undefined : setEmail}
      onCodeSent={() => setIsCodeSent(true)}
    />
  );
}

const styles = StyleSheet.create({
  step: {gap: spacing.lg},
  introduction: {gap: spacing.xs, marginBottom: spacing.xs},
  title: {marginTop: spacing.lg},
});
