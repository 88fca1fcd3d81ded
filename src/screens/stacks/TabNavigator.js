import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {useIsWideLayout} from '../../theme';
import Briefs from '../briefs/Briefs';
import Me from '../me/Me';
import Tasks from '../tasks/Tasks';
import {renderScreenLayout} from './screen_layout';
import StatusBanners from './status_banners';
import {BottomTabBar} from './tab_bar';

const Tab = createBottomTabNavigator();

const renderTabBar = props => (
  <>
    <StatusBanners />
    <BottomTabBar {...props} />
  </>
);
const renderStatusBanners = () => <StatusBanners />;

export default function TabNavigator() {
  const {t} = useTranslation();
  const isWide = useIsWideLayout();
  return (
    <Tab.Navigator
      tabBar={isWide ? renderStatusBanners : renderTabBar}
      backBehavior="history"
      screenLayout={renderScreenLayout}
      screenOptions={{headerShown: false}}>
      <Tab.Screen
        name="Briefs"
        component={Briefs}
        options={{title: t('tabs.briefs')}}
      />
      <Tab.Screen
        name="Tasks"
        component={Tasks}
        options={{title: t('tabs.tasks')}}
      />
      <Tab.Screen name="Me" component={Me} options={{title: t('tabs.me')}} />
    </Tab.Navigator>
  );
}
