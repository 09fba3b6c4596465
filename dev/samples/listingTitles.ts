import type {Reference} from '../../types/catalogue';
import type {MarketSource} from '../../types/listing';
import type {ListingAttributes} from '../../types/listingAttributes';

type Watch = Reference & {brand: string};
type Form = Partial<ListingAttributes>;

/** How sellers write each value, in English and in Japanese. */
const WORDS: Partial<Record<string, [string, string]>> = {
  new: ['Brand New', '【新品】'],
  unworn: ['Unworn', '【未使用】'],
  preOwned: ['Pre-Owned', '【中古】'],
  black: ['Black Dial', '黒文字盤'],
  blue: ['Blue Dial', 'ブルー文字盤'],
  white: ['White Dial', '白文字盤'],
  silver: ['Silver Dial', 'シルバー文字盤'],
  grey: ['Grey Dial', 'グレー文字盤'],
  green: ['Green Dial', 'グリーン文字盤'],
  metal: ['on Bracelet', 'メタルブレス'],
  leather: ['on Leather Strap', '革ベルト'],
  rubber: ['on Rubber Strap', 'ラバーベルト'],
  fabric: ['on NATO Strap', 'ナイロンベルト'],
  steel: ['Steel', 'ステンレス'],
  titanium: ['Titanium', 'チタン'],
  platinum: ['Platinum', 'プラチナ'],
  yellowGold: ['18k Yellow Gold', 'イエローゴールド'],
  roseGold: ['18k Rose Gold', 'ピンクゴールド'],
  whiteGold: ['18k White Gold', 'ホワイトゴールド'],
  twoTone: ['Two-Tone', 'コンビ'],
  automatic: ['Automatic', '自動巻き'],
  manual: ['Manual Wind', '手巻き'],
  quartz: ['Quartz', 'クォーツ'],
  springDrive: ['Spring Drive', 'スプリングドライブ'],
};

/** Like a real title, it leaves out some of what the seller's form says. */
export function writeTitle(
  source: MarketSource,
  {brand, name, refNumber}: Watch,
  form: Form,
  next: () => number,
) {
  const isJapanese = source === 'rakuten';
  const say = (value?: string | null) =>
    WORDS[value ?? '']?.[isJapanese ? 1 : 0];
  const details = [
    say(form.caseMaterial),
    say(form.dialColour),
    say(form.movement),
    say(form.bracelet),
    isJapanese ? `${form.year}年` : form.year,
    form.boxPapers && (isJapanese ? '箱・保証書付き' : 'Box & Papers'),
  ].filter(detail => detail && next() < 0.7);
  const words = [brand, name, refNumber, ...details];
  return (
    isJapanese
      ? [say(form.condition), ...words, '腕時計 サンプル']
      : [...words, say(form.condition), '(Sample)']
  ).join(' ');
}

/** What is not a working watch, with its price as a share of one. */
export const NOISE: Record<
  MarketSource,
  {title(watch: Watch): string; share: number; form?: Form}[]
> = {
  ebay: [
    {
      title: ({brand, name, refNumber}) =>
        `Dial only for ${brand} ${name} ${refNumber} (Sample)`,
      share: 0.12,
      form: {condition: 'preOwned'},
    },
    {
      title: ({brand, name, refNumber}) =>
        `${brand} ${name} ${refNumber} Empty Box, No Watch (Sample)`,
      share: 0.03,
      form: {condition: 'preOwned'},
    },
    {
      title: ({brand, name, refNumber}) =>
        `${brand} ${name} ${refNumber} Not Running, For Parts or Repair (Sample)`,
      share: 0.4,
      form: {condition: 'parts'},
    },
  ],
  etsy: [
    {
      title: ({brand, name, refNumber}) =>
        `Handmade Leather Strap for ${brand} ${name} ${refNumber} (Sample)`,
      share: 0.02,
    },
    {
      title: ({brand, name, refNumber}) =>
        `${brand} ${name} ${refNumber} Blueprint Poster, Wall Art (Sample)`,
      share: 0.01,
    },
  ],
  rakuten: [
    {
      title: ({brand, name, refNumber}) =>
        `${brand} ${name} ${refNumber} 用 交換ベルト サンプル`,
      share: 0.02,
    },
  ],
};
