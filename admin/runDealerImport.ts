import {decodeText} from '../functions/Helpers/tableHelper';
import {
  importDealers,
  previewDealers,
} from '../functions/Services/dealerImportService';
import {
  readDealerList,
  type ListOptions,
} from '../functions/Services/dealerListService';
import {connect} from './connect';
import {printRows} from './printRows';
import {readInputFile} from './readInputFile';

interface ImportOptions extends ListOptions {
  confirmWithdrawals?: boolean;
  dryRun?: boolean;
}

export async function runDealerImport(file: string, options: ImportOptions) {
  const text = decodeText(await readInputFile(file));
  const context = options.dryRun ? null : connect();
  const {records, skippedCount, notices} = readDealerList(
    text,
    options,
    Date.now(),
  );
  notices.forEach(notice => console.error(notice));
  if (records.length === 0) {
    throw new Error(`${file} holds no dealer that can be imported.`);
  }
  const unbranded = records.filter(record => record.brandIds.length === 0);
  console.error(
    `Rows read: ${records.length}, of which ${unbranded.length} name no known brand. Rows skipped: ${skippedCount}.`,
  );

  if (!context) {
    const dealers = previewDealers(records);
    // An id is settled only against the stored directory, and the other two are for the app.
    printRows(
      dealers.map(dealer => ({
        ...dealer,
        id: undefined,
        phoneLabel: undefined,
        searchText: undefined,
      })),
    );
    return;
  }
  const {dealers, changes} = await importDealers(context, records, options);
  changes.forEach(({source, added, kept, withdrawn}) =>
    console.error(
      `Claims of "${source}": ${added} new, ${kept} kept, ${withdrawn} withdrawn.`,
    ),
  );
  console.error(`Dealers in the directory: ${dealers.length}.`);
}
