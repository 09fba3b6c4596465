import {FieldValue, type DocumentSnapshot} from 'firebase-admin/firestore';
import {warn} from 'firebase-functions/logger';
import {
  finderQueriesPath,
  finderQuotaPath,
  queriesLeft,
  quotaResetAt,
  statusOf,
} from '../../lib/Helpers/finderHelper';
import {DAY} from '../../lib/Helpers/timeHelper';
import {Failure, type FailureReason} from '../../types/failure';
import {
  askFinderCall,
  finderQuerySchema,
  finderQuotaSchema,
  PENDING_MS,
  type FinderInput,
} from '../../types/finder';
import {askModel} from '../Apis/chatCompletions';
import {defineCallable, type ServerContext} from '../context';
import {finderPromptOf} from '../Helpers/finderPromptHelper';
import {readRecommendations} from '../Helpers/recommendationHelper';
import {readCatalogue} from './catalogueService';
import {requireMember} from './standingService';

/** Failed queries are free to the member but not to the operator. */
export const ATTEMPTS_A_DAY = 50;

export const finderQueryIn = (stored: DocumentSnapshot | undefined) =>
  stored?.exists
    ? finderQuerySchema.parse({id: stored.id, ...stored.data()})
    : null;

async function recommend(context: ServerContext, input: FinderInput) {
  try {
    const [answer, {brands}] = await Promise.all([
      askModel(context.settings, finderPromptOf(input)),
      readCatalogue(context),
    ]);
    return readRecommendations(answer, brands);
  } catch (error) {
    warn('The finder’s model failed.', {cause: (error as Error).message});
    return null;
  }
}

export const askFinder = defineCallable(
  askFinderCall,
  async (context, caller, {queryId, input}) => {
    const {db, settings} = context;
    const {uid} = await requireMember(context, caller);
    if (!settings.MODEL_URL || !settings.MODEL_NAME) {
      warn('The finder needs MODEL_URL and MODEL_NAME. See sample.env.');
      throw new Failure('finder/unavailable');
    }
    const now = context.now();
    const queryRef = db.collection(finderQueriesPath(uid)).doc(queryId);
    const quotaRef = db.doc(finderQuotaPath(uid, now));

    // A claim lapses by itself, so a server that dies mid-query costs the member nothing.
    const claim = await db.runTransaction<'new' | 'known' | FailureReason>(
      async transaction => {
        const [storedQuota, storedQuery, standing] = await transaction.getAll(
          quotaRef,
          queryRef,
          db.doc(`standings/${uid}`),
        );
        const {claims, attempts} = finderQuotaSchema.parse(
          storedQuota?.data() ?? {},
        );
        const earlier = finderQueryIn(storedQuery);
        if (!standing?.exists) {
          return 'common/signInNeeded';
        }
        if (earlier && statusOf(earlier, now) !== 'failed') {
          return 'known';
        }
        if (queriesLeft(claims, now) === 0) {
          return 'finder/dailyLimit';
        }
        if (attempts >= ATTEMPTS_A_DAY) {
          return 'finder/tooManyAttempts';
        }
        transaction
          .set(quotaRef, {
            claims: {...claims, [queryId]: now + PENDING_MS},
            attempts: attempts + 1,
            expiresAt: new Date(quotaResetAt(now) + DAY),
          })
          .set(queryRef, {
            input,
            createdAt: new Date(now),
            status: 'pending',
            recommendations: [],
          });
        return 'new';
      },
      {maxAttempts: 15},
    );
    if (claim === 'known') {
      return null;
    }
    if (claim !== 'new') {
      throw new Failure(claim);
    }

    const recommendations = await recommend(context, input);
    // Updates fail once an account's documents are gone, so nothing is written for a deleted member.
    await db
      .batch()
      .update(quotaRef, {
        [`claims.${queryId}`]: recommendations
          ? quotaResetAt(now)
          : FieldValue.delete(),
      })
      .update(
        queryRef,
        recommendations
          ? {status: 'done', recommendations}
          : {status: 'failed'},
      )
      .commit();
    return null;
  },
);
