import {wordsOf} from '../../lib/Helpers/textHelper';
import type {Catalogue, Reference} from '../../types/catalogue';
import type {MismatchReason} from '../../types/listingAttributes';
import type {Money} from '../../types/money';
import {foldTitle} from './lexiconHelper';
import {createOtherMakerTest, findMaker} from './listingMakerHelper';
import {createPriceGauge} from './priceLevelHelper';
import {coreOf, createReferenceFinder} from './referenceNumberHelper';
import {judgeOffer} from './wholeWatchHelper';

type KnownReference = Reference & {core: string};

const COPIED_CATEGORIES = ['swissMajor', 'german', 'japanese'];

const digitsOf = (core: string) => core.replace(/(?<=^\d{4,})[a-z]+$/, '');

function nicknamesOf(references: Reference[]) {
  const spellings = references
    .flatMap(({nicknames}) => nicknames)
    .map(nickname => `\\b${wordsOf(nickname).join('\\W?')}\\b`);
  return new RegExp(spellings.join('|') || '^(?!)');
}

function createReferenceLocator(
  core: string,
  brandId: string,
  known: KnownReference[],
) {
  const others = known.filter(reference => reference.core !== core);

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
  const maker = findMaker(brand, brands);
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
  const opensWithOtherMaker = maker && createOtherMakerTest(maker, brands);

  return (listing: {title: string; price?: Money}): MismatchReason | null => {
    const text = foldTitle(listing.title);
    const found = locate(text);
    if (!found) {
      return 'otherReference';
    }
    // As one word, a long reference cannot pass for several, or for a part number.
    const number = text.slice(found.start, found.end);
    const joined = /\W/.test(number)
      ? text.replace(number, number.replace(/\W/g, ''))
      : text;
    return (
      judgeOffer(joined, {price: levelOf(listing.price), isCopiedBrand}) ??
      (opensWithOtherMaker?.(text) ? 'otherReference' : null)
    );
  };
}
