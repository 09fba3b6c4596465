import type {Reference} from '../../types/catalogue';
import {COMPLICATIONS} from '../../types/finder';
import {
  BRACELETS,
  CASE_MATERIALS,
  MOVEMENTS,
} from '../../types/listingAttributes';

const DIALS = ['black', 'blue', 'white', 'silver', 'grey', 'green'] as const;

// Case size, water resistance, then whatever differs from a black steel automatic on a bracelet.
const SPECS: Partial<Record<string, string>> = {
  '126610LN': '41 300 date',
  '126610LV': '41 300 date',
  '124060': '41 300',
  '116610LN': '40 300 date',
  '116610LV': '40 300 date green',
  '16610': '40 300 date',
  '126600': '43 1220 date',
  '116500LN': '40 100 chronograph white',
  '126500LN': '40 100 chronograph white',
  '116520': '40 100 chronograph',
  '126710BLRO': '40 100 date gmt',
  '126710BLNR': '40 100 date gmt',
  '126711CHNR': '40 100 date gmt twoTone',
  '126720VTNR': '40 100 date gmt',
  '16710': '40 100 date gmt',
  '124270': '36 100',
  '226570': '42 100 date gmt white',
  '16570': '40 100 date gmt white',
  '124300': '41 100 green',
  '126334': '41 100 date blue',
  '228238': '40 100 date dayDate green yellowGold',
  '126622': '40 100 date grey',
  '326934': '42 100 date gmt annualCalendar blue',
  '310.30.42.50.01.002': '42 50 chronograph manual',
  '310.30.42.50.01.001': '42 50 chronograph manual',
  '311.30.42.30.01.005': '42 50 chronograph manual',
  '310.32.42.50.02.001': '42 50 chronograph manual silver fabric',
  '210.30.42.20.03.001': '42 300 date blue',
  '210.90.42.20.01.001': '42 300 titanium',
  '220.10.41.21.03.004': '41 150 date blue',
  '79030N': '39 200',
  '79030B': '39 200 blue',
  '79000N': '37 200',
  '79830RB': '41 200 date gmt',
  '79360N': '41 200 date chronograph white',
  '25407N': '39 200 titanium',
  '25600TN': '42 500 date titanium',
  '5711/1A': '40 120 date blue',
  '5712/1A': '40 60 date moonphase powerReserve blue',
  '5811/1G': '41 30 date blue whiteGold',
  '5167A': '41 120 date rubber',
  '5172G': '41 30 chronograph manual blue whiteGold leather',
  '6119R': '39 30 manual silver roseGold leather',
  '7300/1200A': '36 30 date blue',
  '15202ST': '39 50 date blue',
  '16202ST': '39 50 date blue',
  '15400ST': '41 50 date silver',
  '15500ST': '41 50 date grey',
  '4500V/110A-B128': '41 150 date blue',
  '81180/000R-9159': '40 30 manual silver roseGold leather',
  '191.032': '38.5 30 date powerReserve manual silver roseGold leather',
  '405.035': '41 30 date chronograph powerReserve manual platinum leather',
  '363.179': '40.5 120 date dayDate blue',
  WSSA0018: '40 100 date silver',
  WSSA0029: '35 100 silver',
  WSTA0041: '26 30 quartz silver leather',
  Q3978480: '27 30 manual blue leather',
  Q1368420: '39 50 date moonphase silver leather',
  IW328201: '40 100 date leather',
  IW371605: '41 30 chronograph silver leather',
  IW501001: '46 60 date powerReserve leather',
  '5015-1130-52A': '45 300 date fabric',
  PAM01312: '44 300 date leather',
  PAM00111: '44 300 manual leather',
  '03.3100.3600/69.M3100': '41 100 date chronograph white',
  AB0138: '43 30 date chronograph leather',
  CAW211P: '39 100 date chronograph blue leather',
  CBS2210: '39 100 date chronograph leather',
  SBGA211: '41 100 date powerReserve springDrive white titanium',
  SBGA413: '40 100 date powerReserve springDrive silver titanium',
  SLGH005: '40 100 date silver',
  SBGW231: '37 30 manual white leather',
  SPB143: '40.5 200 date grey',
  SPB121: '39.5 200 date green leather',
  SKX007: '42.5 200 date dayDate rubber',
  SARB033: '38 100 date',
  SSK001: '42.5 100 date gmt',
  'L3.812.4.53.6': '42 100 date gmt',
  'T137.407.11.041.00': '40 100 date blue',
  H69439931: '38 50 manual fabric',
  H70405730: '38 100 leather',
  'BN0150-28E': '44 200 date quartz rubber',
  'GA-2100-1A1': '45 200 date alarm worldTime quartz carbon rubber',
};

/** Near enough to the real watch for sample listings and the stand-in model to look right. */
export function sampleSpecsOf({refNumber}: Reference) {
  const words = (SPECS[refNumber] ?? '40 100').split(' ');
  const named = <Value extends string>(values: readonly [Value, ...Value[]]) =>
    values.find(value => words.includes(value)) ?? values[0];
  const form = {
    dialColour: named(DIALS),
    bracelet: named(BRACELETS),
    caseMaterial: named(CASE_MATERIALS),
    movement: named(MOVEMENTS),
  };
  const waterResistanceM = Number(words[1]);
  const hasTurningBezel = waterResistanceM >= 200 || words.includes('gmt');
  const look = {
    metal: named(['steel', 'yellowGold', 'roseGold'] as const),
    dial: form.dialColour,
    hasBracelet: form.bracelet === 'metal',
    kind: named([hasTurningBezel ? 'diver' : 'dress', 'chronograph'] as const),
  };
  return {
    form,
    look,
    caseSizeMm: Number(words[0]),
    waterResistanceM,
    complications: COMPLICATIONS.filter(name => words.includes(name)),
  };
}
