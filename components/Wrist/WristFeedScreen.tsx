import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faStar} from '@fortawesome/free-solid-svg-icons/faStar';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCatalogue} from '../../lib/Services/catalogueService';
import {useMemberGate} from '../../lib/Services/gateService';
import {useLastPublishedAt} from '../../lib/Services/ownPostsService';
import {useRuntime} from '../../lib/Services/runtimeService';
import {useMember} from '../../lib/Services/sessionService';
import {
  useWatchedBrandIds,
  useWatchlist,
} from '../../lib/Services/watchlistService';
import {makeStyles} from '../../styles/theme';
import {radius, space} from '../../styles/tokens';
import type {TabProps} from '../../types/navigation';
import {EmptyState} from '../Common/EmptyState';
import {Icon} from '../Common/Icon';
import {LoadState} from '../Common/LoadState';
import {Segments} from '../Common/Segments';
import {SignInPrompt} from '../Common/SignInPrompt';
import {Tappable} from '../Common/Tappable';
import {PostFeed} from './PostFeed';

const SEGMENTS = ['latest', 'following'] as const;

export const WristFeedScreen = ({navigation}: TabProps<'Wrist'>) => {
  const {t} = useTranslation('wrist');
  const styles = useStyles();
  const {media} = useRuntime();
  const member = useMember();
  const withMember = useMemberGate();
  const watchlist = useWatchlist();
  const catalogue = useCatalogue();
  const brandIds = useWatchedBrandIds();
  const lastPublishedAt = useLastPublishedAt();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('latest');
  const [feedKey, setFeedKey] = useState(0);

  // A new list starts at the top, where the new post is.
  useEffect(() => {
    if (lastPublishedAt) {
      setSegment('latest');
      setFeedKey(lastPublishedAt);
    }
  }, [lastPublishedAt]);

  const openCompose = () => navigation.navigate('Compose');
  // Nobody is asked to sign in only to learn that posting is not available.
  const handleCompose = () => (media ? withMember(openCompose) : openCompose());

  const invitation = (title: string) => (
    <EmptyState
      icon={faCamera}
      title={media ? title : t('unavailableTitle')}
      hint={t(media ? 'emptyHint' : 'unavailableHint')}
      action={media && {label: t('emptyAction'), onPress: handleCompose}}
    />
  );

  function renderFeed() {
    if (segment === 'latest') {
      return (
        <PostFeed
          key={feedKey}
          filter={{kind: 'latest'}}
          empty={invitation(t('emptyTitle'))}
        />
      );
    }
    if (!member) {
      return <SignInPrompt />;
    }
    if (!watchlist.data || !catalogue.data) {
      return <LoadState query={watchlist.data ? catalogue : watchlist} />;
    }
    return brandIds.length > 0 ? (
      <PostFeed
        filter={{kind: 'brands', brandIds}}
        empty={invitation(t('noFollowedTitle'))}
      />
    ) : (
      <EmptyState
        icon={faStar}
        title={t('noBrandsTitle')}
        hint={t('noBrandsHint')}
        action={{
          label: t('noBrandsAction'),
          onPress: () => navigation.navigate('Trends'),
        }}
      />
    );
  }

  return (
    <>
      <Segments
        options={SEGMENTS.map(value => ({value, label: t(value)}))}
        value={segment}
        onChange={chosen => setSegment(chosen)}
        style={styles.segments}
      />
      {renderFeed()}
      <Tappable
        aria-label={t('newPost')}
        onPress={handleCompose}
        style={styles.compose}>
        <Icon icon={faPlus} color="onAction" size={22} />
      </Tappable>
    </>
  );
};

const useStyles = makeStyles(colors => ({
  segments: {marginHorizontal: space.lg, marginVertical: space.sm},
  compose: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.action,
  },
}));
