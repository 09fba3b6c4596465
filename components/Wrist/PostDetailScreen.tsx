import {faEyeSlash} from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {usePost} from '../../lib/Services/postsService';
import type {ScreenProps} from '../../types/navigation';
import {EmptyState} from '../Common/EmptyState';
import {LoadState} from '../Common/LoadState';
import {usePostCards} from './usePostCards';

export const PostDetailScreen = ({
  navigation,
  route,
}: ScreenProps<'PostDetail'>) => {
  const {t} = useTranslation('wrist');
  const post = usePost(route.params.postId);
  const {renderCard, menu} = usePostCards(
    () => navigation.isFocused() && navigation.goBack(),
  );

  if (post.data === undefined) {
    return <LoadState query={post} rows={4} />;
  }
  if (post.data === null) {
    return (
      <EmptyState
        icon={faEyeSlash}
        title={t('goneTitle')}
        hint={t('goneHint')}
        action={{
          label: t('goneAction'),
          onPress: () => navigation.popTo('Tabs', {screen: 'Wrist'}),
        }}
      />
    );
  }
  return (
    <>
      <ScrollView>{renderCard({item: post.data})}</ScrollView>
      {menu}
    </>
  );
};
