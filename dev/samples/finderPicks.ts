import {groups, sort, sum} from 'd3-array';
import {catalogue} from '../../data/catalogue';
import {priceFits} from '../../functions/Helpers/marketFilterHelper';
import {wordsOf} from '../../lib/Helpers/textHelper';
import type {Reference} from '../../types/catalogue';
import type {FinderInput} from '../../types/finder';
import {isOpen} from '../../types/ranges';
import {MARKET_PER_USD, samplePriceUsd} from './listings';
import {sampleSpecsOf} from './watchSpecs';

const PICKS = 4;
const KINDS = {
  diver: {
    words: 'diver dive diving sport sporty tool rugged beach swim travel',
    pitch:
      'A sturdy, legible sports watch that takes daily wear in its stride.',
  },
  chronograph: {
    words: 'chronograph chrono racing sport sporty pilot',
    pitch:
      'A chronograph with a long following and a dial worth a second look.',
  },
  dress: {
    words: 'dress elegant formal classic slim office wedding suit everyday',
    pitch:
      'Clean and restrained, as much at ease with a suit as at the weekend.',
  },
};

function judge(reference: Reference, input: FinderInput) {
  const brand = catalogue.brands.find(({id}) => id === reference.brandId)?.name;
  const {form, look, ...specs} = sampleSpecsOf(reference);
  const {words, pitch} = KINDS[look.kind ?? 'dress'];
  const traits = wordsOf(
    [
      brand,
      reference.name,
      words,
      reference.nicknames,
      Object.values(form),
      specs.complications,
    ].join(' '),
  );
  const price = {amount: samplePriceUsd(reference), currency: 'USD'};
  const {min, max} = input.caseSizeMm;
  const merits = [
    {
      words: 'your budget',
      weight: 20,
      isMet:
        !isOpen(input.budget) &&
        priceFits(price, input.budget, input.currency, MARKET_PER_USD),
    },
    {
      words: 'the style you describe',
      weight:
        2 *
        wordsOf(input.style).filter(
          word => word.length > 2 && traits.includes(word),
        ).length,
      isMet: true,
    },
    {
      words: 'the complications you chose',
      weight: 8,
      isMet:
        input.complications.length > 0 &&
        input.complications.every(name => specs.complications.includes(name)),
    },
    {
      words: 'your dial colour',
      weight: 4,
      isMet: form.dialColour === input.dialColour,
    },
    {
      words: 'your choice of strap',
      weight: 3,
      isMet: form.bracelet === input.bracelet,
    },
    {
      words: 'the depth you need',
      weight: 5,
      isMet: specs.waterResistanceM >= (input.minWaterResistanceM ?? Infinity),
    },
    {
      words: 'your case size',
      weight: 4,
      isMet:
        !isOpen(input.caseSizeMm) &&
        specs.caseSizeMm >= (min ?? 0) &&
        specs.caseSizeMm <= (max ?? Infinity),
    },
  ].filter(({isMet, weight}) => isMet && weight > 0);
  const fits = new Intl.ListFormat('en-GB').format(
    merits.map(merit => merit.words),
  );
  return {
    score: sum(merits, ({weight}) => weight),
    pick: {
      brand,
      model: reference.name,
      refNumber: reference.refNumber,
      ...form,
      ...specs,
      reason: fits ? `${pitch} It fits ${fits}.` : pitch,
    },
  };
}

/** What the stand-in model answers: the catalogue's best fits by a plain score, one a brand. */
export function samplePicks(input: FinderInput) {
  const ranked = sort(
    catalogue.references.map(reference => judge(reference, input)),
    ({score}) => -score,
  );
  return groups(ranked, ({pick}) => pick.brand)
    .slice(0, PICKS)
    .map(([, [best]]) => best?.pick);
}
