import type {FirebaseApp} from 'firebase/app';
import type {Auth} from 'firebase/auth';
import type {Firestore as LiveFirestore} from 'firebase/firestore';
import type {Firestore} from 'firebase/firestore/lite';
import type {Functions} from 'firebase/functions';
import type {ComponentType} from 'react';
import type {MediaStore} from './media';
import type {NativeMapProps} from './nativeMap';
import type {Photos} from './photos';
import type {PositionSource} from './position';
import type {PushService} from './push';
import type {WebPageProps} from './webPage';

export interface FirebaseHandles {
  app: FirebaseApp;
  auth: Auth;
  db: Firestore;
  functions: Functions;
  /** The full SDK, for listeners. It is large, so it loads on first use. */
  loadLiveDb(): Promise<LiveFirestore>;
}

export interface DeviceRegion {
  locale: string;
  country: string;
  currency: string;
}

export interface Links {
  /** Decides the form of addresses that are handed to other apps. */
  system: {os: 'ios' | 'android' | 'other'; version: string};
  /** Rejects when no app takes the address. */
  open(url: string): Promise<void>;
}

export type Share = (content: {
  title: string;
  message: string;
  url?: string;
}) => Promise<void>;

/** Everything outside the app's own code. Each entry point hands one to App. */
export interface Runtime {
  firebase: FirebaseHandles;
  region: DeviceRegion;
  /** Where members can write to the operator. */
  supportEmail: string;
  links: Links;
  share: Share;
  photos: Photos;
  position: PositionSource;
  WebPage: ComponentType<WebPageProps>;
  /** Absent where the native map cannot work. */
  NativeMap?: ComponentType<NativeMapProps>;
  media?: MediaStore;
  push?: PushService;
}
