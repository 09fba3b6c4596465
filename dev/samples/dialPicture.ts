import sharp from 'sharp';
import {drawArm, STRAP_SHADE} from './armPicture';
import {createChance} from './chance';

export const DIAL_PAINTS = {
  black: '#14171c',
  blue: '#17397a',
  green: '#14563d',
  grey: '#4a525e',
  brown: '#553424',
  red: '#7d1d28',
  white: '#f3f1ea',
  silver: '#d3d8de',
  salmon: '#e6a88c',
};
const LIGHT_DIALS = [DIAL_PAINTS.white, DIAL_PAINTS.silver, DIAL_PAINTS.salmon];
const METALS = {
  steel: ['#f4f6f8', '#7f8894'],
  yellowGold: ['#f8e3a6', '#a57b28'],
  roseGold: ['#f6d2bb', '#a8694a'],
};
const MOSTLY_STEEL = [METALS.steel, METALS.steel, ...Object.values(METALS)];
const GROUNDS = [
  ['#d9dee5', '#9aa5b4'],
  ['#33455c', '#121a26'],
  ['#e6d8c3', '#b39b7a'],
  ['#42605a', '#1a2b28'],
  ['#7a5843', '#34231a'],
  ['#bcd0dc', '#6b8aa0'],
];
const LEATHERS = ['#5b3520', '#1b1d22', '#96602f', '#22334f', '#46502f'];

export interface DialLook {
  dial?: keyof typeof DIAL_PAINTS;
  kind?: 'diver' | 'chronograph' | 'dress';
  metal?: keyof typeof METALS;
  hasBracelet?: boolean;
  isOnWrist?: boolean;
}

const around = (count: number, draw: (index: number) => string) =>
  Array.from(
    {length: count},
    (_, index) =>
      `<g transform="rotate(${(360 / count) * index})">${draw(index)}</g>`,
  ).join('');

function drawBand(hasBracelet: boolean, leather: string) {
  if (!hasBracelet) {
    return `<rect x="-25" y="-190" width="50" height="380" fill="${leather}"/>
      <path d="M-20-190v380M20-190v380" stroke="#e9dcc3" stroke-width=".8" stroke-dasharray="4 2.5" opacity=".7"/>`;
  }
  const link = (x: number, y: number, width: number) =>
    `<rect x="${x}" y="${y}" width="${width}" height="17" rx="2.5" fill="url(#metal)" stroke="#0006" stroke-width=".6"/>`;
  return Array.from({length: 22}, (_, row) => row * 17 - 187)
    .map(y => link(-25, y, 14) + link(11, y, 14) + link(-11, y + 8, 22))
    .join('');
}

function drawFace(kind: DialLook['kind'], ink: string) {
  const track = around(
    60,
    () => `<path d="M0-44.5v2" stroke="${ink}" stroke-width=".4"/>`,
  );
  if (kind === 'diver') {
    return (
      track +
      around(12, hour =>
        hour % 3
          ? '<circle cy="-36" r="3.2" fill="#eef3df" stroke="#8d959f" stroke-width=".8"/>'
          : '<rect x="-2.2" y="-40" width="4.4" height="11" fill="#eef3df" stroke="#8d959f" stroke-width=".8"/>',
      )
    );
  }
  const counter = (x: number, y: number) =>
    `<g transform="translate(${x} ${y})"><circle r="10.5" fill="${ink}" opacity=".16"/>${around(
      12,
      () => `<path d="M0-10v2" stroke="${ink}" stroke-width=".4"/>`,
    )}<path d="M0 0l${x / 4 + 2}-7" stroke="${ink}" stroke-width=".9"/></g>`;
  const batons = around(
    12,
    () => `<rect x="-1.1" y="-41" width="2.2" height="8.5" fill="${ink}"/>`,
  );
  return (
    track +
    batons +
    counter(0, 20) +
    (kind === 'chronograph' ? counter(-20, 0) + counter(20, 0) : '')
  );
}

function drawBezel(kind: DialLook['kind'], insert: string) {
  const mark = (index: number) =>
    index % 5
      ? '<path d="M0-49.5v-2" stroke="#e8ebee" stroke-width=".5"/>'
      : '<path d="M0-49v-5" stroke="#e8ebee" stroke-width="1.6"/>';
  return kind === 'dress'
    ? '<circle r="51" fill="none" stroke="#fff7" stroke-width="1.2"/>'
    : `<circle r="51.5" fill="none" stroke="${insert}" stroke-width="8.5"/>${around(
        kind === 'diver' ? 60 : 40,
        mark,
      )}`;
}

/** A JPEG of an imaginary watch. The seed decides whatever the look leaves open. */
export function drawDialPicture(
  seed: string,
  width: number,
  height = width,
  look: DialLook = {},
): Promise<Buffer> {
  const chance = createChance(seed);
  const {pick, between, next} = chance;
  const paint = look.dial
    ? DIAL_PAINTS[look.dial]
    : pick(Object.values(DIAL_PAINTS));
  const isLight = LIGHT_DIALS.includes(paint);
  const ink = isLight ? '#232a35' : '#eef1f4';
  const kind = look.kind ?? pick(['diver', 'chronograph', 'dress'] as const);
  const stops = ([from, to]: string[]) =>
    `<stop stop-color="${from}"/><stop offset="1" stop-color="${to}"/>`;
  const hand = (angle: number, length: number, breadth: number) =>
    `<path transform="rotate(${angle})" d="M${-breadth} 5V${
      4 - length
    }L0 ${-length}L${breadth} ${
      4 - length
    }V5z" fill="${ink}" stroke="#0005" stroke-width=".4"/>`;

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="-100 -100 200 200">
    <linearGradient id="metal" x2="1" y2="1">${stops(
      look.metal ? METALS[look.metal] : pick(MOSTLY_STEEL),
    )}</linearGradient>
    <radialGradient id="ground" gradientUnits="userSpaceOnUse" cx="-40" cy="-50" r="260">${stops(
      pick(GROUNDS),
    )}</radialGradient>
    <linearGradient id="glass" x2=".7" y2="1">${stops([
      '#ffffff38',
      '#00000026',
    ])}</linearGradient>
    <rect x="-400" y="-400" width="800" height="800" fill="url(#ground)"/>
    <g transform="rotate(${between(-24, 24)}) scale(${
    look.isOnWrist ? between(0.74, 0.9) : between(1.1, 1.35)
  })">
      ${look.isOnWrist ? drawArm(chance) : ''}
      <g ${look.isOnWrist ? 'clip-path="url(#strap)"' : ''}>${drawBand(
    look.hasBracelet ?? next() < 0.5,
    pick(LEATHERS),
  )}${look.isOnWrist ? STRAP_SHADE : ''}</g>
      <circle cx="3" cy="5" r="59" fill="#0003"/>
      <path d="M-42-38l10-31h7V69h-7l-10-31zM42-38l-10-31h-7V69h7l10-31z" fill="url(#metal)" stroke="#0004" stroke-width=".5"/>
      <rect x="55" y="-6" width="10" height="12" rx="2" fill="url(#metal)" stroke="#0005" stroke-width=".5"/>
      <circle r="57.5" fill="url(#metal)" stroke="#0005" stroke-width=".6"/>
      ${drawBezel(kind, isLight ? DIAL_PAINTS.black : paint)}
      <circle r="46" fill="${paint}" stroke="#0007"/>
      ${drawFace(kind, ink)}
      ${hand(between(298, 308), 26, 2.2)}${hand(between(44, 62), 39, 1.6)}
      <path transform="rotate(${between(
        150,
        230,
      )})" d="M0 11V-42" stroke="${pick([ink, '#e0563a'])}" stroke-width=".7"/>
      <circle r="2.4" fill="url(#metal)"/><circle r="46" fill="url(#glass)"/>
    </g></svg>`;
  return sharp(Buffer.from(svg)).jpeg({quality: 84}).toBuffer();
}
