import type {LinkingOptions} from '@react-navigation/native';
import type {StackRoutes} from '../../types/navigation';

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: ['dialtide://'],
  config: {
    initialRouteName: 'Tabs',
    // Browser is left out: a link must not put a stranger's page inside the app.
    screens: {
      Tabs: {
        screens: {
          News: '',
          Wrist: 'wrist',
          Market: 'market',
          Trends: 'trends',
          More: 'more',
        },
      },
      NewsSearch: 'news/search',
      NewsSources: 'news/sources',
      SavedNews: 'news/saved',
      NewsDetail: 'news/:itemId',
      PostDetail: 'wrist/:postId',
      ReferenceDetail: 'trends/:referenceId',
      Watchlist: 'watchlist',
      PriceAlerts: 'alerts',
      Finder: 'finder',
      FinderHistory: 'finder/history',
      FinderResult: 'finder/:queryId',
      Dealers: 'dealers',
      DealerBrowse: 'dealers/browse',
      DealerDetail: 'dealers/:dealerId',
      Brands: 'brands',
      BrandDetail: 'brands/:brandId',
      Profile: 'profile',
      ReportsQueue: 'reports',
      Settings: 'settings',
      BlockedMembers: 'settings/blocked',
      DeleteAccount: 'settings/delete-account',
      About: 'about',
      Policy: 'about/:policy(privacy|terms|deletion)',
    },
  },
};
