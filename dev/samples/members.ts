import type {ServerContext} from '../../functions/context';
import {createProfile} from '../../functions/Services/profileService';
import {setModerator} from '../../functions/Services/standingService';
import {HOST} from '../addresses';
import {TEST_LOGINS, TEST_PASSWORD} from '../logins';

export async function createSampleMember(
  context: ServerContext,
  {uid, email, handle}: {uid: string; email: string; handle: string},
) {
  await context.auth.createUser({
    uid,
    email,
    emailVerified: true,
    password: TEST_PASSWORD,
  });
  await createProfile.run(
    context,
    {uid, address: HOST},
    {handle, currency: 'USD', acceptsTerms: true},
  );
}

export async function loadTestLogins(context: ServerContext) {
  await Promise.all(
    Object.values(TEST_LOGINS).map(login => createSampleMember(context, login)),
  );
  await setModerator(context, TEST_LOGINS.moderator.handle, true);
}
