import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {reaction} from 'mobx';
import {useEffect} from 'react';
import {SheetProvider} from 'react-native-actions-sheet';
import {useStore} from '../../components/app_context';
import {closeAllSheets} from '../../components/sheets/sheet';
import {useLayoutDirection} from '../../i18n/direction';
import {useTheme} from '../../theme';
import {APP_NAME} from '../../utils/app_name';
import RootStack from './RootStack';

const DOCUMENT_TITLE = {
  formatter: options =>
    options?.title ? `${options.title} · ${APP_NAME}` : APP_NAME,
};

function buildNavigationTheme({colorScheme, colors}) {
  return {
    dark: colorScheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.recording,
    },
  };
}

export default function Navigation({linking}) {
  const {account} = useStore();
  const theme = useTheme();
  const direction = useLayoutDirection();
  const navigationRef = useNavigationContainerRef();

  useEffect(
    () =>
      reaction(
        () => account.quotaRefusal,
        ({kind}) => {
          closeAllSheets();
          navigationRef.navigate('Paywall', {reason: kind});
        },
      ),
    [account, navigationRef],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      direction={direction}
      documentTitle={DOCUMENT_TITLE}
      theme={buildNavigationTheme(theme)}>
      <SheetProvider>
        <RootStack />
      </SheetProvider>
    </NavigationContainer>
  );
}
