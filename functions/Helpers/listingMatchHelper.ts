import {convert} from '../../lib/Helpers/moneyHelper';
import {wordsOf} from '../../lib/Helpers/textHelper';
import type {Brand, Catalogue, Reference} from '../../types/catalogue';
import type {MismatchReason} from '../../types/listingAttributes';
import type {Money} from '../../types/money';
import {foldTitle} from './lexiconHelper';
import {coreOf, createReferenceFinder} from './referenceNumberHelper';
import {judgeOffer, type PriceLevel} from './wholeWatchHelper';

type KnownReference = Reference & {core: string};

/** Good for an order of magnitude only. No figure is ever converted with these. */
const ROUGHLY_PER_USD = {EUR: 1, GBP: 1, CHF: 1, CAD: 1.5, AUD: 1.5, JPY: 150};
const PART_SHARE_OF_WATCH = 1 / 3;

const namesOf = (brand: Brand) => [brand.name, ...brand.aliases];
const squeeze = (name: string) => wordsOf(name).join('');
const digitsOf = (core: string) => core.replace(/(?<=^\d{4,})[a-z]+$/, '');

/** A pattern for any of some names, however their words are joined. */
function anyOf(names: string[]) {
  const spellings = names.map(name => wordsOf(name).join('[^a-z\\d]{0,3}'));
  return `(?<![a-z\\d])(?:${
    spellings.filter(Boolean).join('|') || '(?!)'
  })(?![a-z\\d])`;
}

/** Numbers repeat between makers, and homages quote the watch that they copy. */
function createOtherMakerTest(brandId: string, asked: string, brands: Brand[]) {
  const others = brands.filter(({id}) => id !== brandId).flatMap(namesOf);
  const ours = brands.filter(({id}) => id === brandId).flatMap(namesOf);
  const opensWithOurs = new RegExp(
    `^(?:\\S+ +){0,4}\\S*?${anyOf([asked, ...ours])}`,
  );
  let opensWithOther: RegExp | undefined;
  return (text: string) =>
    ours.length > 0 &&
    !opensWithOurs.test(text) &&
    (opensWithOther ??= new RegExp(`^(?:new )?${anyOf(others)}`)).test(text);
}

function createReferenceTest(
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
    const at = findOurs(text);
    if (at >= 0) {
      return !hasLetters && siblingNickname.test(text) ? -1 : at;
    }
    return hasLetters && ourNickname.test(text) && !siblingNickname.test(text)
      ? findDigits(text)
      : -1;
  }

  // Sellers name their own watch first, and others after it to be found by more searches.
  return (text: string) => {
    const at = find(text);
    return at >= 0 && findOther(text.slice(0, at)) < 0;
  };
}

function levelOf(price: Money | undefined, leastUsd: number): PriceLevel {
  const usd = price && convert(price, 'USD', ROUGHLY_PER_USD)?.amount;
  if (!usd || !Number.isFinite(leastUsd)) {
    return 'unclear';
  }
  if (usd < leastUsd * PART_SHARE_OF_WATCH) {
    return 'ofPart';
  }
  return usd < leastUsd ? 'unclear' : 'ofWatch';
}

/** Null when the title offers a whole watch. */
export function notAWatchReason(title: string): MismatchReason | null {
  return judgeOffer(foldTitle(title), 'unclear');
}

/**
 * `brand` is a brand's name, alias or id. Neither it nor the reference has to
 * be in the catalogue. The matcher answers null for a match.
 */
export function createListingMatcher(
  {brand, refNumber}: {brand: string; refNumber: string},
  {brands, references}: Catalogue,
) {
  const asked = squeeze(brand);
  const brandId =
    brands.find(candidate =>
      [candidate.id, ...namesOf(candidate)].some(
        name => squeeze(name) === asked,
      ),
    )?.id ?? wordsOf(brand).join('-');
  const core = coreOf(refNumber, brandId);
  const known = references
    .filter(reference => reference.brandId === brandId)
    .map(reference => ({
      ...reference,
      core: coreOf(reference.refNumber, brandId),
    }));
  const leastUsd =
    known.find(reference => reference.core === core)?.priceBandUsd.low ??
    Math.min(...known.map(({priceBandUsd}) => priceBandUsd.low));
  const namesReference = createReferenceTest(core, brandId, known);
  const namesOtherMaker = createOtherMakerTest(brandId, brand, brands);

  return (listing: {title: string; price?: Money}): MismatchReason | null => {
    const text = foldTitle(listing.title);
    if (!namesReference(text)) {
      return 'otherReference';
    }
    return (
      judgeOffer(text, levelOf(listing.price, leastUsd)) ??
      (namesOtherMaker(text) ? 'otherReference' : null)
    );
  };
}
