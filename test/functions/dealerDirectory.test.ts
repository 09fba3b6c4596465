import {importDealers} from '../../functions/Services/dealerImportService';
import {openDealerStore} from '../../functions/Services/dealerStoreService';
import {
  readStoredDirectory,
  syncDirectory,
} from '../../lib/Services/dealerSyncService';
import {MANIFEST_PATH} from '../../types/dealer';
import {clientUsage, createTestClient} from '../support/client';
import {
  createMemoryStorage,
  recordsOf,
  shopRow,
  shopRows,
} from '../support/dealers';
import {createTestContext} from '../support/server';

let server, storage, phone;

beforeEach(async () => {
  server = createTestContext();
  storage = createMemoryStorage();
  phone = await createTestClient(server);
});

const load = (rows, options = {}) =>
  importDealers(server, recordsOf(rows, options), options);
const sync = async () =>
  syncDirectory(phone.db, storage, await readStoredDirectory(storage));
const partIds = async () =>
  (await server.db.doc(MANIFEST_PATH).get()).get('partIds');

describe('importing', () => {
  test('a source’s new list replaces its own claims and no others', async () => {
    const rows = shopRows(30);
    await load(rows, {checkedOn: '2026-01-10'});
    await load([{...rows[0], source: 'tudor', brands: 'Tudor'}], {
      checkedOn: '2026-02-01',
    });
    const before = await sync();

    const {changes} = await load(rows.slice(2), {
      source: 'OMEGA',
      checkedOn: '2026-03-01',
    });
    const {dealers, manifest} = await sync();
    expect(changes).toEqual([
      {source: 'omega', added: 0, kept: 28, withdrawn: 2},
    ]);
    expect(dealers.map(({id}) => id)).toEqual(
      before.dealers.filter(({name}) => name !== 'Shop 1').map(({id}) => id),
    );
    expect(dealers.find(({name}) => name === 'Shop 0').claims).toEqual([
      {source: 'tudor', brandIds: ['tudor']},
    ]);
    expect(new Set(manifest.sources)).toEqual(
      new Set([
        {name: 'omega', checkedOn: '2026-03-01'},
        {name: 'tudor', checkedOn: '2026-02-01'},
      ]),
    );
  });

  test('a shop keeps its id when it is repinned, renamed and moved', async () => {
    const idAfter = async changes =>
      (await load([shopRow({sourceId: 'A7', ...changes})])).dealers[0].id;
    const id = await idAfter({});
    expect(await idAfter({lat: 46.2046, name: 'Remontoir SA'})).toBe(id);
    expect(await idAfter({name: 'Spiral'})).toBe(id);
    expect(
      await idAfter({name: 'Spiral', lat: 46.215, address: '9 Quai Neuf'}),
    ).toBe(id);
    expect(await idAfter({name: 'Another Firm', lat: 46.19})).not.toBe(id);
  });

  test('a cut-off file loses nothing until it is confirmed', async () => {
    await load(shopRows(30));
    await expect(load(shopRows(20))).rejects.toThrow(
      'would withdraw 10 of the 30 claims of "omega"',
    );
    expect((await sync()).dealers).toHaveLength(30);
    await load(shopRows(20), {confirmWithdrawals: true});
    expect((await sync()).dealers).toHaveLength(20);
  });

  test('a file that lost its brands column needs confirming too', async () => {
    await load(shopRows(5));
    await expect(load(shopRows(5, {brands: ''}))).rejects.toThrow(
      '--confirm-withdrawals',
    );
  });

  test('a list without a source is refused', async () => {
    await expect(load([shopRow({source: ''})])).rejects.toThrow('--source');
    expect((await sync()).dealers).toEqual([]);
  });

  test('an import that was overtaken changes nothing', async () => {
    for (const count of [2, 3]) {
      const slow = await openDealerStore(server);
      await load(shopRows(count));
      await expect(slow.publish([], [])).rejects.toThrow('Run it again');
      expect((await sync()).dealers).toHaveLength(count);
    }
  });

  test('parts outlive their version by one import, for phones that are halfway', async () => {
    const versions = [];
    for (const count of [1, 2, 3]) {
      await load(shopRows(count));
      versions.push(...(await partIds()));
    }
    const stored = await server.db.collection('dealerParts').listDocuments();
    expect(stored.map(({id}) => id).sort()).toEqual(versions.slice(1).sort());
  });
});

describe('the phone’s copy', () => {
  test('is the server’s directory, costs one read to check, and one more for a changed shop', async () => {
    const rows = shopRows(2000, {website: `example.com/${'page'.repeat(30)}`});
    const {dealers} = await load(rows);
    await sync();
    const byId = list =>
      Object.fromEntries(list.map(dealer => [dealer.id, dealer]));
    expect(byId((await readStoredDirectory(storage)).dealers)).toEqual(
      byId(dealers),
    );
    expect((await partIds()).length).toBeGreaterThan(1);
    expect((await clientUsage.during(sync)).reads).toBe(1);

    await load([shopRow({source: 'tudor'})]);
    expect((await clientUsage.during(sync)).reads).toBe(2);
    expect(storage.values.size).toBe((await partIds()).length + 1);
  });

  describe('with an update waiting', () => {
    let before;
    beforeEach(async () => {
      jest.spyOn(console, 'warn').mockImplementation(() => {});
      await load(shopRows(2));
      before = await sync();
      await load(shopRows(3));
    });

    test('survives a download that fails', async () => {
      await server.db.doc(`dealerParts/${(await partIds())[0]}`).delete();
      await expect(sync()).rejects.toThrow('dealers/incomplete');
      expect(await readStoredDirectory(storage)).toEqual(before);
    });

    test('survives a server that has no directory', async () => {
      await server.db.doc(MANIFEST_PATH).delete();
      expect(await sync()).toEqual(before);
      expect(await readStoredDirectory(storage)).toEqual(before);
    });

    test.each([0, 1])(
      'survives storage that is full after %d writes',
      async room => {
        const {setItem} = storage;
        storage.setItem = (key, value) =>
          room-- > 0 ? setItem(key, value) : Promise.reject(new Error('Full'));
        expect((await sync()).dealers).toHaveLength(3);
        expect(await readStoredDirectory(storage)).toEqual(before);
      },
    );

    test('is fetched again when it is damaged, and other formats are cleared away', async () => {
      await sync();
      storage.values.set(`dealers:1:part:${(await partIds())[0]}`, '[["cut');
      storage.values
        .set('dealers:0:manifest', '{}')
        .set('persist:choices', '{}');
      await sync();
      expect((await readStoredDirectory(storage)).dealers).toHaveLength(3);
      expect(
        [...storage.values.keys()].filter(key => !key.startsWith('dealers:1:')),
      ).toEqual(['persist:choices']);
    });
  });
});
