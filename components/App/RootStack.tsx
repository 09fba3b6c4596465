import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {StackRoutes} from '../../types/navigation';
import {AboutScreen} from '../Account/AboutScreen';
import {BlockedMembersScreen} from '../Account/BlockedMembersScreen';
import {DeleteAccountScreen} from '../Account/DeleteAccountScreen';
import {PolicyScreen} from '../Account/PolicyScreen';
import {ProfileScreen} from '../Account/ProfileScreen';
import {SettingsScreen} from '../Account/SettingsScreen';
import {BrandDetailScreen} from '../Brands/BrandDetailScreen';
import {BrandsScreen} from '../Brands/BrandsScreen';
import {IconButton} from '../Common/IconButton';
import {DealerBrowseScreen} from '../Dealers/DealerBrowseScreen';
import {DealerDetailScreen} from '../Dealers/DealerDetailScreen';
import {DealersScreen} from '../Dealers/DealersScreen';
import {FinderHistoryScreen} from '../Finder/FinderHistoryScreen';
import {FinderResultScreen} from '../Finder/FinderResultScreen';
import {FinderScreen} from '../Finder/FinderScreen';
import {BrowserScreen} from '../Market/BrowserScreen';
import {ComposeModal} from '../Modals/Compose/ComposeModal';
import {SignInModal} from '../Modals/SignIn/SignInModal';
import {ReportsQueueScreen} from '../Moderation/ReportsQueueScreen';
import {NewsDetailScreen} from '../News/NewsDetailScreen';
import {NewsSearchScreen} from '../News/NewsSearchScreen';
import {NewsSourcesScreen} from '../News/NewsSourcesScreen';
import {SavedNewsScreen} from '../News/SavedNewsScreen';
import {PriceAlertsScreen} from '../Trends/PriceAlertsScreen';
import {ReferenceDetailScreen} from '../Trends/ReferenceDetailScreen';
import {WatchlistScreen} from '../Trends/WatchlistScreen';
import {PostDetailScreen} from '../Wrist/PostDetailScreen';
import {MainTabs} from './MainTabs';
import {ScreenFrame} from './ScreenFrame';

const Stack = createNativeStackNavigator<StackRoutes>();

// With Metro's inline requires, getComponent keeps a screen's code unloaded until it opens.
export const RootStack = memo(() => {
  const {t} = useTranslation();
  return (
    <Stack.Navigator
      screenLayout={({route, children}) =>
        route.name === 'Tabs' ? children : <ScreenFrame>{children}</ScreenFrame>
      }
      screenOptions={({route}) => ({
        title: t(`screens.${route.name}`),
        headerBackButtonDisplayMode: 'minimal',
      })}>
      <Stack.Screen
        name="Tabs"
        component={MainTabs}
        options={{headerShown: false}}
      />
      <Stack.Screen name="NewsDetail" getComponent={() => NewsDetailScreen} />
      <Stack.Screen name="NewsSearch" getComponent={() => NewsSearchScreen} />
      <Stack.Screen name="NewsSources" getComponent={() => NewsSourcesScreen} />
      <Stack.Screen name="SavedNews" getComponent={() => SavedNewsScreen} />
      <Stack.Screen name="PostDetail" getComponent={() => PostDetailScreen} />
      <Stack.Screen name="Browser" getComponent={() => BrowserScreen} />
      <Stack.Screen
        name="ReferenceDetail"
        getComponent={() => ReferenceDetailScreen}
      />
      <Stack.Screen name="Watchlist" getComponent={() => WatchlistScreen} />
      <Stack.Screen name="PriceAlerts" getComponent={() => PriceAlertsScreen} />
      <Stack.Screen name="Finder" getComponent={() => FinderScreen} />
      <Stack.Screen
        name="FinderResult"
        getComponent={() => FinderResultScreen}
      />
      <Stack.Screen
        name="FinderHistory"
        getComponent={() => FinderHistoryScreen}
      />
      <Stack.Screen name="Dealers" getComponent={() => DealersScreen} />
      <Stack.Screen
        name="DealerBrowse"
        getComponent={() => DealerBrowseScreen}
      />
      <Stack.Screen
        name="DealerDetail"
        getComponent={() => DealerDetailScreen}
      />
      <Stack.Screen name="Brands" getComponent={() => BrandsScreen} />
      <Stack.Screen name="BrandDetail" getComponent={() => BrandDetailScreen} />
      <Stack.Screen name="Profile" getComponent={() => ProfileScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen
        name="BlockedMembers"
        getComponent={() => BlockedMembersScreen}
      />
      <Stack.Screen
        name="DeleteAccount"
        getComponent={() => DeleteAccountScreen}
      />
      <Stack.Screen name="About" getComponent={() => AboutScreen} />
      <Stack.Screen
        name="ReportsQueue"
        getComponent={() => ReportsQueueScreen}
      />
      <Stack.Group
        screenOptions={({navigation}) => ({
          presentation: 'modal',
          animation: 'slide_from_bottom',
          headerLeft: () => (
            <IconButton
              icon={faXmark}
              color="text"
              label={t('close')}
              onPress={navigation.goBack}
            />
          ),
        })}>
        <Stack.Screen name="SignIn" getComponent={() => SignInModal} />
        <Stack.Screen name="Compose" getComponent={() => ComposeModal} />
        <Stack.Screen name="Policy" getComponent={() => PolicyScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
});
