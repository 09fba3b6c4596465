import {catalogueSchema} from '../types/catalogue';
import german from './brands/german.json';
import independent from './brands/independent.json';
import japanese from './brands/japanese.json';
import microbrand from './brands/microbrand.json';
import other from './brands/other.json';
import swissMajor from './brands/swissMajor.json';
import references from './references.json';

const brandsByCategory = {
  swissMajor,
  german,
  japanese,
  independent,
  microbrand,
  other,
};

export const catalogue = catalogueSchema.parse({
  brands: Object.entries(brandsByCategory)
    .flatMap(([category, brands]) =>
      brands.map(brand => ({...brand, category})),
    )
    // Ids are folded names, so this is A to Z, and the phone need not sort.
    .sort((a, b) => (a.id < b.id ? -1 : 1)),
  references,
});
