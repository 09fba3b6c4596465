import {standingSchema} from '../../types/account';
import {Failure} from '../../types/failure';
import type {Caller, ServerContext} from '../context';

/** A deleted member's token stays valid for a while, so the token alone proves nothing. */
export async function requireMember({db}: ServerContext, {uid}: Caller) {
  const standing = uid && (await db.doc(`standings/${uid}`).get()).data();
  if (!uid || !standing) {
    throw new Failure('common/signInNeeded');
  }
  return {uid, ...standingSchema.parse(standing)};
}

export async function requireModerator(context: ServerContext, caller: Caller) {
  const member = await requireMember(context, caller);
  if (!member.isModerator) {
    throw new Failure('common/refused');
  }
  return member;
}

export function handlePath(handle: string) {
  return `handles/@${handle.toLowerCase()}`;
}

export async function setModerator(
  {db}: ServerContext,
  handle: string,
  isModerator: boolean,
) {
  const uid: string | undefined = (await db.doc(handlePath(handle)).get()).get(
    'uid',
  );
  if (!uid) {
    throw new Error(`No member has the handle ${handle}.`);
  }
  await db.doc(`standings/${uid}`).update({isModerator});
}
