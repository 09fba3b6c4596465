import {catalogueSchema} from '../types/catalogue';
import brands from './brands.json';
import references from './references.json';

export const catalogue = catalogueSchema.parse({brands, references});
