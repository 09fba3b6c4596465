import fc from 'fast-check';
import {catalogue} from '../../data/catalogue';
import {createHeadlineTagger} from '../../functions/Helpers/headlineTagHelper';
import {
  assignStories,
  STORY_WINDOW_MS,
} from '../../functions/Helpers/storyHelper';
import {checkHeadlines} from '../../functions/Services/headlineCheckService';
import {HOUR} from '../../lib/Helpers/timeHelper';

const tag = createHeadlineTagger(catalogue);

const item = (title, number, fields = {}) => ({
  id: `item-${number}`,
  sourceId: `source-${number}`,
  title,
  publishedAt: number * HOUR,
  ...tag(title),
  ...fields,
});
const itemsOf = titles => titles.map((title, number) => item(title, number));

function storiesOf(fresh, known = []) {
  const stories = assignStories(fresh, known, catalogue);
  return fresh.map(({id}) => stories.get(id));
}

const SAME = [
  ['Introducing: The Farer Quillon', 'Farer sets sail with the Quillon'],
  ['Tudor BB58 in green', 'Hands-On: The Green Tudor Black Bay 58'],
  ['Casio G-Shock DW-6100 Returns', 'The G-Shock DW6100E, reviewed'],
  ['Seiko Prospex “Kelp Forest”', 'Seiko wades into a Kelp Forest'],
  ['Serica Releases The 7400', 'Serica’s dress watch gets a new dial'],
  ['Introducing: Orvane Tidewalker', 'Orvane debuts with the Tidewalker'],
  ['Swiss watch exports fall in July', 'July exports: Swiss makers slip'],
];

const APART = [
  ['Introducing: Tudor Black Bay 54', 'Introducing: Tudor Black Bay 68'],
  ['New: Oris Aquis In Pink', 'New: Oris Aquis In Orange'],
  ['Introducing: The Doxa Quillon', 'Introducing: The Doxa Marlstone'],
  ['New Seiko Prospex Turtle', 'New Seiko Prospex Speedtimer'],
  ['Patek Philippe Calatrava 6301G-010', 'Patek Philippe Calatrava 6402G-010'],
  ['New Royal Oak Chronograph', 'New Royal Oak Perpetual Calendar'],
  ['Ressence Type 12 Arrives', 'Ressence Opens A New Studio'],
  ['Zenith’s new blue titanium diver', 'Rado’s new blue titanium diver'],
  [
    'Best Dive Watches Of Dubai Watch Week',
    'Best Dress Watches Of Dubai Watch Week',
  ],
  ['Rolex Submariner 126610LN review', 'FS: Rolex Submariner 126610LN'],
  [
    'Introducing the Tudor Black Bay 58',
    'Speedy or BB58: which would you keep?',
  ],
  ['Introducing the Tudor Black Bay 58', 'Tudor Black Bay 58 vs Oris Aquis'],
];

test.each(SAME)('"%s" and "%s" are one story', (...titles) => {
  expect(storiesOf(itemsOf(titles))).toEqual(['item-0', 'item-0']);
});

test.each(APART)('"%s" and "%s" stay apart', (...titles) => {
  expect(storiesOf(itemsOf(titles))).toEqual(['item-0', 'item-1']);
});

test('a story takes reports from other sources, for four days', () => {
  const [title] = SAME[0];
  const known = [item(title, 0, {storyId: 'stored'})];
  const storyOf = fields => storiesOf([item(title, 1, fields)], known)[0];
  expect(storyOf({publishedAt: STORY_WINDOW_MS})).toBe('stored');
  expect(storyOf({publishedAt: STORY_WINDOW_MS + 1})).toBe('item-1');
  expect(storyOf({sourceId: 'source-0'})).toBe('item-1');
});

test('a vague headline does not tie two launches together', () => {
  const [first, , last] = storiesOf(
    itemsOf([
      'Introducing: Farer Quillon',
      'Farer has a new watch',
      'Introducing: Farer Marlstone',
    ]),
  );
  expect(first).not.toBe(last);
});

test('a forum thread needs more in common than an article does', () => {
  const known = [item('Oris Aquis reviewed', 0, {storyId: 'stored'})];
  const storyOf = type =>
    storiesOf([item('A look at the Oris Aquis', 1, {type})], known)[0];
  expect([storyOf('article'), storyOf('forum')]).toEqual(['stored', 'item-1']);
});

test('the order in which a batch is listed changes nothing', () => {
  const items = itemsOf([...SAME, ...APART].flat());
  const expected = assignStories(items, [], catalogue);
  fc.assert(
    fc.property(
      fc.shuffledSubarray(items, {minLength: items.length}),
      shuffled => {
        expect(assignStories(shuffled, [], catalogue)).toEqual(expected);
      },
    ),
    {numRuns: 20},
  );
});

describe('a file of headlines', () => {
  const fileWith = date =>
    `source,publishedAt,title\nA,2026-03-20T09:00:00Z,${SAME[0][0]}\nB,"${date}",${SAME[0][1]}\n`;

  test.each([
    ['2026-03-21', 'story-1'],
    ['21.03.2026 14:30', 'story-1'],
    ['3/24/2026 8:59 AM', 'story-1'],
    ['3/24/2026 8:59 PM', 'story-2'],
    ['Tue, 24 Mar 2026 10:00:00 +0200', 'story-1'],
    ['2026-03-24T08:00:00.000-02:00', 'story-2'],
  ])('puts a row dated %s in %s', (date, story) => {
    expect(checkHeadlines(fileWith(date))[1]).toMatchObject({
      brands: ['Farer'],
      story,
    });
  });

  test('is refused with the line of a bad date', () => {
    expect(() => checkHeadlines(fileWith('soon'))).toThrow(
      'Line 3: "soon" is not a date.',
    );
  });
});
