import fc from 'fast-check';
import {
  adjustSquare,
  centredSquare,
  inWholePixels,
} from '../../lib/Helpers/cropHelper';
import {spellsHandle} from '../../lib/Helpers/handleHelper';
import {
  likeStateOf,
  toggled,
  withTap,
  withTapLanded,
} from '../../lib/Helpers/likeHelper';

describe('the crop', () => {
  const landscape = {width: 4000, height: 3000};

  test('starts as the largest square, in the middle', () => {
    expect(centredSquare(landscape)).toEqual({x: 500, y: 0, side: 3000});
  });

  test('zooms about its centre', () => {
    expect(
      adjustSquare(landscape, centredSquare(landscape), {zoom: 2}),
    ).toEqual({x: 1250, y: 750, side: 1500});
  });

  test('stays inside any photo, whatever the fingers do', () => {
    const pixels = fc.integer({min: 1, max: 9000});
    const move = fc.double({min: -9000, max: 9000, noNaN: true});
    const zoom = fc.double({min: 0.05, max: 20, noNaN: true});
    fc.assert(
      fc.property(
        fc.record({width: pixels, height: pixels}),
        fc.array(fc.record({dx: move, dy: move, zoom})),
        (photo, changes) => {
          const {x, y, side} = inWholePixels(
            changes.reduce(
              (square, change) => adjustSquare(photo, square, change),
              centredSquare(photo),
            ),
          );
          expect(Math.min(x, y, side - 1)).toBeGreaterThanOrEqual(0);
          expect(x + side).toBeLessThanOrEqual(photo.width);
          expect(y + side).toBeLessThanOrEqual(photo.height);
        },
      ),
    );
  });
});

describe('a heart', () => {
  const post = {id: 'a', isLiked: false, likeCount: 4, readAt: 100};
  const tap = {postId: 'a', isLiked: true, likeCount: 5, holdsUntil: 200};

  test('shows the tap until the post has been read again', () => {
    expect(likeStateOf(post, [tap])).toEqual({isLiked: true, likeCount: 5});
    expect(
      likeStateOf({...post, likeCount: 9, readAt: 201}, [tap]).likeCount,
    ).toBe(9);
    expect(likeStateOf({...post, id: 'b'}, [tap]).isLiked).toBe(false);
  });

  test('never drifts, however often it is tapped', () => {
    fc.assert(
      fc.property(fc.nat(10_000), fc.nat(50), (likeCount, times) => {
        const read = {...post, likeCount};
        let taps = [];
        for (let time = 0; time < times; time++) {
          taps = withTap(taps, {...tap, ...toggled(likeStateOf(read, taps))});
        }
        expect(likeStateOf(read, taps)).toEqual({
          isLiked: times % 2 === 1,
          likeCount: likeCount + (times % 2),
        });
      }),
    );
  });
});

test.each([
  [' @lume_fan ', true],
  ['LUME_FAN', true],
  ['lume', false],
  ['', false],
])('typing %j confirms the handle Lume_Fan: %s', (typed, isMatch) => {
  expect(spellsHandle(typed, 'Lume_Fan')).toBe(isMatch);
});

test('a like that landed unlisted outranks a read that began before it, but not a later tap', () => {
  const tap = {postId: 'post', isLiked: true, likeCount: 1, holdsUntil: 900};
  const halfRead = {id: 'post', isLiked: true, likeCount: 0, readAt: 10};
  expect(likeStateOf(halfRead, withTapLanded([], tap, 20))).toEqual({
    isLiked: true,
    likeCount: 1,
  });
  const later = [{...tap, isLiked: false, likeCount: 0, holdsUntil: 901}];
  expect(withTapLanded(later, tap, 20)).toEqual(later);
});
