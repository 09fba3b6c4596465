import {GrpcStatus, type Query} from 'firebase-admin/firestore';
import pLimit from 'p-limit';

const UNMET_CONDITION = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.FAILED_PRECONDITION,
];
const DELETES_PER_BATCH = 400;
const TASKS_AT_ONCE = 10;

/** False when a write was not made because its document was, or was not, there as expected. */
export function isWritten(write: Promise<unknown>): Promise<boolean> {
  return write.then(
    () => true,
    (error: {code: GrpcStatus}) =>
      UNMET_CONDITION.includes(error.code) ? false : Promise.reject(error),
  );
}

export async function deleteMatches(query: Query) {
  const page = await query.select().limit(DELETES_PER_BATCH).get();
  if (!page.empty) {
    const batch = query.firestore.batch();
    page.forEach(match => batch.delete(match.ref));
    await batch.commit();
  }
  if (page.size === DELETES_PER_BATCH) {
    await deleteMatches(query);
  }
}

/** One item's failure stops no other. It is thrown once all have had their turn. */
export async function tryEach<Item>(
  items: Item[],
  task: (item: Item) => Promise<unknown>,
) {
  const inTurn = pLimit(TASKS_AT_ONCE);
  const results = await Promise.allSettled(
    items.map(item => inTurn(task, item)),
  );
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
}
