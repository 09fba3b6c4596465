import type {DocumentData, Firestore} from 'firebase-admin/firestore';

// Small enough that a batch of the largest ledgers stays under Firestore's 10 MB.
const WRITES_PER_BATCH = 60;

export type Write = [path: string, data: DocumentData];

const pathOf = (name: string) => `newsLedgers/${name}`;

/** Ingestion's own notes. Each is one JSON text, as nothing queries inside them. */
export async function readLedgers<T>(
  db: Firestore,
  names: string[],
): Promise<(T | undefined)[]> {
  const stored = await readAll(db, names.map(pathOf));
  return stored.map(data => data && JSON.parse(data.json));
}

export function ledgerWrite(name: string, content: unknown): Write {
  return [pathOf(name), {json: JSON.stringify(content)}];
}

export async function readAll(db: Firestore, paths: string[]) {
  const snapshots =
    paths.length > 0 ? await db.getAll(...paths.map(path => db.doc(path))) : [];
  return snapshots.map(snapshot => snapshot.data());
}

export async function writeAll(db: Firestore, writes: Write[]) {
  const commits = [];
  for (let from = 0; from < writes.length; from += WRITES_PER_BATCH) {
    const batch = db.batch();
    for (const [path, data] of writes.slice(from, from + WRITES_PER_BATCH)) {
      batch.set(db.doc(path), data);
    }
    commits.push(batch.commit());
  }
  await Promise.all(commits);
}

/** The later writes never land without the earlier ones. */
export async function writeInOrder(
  db: Firestore,
  earlier: Write[],
  later: Write[],
) {
  const fitsOneBatch = earlier.length + later.length <= WRITES_PER_BATCH;
  for (const writes of fitsOneBatch
    ? [[...earlier, ...later]]
    : [earlier, later]) {
    await writeAll(db, writes);
  }
}
