import {greatest, groups, least, sort, sum} from 'd3-array';
import {parsePhoneNumberWithError} from 'libphonenumber-js/max';
import {indexByDistance, kmBetween} from '../../lib/Helpers/geoHelper';
import {searchTextOf} from '../../lib/Helpers/shopSearchHelper';
import type {Brand} from '../../types/catalogue';
import type {Dealer, DealerRecord} from '../../types/dealer';
import {hashOf} from './hashHelper';
import {
  createLikenessReader,
  isOnOneList,
  isRepeatedRow,
  isSameShop,
  SAME_SHOP_KM,
  type Likeness,
} from './sameShopHelper';

const NEIGHBOURS = {most: 400, withinKm: SAME_SHOP_KM};
const MOVED_KM = 25;
const ID_LENGTH = 12;

function belongsWith(newcomer: Likeness, member: Likeness) {
  return isOnOneList(newcomer, member)
    ? isRepeatedRow(newcomer, member)
    : isSameShop(newcomer, member);
}

/** Without this, a record that is like two branches would join them. */
function clashesWith(newcomer: Likeness, member: Likeness) {
  const mustMatch =
    isOnOneList(newcomer, member) ||
    (newcomer.boutiqueOf !== '' && member.boutiqueOf !== '');
  return (
    kmBetween(newcomer, member) > SAME_SHOP_KM ||
    (mustMatch && !belongsWith(newcomer, member))
  );
}

function groupByShop(likenesses: Likeness[]): Likeness[][] {
  const nearest = indexByDistance(likenesses);
  const shops = new Map(likenesses.map(one => [one, [one]]));
  const shopOf = (one: Likeness) => shops.get(one) as Likeness[];
  const pairs = likenesses.flatMap(one =>
    nearest(one, NEIGHBOURS)
      .filter(other => other !== one && belongsWith(one, other))
      .map(other => ({one, other, km: kmBetween(one, other)})),
  );
  const surestFirst = sort(
    pairs,
    ({one, other}) =>
      !one.record.phone || one.record.phone !== other.record.phone,
    ({km}) => km,
  );
  for (const {one, other} of surestFirst) {
    const [shop, joining] = [shopOf(one), shopOf(other)];
    if (
      shop !== joining &&
      !joining.some(newcomer =>
        shop.some(member => clashesWith(newcomer, member)),
      )
    ) {
      shop.push(...joining);
      joining.forEach(member => shops.set(member, shop));
    }
  }
  return [...new Set(shops.values())];
}

/** Returns the id that a new record's shop had before, surest first. */
function createIdFinders(replaced: Likeness[]) {
  const nearest = indexByDistance(replaced);
  const refOf = ({record}: Likeness) => `${record.source}\n${record.ref}`;
  const byRef = new Map(
    replaced.filter(old => old.record.ref).map(old => [refOf(old), old]),
  );
  const nearby = (isSame: typeof isSameShop) => (one: Likeness) =>
    nearest(one, NEIGHBOURS).find(old => isSame(one, old));
  // Some lists merely number their rows, so the source's id needs a second sign.
  const movedOrRenamed = (one: Likeness) => {
    const old = byRef.get(refOf(one));
    const reachKm = old?.fullName === one.fullName ? MOVED_KM : SAME_SHOP_KM;
    return old && kmBetween(old, one) <= reachKm ? old : undefined;
  };
  return [
    (one: Likeness) => one,
    nearby(isRepeatedRow),
    nearby(isSameShop),
    movedOrRenamed,
  ];
}

function assignIds(shops: Likeness[][], replaced: Likeness[]) {
  const idByShop = new Map<Likeness[], string>();
  const taken = new Set<string>();
  function offer(idOf: (one: Likeness) => string | undefined) {
    for (const shop of shops.filter(one => !idByShop.has(one))) {
      const id = shop.map(idOf).find(free => free && !taken.has(free));
      if (id) {
        idByShop.set(shop, id);
        taken.add(id);
      }
    }
  }
  createIdFinders(replaced).forEach(find =>
    offer(one => find(one)?.record.dealerId),
  );
  for (let attempt = 0; idByShop.size < shops.length; attempt++) {
    offer(({fullName, record: {address}, lat, lng}) =>
      hashOf(fullName, address, `${lat} ${lng} ${attempt}`).slice(0, ID_LENGTH),
    );
  }
  return shops.map(shop => ({
    id: idByShop.get(shop) as string,
    records: shop.map(one => one.record),
  }));
}

const brandIdsOf = (records: DealerRecord[]) =>
  [...new Set(records.flatMap(record => record.brandIds))].sort();

const isShouted = (text: string) => text === text.toUpperCase();

function combine(id: string, records: DealerRecord[]): Dealer {
  const ranked = sort(
    records,
    record => record.brandIds.length === 0,
    record => !record.address,
    record => isShouted(record.name),
    record => !record.phone,
  );
  const {name, address, city, town, region, country, timeZone} =
    ranked[0] as DealerRecord;
  const latestWith = (field: 'postcode' | 'phone' | 'website' | 'hours') =>
    greatest(
      ranked.filter(record => record[field]),
      record => record.checkedOn,
    );
  // The pin that the others agree with most.
  const {lat, lng} = least(ranked, record =>
    sum(ranked, other => kmBetween(record, other)),
  ) as DealerRecord;
  const {hours = null, week = null} = latestWith('hours') ?? {};
  const shop = {
    name,
    address,
    postcode: latestWith('postcode')?.postcode ?? '',
    city,
    town,
    region,
    country,
    lat,
    lng,
    phone: latestWith('phone')?.phone ?? null,
    website: latestWith('website')?.website ?? null,
    hours,
    week,
    timeZone,
  };
  const claims = groups(records, record => record.source).map(
    ([source, listed]) => ({source, brandIds: brandIdsOf(listed)}),
  );
  return {
    id,
    ...shop,
    brandIds: brandIdsOf(records),
    claims: sort(claims, claim => claim.source),
    phoneLabel:
      shop.phone && parsePhoneNumberWithError(shop.phone).formatInternational(),
    searchText: searchTextOf(shop),
  };
}

/** One dealer for each shop. A shop keeps the id that it had among these records or the replaced ones. */
export function mergeRecords(
  records: DealerRecord[],
  replaced: DealerRecord[],
  brands: Brand[],
) {
  const likenessOf = createLikenessReader(brands);
  // In a fixed order and each once, so that the order of rows and of imports changes nothing.
  const byContent = new Map(
    records.map(record => [
      JSON.stringify({...record, ref: '', dealerId: undefined}),
      record,
    ]),
  );
  const distinct = [...byContent.keys()]
    .sort()
    .map(content => likenessOf(byContent.get(content) as DealerRecord));
  const shops = assignIds(groupByShop(distinct), replaced.map(likenessOf));
  return {
    dealers: shops.map(shop => combine(shop.id, shop.records)),
    records: shops.flatMap(shop =>
      shop.records.map(record => ({...record, dealerId: shop.id})),
    ),
  };
}
