import {kmBetween} from '../../lib/Helpers/geoHelper';
import {shopWords} from '../../lib/Helpers/shopSearchHelper';
import type {Brand} from '../../types/catalogue';
import type {DealerRecord} from '../../types/dealer';

/** Lists pin one shop at its door, at the middle of its mall, or along its street. */
export const SAME_SHOP_KM = 0.3;
const SAME_BUILDING_KM = 0.1;
const SAME_DOOR_KM = 0.04;
const STEM_LENGTH = 5;

const TRADE_WORD =
  /^(jewel.*|juwel.*|joyer.*|joaill.*|joalh.*|gioiell.*|bijout.*|horlog.*|orolog.*|relo[jg].*|orefic.*|uhren|schmuck|watch|watches|timepieces|boutique|store|shop|showroom|flagship|fine|the|and|et|und|of|by|de|di|du|la|le|les|el|sons?|co|company|inc|llc|ltd|limited|gmbh|kg|ag|sa|srl|spa|snc|sas|bv|pte|sdn|bhd|[a-z])$/;
const BRANCH = / (?:at|[-–|@]) .*|\(.*/i;

/** What is compared, worked out once for each record. */
export interface Likeness {
  record: DealerRecord;
  lat: number;
  lng: number;
  fullName: string;
  /** The words that tell this firm from its neighbours. */
  firm: string[];
  /** The brand in its name, if it is that brand's own boutique. */
  boutiqueOf: string;
  addressWords: string[];
  addressNumbers: string[];
}

export function createLikenessReader(brands: Brand[]) {
  const namesById = new Map(
    brands.map(({id, name}) => [id, shopWords(name).join('')]),
  );
  return (record: DealerRecord): Likeness => {
    const {name, address, city, town, brandIds, lat, lng} = record;
    const words = shopWords(name);
    const fullName = words.join('');
    const addressWords = shopWords(address);
    const whereabouts = [...addressWords, ...shopWords(`${city} ${town}`)];
    const own = shopWords(name.replace(BRANCH, '')).filter(
      word => !TRADE_WORD.test(word),
    );
    return {
      record,
      lat,
      lng,
      fullName,
      firm: [own.filter(word => !whereabouts.includes(word)), own].find(
        kept => kept.length > 0,
      ) ?? [fullName || name],
      boutiqueOf:
        brandIds.find(id => fullName.includes(namesById.get(id) ?? id)) ?? '',
      addressWords: addressWords.filter(word => !/\d/.test(word)),
      addressNumbers: address.match(/\d+/g) ?? [],
    };
  };
}

const countShared = (left: string[], right: string[]) =>
  left.filter(word => right.includes(word)).length;

function isNamedAlike(a: Likeness, b: Likeness) {
  return (
    a.fullName === b.fullName ||
    a.firm.join('') === b.firm.join('') ||
    countShared(a.firm, b.firm) >= Math.min(a.firm.length, b.firm.length)
  );
}

function sharesAStem(a: Likeness, b: Likeness) {
  const stemsOf = ({firm, fullName}: Likeness) =>
    [fullName, ...firm].map(word => word.slice(0, STEM_LENGTH));
  const isWithin = (part: Likeness, whole: Likeness) =>
    part.firm.some(
      word => word.length >= STEM_LENGTH && whole.fullName.includes(word),
    );
  return (
    countShared(stemsOf(a), stemsOf(b)) > 0 || isWithin(a, b) || isWithin(b, a)
  );
}

const isLatin = ({fullName}: Likeness) => /^[a-z\d]*$/.test(fullName);

function compareAddresses(a: Likeness, b: Likeness) {
  if (
    a.addressNumbers.length > 0 &&
    b.addressNumbers.length > 0 &&
    countShared(a.addressNumbers, b.addressNumbers) === 0
  ) {
    return 'differ';
  }
  const shared = countShared(a.addressWords, b.addressWords);
  return shared > 0 &&
    shared * 2 >= Math.min(a.addressWords.length, b.addressWords.length)
    ? 'agree'
    : 'unsure';
}

function hasSameDoor(a: Likeness, b: Likeness) {
  return (
    a.addressNumbers.length > 0 &&
    a.addressNumbers.join() === b.addressNumbers.join() &&
    compareAddresses(a, b) === 'agree'
  );
}

/** A brand's list names each shop once, so two of its rows are two shops unless all says otherwise. */
export function isOnOneList({record: a}: Likeness, {record: b}: Likeness) {
  return (
    a.source === b.source &&
    (countShared(a.brandIds, b.brandIds) > 0 ||
      a.brandIds.length + b.brandIds.length === 0)
  );
}

const hasSamePhone = ({record: a}: Likeness, {record: b}: Likeness) =>
  a.phone !== null && a.phone === b.phone;

export function isRepeatedRow(a: Likeness, b: Likeness) {
  const addressOf = ({addressNumbers, addressWords}: Likeness) =>
    [...addressNumbers, ...addressWords].join();
  const km = kmBetween(a, b);
  return hasSamePhone(a, b)
    ? km <= SAME_BUILDING_KM && isNamedAlike(a, b)
    : km <= SAME_DOOR_KM &&
        a.fullName === b.fullName &&
        (addressOf(a) === addressOf(b) || hasSameDoor(a, b));
}

/** For records of different lists, or of one list at different times. */
export function isSameShop(a: Likeness, b: Likeness) {
  const km = kmBetween(a, b);
  if (
    km > SAME_SHOP_KM ||
    (a.boutiqueOf &&
      b.boutiqueOf &&
      a.boutiqueOf !== b.boutiqueOf &&
      a.fullName !== b.fullName)
  ) {
    return false;
  }
  const isSameKind = a.boutiqueOf === b.boutiqueOf || a.fullName === b.fullName;
  if (hasSamePhone(a, b)) {
    // Neighbours can share a mall's switchboard, and a chain's branches one call centre.
    return isNamedAlike(a, b) || sharesAStem(a, b)
      ? (isSameKind && km <= SAME_BUILDING_KM) ||
          compareAddresses(a, b) !== 'differ'
      : isLatin(a) !== isLatin(b) || (isSameKind && hasSameDoor(a, b));
  }
  if (!isNamedAlike(a, b) || !isSameKind) {
    return false;
  }
  const hasTwoPhones = a.record.phone !== null && b.record.phone !== null;
  const reachKm = {
    agree: SAME_SHOP_KM,
    unsure: SAME_BUILDING_KM,
    differ: hasTwoPhones ? 0 : SAME_DOOR_KM,
  };
  return km < reachKm[compareAddresses(a, b)];
}
