import type {Callable, Job} from './context';
import * as market from './Endpoints/market';
import * as news from './Endpoints/news';
import * as prices from './Endpoints/prices';
import * as wrist from './Endpoints/wrist';
import {createProfile, renameProfile} from './Services/profileService';
import {redeemSignInCode, sendSignInCode} from './Services/signInCodeService';

const areas = [market, news, prices, wrist];

export const callables: Callable[] = [
  sendSignInCode,
  redeemSignInCode,
  createProfile,
  renameProfile,
  ...areas.flatMap(area => area.callables),
];

export const jobs: Job[] = areas.flatMap(area => area.jobs);
