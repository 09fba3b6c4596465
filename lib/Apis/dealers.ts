import {
  collection,
  deleteDoc,
  doc,
  serverTimestamp,
  setDoc,
  type Firestore,
} from 'firebase/firestore/lite';
import {z} from 'zod/v3';
import {
  DEALER_PARTS,
  MANIFEST_PATH,
  manifestSchema,
  partSchema,
} from '../../types/dealer';
import {SECOND} from '../Helpers/timeHelper';
import {awaitFirestore, readDoc, readDocs} from './firestore';

// A part is large, and a traveller's signal is weak.
const PART_DEADLINE_MS = 30 * SECOND;

export function readManifest(db: Firestore) {
  return readDoc(db, MANIFEST_PATH, manifestSchema);
}

export function readPart(db: Firestore, id: string) {
  return readDoc(db, `${DEALER_PARTS}/${id}`, partSchema, PART_DEADLINE_MS);
}

const favouritesOf = (db: Firestore, uid: string) =>
  collection(db, `members/${uid}/favouriteDealers`);

export function readFavouriteIds(db: Firestore, uid: string) {
  return readDocs(
    favouritesOf(db, uid),
    z.object({id: z.string()}).transform(({id}) => id),
  );
}

export interface FavouriteChange {
  dealerId: string;
  isFavourite: boolean;
}

export function writeFavourite(
  db: Firestore,
  uid: string,
  {dealerId, isFavourite}: FavouriteChange,
) {
  const favourite = doc(favouritesOf(db, uid), dealerId);
  return awaitFirestore(
    isFavourite
      ? setDoc(favourite, {savedAt: serverTimestamp()})
      : deleteDoc(favourite),
  );
}
