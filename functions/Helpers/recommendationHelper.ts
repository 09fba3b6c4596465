import {z} from 'zod/v3';
import {wordsOf} from '../../lib/Helpers/textHelper';
import type {Brand} from '../../types/catalogue';
import {
  COMPLICATIONS,
  watchSpecsSchema,
  type Recommendation,
} from '../../types/finder';

const FEWEST = 3;
const MOST = 6;

const MARKDOWN_LINK = /!?\[([^\]]*)\]\([^)]*\)/g;
const ASIDE = /(?<= )\([^()]*\)/g;
const TAG = /<\/?[a-z][^>]*>/gi;
const ADDRESS =
  /\b(?:[a-z][a-z\d+.-]*:\/\/|www\.|mailto:|tel:)\S+|(?:[\w+.-]+@)?(?:[a-z\d-]+\.)+[a-z]{2,}\b(?:[/?#]\S*)?/gi;

/** Initials (F.P.Journe) and references (15500ST.OO.1220ST.01) only look like host names. */
const isAddress = (found: string) =>
  /[:@]|^www\.|\.(com|net|org|shop|store)\b/i.test(found) ||
  /\.[a-z]{2,}(?:[/?#]|$)/.test(found);

export function withoutLinks(text: string): string {
  return text
    .normalize('NFKC')
    .replace(MARKDOWN_LINK, '$1')
    .replace(TAG, ' ')
    .replace(ASIDE, aside =>
      aside.match(ADDRESS)?.some(isAddress) ? '' : aside,
    )
    .replace(ADDRESS, found => (isAddress(found) ? '' : found))
    .replace(/\s+/g, ' ')
    .replace(/ ([.,])(?!\d)/g, '$1')
    .trim();
}

const prose = (most: number) =>
  z.string().max(most).transform(withoutLinks).pipe(z.string().min(1));

const {shape} = watchSpecsSchema;

// A spec that is not understood is left out, while a pick with no name or reason is dropped.
const pickSchema = z.object({
  brand: z.string(),
  model: prose(120),
  refNumber: prose(40)
    .transform(text => text.replace(/^ref(erence)?\b[.:]? */i, ''))
    .pipe(z.string().regex(/[a-z\d]/i)),
  reason: prose(800),
  caseSizeMm: shape.caseSizeMm.catch(null),
  waterResistanceM: shape.waterResistanceM.catch(null),
  caseMaterial: shape.caseMaterial.catch(null),
  dialColour: shape.dialColour.catch(null),
  bracelet: shape.bracelet.catch(null),
  movement: shape.movement.catch(null),
  complications: z
    .array(z.unknown())
    .catch([])
    .transform(named => COMPLICATIONS.filter(name => named.includes(name))),
});

const answerSchema = z.object({picks: z.array(z.unknown())});

const keyOf = (name: string) =>
  wordsOf(name)
    .filter(word => word !== 'and')
    .join('');

/** The picks whose brand is in the directory. Throws when too few are left. */
export function readRecommendations(
  answer: unknown,
  brands: Brand[],
): Recommendation[] {
  const brandByName = new Map([
    ...brands.flatMap(brand =>
      brand.aliases.map(alias => [keyOf(alias), brand] as const),
    ),
    ...brands.map(brand => [keyOf(brand.name), brand] as const),
  ]);
  const recommendations = new Map<string, Recommendation>();
  for (const written of answerSchema.safeParse(answer).data?.picks ?? []) {
    const pick = pickSchema.safeParse(written).data;
    const brand = pick && brandByName.get(keyOf(pick.brand));
    if (!brand) {
      continue;
    }
    const key = `${brand.id} ${keyOf(pick.refNumber)}`;
    const hasBrand = keyOf(pick.model).startsWith(keyOf(brand.name));
    if (!recommendations.has(key)) {
      recommendations.set(key, {
        brandId: brand.id,
        referenceName: hasBrand ? pick.model : `${brand.name} ${pick.model}`,
        refNumber: pick.refNumber,
        specs: watchSpecsSchema.parse(pick),
        reason: pick.reason,
      });
    }
  }
  if (recommendations.size < FEWEST) {
    throw new Error(
      `named only ${recommendations.size} watches of known brands`,
    );
  }
  return [...recommendations.values()].slice(0, MOST);
}
