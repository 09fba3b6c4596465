import type {ServerContext} from '../../functions/context';
import {reportPost} from '../../functions/Services/reportService';
import {MINUTE} from '../../lib/Helpers/timeHelper';
import {PHOTO_SIDE} from '../../types/media';
import type {ReportReason} from '../../types/moderation';
import {HOST} from '../addresses';
import {TEST_LOGINS} from '../logins';
import {createChance} from './chance';
import {drawDialPicture, type DialLook} from './dialPicture';
import {createSampleMember} from './members';
import {createSamplePost, uploadSamplePhoto} from './samplePost';

const AVATAR_SIDE = 240;

const poster = (name: string) => ({
  uid: `sample-${name}`,
  email: `${name}@dialtide.test`,
  handle: `sample_${name}`,
});
const POSTERS = ['lume', 'bezel', 'rotor', 'caliber', 'fumedial'].map(poster);
const AUTHORS = [...POSTERS, TEST_LOGINS.collector];

const PLACES = [
  {placeName: 'Geneva, Switzerland', lat: 46.2, lng: 6.15},
  {placeName: 'Tokyo, Japan', lat: 35.69, lng: 139.69},
  {placeName: 'London, United Kingdom', lat: 51.51, lng: -0.13},
  {placeName: 'Cape Town, South Africa', lat: -33.93, lng: 18.42},
  {},
  {placeName: 'Chicago, United States', lat: 41.85, lng: -87.65},
];

type Shot = [
  brandId: string,
  model: string,
  kind: DialLook['kind'],
  dial: DialLook['dial'],
  caption?: string,
  reports?: ReportReason[],
];

// prettier-ignore
const SHOTS: Shot[] = [
  ['tudor', 'Black Bay 58', 'diver', 'blue', 'Three years in, and it still gets most of the week.'],
  ['grand-seiko', 'Snowflake', 'dress', 'white', 'Missed my stop watching the seconds hand.'],
  ['omega', 'Speedmaster Moonwatch', 'chronograph', 'black', 'Today’s mission: a four-minute egg.'],
  ['rolex', 'Submariner Date', 'diver', 'green'],
  ['nomos', 'Club Campus', 'dress', 'salmon', 'New strap, new watch.'],
  ['omega', 'Seamaster Diver 300M', 'diver', 'blue', 'Deepest dive so far: the kitchen sink.'],
  ['iwc', 'Portugieser Chronograph', 'chronograph', 'silver', 'Dressed up for my sister’s wedding.'],
  ['seiko', 'Prospex Turtle', 'diver', 'black', 'The one that started all this.'],
  ['a-lange-sohne', '1815', 'dress', 'silver'],
  ['zenith', 'Chronomaster Sport', 'chronograph', 'white', 'Back from service and gaining a second a day.'],
  ['rolex', 'Daytona', 'chronograph', 'black', 'BEST PRICES, message me for the whole list!!!', ['spam', 'spam', 'other']],
  ['tudor', 'Pelagos 39', 'diver', 'black', 'So light that I keep checking it is still there.'],
  ['longines', 'Spirit', 'dress', 'green'],
  ['tag-heuer', 'Carrera Chronograph', 'chronograph', 'blue', 'Open to offers on this one.', ['spam']],
  ['omega', 'Aqua Terra', 'dress', 'grey', 'Grey dial for a grey morning.'],
  ['breitling', 'Superocean', 'diver', 'red', 'Salt water at last.'],
  ['seiko', 'Presage Cocktail Time', 'dress', 'brown'],
  ['rolex', 'Explorer', 'dress', 'black', 'First scratch. Now it is mine.'],
  ['rolex', 'Sea-Dweller', 'diver', 'black'],
  ['grand-seiko', 'Shunbun', 'dress', 'salmon', 'Pink in one light, silver in the next.'],
  ['tudor', 'Black Bay Chrono', 'chronograph', 'white'],
  ['omega', 'Planet Ocean', 'diver', 'grey', 'Harbour walk before work.'],
  ['iwc', 'Mark XX', 'dress', 'blue'],
  ['nomos', 'Tangente', 'dress', 'white', 'Winding it is the best minute of the morning.'],
];

async function addLikes(
  {db, now}: ServerContext,
  postId: string,
  seed: string,
) {
  const {next} = createChance(seed);
  const fans = AUTHORS.filter(() => next() < 0.55);
  const batch = db
    .batch()
    .update(db.doc(`posts/${postId}`), {likeCount: fans.length});
  fans.forEach(({uid}) =>
    batch.set(db.doc(`likes/${postId}_${uid}`), {
      userId: uid,
      postId,
      createdAt: new Date(now()),
    }),
  );
  await batch.commit();
}

async function loadShot(context: ServerContext, uid: string, shot: Shot) {
  const [brandId, model, kind, dial, caption = null, reports = []] = shot;
  const rank = SHOTS.indexOf(shot);
  const look: DialLook = {
    kind,
    dial,
    metal: 'steel',
    isOnWrist: true,
    hasBracelet: kind === 'diver',
  };
  const postId = await createSamplePost(
    context,
    uid,
    await drawDialPicture(model, PHOTO_SIDE, PHOTO_SIDE, look),
    {
      brandId,
      model,
      caption,
      ...PLACES[rank % PLACES.length],
      createdAt: new Date(context.now() - (12 + 25 * rank ** 2) * MINUTE),
    },
  );
  await addLikes(context, postId, model);
  const reporters = POSTERS.filter(other => other.uid !== uid);
  for (const [index, reporter] of reporters
    .slice(0, reports.length)
    .entries()) {
    await reportPost.run(
      context,
      {uid: reporter.uid, address: HOST},
      {postId, reason: reports[index]},
    );
  }
}

async function loadAvatar(context: ServerContext, uid: string) {
  const picture = await drawDialPicture(uid, AVATAR_SIDE);
  const {path} = await uploadSamplePhoto(context, uid, 'avatars', picture);
  await context.db.doc(`profiles/${uid}`).update({avatarPath: path});
}

export async function loadSamplePosts(context: ServerContext) {
  await Promise.all(POSTERS.map(login => createSampleMember(context, login)));
  await Promise.all(
    AUTHORS.map(async ({uid}, seat) => {
      if (seat % 2 === 1) {
        await loadAvatar(context, uid);
      }
      // One at a time, since each counts against the author's daily limit in a transaction.
      for (const shot of SHOTS.filter(
        (_, rank) => rank % AUTHORS.length === seat,
      )) {
        await loadShot(context, uid, shot);
      }
    }),
  );
}
