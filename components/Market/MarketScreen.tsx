import {faSliders} from '@fortawesome/free-solid-svg-icons/faSliders';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {useIsOffline} from '../../lib/Services/connectionService';
import {makeStyles} from '../../styles/theme';
import {space} from '../../styles/tokens';
import {
  MARKET_SORTS,
  MOST_QUERY_LENGTH,
  noChoices,
  type MarketSort,
} from '../../types/market';
import type {TabProps} from '../../types/navigation';
import {Chip, ChipRow} from '../Common/Chip';
import {SearchField} from '../Common/SearchField';
import {ActiveFilters} from './ActiveFilters';
import {MarketFiltersSheet} from './MarketFiltersSheet';
import {MarketResults} from './MarketResults';
import {MarketStart} from './MarketStart';

export const MarketScreen = ({navigation, route}: TabProps<'Market'>) => {
  const {t} = useTranslation('market');
  const styles = useStyles();
  const isOffline = useIsOffline();
  const [typed, setTyped] = useState('');
  const [{text, turn}, setSearched] = useState({text: '', turn: 0});
  const [choices, setChoices] = useState(noChoices);
  const [sort, setSort] = useState<MarketSort>('relevance');
  const [isFiltering, setIsFiltering] = useState(false);

  const handleSearch = (query: string) => {
    Keyboard.dismiss();
    setTyped(query);
    setSearched(last => ({text: query.trim(), turn: last.turn + 1}));
  };

  const handleType = (query: string) => {
    setTyped(query);
    if (!query) {
      setSearched({text: '', turn});
    }
  };

  // Another screen's query starts afresh, and is taken off the route so that it can come again.
  const sentQuery = route.params?.query;
  useEffect(() => {
    if (sentQuery) {
      handleSearch(String(sentQuery).slice(0, MOST_QUERY_LENGTH));
      setChoices(noChoices());
      navigation.setParams({query: undefined});
    }
  }, [navigation, sentQuery]);

  return (
    <>
      <View style={styles.controls}>
        <View style={styles.search}>
          <SearchField
            label={t('search')}
            value={typed}
            maxLength={MOST_QUERY_LENGTH}
            readOnly={isOffline}
            onChangeText={handleType}
            onSubmitEditing={() => handleSearch(typed)}
            style={styles.field}
          />
          <Chip
            role="button"
            icon={faSliders}
            label={t('filters.title')}
            onPress={() => setIsFiltering(true)}
          />
        </View>
        {text ? (
          <View role="radiogroup" aria-label={t('sort')}>
            <ChipRow>
              {MARKET_SORTS.map(option => (
                <Chip
                  key={option}
                  role="radio"
                  label={t(`sorts.${option}`)}
                  isSelected={option === sort}
                  onPress={() => setSort(option)}
                />
              ))}
            </ChipRow>
          </View>
        ) : null}
        <ActiveFilters choices={choices} onChange={setChoices} />
      </View>
      {text ? (
        <MarketResults
          key={JSON.stringify([turn, choices, sort])}
          text={text}
          choices={choices}
          sort={sort}
          onChangeChoices={setChoices}
        />
      ) : (
        <MarketStart onSearch={handleSearch} />
      )}
      {isFiltering && (
        <MarketFiltersSheet
          choices={choices}
          onApply={setChoices}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </>
  );
};

const useStyles = makeStyles(colors => ({
  controls: {
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  search: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  field: {flex: 1},
}));
