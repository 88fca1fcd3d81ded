import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MarkedText} from '../../components/highlighted_text';
import QuoteIllustration from '../../components/quote_illustration';
import ScrollScreen from '../../components/scroll_screen';
import {createThemedStyles, spacing, useIsWideLayout} from '../../theme';
import SignInForm from './sign_in_form';

/** The companion's first screen. It has no guest mode. */
export default function Welcome() {
  const {t} = useTranslation();
  const styles = useStyles();
  const isWide = useIsWideLayout();
  return (
    <View style={styles.screen}>
      {isWide && (
        <View style={[styles.column, styles.brandColumn]}>
          <QuoteIllustration />
          <MarkedText
            variant="display"
            isCentered
            markup={t('paywall.headline')}
          />
        </View>
      )}
      <View style={styles.column}>
        <ScrollScreen>
          <View style={styles.form}>
            <SignInForm message={t('signIn.companionMessage')} />
          </View>
        </ScrollScreen>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, flexDirection: 'row'},
  column: {flex: 1},
  brandColumn: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    backgroundColor: colors.surfaceMuted,
  },
  form: {flexGrow: 1, justifyContent: 'center'},
}));
