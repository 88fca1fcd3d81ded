import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import {useReducedMotion} from 'react-native-reanimated';
import {useIsCompanion} from '../../components/app_context';
import BackButton from '../../components/header/back';
import CloseButton from '../../components/header/close';
import MinimizeButton from '../../components/header/minimize';
import RecorderActions from '../../components/header/recorder_actions';
import RestorePurchaseButton from '../../components/header/restore_purchase';
import {
  palettes,
  spacing,
  ThemeProvider,
  useIsWideLayout,
  useTheme,
} from '../../theme';
import Brief from '../brief/Brief';
import Account from '../me/Account';
import Paywall from '../paywall/Paywall';
import Processing from '../processing/Processing';
import Recorder from '../recorder/Recorder';
import SignIn from '../sign_in/SignIn';
import {renderScreenLayout} from './screen_layout';
import SplitLayout from './split_layout';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const renderSplitLayout = props => <SplitLayout {...props} />;
const renderBackButton = () => <BackButton />;
const renderCloseButton = () => <CloseButton />;
const renderRestoreButton = () => <RestorePurchaseButton />;

const RECORDER_OPTIONS = {
  headerLeft: () => (
    <ThemeProvider colorScheme="dark">
      <MinimizeButton />
    </ThemeProvider>
  ),
  headerRight: () => (
    <ThemeProvider colorScheme="dark">
      <RecorderActions />
    </ThemeProvider>
  ),
  headerStyle: {backgroundColor: palettes.dark.background},
  contentStyle: {backgroundColor: palettes.dark.background},
};

// The wide layout changes `briefId` on a mounted route, whose state belongs to the earlier brief.
function KeyedBrief(props) {
  return <Brief key={props.route.params.briefId} {...props} />;
}

export default function RootStack() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isCompanion = useIsCompanion();
  const isWide = useIsWideLayout();
  const usesFade = useReducedMotion() || isWide;
  const screenOptions = {
    animation: usesFade ? 'fade' : 'default',
    animationDuration: 250,
    headerTitle: '',
    headerLeft: renderBackButton,
    // Only the browser's header reads these two; a native header has its own margins.
    headerLeftContainerStyle: {paddingStart: spacing.sm},
    headerRightContainerStyle: {paddingEnd: spacing.sm},
    headerShadowVisible: false,
    headerStyle: {backgroundColor: colors.background},
  };
  // These are pushed, not presented: iOS cannot show the app's sheets or toasts over a native modal.
  const modalOptions = {
    animation: usesFade ? 'fade' : 'slide_from_bottom',
    headerLeft: renderCloseButton,
  };
  return (
    <Stack.Navigator layout={renderSplitLayout} screenOptions={screenOptions}>
      <Stack.Screen
        name="Tabs"
        component={TabNavigator}
        options={{headerShown: false}}
      />
      <Stack.Group screenLayout={renderScreenLayout}>
        <Stack.Screen name="Brief" component={KeyedBrief} />
        <Stack.Screen
          name="Account"
          component={Account}
          options={{title: t('account.title')}}
        />
      </Stack.Group>
      <Stack.Group
        screenLayout={renderScreenLayout}
        screenOptions={modalOptions}>
        {!isCompanion && (
          <Stack.Screen
            name="Recorder"
            component={Recorder}
            options={RECORDER_OPTIONS}
          />
        )}
        <Stack.Screen name="Processing" component={Processing} />
        <Stack.Screen
          name="SignIn"
          component={SignIn}
          options={{title: t('signIn.title')}}
        />
        <Stack.Screen
          name="Paywall"
          component={Paywall}
          options={{title: t('me.upgrade'), headerRight: renderRestoreButton}}
        />
      </Stack.Group>
    </Stack.Navigator>
  );
}
