import {faEllipsis} from '@fortawesome/free-solid-svg-icons/faEllipsis';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {LikeState} from '../../lib/Helpers/likeHelper';
import {useCatalogue} from '../../lib/Services/catalogueService';
import {useWatchName} from '../../lib/Services/postsService';
import {usePhotoUrl} from '../../lib/Services/publicProfilesService';
import {describeAge} from '../../locales/phrases';
import {makeStyles} from '../../styles/theme';
import {space} from '../../styles/tokens';
import type {Post} from '../../types/post';
import {AppText} from '../Common/AppText';
import {Avatar} from '../Common/Avatar';
import {IconButton} from '../Common/IconButton';
import {SquarePhoto} from '../Common/SquarePhoto';
import {Tappable} from '../Common/Tappable';
import {LikeButton} from './LikeButton';

interface PostCardProps extends LikeState {
  post: Post;
  onToggleLike(postId: string, shown: LikeState): void;
  onMenu(post: Post): void;
}

export const PostCard = memo(
  ({post, onToggleLike, onMenu, ...likes}: PostCardProps) => {
    const {t} = useTranslation('wrist');
    const styles = useStyles();
    const navigation = useNavigation();
    const brand = useCatalogue().data?.brandById.get(post.brandId);
    const watchName = useWatchName()(post);
    const photoUrl = usePhotoUrl(post.photoPath);
    const avatarUrl = usePhotoUrl(post.author.avatarPath);
    const isHidden = post.status === 'hidden';

    return (
      <View role="article" style={styles.card}>
        <View style={[styles.row, styles.byline]}>
          <Avatar handle={post.author.handle} url={avatarUrl} />
          <View style={styles.words}>
            <AppText variant="label" numberOfLines={1}>
              @{post.author.handle}
            </AppText>
            <AppText variant="caption" color="muted">
              {[post.placeName, describeAge(post.createdAt, Date.now())]
                .filter(Boolean)
                .join(' · ')}
            </AppText>
          </View>
          <IconButton
            icon={faEllipsis}
            color="muted"
            label={t('menu.open')}
            onPress={() => onMenu(post)}
          />
        </View>
        <SquarePhoto url={photoUrl} label={watchName} isHidden={isHidden} />
        <View style={styles.row}>
          <Tappable
            role="link"
            onPress={() =>
              navigation.navigate('BrandDetail', {brandId: post.brandId})
            }
            style={styles.words}>
            <AppText variant="label" color="action">
              {brand?.name}
            </AppText>
            <AppText variant="headline">{post.model}</AppText>
          </Tappable>
          <LikeButton
            {...likes}
            isDisabled={isHidden}
            onPress={() => onToggleLike(post.id, likes)}
          />
        </View>
        {post.caption ? (
          <AppText variant="detail" style={styles.note}>
            {post.caption}
          </AppText>
        ) : null}
        {isHidden && (
          <AppText variant="caption" color="muted" style={styles.note}>
            {t('hiddenHint')}
          </AppText>
        )}
      </View>
    );
  },
);

const useStyles = makeStyles(colors => ({
  card: {
    marginBottom: space.sm,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.sm,
  },
  byline: {alignItems: 'center'},
  words: {flex: 1, justifyContent: 'center'},
  note: {paddingHorizontal: space.lg, paddingBottom: space.md},
}));
