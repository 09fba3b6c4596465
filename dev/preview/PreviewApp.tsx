import {
  browserLocalPersistence,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import {App} from '../../App';
import type {Runtime} from '../../types/runtime';
import {SUPPORT_EMAIL} from '../addresses';
import {connectEmulatedFirebase} from '../client/emulatedFirebase';
import {createLocalParts} from '../client/localParts';
import {TEST_PASSWORD} from '../logins';
import {browserPhotos} from './browserPhotos';
import {FramedWebPage} from './FramedWebPage';
import {ports} from './ports';
import {switchedPosition} from './switchedPosition';

const REGION_CURRENCIES: Record<string, string> = {
  CH: 'CHF',
  DE: 'EUR',
  FR: 'EUR',
  GB: 'GBP',
  JP: 'JPY',
};

const firebase = connectEmulatedFirebase(ports, browserLocalPersistence);
const {baseName: locale, region: country = 'US'} = new Intl.Locale(
  new Intl.NumberFormat().resolvedOptions().locale,
);
const handOffs: string[] = [];

window.dialtide = {
  handOffs,
  canOpenLinks: true,
  signIn: async email =>
    (await signInWithEmailAndPassword(firebase.auth, email, TEST_PASSWORD)).user
      .uid,
  signOut: () => signOut(firebase.auth),
};

const runtime: Runtime = {
  ...createLocalParts(ports),
  firebase,
  supportEmail: SUPPORT_EMAIL,
  region: {locale, country, currency: REGION_CURRENCIES[country] ?? 'USD'},
  links: {
    system: {os: 'other', version: '0'},
    async open(url) {
      if (!window.dialtide?.canOpenLinks) {
        throw new Error('No app takes this address.');
      }
      handOffs.push(url);
    },
  },
  async share({message, url}) {
    handOffs.push(['Share:', message, url].filter(Boolean).join(' '));
  },
  photos: browserPhotos,
  position: switchedPosition,
  WebPage: FramedWebPage,
};

export const PreviewApp = () => <App runtime={runtime} />;
