import {faBars} from '@fortawesome/free-solid-svg-icons/faBars';
import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {faChartLine} from '@fortawesome/free-solid-svg-icons/faChartLine';
import {faNewspaper} from '@fortawesome/free-solid-svg-icons/faNewspaper';
import {faTags} from '@fortawesome/free-solid-svg-icons/faTags';
import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useUnseenAlertCount} from '../../lib/Services/alertsService';
import {useColors} from '../../styles/theme';
import {space, typeScale} from '../../styles/tokens';
import type {TabRoutes} from '../../types/navigation';
import {Icon} from '../Common/Icon';
import {MarketScreen} from '../Market/MarketScreen';
import {NewsFeedScreen} from '../News/NewsFeedScreen';
import {TrendsScreen} from '../Trends/TrendsScreen';
import {WristFeedScreen} from '../Wrist/WristFeedScreen';
import {MoreScreen} from './MoreScreen';
import {ScreenFrame} from './ScreenFrame';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS = {
  News: faNewspaper,
  Wrist: faCamera,
  Market: faTags,
  Trends: faChartLine,
  More: faBars,
};
const TAB_BAR_HEIGHT = 56;

export const MainTabs = () => {
  const {t} = useTranslation();
  const colors = useColors();
  const {bottom} = useSafeAreaInsets();
  const unseenAlerts = useUnseenAlertCount();
  return (
    <Tab.Navigator
      screenLayout={({children}) => (
        <ScreenFrame isAboveTabBar>{children}</ScreenFrame>
      )}
      screenOptions={({route}) => ({
        title: t(`screens.${route.name}`),
        headerTitleAlign: 'left',
        headerTitleStyle: typeScale.display,
        headerRightContainerStyle: {paddingRight: space.xs},
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typeScale.caption,
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: {height: TAB_BAR_HEIGHT + bottom},
        tabBarIcon: ({focused}) => (
          <Icon
            icon={TAB_ICONS[route.name]}
            color={focused ? 'action' : 'muted'}
            size={20}
          />
        ),
      })}>
      <Tab.Screen name="News" getComponent={() => NewsFeedScreen} />
      <Tab.Screen name="Wrist" getComponent={() => WristFeedScreen} />
      <Tab.Screen name="Market" getComponent={() => MarketScreen} />
      <Tab.Screen
        name="Trends"
        getComponent={() => TrendsScreen}
        options={{tabBarBadge: unseenAlerts || undefined}}
      />
      <Tab.Screen name="More" getComponent={() => MoreScreen} />
    </Tab.Navigator>
  );
};
