import type {Callable, Job} from './context';
import {
  deleteAccount,
  sweepDeletedAccounts,
} from './Services/accountDeletionService';
import {setBan} from './Services/banService';
import {findFinderListings} from './Services/finderListingsService';
import {askFinder} from './Services/finderService';
import {sendLikePushes} from './Services/likePushService';
import {setLike} from './Services/likeService';
import {searchMarket} from './Services/marketSearchService';
import {ingestNews} from './Services/newsIngestionService';
import {reservePhoto, sweepPhotos} from './Services/photoService';
import {deletePost} from './Services/postRemovalService';
import {collectPrices} from './Services/priceJobService';
import {createProfile, renameProfile} from './Services/profileService';
import {dropPushToken, savePushToken} from './Services/pushTokenService';
import {refreshRates} from './Services/ratesService';
import {reportPost, reviewPost} from './Services/reportService';
import {redeemSignInCode, sendSignInCode} from './Services/signInCodeService';
import {findReferenceListings} from './Services/watchListingsService';

export const callables: Callable[] = [
  sendSignInCode,
  redeemSignInCode,
  createProfile,
  renameProfile,
  searchMarket,
  findReferenceListings,
  askFinder,
  findFinderListings,
  reservePhoto,
  deletePost,
  setLike,
  reportPost,
  reviewPost,
  setBan,
  savePushToken,
  dropPushToken,
  deleteAccount,
];

export const jobs: Job[] = [
  ingestNews,
  refreshRates,
  collectPrices,
  sendLikePushes,
  sweepPhotos,
  sweepDeletedAccounts,
];
