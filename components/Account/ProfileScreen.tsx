import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {loadMorePosts, usePostPhotos} from '../../lib/Services/postsService';
import {useRuntime} from '../../lib/Services/runtimeService';
import {useMember} from '../../lib/Services/sessionService';
import {space} from '../../styles/tokens';
import type {ScreenProps} from '../../types/navigation';
import {EmptyState} from '../Common/EmptyState';
import {ListFooter} from '../Common/ListFooter';
import {LoadState} from '../Common/LoadState';
import {GRID_COLUMNS, PhotoTile, TILE_INSET} from '../Common/PhotoGrid';
import {SignInPrompt} from '../Common/SignInPrompt';
import {ProfileHeader} from './ProfileHeader';

export const ProfileScreen = ({navigation}: ScreenProps<'Profile'>) => {
  const {t} = useTranslation(['profile', 'wrist']);
  const {media} = useRuntime();
  const member = useMember();
  const photos = usePostPhotos({kind: 'own'});

  if (!member) {
    return <SignInPrompt />;
  }
  const empty = photos.data ? (
    <EmptyState
      icon={faCamera}
      title={t('noPostsTitle')}
      hint={t(media ? 'wrist:emptyHint' : 'wrist:unavailableHint')}
      action={
        media && {
          label: t('wrist:emptyAction'),
          onPress: () => navigation.navigate('Compose'),
        }
      }
    />
  ) : (
    <LoadState query={photos} rows={2} />
  );

  return (
    <FlashList
      data={photos.data ?? []}
      numColumns={GRID_COLUMNS}
      keyExtractor={photo => photo.id}
      renderItem={({item}) => (
        <PhotoTile
          photo={item}
          onPress={postId => navigation.navigate('PostDetail', {postId})}
        />
      )}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      onEndReached={() => loadMorePosts(photos)}
      ListHeaderComponent={<ProfileHeader member={member} />}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={empty}
      ListFooterComponent={<ListFooter query={photos} />}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: {padding: space.lg - TILE_INSET},
  header: {padding: TILE_INSET, paddingBottom: space.sm},
});
