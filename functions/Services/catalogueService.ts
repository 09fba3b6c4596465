import {catalogue as bundledCatalogue} from '../../data/catalogue';
import {
  CATALOGUE_PATH,
  catalogueSchema,
  type Catalogue,
} from '../../types/catalogue';
import type {ServerContext} from '../context';

export async function loadCatalogue(
  {db}: ServerContext,
  catalogue: Catalogue = bundledCatalogue,
) {
  const batch = db.batch().set(db.doc(CATALOGUE_PATH), catalogue);
  // Single documents too, so that the rules can check an id.
  catalogue.brands.forEach(brand =>
    batch.set(db.doc(`brands/${brand.id}`), brand),
  );
  catalogue.references.forEach(reference =>
    batch.set(db.doc(`references/${reference.id}`), reference),
  );
  await batch.commit();
  return {
    brands: catalogue.brands.length,
    references: catalogue.references.length,
  };
}

export async function readCatalogue({db}: ServerContext): Promise<Catalogue> {
  const stored = await db.doc(CATALOGUE_PATH).get();
  if (!stored.exists) {
    throw new Error(
      'The catalogue is not loaded. Run: npm run admin -- load-catalogue',
    );
  }
  return catalogueSchema.parse(stored.data());
}
