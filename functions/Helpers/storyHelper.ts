import {wordsOf} from '../../lib/Helpers/textHelper';
import {DAY} from '../../lib/Helpers/timeHelper';
import type {Catalogue} from '../../types/catalogue';

export const STORY_WINDOW_MS = 4 * DAY;

export interface StoryItem {
  id: string;
  sourceId: string;
  title: string;
  publishedAt: number;
  brandIds: string[];
}

export interface KnownStoryItem extends StoryItem {
  storyId: string;
}

/** The story of each fresh item. A new story takes the id of its first report. */
export function assignStories(
  fresh: StoryItem[],
  known: KnownStoryItem[],
  _catalogue: Catalogue,
): Map<string, string> {
  const keyOf = (item: StoryItem) => wordsOf(item.title).join(' ');
  const stories = new Map(known.map(item => [keyOf(item), item.storyId]));
  return new Map(
    fresh.map(item => {
      const storyId = stories.get(keyOf(item)) ?? item.id;
      stories.set(keyOf(item), storyId);
      return [item.id, storyId];
    }),
  );
}
