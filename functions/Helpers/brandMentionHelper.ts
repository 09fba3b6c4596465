import type {Catalogue} from '../../types/catalogue';
import {createNameJudge} from './brandNameHelper';
import models from './headlineVocabulary/models.json';
import {FALSE_FRIENDS} from './headlineVocabulary/names';
import {
  createPhraseFinder,
  itemsOf,
  type Phrase,
  type Word,
} from './headlineWordsHelper';

export interface Mention {
  start: number;
  end: number;
  brandId: string;
  /** Set when the words name one of the brand's model families, not the brand. */
  family?: string;
}

interface NameMeaning {
  brandId: string;
  isMeant: ReturnType<typeof createNameJudge>;
}

interface ModelMeaning {
  brandId: string;
  family: string;
  needsBrand: boolean;
}

type Meaning = {name?: NameMeaning; model?: ModelMeaning};
type Entry = [string, Meaning];

const modelsByBrand: Record<string, string | undefined> = models;
const LIST_MARK = /[,&+×/]|\band\b/i;
const LIST_WORD = /^(x|vs|versus|or)$/;

/** A slash parts the names of one family, and "?" marks a name that says nothing without its brand. */
function modelEntries(brandId: string): Entry[] {
  const families = modelsByBrand[brandId];
  return (families ? itemsOf(families) : []).flatMap(family =>
    family
      .split('/')
      .map(
        (form): Entry => [
          form,
          {model: {brandId, family, needsBrand: form.endsWith('?')}},
        ],
      ),
  );
}

function areListed(
  words: Word[],
  left?: Phrase<Meaning>,
  right?: Phrase<Meaning>,
) {
  if (!left || !right) {
    return false;
  }
  const next = words[left.end];
  return left.end === right.start
    ? LIST_MARK.test(next?.gap ?? '')
    : left.end + 1 === right.start && LIST_WORD.test(next?.folded ?? '');
}

const modelsOf = (phrase: Phrase<Meaning>) =>
  phrase.meanings.flatMap(({model}) => model ?? []);

function namesIn(words: Word[], phrases: Phrase<Meaning>[]): Mention[] {
  const names = phrases.filter(({meanings}) => meanings.some(({name}) => name));
  return names.flatMap((phrase, position) => {
    const {start, end} = phrase;
    const isListedWithBrand =
      areListed(words, names[position - 1], phrase) ||
      areListed(words, phrase, names[position + 1]);
    const hasModel = (brandId: string) =>
      phrases.some(other =>
        modelsOf(other).some(
          model =>
            model.brandId === brandId &&
            (!model.needsBrand || other.start === end),
        ),
      );
    return phrase.meanings.flatMap(({name}) =>
      name &&
      (hasModel(name.brandId) ||
        name.isMeant({words, start, end, isListedWithBrand}))
        ? {start, end, brandId: name.brandId}
        : [],
    );
  });
}

function modelIn(words: Word[], phrase: Phrase<Meaning>, earlier: Mention[]) {
  const candidates = modelsOf(phrase);
  // "Wempe Nautilus" would be Wempe's own model, but "Tissot's Nautilus rival" names Patek's.
  const followsAnotherBrand =
    earlier.some(({end}) => end === phrase.start) &&
    words[phrase.start]?.gap.trim() === '' &&
    !words[phrase.start - 1]?.isPossessive;
  return (
    candidates.find(model =>
      earlier.some(({brandId}) => brandId === model.brandId),
    ) ?? candidates.find(model => !model.needsBrand && !followsAnotherBrand)
  );
}

function createMentionFinder({brands}: Catalogue) {
  const findPhrases = createPhraseFinder([
    ...itemsOf(FALSE_FRIENDS).map((text): Entry => [text, {}]),
    ...brands.flatMap(({id: brandId, name, aliases}) => [
      ...[name, ...aliases].map(
        (text): Entry => [
          text,
          {name: {brandId, isMeant: createNameJudge(text)}},
        ],
      ),
      ...modelEntries(brandId),
    ]),
  ]);
  return (words: Word[]): Mention[] => {
    const phrases = findPhrases(words);
    const mentions = namesIn(words, phrases);
    for (const phrase of phrases) {
      const model = modelIn(words, phrase, mentions);
      if (model) {
        const {start, end} = phrase;
        mentions.push({
          start,
          end,
          brandId: model.brandId,
          family: model.family,
        });
      }
    }
    return mentions.sort((a, b) => a.start - b.start);
  };
}

// Tagging and story grouping ask for every feed, and should share one index.
const finders = new WeakMap<
  Catalogue,
  ReturnType<typeof createMentionFinder>
>();

/** Finds the brands and model families that a title names. */
export function mentionFinderFor(catalogue: Catalogue) {
  const finder = finders.get(catalogue) ?? createMentionFinder(catalogue);
  finders.set(catalogue, finder);
  return finder;
}
