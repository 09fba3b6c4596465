import fc from 'fast-check';
import {countArrivals, matchesFilter} from '../../lib/Helpers/newsFeedHelper';
import {
  foldStories,
  searchSaves,
  unmutedBy,
} from '../../lib/Helpers/newsHelper';
import {DAY, SECOND} from '../../lib/Helpers/timeHelper';
import {markedRead, muted, newsSlice} from '../../lib/Store/newsSlice';
import {newsItem, newsItems, NOW} from '../support/newsFixtures';

test('folding shows each item once, and a later page moves no card', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(5)), fc.nat(10), (storyNumbers, cut) => {
      const items = storyNumbers.map((number, index) =>
        newsItem(`item${index}`, {storyId: `story${number}`}),
      );
      const stories = foldStories(items);
      const shown = stories.flatMap(({lead, others}) => [lead, ...others]);
      expect(shown).toHaveLength(items.length);
      expect(new Set(shown)).toEqual(new Set(items));
      expect(stories).toHaveLength(new Set(storyNumbers).size);
      foldStories(items.slice(0, cut)).forEach(({lead}, position) =>
        expect(lead).toBe(stories[position].lead),
      );
    }),
  );
});

test('a stored item leaves 7 d one second after its seventh day', () => {
  const week = {types: [], range: 'week', brandIds: []};
  const isShownAt = now => matchesFilter(newsItem('a'), week, now);
  expect(isShownAt(NOW + 7 * DAY)).toBe(true);
  expect(isShownAt(NOW + 7 * DAY + SECOND)).toBe(false);
});

test('arrivals are counted as cards, and an old item is never one', () => {
  const shown = newsItems('shown', 2);
  const reports = newsItems('new', 3, {publishedAt: NOW + DAY, storyId: 's'});
  const old = newsItem('old', {publishedAt: NOW - 900 * DAY});
  expect(countArrivals([...reports, ...shown, old], shown).count).toBe(1);
  expect(countArrivals([...shown, old], shown).count).toBe(0);
});

test.each([
  ['GENEVE', 'Live from Genève!', false],
  ['sub', 'The Submariner at 70', true],
  ['black bay', 'A Black-Bay in bronze', false],
  ['black bay', 'A black dial by the bay', true],
  ['.*', 'Anything at all', true],
])('with %p muted, %p shows: %p', (text, title, isShown) => {
  expect(unmutedBy([{kind: 'words', text}])(newsItem('a', {title}))).toBe(
    isShown,
  );
});

test('saves are searched without accents or case, while typing', () => {
  const saves = [newsItem('a', {title: 'Lange & Söhne'}), newsItem('b')];
  const found = text => searchSaves(saves, text).map(save => save.id);
  expect(found('SOHNE lan')).toEqual(['a']);
  expect(found('lan sohne')).toEqual([]);
  expect(found(' ')).toEqual(['a', 'b']);
});

test('a word is muted once, and read marks stop growing', () => {
  const full = {
    ...newsSlice.getInitialState(),
    readIds: Array.from({length: 2000}, (_, index) => `item${index}`),
  };
  const state = [
    muted({kind: 'words', text: 'Quartz'}),
    muted({kind: 'words', text: 'quartz!'}),
    markedRead('latest'),
  ].reduce(newsSlice.reducer, full);
  expect(state.mutes).toHaveLength(1);
  expect(state.readIds).toHaveLength(2000);
  expect(state.readIds).toContain('latest');
});
