import {Failure} from '../../types/failure';
import {setBanCall} from '../../types/moderation';
import {defineCallable, type Caller, type ServerContext} from '../context';
import {isWritten} from '../Helpers/writeHelper';
import {requireMember, requireModerator} from './standingService';

export async function requireUnbanned(context: ServerContext, caller: Caller) {
  const member = await requireMember(context, caller);
  if (member.isBanned) {
    throw new Failure('account/banned');
  }
  return member;
}

export const setBan = defineCallable(
  setBanCall,
  async (context, caller, {userId, isBanned}) => {
    await requireModerator(context, caller);
    const standing = await context.db.doc(`standings/${userId}`).get();
    if (isBanned && standing.get('isModerator')) {
      throw new Failure('moderation/isModerator');
    }
    if (!(await isWritten(standing.ref.update({isBanned})))) {
      throw new Failure('moderation/memberGone');
    }
    return null;
  },
);
