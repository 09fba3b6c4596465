import {catalogue} from '../../data/catalogue';
import {wordsOf} from '../../lib/Helpers/textHelper';
import {HOUR} from '../../lib/Helpers/timeHelper';
import {createChance} from './chance';
import type {DialLook} from './dialPicture';

export const SAMPLE_SOURCES = [
  {id: 'gazette', name: 'Sample Gazette', type: 'article', format: 'rss'},
  {id: 'loupe', name: 'The Imaginary Loupe', type: 'article', format: 'atom'},
  {id: 'journal', name: 'Mock Lume Journal', type: 'article', format: 'json'},
  {id: 'weekly', name: 'Fable & Fusee', type: 'article', format: 'rss'},
  {id: 'lounge', name: 'Sample Watch Lounge', type: 'forum', format: 'rss'},
  {id: 'bench', name: 'Pretend Bench Talk', type: 'forum', format: 'rss'},
  {id: 'macro', name: 'Make-Believe Macro', type: 'video', format: 'atom'},
  {id: 'studio', name: 'Sample Wrist Studio', type: 'video', format: 'atom'},
] as const;

export type SampleSource = (typeof SAMPLE_SOURCES)[number];

export interface SampleStory {
  number: number;
  source: SampleSource;
  title: string;
  summary: string;
  path: string;
  publishedAt: number;
  videoId?: string;
}

type Draft = [hoursAgo: number, sourceId: SampleSource['id'], title: string];

// prettier-ignore
const FRONT_PAGE: Draft[] = [
  [0.4, 'gazette', 'Introducing: the Tudor Black Bay 58 “Harbour Fog”'],
  [0.7, 'loupe', 'Tudor unveils the Black Bay 58 Harbour Fog'],
  [0.9, 'macro', 'Inside the Grand Seiko SBGA211 Snowflake at 40× magnification'],
  [1.1, 'journal', 'First look: Tudor Black Bay 58 Harbour Fog'],
  [1.4, 'lounge', 'One year with the Rolex 126610LN: scratches, accuracy, regrets'],
  [1.8, 'weekly', 'The new Tudor Black Bay 58 Harbour Fog, in pictures'],
  [2.5, 'loupe', 'Why A. Lange & Söhne assembles every movement twice'],
  [3.2, 'studio', 'A strap change in twenty seconds #shorts'],
  [4, 'bench', 'Amplitude drops in one position after a service. Where do I look?'],
  [5, 'weekly', 'The Omega Speedmaster “Lantern” glows from edge to edge'],
  [5.5, 'gazette', 'Introducing: the Omega Speedmaster “Lantern”'],
  [7, 'journal', 'Five dress watches that slip under any cuff'],
  [9, 'studio', 'Speedy or BB58: which would you keep?'],
  [11, 'lounge', '<WTS> Seiko SKX007, full set, freshly regulated'],
  [14, 'gazette', 'A polo field, a broken crystal and the JLC Reverso'],
  [19, 'loupe', 'What a century of the Cartier Tank teaches about proportion'],
  [27, 'weekly', 'The night train to a fair that never was'],
];

const ANGLES = {
  article: [
    'A week on the wrist with the WATCH',
    'How the WATCH found its following',
    'Buying a used WATCH: six things to check',
    'The quiet case for the WATCH',
    'Ten years on, is the WATCH still the one to beat?',
    'Our watchmaker opens up the WATCH',
  ],
  forum: [
    'WATCH on a 16 cm wrist?',
    'Show us your WATCH on a strap',
    'Service quote for my WATCH: is it fair?',
    'Incoming! WATCH after a long wait',
  ],
  video: [
    'The WATCH, up close',
    'What nobody tells you about the WATCH',
    'WATCH lume test #shorts',
  ],
};

const SUMMARIES = {
  article: [
    'We wore it to work, to dinner and into the sea. This invented report says what stood out.',
    'Small changes add up, from the taper of the bracelet to the print on the dial, in this made-up review.',
  ],
  forum: [
    'Long-time reader, first sample post. Pictures and timing results are below.',
    'I have gone back and forth on this for weeks. What would you do? A fictional thread.',
    'Asking the imaginary experts here before I do anything that I can’t undo.',
  ],
  video: [
    'A slow look at the dial, the case and the movement. This is a sample video.',
  ],
};

const LOOKS: [RegExp, DialLook][] = [
  [/Harbour Fog/, {kind: 'diver', dial: 'blue', hasBracelet: true}],
  [/Snowflake/, {kind: 'dress', dial: 'white', hasBracelet: true}],
  [/Speed|Chrono|Daytona/, {kind: 'chronograph', dial: 'black'}],
  [/Sub|Sea|Diver|Black Bay/, {kind: 'diver'}],
  [/dress|Lange|Cartier|Reverso/, {kind: 'dress', hasBracelet: false}],
];

export function lookOf({title}: SampleStory): DialLook | undefined {
  return LOOKS.find(([words]) => words.test(title))?.[1];
}

function toStory(
  [hoursAgo, sourceId, heading]: Draft,
  number: number,
  now: number,
): SampleStory {
  const source =
    SAMPLE_SOURCES.find(({id}) => id === sourceId) ?? SAMPLE_SOURCES[0];
  const title = heading.replace(' #shorts', '');
  const slug = wordsOf(title).join('-');
  const videoId = `sample${String(number).padStart(5, '0')}`;
  const paths = {
    article: `stories/${number}/${slug}`,
    forum: `threads/${slug}.${number}/`,
    video: `${title === heading ? 'watch' : 'shorts'}/${videoId}`,
  };
  return {
    number,
    source,
    title,
    summary: createChance(title).pick(SUMMARIES[source.type]),
    path: `/pages/${source.id}/${paths[source.type]}`,
    publishedAt: now - hoursAgo * HOUR,
    videoId: source.type === 'video' ? videoId : undefined,
  };
}

/** A story about one of the catalogue's references. The same number gives the same story. */
export function inventStory(number: number, hoursAgo: number, now: number) {
  const {pick} = createChance(`story ${number}`);
  const source = pick(SAMPLE_SOURCES);
  const {references, brands} = catalogue;
  const reference = references[(number * 37) % references.length];
  const brand = brands.find(({id}) => id === reference?.brandId);
  const watch = `${brand?.name} ${reference?.name} ${reference?.refNumber}`;
  const title = pick(ANGLES[source.type]).replace('WATCH', watch);
  return toStory([hoursAgo, source.id, title], number, now);
}

/** A busy last day, then about six weeks of archive. */
export function createSampleStories(now: number): SampleStory[] {
  return [
    ...FRONT_PAGE.map((draft, number) => toStory(draft, number, now)),
    ...Array.from({length: 140}, (_, index) =>
      inventStory(FRONT_PAGE.length + index, 30 + index * 7.3, now),
    ),
  ];
}
