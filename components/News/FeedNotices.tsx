import {faArrowUp} from '@fortawesome/free-solid-svg-icons/faArrowUp';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faFilter} from '@fortawesome/free-solid-svg-icons/faFilter';
import {faNewspaper} from '@fortawesome/free-solid-svg-icons/faNewspaper';
import {faStar} from '@fortawesome/free-solid-svg-icons/faStar';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {faVolumeXmark} from '@fortawesome/free-solid-svg-icons/faVolumeXmark';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {isSilent} from '../../lib/Helpers/newsFeedHelper';
import {isMuted} from '../../lib/Helpers/newsHelper';
import {useSourceStatuses} from '../../lib/Services/newsArchiveService';
import {chipsCleared} from '../../lib/Store/newsSlice';
import {useChoice} from '../../lib/Store/store';
import {makeStyles} from '../../styles/theme';
import {radius, space, TOUCH_TARGET} from '../../styles/tokens';
import type {NewsType} from '../../types/news';
import {AppText} from '../Common/AppText';
import {Button} from '../Common/Button';
import {EmptyState} from '../Common/EmptyState';
import {Icon} from '../Common/Icon';
import {Tappable} from '../Common/Tappable';

interface CaughtUpLineProps {
  /** At the top, with arrivals waiting, the line only keeps its room for their button. */
  isBlank: boolean;
}

export const CaughtUpLine = ({isBlank}: CaughtUpLineProps) => {
  const {t} = useTranslation('news');
  const styles = useStyles();
  return (
    <View style={[styles.strip, styles.caughtUp]}>
      {!isBlank && (
        <>
          <View style={styles.rule} />
          <Icon icon={faCircleCheck} color="accent" />
          <AppText variant="label" color="accent">
            {t('feed.caughtUp')}
          </AppText>
          <View style={styles.rule} />
        </>
      )}
    </View>
  );
};

interface ArrivalsButtonProps {
  count: number;
  hasMore: boolean;
  onPress(): void;
}

export const ArrivalsButton = ({
  count,
  hasMore,
  onPress,
}: ArrivalsButtonProps) => {
  const {t} = useTranslation('news');
  return (
    <Button
      icon={faArrowUp}
      label={t(hasMore ? 'feed.manyArrivals' : 'feed.arrivals', {count})}
      onPress={onPress}
      style={useStyles().arrivals}
    />
  );
};

interface SilentSourcesNoticeProps {
  types: NewsType[];
}

/** Keeps a dead feed from looking like a quiet day. */
export const SilentSourcesNotice = ({types}: SilentSourcesNoticeProps) => {
  const {t} = useTranslation('news');
  const styles = useStyles();
  const navigation = useNavigation();
  const mutes = useChoice(state => state.news.mutes);
  const {data: sources = [], dataUpdatedAt} = useSourceStatuses();
  const count = sources.filter(
    source =>
      isSilent(source, dataUpdatedAt) &&
      (types.length === 0 || types.includes(source.type)) &&
      !isMuted(mutes, {kind: 'source', sourceId: source.id}),
  ).length;
  return count === 0 ? null : (
    <Tappable
      onPress={() => navigation.navigate('NewsSources')}
      style={styles.strip}>
      <Icon icon={faTriangleExclamation} size={12} />
      <AppText variant="detail" color="muted" style={styles.words}>
        {t('feed.silent', {count})}
      </AppText>
      <Icon icon={faChevronRight} color="outline" size={12} />
    </Tappable>
  );
};

const EMPTY_ICONS = {
  noWatches: faStar,
  muted: faVolumeXmark,
  filtered: faFilter,
  nothing: faNewspaper,
};

interface EmptyFeedProps {
  cause: keyof typeof EMPTY_ICONS;
}

export const EmptyFeed = ({cause}: EmptyFeedProps) => {
  const {t} = useTranslation('news');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const handlePress = () => {
    if (cause === 'filtered') {
      dispatch(chipsCleared());
    } else if (cause === 'noWatches') {
      navigation.navigate('Tabs', {screen: 'Trends'});
    } else {
      navigation.navigate('NewsSources');
    }
  };
  return (
    <EmptyState
      icon={EMPTY_ICONS[cause]}
      title={t(`empty.${cause}.title`)}
      hint={t(`empty.${cause}.hint`)}
      action={{label: t(`empty.${cause}.action`), onPress: handlePress}}
    />
  );
};

const useStyles = makeStyles(colors => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  caughtUp: {minHeight: TOUCH_TARGET + space.md},
  rule: {flex: 1, height: 1, backgroundColor: colors.accent, opacity: 0.4},
  words: {flex: 1},
  arrivals: {
    position: 'absolute',
    top: space.md / 2,
    alignSelf: 'center',
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.round,
  },
}));
