import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useWatchName} from '../../lib/Services/postsService';
import {usePhotoUrl} from '../../lib/Services/publicProfilesService';
import {radius, space} from '../../styles/tokens';
import type {Post} from '../../types/post';
import {AppText} from '../Common/AppText';
import {SquarePhoto} from '../Common/SquarePhoto';
import {Tappable} from '../Common/Tappable';

interface ReportedPostProps {
  post: Post;
}

export const ReportedPost = ({post}: ReportedPostProps) => {
  const navigation = useNavigation();
  const watchName = useWatchName()(post);
  return (
    <Tappable
      onPress={() => navigation.navigate('PostDetail', {postId: post.id})}
      style={styles.post}>
      <SquarePhoto
        url={usePhotoUrl(post.photoPath)}
        label={watchName}
        style={styles.photo}
      />
      <View style={styles.words}>
        <AppText variant="label">{watchName}</AppText>
        <AppText variant="caption" color="muted">
          @{post.author.handle}
        </AppText>
        <AppText variant="detail" numberOfLines={4}>
          {post.caption}
        </AppText>
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  post: {flexDirection: 'row', alignItems: 'flex-start', gap: space.md},
  photo: {width: 104, borderRadius: radius.md},
  words: {flex: 1, gap: 2},
});
