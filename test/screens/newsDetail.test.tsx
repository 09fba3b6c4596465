import {act, fireEvent, screen} from '@testing-library/react-native';
import {WebPageView} from '../../components/Modals/WebPageView';
import {VideoPlayer} from '../../components/News/VideoPlayer';
import {PhoneWebPage} from '../../lib/Compat/PhoneWebPage';
import {renderPart} from '../support/render';

jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

const links = {open: jest.fn(async () => {})};
const runtime = {WebPage: PhoneWebPage, links};
const player = () => screen.getByLabelText('Video player');
const webPage = () => screen.getByLabelText('Web page');
const showPlayer = () =>
  renderPart(<VideoPlayer videoId="abcDEF_12-3" />, {runtime});
const showPage = () =>
  renderPart(<WebPageView url="https://paper.example/one" />, {runtime});

afterEach(() => jest.useRealTimers());

test('fault 13: the player sends an https referrer, and a refusal is explained', async () => {
  await showPlayer();
  const {html, baseUrl} = player().props.source;
  expect(baseUrl).toMatch(/^https:\/\//);
  expect(html).toContain('referrerpolicy="strict-origin-when-cross-origin"');
  expect(html).toContain('/embed/abcDEF_12-3?playsinline=1');
  fireEvent(player(), 'message', {nativeEvent: {data: 'refused'}});
  expect(screen.getByText(/can’t be played here/)).toBeOnTheScreen();
});

test('a link in the player opens outside it', async () => {
  await showPlayer();
  const url = 'https://video.example/channel';
  const mayLoad = player().props.onShouldStartLoadWithRequest;
  expect(mayLoad({url, isTopFrame: false})).toBe(true);
  expect(mayLoad({url, isTopFrame: true})).toBe(false);
  expect(links.open.mock.calls).toEqual([[url]]);
});

test('a page follows web links but opens no other app', async () => {
  await showPage();
  const mayLoad = webPage().props.onShouldStartLoadWithRequest;
  expect(mayLoad({url: 'https://paper.example/two'})).toBe(true);
  expect(mayLoad({url: 'shop://offer'})).toBe(false);
});

test('a page shows its progress, its failure, and loads again on Retry', async () => {
  await showPage();
  fireEvent(webPage(), 'loadProgress', {nativeEvent: {progress: 0.4}});
  expect(screen.getByRole('progressbar', {value: {now: 40}})).toBeOnTheScreen();
  fireEvent(webPage(), 'httpError', {nativeEvent: {statusCode: 404}});
  fireEvent.press(screen.getByRole('button', {name: 'Retry'}));
  fireEvent(webPage(), 'load');
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('a page that stalls ends in a message', async () => {
  await showPage();
  jest.useFakeTimers();
  fireEvent(webPage(), 'loadProgress', {nativeEvent: {progress: 0.2}});
  act(() => jest.advanceTimersByTime(15_000));
  expect(screen.getByText('This page didn’t load')).toBeOnTheScreen();
});
