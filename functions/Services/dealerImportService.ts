import {difference, group} from 'd3-array';
import {catalogue} from '../../data/catalogue';
import {remembered} from '../../lib/Helpers/onceHelper';
import {wordsOf} from '../../lib/Helpers/textHelper';
import type {DealerRecord} from '../../types/dealer';
import type {ServerContext} from '../context';
import {mergeRecords} from '../Helpers/dealerMergeHelper';
import {openDealerStore} from './dealerStoreService';

const LARGE_SHARE = 0.1;

/** "Omega" and "omega" are one source, under the spelling that came first. */
function respellSources(records: DealerRecord[], stored: DealerRecord[]) {
  const keyOf = remembered((source: string) => wordsOf(source).join(' '));
  const spellings = new Map(
    [...stored, ...records]
      .reverse()
      .map(({source}) => [keyOf(source), source]),
  );
  return records.map(record => ({
    ...record,
    source: spellings.get(keyOf(record.source)) ?? record.source,
  }));
}

/** A shop that is listed for no brand counts once, so that it is guarded too. */
function claimsIn(records: DealerRecord[] = []) {
  return new Set(
    records.flatMap(({dealerId, brandIds}) =>
      (brandIds.length > 0 ? brandIds : ['']).map(
        brandId => `${dealerId} ${brandId}`,
      ),
    ),
  );
}

function compareClaims(
  sources: Set<string>,
  before: DealerRecord[],
  after: DealerRecord[],
) {
  const oldBySource = group(before, record => record.source);
  const newBySource = group(after, record => record.source);
  return Array.from(sources, source => {
    const oldClaims = claimsIn(oldBySource.get(source));
    const newClaims = claimsIn(newBySource.get(source));
    const added = difference(newClaims, oldClaims).size;
    return {
      source,
      added,
      kept: newClaims.size - added,
      withdrawn: difference(oldClaims, newClaims).size,
    };
  });
}

/** Replaces all that the records' sources said before, and leaves other sources alone. */
export async function importDealers(
  context: ServerContext,
  listed: DealerRecord[],
  {confirmWithdrawals = false} = {},
) {
  const unsourced = listed.find(record => !record.source);
  if (unsourced) {
    throw new Error(
      `Nothing says whose list names "${unsourced.name}". Give --source NAME, or fill a source column.`,
    );
  }
  const store = await openDealerStore(context);
  const fresh = respellSources(listed, store.records);
  const sources = new Set(fresh.map(record => record.source));
  const replaced = store.records.filter(record => sources.has(record.source));
  const others = store.records.filter(record => !sources.has(record.source));
  const {dealers, records} = mergeRecords(
    [...others, ...fresh],
    replaced,
    catalogue.brands,
  );

  const changes = compareClaims(sources, replaced, records);
  const losses = changes
    .filter(
      ({kept, withdrawn}) =>
        withdrawn > Math.max(1, (kept + withdrawn) * LARGE_SHARE),
    )
    .map(
      ({source, kept, withdrawn}) =>
        `${withdrawn} of the ${kept + withdrawn} claims of "${source}"`,
    );
  if (losses.length > 0 && !confirmWithdrawals) {
    throw new Error(
      `This file would withdraw ${losses.join(
        ' and ',
      )}, so nothing was changed. If it is complete, run again with --confirm-withdrawals.`,
    );
  }
  await store.publish(dealers, records);
  return {dealers, changes};
}

/** The directory that these records would make on their own. */
export function previewDealers(records: DealerRecord[]) {
  return mergeRecords(respellSources(records, []), [], catalogue.brands)
    .dealers;
}
