import {wordsOf} from '../../lib/Helpers/textHelper';
import type {Brand, Catalogue, Reference} from '../../types/catalogue';
import type {MismatchReason} from '../../types/listingAttributes';
import type {Money} from '../../types/money';
import {foldTitle} from './lexiconHelper';
import {createPriceGauge} from './priceLevelHelper';
import {coreOf, createReferenceFinder} from './referenceNumberHelper';
import {judgeOffer} from './wholeWatchHelper';

type KnownReference = Reference & {core: string};

const LONGEST_BRAND_NAME = 3;
const COPIED_CATEGORIES = ['swissMajor', 'german', 'japanese'];

const namesOf = (brand: Brand) => [brand.name, ...brand.aliases];
const squeeze = (name: string) => wordsOf(name).join('');
const digitsOf = (core: string) => core.replace(/(?<=^\d{4,})[a-z]+$/, '');

// A night builds a matcher for every reference, and they should share one index.
const brandIndexes = new WeakMap<Brand[], Map<string, Brand>>();

function findBrand(name: string, brands: Brand[]) {
  const index =
    brandIndexes.get(brands) ??
    new Map(
      brands.flatMap(brand =>
        [brand.id, ...namesOf(brand)].map(known => [squeeze(known), brand]),
      ),
    );
  brandIndexes.set(brands, index);
  return index.get(squeeze(name));
}

/** A pattern for any of some names, however their words are joined. */
function anyOf(names: string[]) {
  const spellings = names.map(name => wordsOf(name).join('[^a-z\\d]{0,3}'));
  return `(?<![a-z\\d])(?:${
    spellings.filter(Boolean).join('|') || '(?!)'
  })(?![a-z\\d])`;
}

/** Numbers repeat between makers, and homages quote the watch that they copy. */
function createOtherMakerTest(ours: Brand, brands: Brand[]) {
  const opensWithOurs = new RegExp(
    `^(?:\\S+ +){0,4}\\S*?${anyOf(namesOf(ours))}`,
  );
  return (text: string) => {
    if (opensWithOurs.test(text)) {
      return false;
    }
    const words = text.replace(/^new /, '').split(' ', LONGEST_BRAND_NAME);
    return words.some((_, last) =>
      findBrand(words.slice(0, last + 1).join(''), brands),
    );
  };
}

function createReferenceLocator(
  core: string,
  brandId: string,
  known: KnownReference[],
) {
  const others = known.filter(reference => reference.core !== core);
  const nicknamesOf = (references: Reference[]) =>
    new RegExp(anyOf(references.flatMap(({nicknames}) => nicknames)));
  const ourNickname = nicknamesOf(known.filter(ours => ours.core === core));
  const siblingNickname = nicknamesOf(
    others.filter(other => digitsOf(other.core) === digitsOf(core)),
  );
  const findOurs = createReferenceFinder([core], brandId);
  const findDigits = createReferenceFinder([digitsOf(core)], brandId);
  const findOther = createReferenceFinder(
    others.map(other => other.core),
    brandId,
  );
  const hasLetters = digitsOf(core) !== core;

  // A nickname can stand for the letters: "16610 Kermit" is a 16610LV.
  function find(text: string) {
    const found = findOurs(text);
    if (found) {
      return !hasLetters && siblingNickname.test(text) ? null : found;
    }
    return hasLetters && ourNickname.test(text) && !siblingNickname.test(text)
      ? findDigits(text)
      : null;
  }

  // Sellers name their own watch first, and others after it to be found by more searches.
  return (text: string) => {
    const found = find(text);
    return found && !findOther(text.slice(0, found.start)) ? found : null;
  };
}

/** Null when the title offers a whole watch. */
export function notAWatchReason(title: string): MismatchReason | null {
  return judgeOffer(foldTitle(title));
}

/**
 * `brand` is a brand's name, alias or id. Neither it nor the reference has to
 * be in the catalogue. The matcher answers null for a match.
 */
export function createListingMatcher(
  {brand, refNumber}: {brand: string; refNumber: string},
  {brands, references}: Catalogue,
) {
  const maker = findBrand(brand, brands);
  const brandId = maker?.id ?? wordsOf(brand).join('-');
  const core = coreOf(refNumber, brandId);
  const known = references
    .filter(reference => reference.brandId === brandId)
    .map(reference => ({
      ...reference,
      core: coreOf(reference.refNumber, brandId),
    }));
  const levelOf = createPriceGauge(
    brandId,
    known,
    known.find(reference => reference.core === core),
  );
  const isCopiedBrand = COPIED_CATEGORIES.includes(maker?.category ?? '');
  const locate = createReferenceLocator(core, brandId, known);
  const namesOtherMaker = maker && createOtherMakerTest(maker, brands);

  return (listing: {title: string; price?: Money}): MismatchReason | null => {
    const text = foldTitle(listing.title);
    const found = locate(text);
    if (!found) {
      return 'otherReference';
    }
    // As one word, a long reference cannot pass for several, or for a part number.
    const joined =
      text.slice(0, found.start) +
      text.slice(found.start, found.end).replace(/\W/g, '') +
      text.slice(found.end);
    return (
      judgeOffer(joined, {price: levelOf(listing.price), isCopiedBrand}) ??
      (namesOtherMaker?.(text) ? 'otherReference' : null)
    );
  };
}
