import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {FlashList} from '@shopify/flash-list';
import {useEffect, useLayoutEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {itemsOf} from '../../lib/Helpers/newsFeedHelper';
import {distinctWordsOf, matchesSearch} from '../../lib/Helpers/newsHelper';
import {useCatalogue} from '../../lib/Services/catalogueService';
import {useIsOffline} from '../../lib/Services/connectionService';
import {useNewsSearch} from '../../lib/Services/newsArchiveService';
import {space} from '../../styles/tokens';
import type {ScreenProps} from '../../types/navigation';
import {AppText} from '../Common/AppText';
import {EmptyState} from '../Common/EmptyState';
import {LoadState} from '../Common/LoadState';
import {NewsListEnd, useReadOn} from './NewsListEnd';
import {NewsSearchBar} from './NewsSearchBar';
import {StoryCard} from './StoryCard';
import {useOpenItem, useSaves} from './useNewsActions';

const TYPING_PAUSE_MS = 400;

export const NewsSearchScreen = ({
  navigation,
  route,
}: ScreenProps<'NewsSearch'>) => {
  const {t} = useTranslation(['news', 'common']);
  const {brandId, referenceId} = route.params ?? {};
  const catalogue = useCatalogue().data;
  const isOffline = useIsOffline();
  const {saveById, toggleSave} = useSaves();
  const openItem = useOpenItem();
  const [now] = useState(Date.now);
  const [text, setText] = useState('');
  const [askedText, setAskedText] = useState('');

  const search = useMemo(
    () => ({words: distinctWordsOf(askedText), brandId, referenceId}),
    [askedText, brandId, referenceId],
  );
  const results = useNewsSearch(search);
  const isSavedOnly = isOffline && !results.data;
  const items = useMemo(
    () =>
      isSavedOnly
        ? [...saveById.values()].filter(save => matchesSearch(save, search))
        : itemsOf(results.data?.pages ?? []),
    [isSavedOnly, results.data, saveById, search],
  );
  const readOn = useReadOn(results, items.length);

  useEffect(() => {
    const timer = setTimeout(() => setAskedText(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const name =
    catalogue?.referenceById.get(referenceId ?? '')?.name ??
    catalogue?.brandById.get(brandId ?? '')?.name;
  useLayoutEffect(() => {
    if (name) {
      navigation.setOptions({title: t('search.about', {name})});
    }
  }, [name, navigation, t]);

  const hint = (kind: 'start' | 'none' | 'offline') => (
    <EmptyState
      icon={faMagnifyingGlass}
      title={t(`search.${kind}Title`)}
      hint={t(`search.${kind}Hint`)}
      action={
        kind === 'offline'
          ? {label: t('common:retry'), onPress: results.refetch}
          : undefined
      }
    />
  );

  const renderResults = () => {
    if (!results.isEnabled) {
      return hint('start');
    }
    if (!results.data && !isSavedOnly) {
      return <LoadState query={results} />;
    }
    return (
      <FlashList
        key={askedText}
        data={items}
        keyExtractor={item => item.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderItem={({item}) => (
          <StoryCard
            lead={item}
            save={saveById.get(item.id)}
            now={now}
            onOpen={openItem}
            onToggleSave={toggleSave}
          />
        )}
        onEndReached={readOn}
        ListEmptyComponent={hint(isSavedOnly ? 'offline' : 'none')}
        ListFooterComponent={
          isSavedOnly && items.length > 0 ? (
            <AppText color="muted" isCentered style={styles.note}>
              {t('search.offlineHint')}
            </AppText>
          ) : (
            <NewsListEnd list={results} hasRows={items.length > 0} />
          )
        }
      />
    );
  };

  return (
    <>
      <NewsSearchBar
        label={t('search.field')}
        value={text}
        autoFocus={!brandId && !referenceId}
        onChangeText={setText}
        onSubmitEditing={() => setAskedText(text)}
      />
      {renderResults()}
    </>
  );
};

const styles = StyleSheet.create({
  note: {margin: space.xl},
});
