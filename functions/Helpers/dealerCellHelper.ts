import {decodeHTMLStrict} from 'entities';
import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';
import {wordsOf} from '../../lib/Helpers/textHelper';
import type {Brand} from '../../types/catalogue';

const NO_VALUE =
  /^(https?:\/\/)?([-–—?.]*|#?n\/a|null|none|nan|undefined|unknown)$/i;
const HTML_TAG = /<\/?(a|b|br|div|em|i|p|span|strong)\b[^<>]*>/gi;
const BRAND_FILLERS = new Set(
  'and et und the co cie company watch watches'.split(' '),
);

/** Text without the invisible marks, markup and stand-ins for "nothing" that lists carry. */
export function cleanText(cell: string): string {
  const text = decodeHTMLStrict(cell)
    .normalize()
    .replace(HTML_TAG, ' ')
    // Persian and Indic spelling needs the two joiners.
    .replace(/(?![\u200c-\u200d])\p{Cf}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return NO_VALUE.test(text) ? '' : text;
}

export function readAddress(...lines: string[]): string {
  const parts = lines.flatMap(line => line.split(/\\+|\n|<br ?\/?>|,(?!\d)/i));
  return [...new Set(parts.map(cleanText))].filter(Boolean).join(', ');
}

/** Degrees have no thousands, so a comma is always the decimal mark. */
export function readDegrees(cell: string, most: number): number | null {
  const [, sign, figure = '', side = ''] =
    /^'?([-−–+]?) ?(\d*[.,]?\d+(?:e[-+]?\d+)?) ?°? ?([NSEW]?)$/i.exec(
      cell.normalize('NFKC'),
    ) ?? [];
  const degrees = Number(Number(figure.replace(',', '.')).toFixed(7));
  if (!figure || degrees > most) {
    return null;
  }
  return (sign && sign !== '+') || /[SW]/i.test(side) ? -degrees : degrees;
}

function phoneForms(text: string, callingCode?: string) {
  const digits = text.replace('(0)', '').replace(/\D/g, '');
  if (
    !callingCode ||
    !digits.startsWith(callingCode) ||
    /\d.*[a-z#]/i.test(text)
  ) {
    return [text];
  }
  // Spreadsheets drop the plus sign, and locators put a country's code before a number that has it.
  const undoubled = digits.replace(
    new RegExp(`^${callingCode}(00)?(?=${callingCode})`),
    '',
  );
  return [`+${digits}`, text, `+${undoubled}`];
}

/** The first valid number of a cell, in international form. */
export function readPhone(cell: string, country: string): string | null {
  const home = isSupportedCountry(country) ? country : undefined;
  // A slash parts two numbers, or an area code from the rest.
  for (const text of new Set([
    ...cell.split(/[;,|]| or /),
    ...cell.split('/'),
  ])) {
    for (const form of phoneForms(text, home && getCountryCallingCode(home))) {
      const phone = parsePhoneNumberFromString(form, home);
      if (phone?.isValid()) {
        return phone.number;
      }
    }
  }
  return null;
}

export function readWebsite(cell: string): string | null {
  const [first = ''] = cell.split(/; ?(?=http|www)|\s/);
  const address = /^https?:/i.test(first) ? first : `https://${first}`;
  const url = URL.canParse(address) ? new URL(address) : null;
  return url && !url.username && /\w\.[a-z][\w-]+$/.test(url.hostname)
    ? url.href
    : null;
}

const brandKey = (name: string) =>
  wordsOf(name)
    .filter(word => !BRAND_FILLERS.has(word))
    .join('');

/** Only a brand's own names count: a near miss must not make a shop authorised. */
export function createBrandReader(brands: Brand[]) {
  const idByKey = new Map([
    ...brands.flatMap(({id, aliases}) =>
      aliases.map(alias => [brandKey(alias), id] as const),
    ),
    ...brands.map(({id, name}) => [brandKey(name), id] as const),
  ]);
  idByKey.delete('');
  const idOf = (name: string) => idByKey.get(brandKey(name));

  return (cell: string) => {
    const names = decodeHTMLStrict(cell)
      .split(/[|,;\n]/)
      .flatMap(name => (idOf(name) ? name : name.split('/')))
      .map(cleanText)
      .filter(Boolean);
    return {
      brandIds: [...new Set(names.flatMap(name => idOf(name) ?? []))].sort(),
      unknown: names.filter(name => !idOf(name)),
    };
  };
}
