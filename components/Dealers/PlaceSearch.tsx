import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {faLocationDot} from '@fortawesome/free-solid-svg-icons/faLocationDot';
import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {useDeferredValue, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {searchShops, type Directory} from '../../lib/Helpers/directoryHelper';
import {kmBetween} from '../../lib/Helpers/geoHelper';
import type {WorldClock} from '../../lib/Helpers/openingHelper';
import {
  busiestPlaces,
  searchPlaces,
  type Place,
} from '../../lib/Helpers/townHelper';
import {useFavouriteDealerIds} from '../../lib/Services/dealersService';
import {useCities} from '../../lib/Services/placesService';
import {useChoice} from '../../lib/Store/store';
import {whereIs} from '../../locales/dealerPhrases';
import {describeFailure} from '../../locales/phrases';
import type {City} from '../../types/place';
import type {Coordinates} from '../../types/position';
import {RowGroup} from '../Common/Card';
import {EmptyState} from '../Common/EmptyState';
import {ListRow} from '../Common/ListRow';
import {LoadState} from '../Common/LoadState';
import {Page} from '../Common/Page';
import {Section} from '../Common/Section';
import {DealerCount} from './DealerCount';
import {DealerRow} from './DealerRow';
import {Note} from './Note';

const MOST_PLACES = 6;
const MOST_SHOPS = 15;

interface PlaceSearchProps {
  directory: Directory;
  text: string;
  origin?: Coordinates;
  clock: WorldClock;
  /** Why the search has taken over, if it has. */
  positionError: Error | null;
  onChoose(city: City): void;
}

export const PlaceSearch = ({
  directory,
  text,
  origin,
  clock,
  positionError,
  onChoose,
}: PlaceSearchProps) => {
  const {t} = useTranslation('dealers');
  const typed = useDeferredValue(text.trim());
  const cities = useCities();
  const recentCities = useChoice(state => state.dealers.recentCities);
  const favouriteIds = useFavouriteDealerIds();
  const places = useMemo(
    () =>
      cities.data &&
      (typed
        ? searchPlaces(cities.data, directory.towns(), typed, MOST_PLACES)
        : busiestPlaces(cities.data, directory.towns(), MOST_PLACES)),
    [cities.data, directory, typed],
  );
  const shops = useMemo(
    () =>
      typed
        ? searchShops(directory, typed, origin, MOST_SHOPS)
        : directory.dealers.filter(({id}) => favouriteIds.includes(id)),
    [directory, favouriteIds, origin, typed],
  );

  const placeSection = (title: string, rows: Place[], icon = faLocationDot) =>
    rows.length > 0 && (
      <Section title={title}>
        <RowGroup>
          {rows.map(({city, dealerCount}) => (
            <ListRow
              key={`${city.name} ${city.lat} ${city.lng}`}
              icon={icon}
              title={city.name}
              hint={whereIs(city)}
              trailing={<DealerCount count={dealerCount} />}
              onPress={() => onChoose(city)}
            />
          ))}
        </RowGroup>
      </Section>
    );

  return (
    <Page>
      {positionError && !typed && (
        <RowGroup>
          <Note text={describeFailure(positionError)} />
        </RowGroup>
      )}
      {!typed &&
        placeSection(
          t('places.recent'),
          recentCities.map(city => ({city})),
          faClockRotateLeft,
        )}
      {places ? (
        placeSection(t(typed ? 'places.cities' : 'places.popular'), places)
      ) : (
        <LoadState query={cities} rows={2} />
      )}
      {shops.length > 0 && (
        <Section title={t(typed ? 'places.shops' : 'filters.favourites')}>
          <RowGroup>
            {shops.map(dealer => (
              <DealerRow
                key={dealer.id}
                dealer={dealer}
                clock={clock}
                km={origin && kmBetween(origin, dealer)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {places?.length === 0 && shops.length === 0 && (
        <EmptyState
          icon={faMagnifyingGlass}
          title={t('places.emptyTitle')}
          hint={t('places.emptyHint')}
        />
      )}
    </Page>
  );
};
