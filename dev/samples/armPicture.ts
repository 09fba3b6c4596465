import type {createChance} from './chance';

const SKINS = ['#e7b896', '#c98f68', '#8d5a3b', '#f0cdb2', '#b0764f'];
const SLEEVES = ['#22334f', '#46502f', '#3b3f47', '#8a4a35', '#c9bda6'];

/** A forearm that narrows at the wrist and widens into the back of a hand. */
const ARM =
  'M-220-98C-120-94-50-82 10-80S80-84 112-98S190-118 220-116V150C170 146 135 122 108 100S60 80 10 81S-120 94-220 98z';
const CUFF = 'M-220-112L-96-101Q-82 0-96 101L-220 112z';

/** SVG for an arm in a sleeve. A strap that is clipped to #strap curves away around it. */
export function drawArm({pick}: ReturnType<typeof createChance>) {
  const ribs = Array.from({length: 33}, (_, rib) => rib * 6 - 96)
    .map(y => `M-220 ${y * 1.1}L${-90 - (y / 38) ** 2} ${y}`)
    .join('');
  return `<linearGradient id="round" x2="0" y2="1">
      <stop stop-color="#1a0a04" stop-opacity=".6"/><stop offset=".2" stop-color="#1a0a04" stop-opacity=".1"/>
      <stop offset=".4" stop-color="#fff" stop-opacity=".14"/><stop offset=".62" stop-color="#1a0a04" stop-opacity=".12"/>
      <stop offset="1" stop-color="#1a0a04" stop-opacity=".7"/>
    </linearGradient>
    <clipPath id="strap"><rect x="-25.5" y="-85" width="51" height="171" rx="5"/></clipPath>
    ${[5, 10, 15]
      .map(
        drop =>
          `<path d="${ARM}" transform="translate(0 ${drop})" fill="#00000012"/>`,
      )
      .join('')}
    <path d="${ARM}" fill="${pick(
    SKINS,
  )}"/><path d="${ARM}" fill="url(#round)"/>
    <rect x="-26" y="-80" width="56" height="161" fill="#0002"/>
    <path d="${CUFF}" transform="translate(5 0) scale(1 .9)" fill="#0003"/>
    <path d="${CUFF}" fill="${pick(SLEEVES)}"/>
    <path d="${ribs}" stroke="#0003" stroke-width="1.4"/><path d="${CUFF}" fill="url(#round)"/>`;
}

export const STRAP_SHADE =
  '<rect x="-26" y="-85" width="52" height="171" fill="url(#round)"/>';
