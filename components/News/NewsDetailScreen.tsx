import {faArrowUpRightFromSquare} from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import {faNewspaper} from '@fortawesome/free-solid-svg-icons/faNewspaper';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useLayoutEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {useIsOffline} from '../../lib/Services/connectionService';
import {useOpenOutside} from '../../lib/Services/linksService';
import {useNewsItem} from '../../lib/Services/newsArchiveService';
import {markedRead} from '../../lib/Store/newsSlice';
import {describeNewsAge} from '../../locales/newsPhrases';
import {space} from '../../styles/tokens';
import type {ScreenProps} from '../../types/navigation';
import type {NewsItem} from '../../types/news';
import {AppText} from '../Common/AppText';
import {Button} from '../Common/Button';
import {EmptyState} from '../Common/EmptyState';
import {LoadState} from '../Common/LoadState';
import {NewsByline} from '../Common/NewsByline';
import {Page} from '../Common/Page';
import {PageActions} from '../Modals/PageActions';
import {WebPageView} from '../Modals/WebPageView';
import {NamedReferences} from './NamedReferences';
import {SaveButton} from './SaveButton';
import {useSaves} from './useNewsActions';
import {VideoPlayer} from './VideoPlayer';

export const NewsDetailScreen = ({route}: ScreenProps<'NewsDetail'>) => {
  const {t} = useTranslation('news');
  const {query, item} = useNewsItem(route.params.itemId);
  if (item === undefined) {
    return <LoadState query={query} />;
  }
  return item ? (
    <OpenItem key={item.id} item={item} />
  ) : (
    <EmptyState
      icon={faNewspaper}
      title={t('detail.goneTitle')}
      hint={t('detail.goneHint')}
    />
  );
};

interface ItemProps {
  item: NewsItem;
}

const Summary = ({item}: ItemProps) => (
  <View style={styles.summary}>
    <NewsByline item={item} note={describeNewsAge(item, Date.now())} />
    <AppText role="heading" variant="display" selectable>
      {item.title}
    </AppText>
    {item.summary ? <AppText selectable>{item.summary}</AppText> : null}
  </View>
);

const OpenItem = ({item}: ItemProps) => {
  const {t} = useTranslation('news');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const openOutside = useOpenOutside();
  const {saveById, toggleSave} = useSaves();
  const save = saveById.get(item.id);
  const isOffline = useIsOffline();
  // Once the page is open, a lost connection must not take it away.
  const [mayLoad, setMayLoad] = useState(!isOffline);
  if (!isOffline && !mayLoad) {
    setMayLoad(true);
  }

  useEffect(() => {
    dispatch(markedRead(item.id));
  }, [dispatch, item.id]);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: t(`types.${item.type}`),
      headerRight: () => (
        <PageActions title={item.title} url={item.url}>
          <SaveButton
            isInHeader
            isSaved={save !== undefined}
            onPress={() => toggleSave(item, save)}
          />
        </PageActions>
      ),
    });
  }, [item, navigation, save, t, toggleSave]);

  const summary = <Summary item={item} />;
  return (
    <>
      {!mayLoad ? (
        <Page>
          {summary}
          <AppText variant="detail" color="muted">
            {t('detail.offlineHint')}
          </AppText>
          <Button
            kind="secondary"
            label={t('detail.tryAnyway')}
            onPress={() => setMayLoad(true)}
          />
        </Page>
      ) : item.videoId ? (
        <>
          <VideoPlayer videoId={item.videoId} />
          <Page>
            <Button
              kind="secondary"
              icon={faArrowUpRightFromSquare}
              label={t('video.open')}
              onPress={() => openOutside(item.url)}
            />
            {summary}
          </Page>
        </>
      ) : (
        <WebPageView url={item.url} fallback={summary} />
      )}
      {item.referenceIds.length > 0 && (
        <NamedReferences referenceIds={item.referenceIds} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  summary: {gap: space.sm},
});
