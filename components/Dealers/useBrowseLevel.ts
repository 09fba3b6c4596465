import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Directory} from '../../lib/Helpers/directoryHelper';
import {foldText} from '../../lib/Helpers/textHelper';
import {countByCountry, townsWithBrand} from '../../lib/Helpers/townHelper';
import {useCatalogue} from '../../lib/Services/catalogueService';
import {countryName} from '../../locales/phrases';
import type {Dealer} from '../../types/dealer';
import type {DealerRoutes} from '../../types/dealerRoutes';

const ALL_BRANDS = 'all';

type BrowsePath = NonNullable<DealerRoutes['DealerBrowse']>;

interface Branch {
  name: string;
  hint?: string;
  count: number;
  path: BrowsePath;
}

interface Level {
  /** The brand, country and town that lead here. */
  trail: string[];
  rows: (Branch | Dealer)[];
}

function byName<Row extends {name: string}>(rows: Row[]) {
  return rows
    .map(row => ({row, key: foldText(row.name)}))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({row}) => row);
}

/** Brands, a brand's countries, a country's towns or a town's dealers, by how much the path names. */
export function useBrowseLevel(
  directory: Directory | undefined,
  {brandId, country, townId}: BrowsePath = {},
) {
  const {t} = useTranslation('dealers');
  const catalogue = useCatalogue().data;

  return useMemo((): Level | undefined => {
    if (!directory) {
      return undefined;
    }
    const allBrands = t('levels.allBrands');
    if (!brandId) {
      const brands = (catalogue?.brands ?? []).flatMap(({id, name}) => {
        const count = directory.brandCounts().get(id);
        return count ? {name, count, path: {brandId: id}} : [];
      });
      const everyBrand = {
        name: allBrands,
        count: directory.dealers.length,
        path: {brandId: ALL_BRANDS},
      };
      return {trail: [], rows: [everyBrand, ...byName(brands)]};
    }

    const brand = catalogue?.brandById.get(brandId)?.name ?? allBrands;
    const towns =
      brandId === ALL_BRANDS
        ? directory.towns()
        : townsWithBrand(directory.towns(), brandId);
    if (!country) {
      const countries = Array.from(countByCountry(towns), ([code, count]) => ({
        name: countryName(code),
        count,
        path: {brandId, country: code},
      }));
      return {trail: [brand], rows: byName(countries)};
    }

    const trail = [brand, countryName(country)];
    const elsewhere = t('levels.elsewhere');
    const town = towns.find(({id}) => id === townId);
    if (town) {
      return {
        trail: [...trail, town.city.name || elsewhere],
        rows: byName(town.dealers),
      };
    }
    const rows = towns
      .filter(({city}) => city.country === country)
      .map(({id, city, dealers}) => ({
        name: city.name || elsewhere,
        hint: city.region,
        count: dealers.length,
        path: {brandId, country, townId: id},
      }));
    return {trail, rows};
  }, [brandId, catalogue, country, directory, t, townId]);
}
