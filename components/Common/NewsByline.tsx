import {faCirclePlay} from '@fortawesome/free-solid-svg-icons/faCirclePlay';
import {faComments} from '@fortawesome/free-solid-svg-icons/faComments';
import {faFileLines} from '@fortawesome/free-solid-svg-icons/faFileLines';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {NewsItem} from '../../types/news';
import {AppText} from './AppText';
import {Badge} from './Badge';
import {Icon} from './Icon';

export const NEWS_TYPE_ICONS = {
  article: faFileLines,
  forum: faComments,
  video: faCirclePlay,
};

interface NewsBylineProps {
  item: NewsItem;
  note?: string;
}

export const NewsByline = ({item, note}: NewsBylineProps) => {
  const {t} = useTranslation('news');
  return (
    <View style={styles.line}>
      <View role="img" aria-label={t(`types.${item.type}`)}>
        <Icon icon={NEWS_TYPE_ICONS[item.type]} color="accent" size={12} />
      </View>
      <AppText
        variant="caption"
        color="accent"
        numberOfLines={1}
        style={styles.source}>
        {item.sourceName}
      </AppText>
      {item.isShort && <Badge label={t('short')} tone="neutral" />}
      {note ? (
        <AppText variant="caption" color="muted">
          {note}
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: 6},
  source: {flexShrink: 1},
});
