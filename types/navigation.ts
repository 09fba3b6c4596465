import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {DealerRoutes} from './dealerRoutes';
import type {NewsRoutes} from './newsRoutes';

export type TabRoutes = {
  News: undefined;
  Wrist: undefined;
  Market: {query?: string} | undefined;
  Trends: undefined;
  More: undefined;
};

export type StackRoutes = NewsRoutes &
  DealerRoutes & {
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    Browser: {url: string; title: string};
    ReferenceDetail: {referenceId: string};
    Watchlist: undefined;
    PriceAlerts: undefined;
    Finder: undefined;
    FinderResult: {queryId: string};
    FinderHistory: undefined;
    Brands: undefined;
    BrandDetail: {brandId: string};
    Compose: undefined;
    PostDetail: {postId: string};
    Profile: undefined;
    BlockedMembers: undefined;
    DeleteAccount: undefined;
    ReportsQueue: undefined;
    SignIn: undefined;
    Settings: undefined;
    About: undefined;
    Policy: {policy: 'privacy' | 'terms' | 'deletion'};
  };

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
