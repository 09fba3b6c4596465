import type {QueryDocumentSnapshot} from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import {isoOfDay} from '../../lib/Helpers/dayHelper';
import {formatMoney} from '../../lib/Helpers/moneyHelper';
import {watchNameOf} from '../../lib/Helpers/quoteHelper';
import {medianAt} from '../../lib/Helpers/rateHistoryHelper';
import {crossesTarget, type PriceMove} from '../../lib/Helpers/targetHelper';
import {DAY} from '../../lib/Helpers/timeHelper';
import type {Quote} from '../../types/prices';
import {
  priceAlertSchema,
  targetSchema,
  type PriceAlert,
} from '../../types/watchlist';
import type {ServerContext} from '../context';
import {readRateHistories} from './ratesService';

const ALERT_LIFETIME_MS = 180 * DAY;
// A mail that is later than this would mislead more than it helps.
const MAIL_LIFETIME_MS = 2 * DAY;
const MEMBERS_AT_ONCE = 8;
const MAIL_LOCALE = 'en-GB';

/** For a document in a subcollection of members/{uid}. */
const ownerOf = ({ref}: QueryDocumentSnapshot) => ref.path.split('/')[1] ?? '';

/** Writes an alert for each target that the move crosses. Repeating it adds none. */
export async function raiseAlerts(
  context: ServerContext,
  watch: Pick<Quote, 'reference' | 'brandName'>,
  move: PriceMove,
): Promise<number> {
  const {db, now} = context;
  const referenceId = watch.reference.id;
  const {docs} = await db
    .collectionGroup('watchlist')
    .where('referenceId', '==', referenceId)
    .where('target.amount', '>', 0)
    .get();
  const watchers = docs.map(item => ({
    uid: ownerOf(item),
    target: targetSchema.parse(item.get('target')),
  }));
  const histories = await readRateHistories(
    context,
    watchers.map(({target}) => target.currency),
  );

  const raised = await pLimit(MEMBERS_AT_ONCE).map(
    watchers,
    ({uid, target}) => {
      const rates = histories.get(target.currency) ?? null;
      if (!crossesTarget(target, move, rates)) {
        return false;
      }
      const {day} = move.latest;
      const alertRef = db.doc(`members/${uid}/alerts/${referenceId}_${day}`);
      return db.runTransaction(async transaction => {
        const [standing, settings, alert] = await transaction.getAll(
          db.doc(`standings/${uid}`),
          db.doc(`members/${uid}`),
          alertRef,
        );
        if (!standing?.exists || alert?.exists) {
          return false;
        }
        transaction.create(alertRef, {
          referenceId,
          watchName: watchNameOf(watch),
          day,
          median: medianAt(move.latest, rates),
          target,
          isMailDue: settings?.get('emailAlerts') === true,
          createdAt: new Date(now()),
          expiresAt: new Date(now() + ALERT_LIFETIME_MS),
        });
        return true;
      });
    },
  );
  return raised.filter(Boolean).length;
}

function writeMail({watchName, median, target, day}: PriceAlert) {
  const price = formatMoney(median, MAIL_LOCALE);
  const goal = `${formatMoney(target, MAIL_LOCALE)} or ${target.direction}`;
  return {
    subject: `${watchName} is at ${price}`,
    body: [
      `The median asking price of the ${watchName} was ${price} on ${isoOfDay(
        day,
      )}. Your target is ${goal}.`,
      'Open Trends in Dialtide for its chart and live listings.',
      'You get this e-mail because you turned on price alerts by e-mail. You can turn them off in Dialtide under More, Settings.',
    ].join('\n\n'),
  };
}

/** Null unless the member still wants mail, at an address that they have confirmed. */
async function mailAddressOf({db, auth}: ServerContext, uid: string) {
  if ((await db.doc(`members/${uid}`).get()).get('emailAlerts') !== true) {
    return null;
  }
  const [user] = (await auth.getUsers([{uid}])).users;
  return user?.emailVerified ? user.email : null;
}

/** A mail that fails stays due, and goes with a later run. */
export async function mailDueAlerts(
  context: ServerContext,
  onFailure: (cause: string) => void,
): Promise<number> {
  const {docs} = await context.db
    .collectionGroup('alerts')
    .where('isMailDue', '==', true)
    .get();
  let mailed = 0;
  await pLimit(MEMBERS_AT_ONCE).map(docs, async stored => {
    try {
      const alert = priceAlertSchema.parse({id: stored.id, ...stored.data()});
      const address =
        context.now() - alert.createdAt < MAIL_LIFETIME_MS &&
        (await mailAddressOf(context, ownerOf(stored)));
      // Claimed before it is sent, so that two runs cannot both send it.
      await stored.ref.update(
        {isMailDue: false},
        {lastUpdateTime: stored.updateTime},
      );
      if (address) {
        const {subject, body} = writeMail(alert);
        await context.mail.send(address, subject, body).catch(async error => {
          await stored.ref.update({isMailDue: true});
          throw error;
        });
        mailed++;
      }
    } catch (error) {
      // A mail server's refusal quotes the address, which stays out of the log.
      onFailure(String(error).replace(/\S+@\S+/g, '[address]'));
    }
  });
  return mailed;
}
