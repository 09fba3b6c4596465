import {useEffect, useLayoutEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useUnseenAlerts} from '../../lib/Services/alertsService';
import {useWatchedQuotes} from '../../lib/Services/priceHistoryService';
import {useMember} from '../../lib/Services/sessionService';
import {useQuotes} from '../../lib/Services/trendsService';
import {useWatchlist} from '../../lib/Services/watchlistService';
import {makeStyles} from '../../styles/theme';
import {space} from '../../styles/tokens';
import type {TabProps} from '../../types/navigation';
import {SearchField} from '../Common/SearchField';
import {Segments} from '../Common/Segments';
import {AlertsButton} from './AlertsButton';
import {ReferenceList} from './ReferenceList';
import {WatchlistView} from './WatchlistView';

const LISTS = ['watchlist', 'all'] as const;
type List = (typeof LISTS)[number];

export const TrendsScreen = ({navigation}: TabProps<'Trends'>) => {
  const {t} = useTranslation('trends');
  const styles = useStyles();
  const member = useMember();
  const watchlist = useWatchlist();
  const quotes = useQuotes();
  const watched = useWatchedQuotes(quotes);
  const unseenAlerts = useUnseenAlerts();
  const [searchText, setSearchText] = useState('');
  const [chosenList, setChosenList] = useState<List | null>(null);
  const [openingList, setOpeningList] = useState<List | null>(null);

  // Settled once a visit, so that adding a first watch does not swap the list under the thumb.
  if (!openingList && !(member && watchlist.isPending)) {
    setOpeningList(watchlist.data?.length ? 'watchlist' : 'all');
  }
  const list = chosenList ?? openingList ?? 'watchlist';

  useLayoutEffect(
    () => navigation.setOptions({headerRight: () => <AlertsButton />}),
    [navigation],
  );

  useEffect(() =>
    navigation.addListener('tabPress', () => {
      if (!navigation.isFocused()) {
        setOpeningList(null);
      } else if (member) {
        watched.refetch();
        unseenAlerts.refetch();
      } else {
        quotes.refetch();
      }
    }),
  );

  const handleSearch = (text: string) => {
    setSearchText(text);
    setChosenList('all');
  };
  const handleChoose = (choice: List) => {
    setSearchText('');
    setChosenList(choice);
  };

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          label={t('search')}
          value={searchText}
          onChangeText={handleSearch}
        />
        <Segments
          options={LISTS.map(value => ({value, label: t(`lists.${value}`)}))}
          value={list}
          onChange={handleChoose}
        />
      </View>
      {list === 'watchlist' ? (
        <WatchlistView watched={watched} onBrowse={() => handleChoose('all')} />
      ) : (
        <ReferenceList quotes={quotes} searchText={searchText} />
      )}
    </>
  );
};

const useStyles = makeStyles(colors => ({
  controls: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
