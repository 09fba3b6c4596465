import {randomInt, randomUUID} from 'node:crypto';
import {FirebaseAuthError, type Auth} from 'firebase-admin/auth';
import type {Timestamp} from 'firebase-admin/firestore';
import {DAY, HOUR, MINUTE} from '../../lib/Helpers/timeHelper';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  redeemCodeCall,
  sendCodeCall,
} from '../../types/account';
import {Failure, type FailureReason} from '../../types/failure';
import {defineCallable} from '../context';
import {hashOf} from '../Helpers/hashHelper';
import {spendAllowance} from './rateLimitService';

const TRIES = 5;
const SENDS_PER_CALLER = {name: 'codesByCaller', most: 60, windowMs: HOUR};
const SENDS_PER_ADDRESS = [
  {name: 'codesByHour', most: 5, windowMs: HOUR},
  {name: 'codesByDay', most: 15, windowMs: DAY},
];

interface StoredCode {
  salt: string;
  hash: string;
  triesLeft: number;
  expiresAt: Timestamp;
}

const codePath = (email: string) => `signInCodes/${hashOf(email)}`;

export const sendSignInCode = defineCallable(
  sendCodeCall,
  async (context, caller, {email}) => {
    await spendAllowance(context, SENDS_PER_CALLER, caller.address);
    for (const limit of SENDS_PER_ADDRESS) {
      await spendAllowance(context, limit, email);
    }

    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(
      CODE_LENGTH,
      '0',
    );
    const salt = randomUUID();
    await context.db.doc(codePath(email)).set({
      salt,
      hash: hashOf(salt, code),
      triesLeft: TRIES,
      expiresAt: new Date(context.now() + CODE_LIFETIME_MINUTES * MINUTE),
    });

    const body = `Your Dialtide sign-in code is ${code}.\n\nIt works once, for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, you can ignore this message.`;
    await context.mail
      .send(email, 'Your Dialtide sign-in code', body)
      .catch((error: Error) => {
        console.error(`A sign-in code was not sent: ${error.message}`);
        throw new Failure('account/mailFailed');
      });
    return null;
  },
);

async function confirmedUidOf(auth: Auth, email: string) {
  const user = await auth.getUserByEmail(email).catch((error: unknown) => {
    if (
      error instanceof FirebaseAuthError &&
      error.code === 'auth/user-not-found'
    ) {
      return null;
    }
    throw error;
  });
  if (user?.emailVerified) {
    return user.uid;
  }
  // Anyone can register a password on an address. That account must not become the owner's.
  if (user) {
    await auth.deleteUser(user.uid);
  }
  return (await auth.createUser({email, emailVerified: true})).uid;
}

export const redeemSignInCode = defineCallable(
  redeemCodeCall,
  async ({db, auth, now}, _caller, {email, code}) => {
    const ref = db.doc(codePath(email));
    // Throwing inside the transaction would undo the counted try.
    const refusal = await db.runTransaction(
      async (transaction): Promise<FailureReason | null> => {
        const stored = (await transaction.get(ref)).data() as
          | StoredCode
          | undefined;
        if (
          !stored ||
          stored.triesLeft === 0 ||
          stored.expiresAt.toMillis() <= now()
        ) {
          return 'account/codeExpired';
        }
        if (hashOf(stored.salt, code) !== stored.hash) {
          transaction.update(ref, {triesLeft: stored.triesLeft - 1});
          return 'account/codeWrong';
        }
        transaction.delete(ref);
        return null;
      },
    );
    if (refusal) {
      throw new Failure(refusal);
    }
    return {
      token: await auth.createCustomToken(await confirmedUidOf(auth, email)),
    };
  },
);
