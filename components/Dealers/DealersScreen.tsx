import {faLocationArrow} from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import {faShop} from '@fortawesome/free-solid-svg-icons/faShop';
import {useLayoutEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {useDirectory, useWorldClock} from '../../lib/Services/dealersService';
import {useKnownPosition} from '../../lib/Services/positionService';
import {cityChosen} from '../../lib/Store/dealersSlice';
import {space} from '../../styles/tokens';
import type {ScreenProps} from '../../types/navigation';
import type {City} from '../../types/place';
import {Button} from '../Common/Button';
import {Chip} from '../Common/Chip';
import {EmptyState} from '../Common/EmptyState';
import {LoadState} from '../Common/LoadState';
import {SearchField} from '../Common/SearchField';
import {Skeleton} from '../Common/Skeleton';
import {DealerResults} from './DealerResults';
import {FilterChips} from './FilterChips';
import {PlaceSearch} from './PlaceSearch';
import {ResultsHeading, type ResultsLayout} from './ResultsHeading';
import {useDealerFilters} from './useDealerFilters';

export const DealersScreen = (screen: ScreenProps<'Dealers'>) => {
  const {navigation} = screen;
  const {t} = useTranslation(['dealers', 'common']);
  const dispatch = useDispatch();
  const query = useDirectory();
  const clock = useWorldClock();
  const filters = useDealerFilters(screen, clock);
  const [layout, setLayout] = useState<ResultsLayout>('list');
  const [city, setCity] = useState<City | null>(null);
  // Null while the search is closed.
  const [text, setText] = useState<string | null>(null);
  const position = useKnownPosition(city === null);
  const origin = city ?? (position.isError ? undefined : position.data);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <Button
          kind="quiet"
          label={t('browse')}
          onPress={() => navigation.navigate('DealerBrowse')}
        />
      ),
    });
  }, [navigation, t]);

  const closeSearch = () => {
    Keyboard.dismiss();
    setText(null);
  };
  const handleCity = (chosen: City) => {
    closeSearch();
    setCity(chosen);
    dispatch(cityChosen(chosen));
  };
  const handleNearMe = () => {
    setCity(null);
    position.refetch();
  };

  function renderBody() {
    const directory = query.data;
    if (!directory) {
      return <LoadState query={query} />;
    }
    if (directory.dealers.length === 0) {
      return (
        <EmptyState
          icon={faShop}
          title={t('results.emptyTitle')}
          hint={t('results.emptyHint')}
          action={{label: t('common:retry'), onPress: query.refetch}}
        />
      );
    }
    if (text !== null || (!city && position.isError && !position.isFetching)) {
      return (
        <PlaceSearch
          directory={directory}
          text={text ?? ''}
          origin={origin}
          clock={clock}
          positionError={city ? null : position.error}
          onChoose={handleCity}
        />
      );
    }
    return (
      <>
        <FilterChips directory={directory} filters={filters} />
        <ResultsHeading
          city={city}
          isLocating={!origin}
          layout={layout}
          onLayoutChange={setLayout}
        />
        {origin ? (
          <DealerResults
            key={city && `${city.lat} ${city.lng}`}
            directory={directory}
            origin={origin}
            originName={city?.name ?? t('you')}
            filters={filters}
            clock={clock}
            layout={layout}
          />
        ) : (
          <Skeleton />
        )}
      </>
    );
  }

  return (
    <View style={styles.fill}>
      <View style={styles.searchRow}>
        <SearchField
          label={t('search')}
          placeholder={t('searchHint')}
          value={text ?? ''}
          onChangeText={setText}
          onFocus={() => setText(text ?? '')}
          style={styles.fill}
        />
        {text === null ? (
          <Chip
            role="button"
            isSelected={!city && Boolean(origin)}
            icon={faLocationArrow}
            label={t('nearMe')}
            onPress={handleNearMe}
          />
        ) : (
          <Button
            kind="quiet"
            label={t('common:cancel')}
            onPress={closeSearch}
          />
        )}
      </View>
      {renderBody()}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
});
