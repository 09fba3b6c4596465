import type {
  NewsCursor,
  NewsItem,
  NewsMute,
  NewsRange,
  NewsSearch,
} from '../../types/news';
import {wordsOf} from './textHelper';
import {DAY} from './timeHelper';

const RANGE_DAYS = {day: 1, week: 7, month: 30, all: Infinity};

/** The earliest instant that is still inside the range. */
export function rangeStart(range: NewsRange, now: number): number {
  return now - RANGE_DAYS[range] * DAY;
}

/** The order of the queries: by date, then by id. */
export function newestFirst(a: NewsCursor, b: NewsCursor): number {
  return b.publishedAt - a.publishedAt || (a.id < b.id ? 1 : -1);
}

export function distinctWordsOf(text: string): string[] {
  return [...new Set(wordsOf(text))];
}

function hasWords(text: string, words: string[]): boolean {
  const present = wordsOf(text);
  return words.every(word => present.includes(word));
}

export function matchesSearch(
  item: NewsItem,
  {words, brandId, referenceId}: NewsSearch,
): boolean {
  return (
    (!brandId || item.brandIds.includes(brandId)) &&
    (!referenceId || item.referenceIds.includes(referenceId)) &&
    hasWords(item.title, words)
  );
}

const phraseOf = (text: string) => ` ${wordsOf(text).join(' ')} `;

// Folding is the slow part of a keystroke, and a save never changes.
const savedPhrases = new WeakMap<NewsItem, string>();

/** Narrows saves while the member types, so the last word may be unfinished. */
export function searchSaves<Save extends NewsItem>(
  saves: Save[],
  text: string,
) {
  const wanted = wordsOf(text).map((word, position, words) =>
    position < words.length - 1 || text.endsWith(' ')
      ? ` ${word} `
      : ` ${word}`,
  );
  return saves.filter(save =>
    wanted.every(word => {
      const phrase =
        savedPhrases.get(save) ?? phraseOf(`${save.title} ${save.sourceName}`);
      savedPhrases.set(save, phrase);
      return phrase.includes(word);
    }),
  );
}

/** Equal for two mutes that hide the same things. */
export function muteKey(mute: NewsMute): string {
  switch (mute.kind) {
    case 'source':
      return `source ${mute.sourceId}`;
    case 'words':
      return `words${phraseOf(mute.text)}`;
    case 'shorts':
      return 'shorts';
  }
}

export function isMuted(mutes: NewsMute[], mute: NewsMute): boolean {
  return mutes.some(other => muteKey(other) === muteKey(mute));
}

/** Returns the test that an item passes when nothing mutes it. Words count whole and in order. */
export function unmutedBy(mutes: NewsMute[]): (item: NewsItem) => boolean {
  const keys = new Set(mutes.map(muteKey));
  const phrases = mutes.flatMap(mute =>
    mute.kind === 'words' ? [phraseOf(mute.text)] : [],
  );
  return ({sourceId, isShort, title}) => {
    const words = phrases.length > 0 ? phraseOf(title) : '';
    return !(
      keys.has(muteKey({kind: 'source', sourceId})) ||
      (isShort && keys.has(muteKey({kind: 'shorts'}))) ||
      phrases.some(phrase => words.includes(phrase))
    );
  };
}

export interface Story {
  lead: NewsItem;
  others: NewsItem[];
}

/** A story stands where its first item does, so a later page never moves a card. */
export function foldStories(items: NewsItem[]): Story[] {
  const stories = new Map<string, Story>();
  for (const item of items) {
    const story = stories.get(item.storyId);
    if (story) {
      story.others.push(item);
    } else {
      stories.set(item.storyId, {lead: item, others: []});
    }
  }
  return [...stories.values()];
}
