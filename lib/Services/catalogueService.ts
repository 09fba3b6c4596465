import {useQuery} from '@tanstack/react-query';
import {
  CATALOGUE_PATH,
  catalogueSchema,
  type Brand,
  type Catalogue,
  type Reference,
} from '../../types/catalogue';
import {readDoc} from '../Apis/firestore';
import {HOUR} from '../Helpers/timeHelper';
import {keptOffline} from './offlineCopyService';
import {useFirebase} from './runtimeService';

export interface IndexedCatalogue extends Catalogue {
  brandById: Map<string, Brand>;
  referenceById: Map<string, Reference>;
}

// Every row of a list may ask, and they should share one index.
const indexes = new WeakMap<Catalogue, IndexedCatalogue>();

function indexCatalogue(catalogue: Catalogue): IndexedCatalogue {
  const index = indexes.get(catalogue) ?? {
    ...catalogue,
    brandById: new Map(catalogue.brands.map(brand => [brand.id, brand])),
    referenceById: new Map(
      catalogue.references.map(reference => [reference.id, reference]),
    ),
  };
  indexes.set(catalogue, index);
  return index;
}

export function useCatalogue() {
  const {db} = useFirebase();
  return useQuery({
    queryKey: ['catalogue'],
    queryFn: async (): Promise<Catalogue> =>
      (await readDoc(db, CATALOGUE_PATH, catalogueSchema)) ?? {
        brands: [],
        references: [],
      },
    select: indexCatalogue,
    staleTime: 6 * HOUR,
    ...keptOffline,
  });
}
