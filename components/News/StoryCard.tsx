import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {faChevronUp} from '@fortawesome/free-solid-svg-icons/faChevronUp';
import {faEllipsis} from '@fortawesome/free-solid-svg-icons/faEllipsis';
import {faVolumeXmark} from '@fortawesome/free-solid-svg-icons/faVolumeXmark';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useIsRead} from '../../lib/Services/newsChoicesService';
import {describeNewsAge} from '../../locales/newsPhrases';
import {makeStyles} from '../../styles/theme';
import {space} from '../../styles/tokens';
import type {NewsItem, NewsMute, SavedNews} from '../../types/news';
import {AppText} from '../Common/AppText';
import {RowGroup} from '../Common/Card';
import {HeadlineRow} from '../Common/HeadlineRow';
import {Icon} from '../Common/Icon';
import {IconButton} from '../Common/IconButton';
import {NewsByline} from '../Common/NewsByline';
import {NewsPicture} from '../Common/NewsPicture';
import {Tappable} from '../Common/Tappable';
import {SaveButton} from './SaveButton';

interface StoryCardProps {
  lead: NewsItem;
  others?: NewsItem[];
  save: SavedNews | undefined;
  now: number;
  /** Gives a picture the card's whole width. */
  isFeatured?: boolean;
  isUnfolded?: boolean;
  onOpen(item: NewsItem): void;
  onToggleSave(item: NewsItem, save: SavedNews | undefined): void;
  onToggleFold?(storyId: string): void;
  onMute?(mute: NewsMute, name: string): void;
  onMenu?(lead: NewsItem, others: NewsItem[]): void;
}

export const StoryCard = memo(
  ({
    lead,
    others = [],
    save,
    now,
    isFeatured,
    isUnfolded = false,
    onOpen,
    onToggleSave,
    onToggleFold,
    onMute,
    onMenu,
  }: StoryCardProps) => {
    const {t} = useTranslation('news');
    const styles = useStyles();
    const isRead = useIsRead([lead, ...others]);
    const {sourceId, sourceName} = lead;
    const otherSources = new Set(others.map(item => item.sourceId));
    otherSources.delete(sourceId);
    const age = describeNewsAge(lead, now);

    return (
      <View role="article" style={styles.card}>
        <Tappable onPress={() => onOpen(lead)} style={styles.body}>
          {isFeatured && <NewsPicture item={lead} style={styles.widePicture} />}
          <View style={styles.columns}>
            <View style={styles.words}>
              <NewsByline item={lead} />
              <AppText
                variant={isFeatured ? 'title' : 'headline'}
                color={isRead ? 'muted' : 'text'}
                numberOfLines={4}>
                {lead.title}
              </AppText>
              {lead.summary && !lead.thumbnailUrl ? (
                <AppText variant="detail" color="muted" numberOfLines={2}>
                  {lead.summary}
                </AppText>
              ) : null}
            </View>
            {!isFeatured && <NewsPicture item={lead} style={styles.picture} />}
          </View>
        </Tappable>
        <View style={styles.footer}>
          <View style={styles.facts}>
            <AppText variant="caption" color="muted">
              {isRead ? `${age} · ${t('card.read')}` : age}
            </AppText>
            {others.length > 0 && (
              <Tappable
                aria-expanded={isUnfolded}
                onPress={() => onToggleFold?.(lead.storyId)}
                style={styles.fold}>
                <AppText variant="label" color="action">
                  {otherSources.size === others.length
                    ? t('card.moreSources', {count: others.length})
                    : t('card.moreReports', {count: others.length})}
                </AppText>
                <Icon
                  icon={isUnfolded ? faChevronUp : faChevronDown}
                  color="action"
                  size={10}
                />
              </Tappable>
            )}
          </View>
          {onMute && lead.type === 'forum' && (
            <IconButton
              icon={faVolumeXmark}
              color="outline"
              label={t('menu.mute', {name: sourceName})}
              onPress={() => onMute({kind: 'source', sourceId}, sourceName)}
            />
          )}
          <SaveButton
            isSaved={save !== undefined}
            onPress={() => onToggleSave(lead, save)}
          />
          {onMenu && (
            <IconButton
              icon={faEllipsis}
              color="outline"
              label={t('card.options')}
              onPress={() => onMenu(lead, others)}
            />
          )}
        </View>
        {isUnfolded && others.length > 0 && (
          <RowGroup style={styles.others}>
            {others.map(item => (
              <OtherReport key={item.id} item={item} onOpen={onOpen} />
            ))}
          </RowGroup>
        )}
      </View>
    );
  },
);

interface OtherReportProps {
  item: NewsItem;
  onOpen(item: NewsItem): void;
}

const OtherReport = ({item, onOpen}: OtherReportProps) => (
  <HeadlineRow
    item={item}
    isRead={useIsRead([item])}
    onPress={() => onOpen(item)}
  />
);

const useStyles = makeStyles(colors => ({
  card: {
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  body: {gap: space.md, paddingHorizontal: space.lg, paddingTop: 14},
  columns: {flexDirection: 'row', gap: space.md},
  words: {flex: 1, gap: space.xs},
  picture: {width: 92, height: 76},
  widePicture: {width: '100%', aspectRatio: 2.1},
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  facts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
  },
  fold: {flexDirection: 'row', alignItems: 'center', gap: 6},
  others: {
    marginHorizontal: space.lg,
    marginBottom: space.lg,
    backgroundColor: colors.page,
  },
}));
