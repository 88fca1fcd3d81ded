import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {View} from 'react-native';
import {useStore} from '../../components/app_context';
import {createThemedStyles, useIsWideLayout} from '../../theme';
import BriefList from '../briefs/brief_list';
import {NavigationRail} from './tab_bar';

const DETAIL_ROUTE_NAMES = ['Brief', 'Processing'];

/**
 * On a wide window, puts the tabs and the list of briefs beside the stack. Both layouts share one
 * navigation state, so URLs and Back behave the same and a rotation loses nothing.
 */
export default observer(function SplitLayout({state, navigation, children}) {
  const styles = useStyles();
  const {briefs} = useStore();
  const isWide = useIsWideLayout();
  const route = state.routes[state.index];
  const tabName = DETAIL_ROUTE_NAMES.includes(route.name)
    ? 'Briefs'
    : (getFocusedRouteNameFromRoute(state.routes[0]) ?? 'Briefs');

  function selectTab(screen) {
    if (state.index > 0) {
      navigation.popToTop();
    }
    // In one update with the pop, the tab would replace the list in the browser's history.
    requestAnimationFrame(() => navigation.navigate('Tabs', {screen}));
  }

  return (
    <View style={styles.layout}>
      {isWide && <NavigationRail selectedName={tabName} onSelect={selectTab} />}
      {isWide && tabName === 'Briefs' && !briefs.isListEmpty && (
        <View style={styles.list}>
          <BriefList
            selectedId={route.params?.briefId ?? route.params?.runId}
          />
        </View>
      )}
      <View style={styles.detail}>{children}</View>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  layout: {flex: 1, flexDirection: 'row'},
  list: {
    width: '42%',
    maxWidth: 400,
    borderEndWidth: 1,
    borderColor: colors.border,
  },
  detail: {flex: 1},
}));
