import {faBookmark} from '@fortawesome/free-solid-svg-icons/faBookmark';
import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {searchSaves} from '../../lib/Helpers/newsHelper';
import {useSavedNews} from '../../lib/Services/savedNewsService';
import {useMember} from '../../lib/Services/sessionService';
import type {ScreenProps} from '../../types/navigation';
import {EmptyState} from '../Common/EmptyState';
import {LoadState} from '../Common/LoadState';
import {SignInPrompt} from '../Common/SignInPrompt';
import {SwipeRow} from '../Common/SwipeRow';
import {NewsSearchBar} from './NewsSearchBar';
import {StoryCard} from './StoryCard';
import {useOpenItem, useSaves} from './useNewsActions';

export const SavedNewsScreen = ({navigation}: ScreenProps<'SavedNews'>) => {
  const {t} = useTranslation('news');
  const member = useMember();
  const saves = useSavedNews();
  const {toggleSave} = useSaves();
  const openItem = useOpenItem();
  const [text, setText] = useState('');
  const [now] = useState(Date.now);
  const shown = useMemo(
    () => searchSaves(saves.data ?? [], text),
    [saves.data, text],
  );

  if (!member) {
    return <SignInPrompt />;
  }
  if (!saves.data) {
    return <LoadState query={saves} />;
  }
  if (saves.data.length === 0) {
    return (
      <EmptyState
        icon={faBookmark}
        title={t('saved.emptyTitle')}
        hint={t('saved.emptyHint')}
        action={{
          label: t('saved.browse'),
          onPress: () => navigation.popTo('Tabs', {screen: 'News'}),
        }}
      />
    );
  }

  return (
    <>
      <NewsSearchBar
        label={t('saved.field')}
        value={text}
        onChangeText={setText}
      />
      <FlashList
        data={shown}
        keyExtractor={save => save.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{disabled: true}}
        refreshing={saves.isRefetching}
        onRefresh={saves.refetch}
        renderItem={({item: save}) => (
          <SwipeRow onRemove={() => toggleSave(save, save)}>
            <StoryCard
              lead={save}
              save={save}
              now={now}
              onOpen={openItem}
              onToggleSave={toggleSave}
            />
          </SwipeRow>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={faMagnifyingGlass}
            title={t('search.noneTitle')}
            hint={t('saved.noneHint')}
          />
        }
      />
    </>
  );
};
