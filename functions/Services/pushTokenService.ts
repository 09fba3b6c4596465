import {DAY} from '../../lib/Helpers/timeHelper';
import {dropPushTokenCall, savePushTokenCall} from '../../types/push';
import {defineCallable, type ServerContext} from '../context';
import {hashOf} from '../Helpers/hashHelper';
import {spendAllowance} from './rateLimitService';
import {requireMember} from './standingService';

const SAVES = {name: 'pushTokens', most: 300, windowMs: DAY};
const MOST_DEVICES = 10;
const UNUSED_TOKEN_LIFETIME_MS = 180 * DAY;

// Keyed by the token, so that a device belongs to the last member who signed in on it.
const tokenPath = (token: string) => `pushTokens/${hashOf(token)}`;

export const savePushToken = defineCallable(
  savePushTokenCall,
  async (context, caller, {token, platform}) => {
    const {uid} = await requireMember(context, caller);
    await spendAllowance(context, SAVES, uid);
    await context.db.doc(tokenPath(token)).set({
      userId: uid,
      token,
      platform,
      updatedAt: new Date(context.now()),
      expiresAt: new Date(context.now() + UNUSED_TOKEN_LIFETIME_MS),
    });
    return null;
  },
);

/** Holding the token is the proof, since a device that signed out offline asks as a guest. */
export const dropPushToken = defineCallable(
  dropPushTokenCall,
  async ({db}, _caller, {token}) => {
    await db.doc(tokenPath(token)).delete();
    return null;
  },
);

export async function readPushTokens(
  {db}: ServerContext,
  uid: string,
): Promise<string[]> {
  const devices = await db
    .collection('pushTokens')
    .where('userId', '==', uid)
    .orderBy('updatedAt', 'desc')
    .limit(MOST_DEVICES)
    .get();
  return devices.docs.map(device => device.get('token'));
}
