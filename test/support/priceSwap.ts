import {
  publishBoards,
  revisePrices,
} from '../../functions/Services/priceStoreService';

/** Replaces a reference's points, and returns the old ones so that they can be put back. */
export async function swapHistory(context, referenceId, history) {
  let before;
  await revisePrices(context, referenceId, stored => {
    before = stored;
    return {history};
  });
  await publishBoards(context);
  return before;
}
