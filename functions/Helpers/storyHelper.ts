import {DAY} from '../../lib/Helpers/timeHelper';
import type {Catalogue} from '../../types/catalogue';
import {mentionFinderFor} from './brandMentionHelper';
import {isRare, readWords, type Word} from './headlineWordsHelper';
import {isChatter} from './storyCluesHelper';
import {
  contradict,
  diverge,
  likeness,
  readWording,
  type Report,
} from './storyLikenessHelper';

export const STORY_WINDOW_MS = 4 * DAY;

// These keep a flood of like titles from costing the square of their number.
const NEIGHBOURS_EACH_WAY = 40;
const LINKS_PER_ITEM = 12;
const MEMBERS_CHECKED = 12;

const MOST_READINGS = 10_000;

export interface StoryItem {
  id: string;
  sourceId: string;
  title: string;
  publishedAt: number;
  brandIds: string[];
  /** A forum thread needs more evidence than an article or a video. */
  type?: string;
}

export interface KnownStoryItem extends StoryItem {
  storyId: string;
}

interface Story {
  /** Set once the story is stored, after which it never changes. */
  knownId?: string;
  members: Entry[];
}

interface Reading {
  words: Word[];
  rareStems: string[];
  isChatter: boolean;
  wording?: ReturnType<typeof readWording>;
}

/** Titles already read, which a caller may keep for as long as its catalogue. */
export type Readings = Map<string, Reading>;

interface Entry {
  item: StoryItem;
  isFresh: boolean;
  /** Its place in time among all entries. */
  rank: number;
  reading: Reading;
  story: Story;
  /** Its place in the list, by time, of each of its brands and rare words. */
  places: {list: Entry[]; at: number}[];
  report?: Report;
}

function readingOf(title: string, readings: Readings): Reading {
  let reading = readings.get(title);
  if (!reading) {
    const words = readWords(title);
    reading = {
      words,
      rareStems: words.filter(isRare).map(({stem}) => stem),
      isChatter: isChatter(words),
    };
    if (readings.size === MOST_READINGS) {
      readings.clear();
    }
    readings.set(title, reading);
  }
  return reading;
}

const keysOf = ({brandIds}: StoryItem, {rareStems}: Reading) => [
  ...brandIds,
  ...rareStems,
];

function indexEntries(
  fresh: StoryItem[],
  known: KnownStoryItem[],
  readings: Readings,
): Entry[] {
  const knownStories = new Map<string | undefined, Story>(
    known.map(({storyId}) => [storyId, {knownId: storyId, members: []}]),
  );
  // Only what a fresh item can look up is indexed.
  const lists = new Map<string, Entry[]>(
    fresh
      .flatMap(item => keysOf(item, readingOf(item.title, readings)))
      .map(key => [key, []]),
  );
  return [
    ...known.map(item => ({item, storyId: item.storyId})),
    ...fresh.map(item => ({item, storyId: undefined})),
  ]
    .sort(
      ({item: a}, {item: b}) =>
        a.publishedAt - b.publishedAt || (a.id < b.id ? -1 : 1),
    )
    .map(({item, storyId}, rank) => {
      const reading = readingOf(item.title, readings);
      const story = knownStories.get(storyId) ?? {members: []};
      const entry: Entry = {
        item,
        isFresh: storyId === undefined,
        rank,
        reading,
        story,
        places: [],
      };
      story.members.push(entry);
      const ownLists = keysOf(item, reading)
        .map(key => lists.get(key))
        .filter(list => list !== undefined);
      if (ownLists.length > 0 && !reading.isChatter) {
        entry.places = [...new Set(ownLists)].map(list => ({
          list,
          at: list.push(entry) - 1,
        }));
      }
      return entry;
    });
}

function candidatesFor({item, rank, places}: Entry) {
  const neighbours = places.flatMap(({list, at}) =>
    list.slice(
      Math.max(0, at - NEIGHBOURS_EACH_WAY),
      at + NEIGHBOURS_EACH_WAY + 1,
    ),
  );
  return [...new Set(neighbours)].filter(
    other =>
      (!other.isFresh || other.rank < rank) &&
      other.item.sourceId !== item.sourceId &&
      Math.abs(other.item.publishedAt - item.publishedAt) <= STORY_WINDOW_MS,
  );
}

function merge(a: Story, b: Story) {
  const [larger, smaller] =
    a.members.length < b.members.length ? [b, a] : [a, b];
  larger.knownId ??= smaller.knownId;
  for (const member of smaller.members) {
    member.story = larger;
    larger.members.push(member);
  }
}

/** The story of each fresh item. A new story takes the id of its first report. */
export function assignStories(
  fresh: StoryItem[],
  known: KnownStoryItem[],
  catalogue: Catalogue,
  readings: Readings = new Map(),
): Map<string, string> {
  const findMentions = mentionFinderFor(catalogue);
  const brandById = new Map(catalogue.brands.map(brand => [brand.id, brand]));
  const wordingOf = (reading: Reading) =>
    (reading.wording ??= readWording(
      reading.words,
      findMentions(reading.words),
    ));
  const reportOf = (entry: Entry) =>
    (entry.report ??= {
      brands: entry.item.brandIds.flatMap(id => brandById.get(id) ?? []),
      publishedAt: entry.item.publishedAt,
      isThread: entry.item.type === 'forum',
      ...wordingOf(entry.reading),
    });
  // One source seldom reports a story twice, so its two items must be alike themselves.
  const clash = (a: Entry, b: Entry) =>
    contradict(reportOf(a), reportOf(b)) ||
    (a.item.sourceId === b.item.sourceId &&
      likeness(reportOf(a), reportOf(b)) < 0);
  const canMerge = (a: Story, b: Story) =>
    a !== b &&
    !(a.knownId && b.knownId) &&
    !a.members
      .slice(0, MEMBERS_CHECKED)
      .some(one =>
        b.members.slice(0, MEMBERS_CHECKED).some(other => clash(one, other)),
      );

  const entries = indexEntries(fresh, known, readings).filter(
    entry => entry.isFresh,
  );
  const links = entries.flatMap(entry =>
    candidatesFor(entry)
      .map(other => ({
        entry,
        other,
        margin: likeness(reportOf(entry), reportOf(other)),
      }))
      .filter(({margin}) => margin >= 0)
      .sort((a, b) => b.margin - a.margin)
      .slice(0, LINKS_PER_ITEM)
      .filter(
        ({other}) =>
          !clash(entry, other) && !diverge(reportOf(entry), reportOf(other)),
      ),
  );
  // The surest links come first, so that a vague title cannot tie two launches together.
  for (const {entry, other} of links.sort((a, b) => b.margin - a.margin)) {
    if (canMerge(entry.story, other.story)) {
      merge(entry.story, other.story);
    }
  }
  return new Map(
    entries.map(({item, story}) => [item.id, (story.knownId ??= item.id)]),
  );
}
