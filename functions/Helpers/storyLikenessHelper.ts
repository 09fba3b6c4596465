import {DAY} from '../../lib/Helpers/timeHelper';
import type {Brand} from '../../types/catalogue';
import type {Mention} from './brandMentionHelper';
import type {Word} from './headlineWordsHelper';
import {
  announces,
  readClues,
  type ClueKind,
  type Clues,
} from './storyCluesHelper';

export interface Report {
  brands: Brand[];
  clues: Clues;
  publishedAt: number;
  isThread: boolean;
  isAnnouncement: boolean;
  isAboutAWatch: boolean;
}

/** What it is worth that two headlines share a clue. */
const WEIGHTS: Record<ClueKind, number> = {
  reference: 3,
  name: 2,
  family: 1.5,
  rareWord: 1.5,
  modelNumber: 1,
  range: 1,
  commonName: 1,
  anniversary: 0.75,
  complication: 1,
  business: 0.75,
  size: 0.5,
  colour: 0.5,
  material: 0.5,
  feature: 0.5,
  commonWord: 0.5,
  occasion: 0.25,
  watch: 0,
};

/** Written about every day, so that naming one says little. */
const EVERYDAY_BRANDS = new Set([
  'audemars-piguet',
  'cartier',
  'casio',
  'citizen',
  'grand-seiko',
  'omega',
  'patek-philippe',
  'rolex',
  'seiko',
  'tag-heuer',
  'timex',
  'tudor',
]);

/** Outside the large Swiss houses, but launching as often. */
const PROLIFIC_BRANDS = new Set([
  'a-lange-sohne',
  'bremont',
  'bulova',
  'christopher-ward',
  'glashutte-original',
  'h-moser-cie',
  'jacob-co',
  'junghans',
  'nomos',
  'parmigiani-fleurier',
  'sinn',
]);

/** The shared weight that makes two headlines one story. */
const NEEDED = {
  noBrand: 2.75,
  everydayBrand: 2.5,
  majorBrand: 1.5,
  smallBrand: 1,
};
const NEEDED_PER_THREAD = 0.75;
const SAME_DAYS = {withinMs: 2 * DAY, weight: 0.5};
const BOTH_ANNOUNCE_WEIGHT = 0.5;
const LEAST_SHARE_WITHOUT_BRAND = 0.35;

const EXCLUSIVE_KINDS: ClueKind[] = ['range', 'reference', 'modelNumber'];
const VARIANT_KINDS: ClueKind[] = [
  'colour',
  'material',
  'complication',
  'size',
];
const IDENTIFYING_KINDS: ClueKind[] = [
  ...EXCLUSIVE_KINDS,
  'family',
  'name',
  'commonName',
];
const VERSION_KINDS: ClueKind[] = [
  'name',
  'modelNumber',
  'complication',
  'anniversary',
];
const WATCH_KINDS: ClueKind[] = [
  ...IDENTIFYING_KINDS,
  ...VARIANT_KINDS,
  'feature',
  'watch',
];

function someClue(
  {clues}: Report,
  kinds: ClueKind[],
  passes: (clue: string) => boolean,
) {
  for (const [clue, kind] of clues) {
    if (kinds.includes(kind) && passes(clue)) {
      return true;
    }
  }
  return false;
}

const shares = (a: Report, b: Report, kinds: ClueKind[]) =>
  someClue(a, kinds, clue => b.clues.has(clue)) ||
  someClue(b, kinds, clue => a.clues.has(clue));

const eachAdds = (a: Report, b: Report, kinds: ClueKind[]) =>
  someClue(a, kinds, clue => !b.clues.has(clue)) &&
  someClue(b, kinds, clue => !a.clues.has(clue));

const differIn = (a: Report, b: Report, kinds: ClueKind[]) =>
  eachAdds(a, b, kinds) && !shares(a, b, kinds);

const nameOtherVersions = (a: Report, b: Report, kinds: ClueKind[]) =>
  eachAdds(a, b, kinds) &&
  !shares(a, b, [...VERSION_KINDS, 'reference', 'rareWord']);

const sharedBrands = (a: Report, b: Report) =>
  a.brands.filter(brand => b.brands.includes(brand));

/** The part of a report that its title alone decides. */
export function readWording(words: Word[], mentions: Mention[]) {
  const clues = readClues(words, mentions);
  const kinds = [...clues.values()];
  return {
    clues,
    isAnnouncement: announces(words),
    isAboutAWatch:
      !kinds.includes('business') &&
      kinds.some(kind => WATCH_KINDS.includes(kind)),
  };
}

function sharedWeight(a: Report, b: Report) {
  let weight = 0;
  a.clues.forEach((kind, clue) => {
    const otherKind = b.clues.get(clue);
    weight += otherKind ? Math.max(WEIGHTS[kind], WEIGHTS[otherKind]) : 0;
  });
  return weight;
}

/** Whether two headlines plainly name different watches. */
export function contradict(a: Report, b: Report) {
  return (
    (a.brands.length > 0 &&
      b.brands.length > 0 &&
      sharedBrands(a, b).length === 0) ||
    EXCLUSIVE_KINDS.some(kind => differIn(a, b, [kind])) ||
    eachAdds(a, b, ['family']) ||
    nameOtherVersions(a, b, VERSION_KINDS) ||
    // Reports of one launch often pick out different versions of it.
    (!shares(a, b, ['reference', 'name']) &&
      [...VARIANT_KINDS, 'name' as const].some(kind => differIn(a, b, [kind])))
  );
}

/** Too unlike to pair, though each may tell one side of a story that a third headline joins. */
export const diverge = (a: Report, b: Report) =>
  differIn(a, b, IDENTIFYING_KINDS) ||
  nameOtherVersions(a, b, [...VERSION_KINDS, 'commonName']);

function neededFor({id, category}: Brand) {
  if (EVERYDAY_BRANDS.has(id)) {
    return NEEDED.everydayBrand;
  }
  return category === 'swissMajor' || PROLIFIC_BRANDS.has(id)
    ? NEEDED.majorBrand
    : NEEDED.smallBrand;
}

/** By how much two headlines pass for one story: zero or more if they do. */
export function likeness(a: Report, b: Report): number {
  const brands = sharedBrands(a, b);
  const weight = sharedWeight(a, b);
  const evidence =
    weight - NEEDED_PER_THREAD * (Number(a.isThread) + Number(b.isThread));
  if (brands.length === 0) {
    const meanWeight = (sharedWeight(a, a) + sharedWeight(b, b)) / 2;
    return (
      evidence -
      Math.max(NEEDED.noBrand, LEAST_SHARE_WITHOUT_BRAND * meanWeight)
    );
  }
  const needed = Math.min(...brands.map(neededFor));
  if (!a.isAboutAWatch || !b.isAboutAWatch) {
    const isSameTopic = shares(a, b, ['business']);
    return evidence - Math.max(isSameTopic ? 0 : needed, NEEDED.majorBrand);
  }
  // Launches come out together, under embargo.
  const isSameDays =
    Math.abs(a.publishedAt - b.publishedAt) <= SAME_DAYS.withinMs;
  const timing =
    SAME_DAYS.weight +
    (a.isAnnouncement && b.isAnnouncement ? BOTH_ANNOUNCE_WEIGHT : 0);
  return evidence + (isSameDays ? timing : 0) - needed;
}
