import type {Callable, Job} from '../context';
import {
  deleteAccount,
  sweepDeletedAccounts,
} from '../Services/accountDeletionService';
import {setBan} from '../Services/banService';
import {sendLikePushes} from '../Services/likePushService';
import {setLike} from '../Services/likeService';
import {reservePhoto, sweepPhotos} from '../Services/photoService';
import {deletePost} from '../Services/postRemovalService';
import {dropPushToken, savePushToken} from '../Services/pushTokenService';
import {reportPost, reviewPost} from '../Services/reportService';

export const callables: Callable[] = [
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
export const jobs: Job[] = [sendLikePushes, sweepPhotos, sweepDeletedAccounts];
