import {groups, sort, sum} from 'd3-array';
import {FieldValue, GrpcStatus} from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import {packDealer} from '../../lib/Helpers/dealerPackHelper';
import {
  DEALER_PARTS,
  MANIFEST_PATH,
  partSchema,
  type Dealer,
  type DealerRecord,
  type Manifest,
} from '../../types/dealer';
import type {ServerContext} from '../context';
import {hashOf} from '../Helpers/hashHelper';

/** Names the parts that hold every source's records, from which the directory is rebuilt. */
const LEDGER_PATH = 'dealerLedger/v1';
const RECORD_PARTS = 'dealerRecordParts';
// Well under Firestore's 1 MiB a document and Android's 2 MB a stored value, and quick on a weak signal.
const AVERAGE_PART_BYTES = 400_000;
const PARALLEL_REQUESTS = 8;

type Database = ServerContext['db'];

/** Ids are hashes, so they spread evenly, and a changed shop changes one part. */
function cutIntoParts(entries: {id: string; value: unknown}[]) {
  const rows = sort(entries, entry => entry.id).map(({id, value}) => ({
    id,
    json: JSON.stringify(value),
  }));
  const bytes = sum(rows, row => Buffer.byteLength(row.json));
  const partCount =
    2 ** Math.max(0, Math.ceil(Math.log2(bytes / AVERAGE_PART_BYTES)));
  return new Map(
    groups(rows, row => parseInt(row.id, 16) % partCount).map(([, part]) => {
      const json = `[${part.map(row => row.json).join()}]`;
      return [hashOf(json), json];
    }),
  );
}

/** Writes the new parts. Returns what removes those that neither this version nor the last one names. */
async function writeParts(
  db: Database,
  collection: string,
  parts: Map<string, string>,
  previousIds: string[],
) {
  const limit = pLimit(PARALLEL_REQUESTS);
  const {docs: stored} = await db.collection(collection).select().get();
  await limit.map(
    [...parts].filter(([id]) => !previousIds.includes(id)),
    ([id, json]) =>
      db
        .collection(collection)
        .doc(id)
        .set({json, writtenAt: FieldValue.serverTimestamp()}),
  );
  // A phone may be halfway through the last version. A part that a later import has written again stays too.
  return () =>
    Promise.allSettled(
      stored
        .filter(({id}) => !parts.has(id) && !previousIds.includes(id))
        .map(part => part.ref.delete({lastUpdateTime: part.updateTime})),
    );
}

/** The stored records, and the one way to replace them and the directory together. */
export async function openDealerStore({db}: ServerContext) {
  const ledger = await db.doc(LEDGER_PATH).get();
  const recordPartIds: string[] = ledger.get('recordPartIds') ?? [];
  const parts = await pLimit(PARALLEL_REQUESTS).map(recordPartIds, async id => {
    const part = await db.collection(RECORD_PARTS).doc(id).get();
    return JSON.parse(partSchema.parse(part.data()).json) as DealerRecord[];
  });

  async function publish(dealers: Dealer[], records: Required<DealerRecord>[]) {
    const dealerParts = cutIntoParts(
      dealers.map(dealer => ({id: dealer.id, value: packDealer(dealer)})),
    );
    const recordParts = cutIntoParts(
      records.map(value => ({id: value.dealerId, value})),
    );
    const sweeps = [
      await writeParts(
        db,
        DEALER_PARTS,
        dealerParts,
        ledger.get('dealerPartIds') ?? [],
      ),
      await writeParts(db, RECORD_PARTS, recordParts, recordPartIds),
    ];
    const manifest: Manifest = {
      dealerCount: dealers.length,
      partIds: [...dealerParts.keys()],
      sources: Array.from(
        new Map(records.map(record => [record.source, record.checkedOn])),
        ([name, checkedOn]) => ({name, checkedOn}),
      ),
    };
    const entry = {
      recordPartIds: [...recordParts.keys()],
      dealerPartIds: manifest.partIds,
      importedAt: FieldValue.serverTimestamp(),
    };
    const batch = db.batch().set(db.doc(MANIFEST_PATH), manifest);
    if (ledger.exists) {
      batch.update(ledger.ref, entry, {lastUpdateTime: ledger.updateTime});
    } else {
      batch.create(ledger.ref, entry);
    }
    await batch.commit().catch(error => {
      throw [
        GrpcStatus.FAILED_PRECONDITION,
        GrpcStatus.ALREADY_EXISTS,
      ].includes(error.code)
        ? new Error(
            'Another import finished first, so this one changed nothing. Run it again.',
          )
        : error;
    });
    await Promise.all(sweeps.map(sweep => sweep()));
  }

  return {records: parts.flat(), publish};
}
