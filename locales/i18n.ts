import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import about from './en/about.json';
import account from './en/account.json';
import brands from './en/brands.json';
import common from './en/common.json';
import countries from './en/countries.json';
import currencies from './en/currencies.json';
import dealers from './en/dealers.json';
import finder from './en/finder.json';
import market from './en/market.json';
import moderation from './en/moderation.json';
import news from './en/news.json';
import policies from './en/policies.json';
import profile from './en/profile.json';
import trends from './en/trends.json';
import wrist from './en/wrist.json';

const en = {
  about,
  account,
  brands,
  common,
  countries,
  currencies,
  dealers,
  finder,
  market,
  moderation,
  news,
  policies,
  profile,
  trends,
  wrist,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: {en},
  defaultNS: 'common',
  initAsync: false,
  // React Native draws text as text, so there is no markup to escape.
  interpolation: {escapeValue: false},
});
