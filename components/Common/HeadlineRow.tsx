import {StyleSheet, View} from 'react-native';
import {describeNewsAge} from '../../locales/newsPhrases';
import {space} from '../../styles/tokens';
import type {NewsItem} from '../../types/news';
import {AppText} from './AppText';
import {NewsByline} from './NewsByline';
import {NewsPicture} from './NewsPicture';
import {Tappable} from './Tappable';

interface HeadlineRowProps {
  item: NewsItem;
  isRead?: boolean;
  onPress(): void;
}

export const HeadlineRow = ({item, isRead, onPress}: HeadlineRowProps) => (
  <Tappable onPress={onPress} style={styles.row}>
    <View style={styles.words}>
      <AppText
        variant={isRead ? 'detail' : 'label'}
        color={isRead ? 'muted' : 'text'}
        numberOfLines={3}>
        {item.title}
      </AppText>
      <NewsByline item={item} note={describeNewsAge(item, Date.now())} />
    </View>
    <NewsPicture item={item} style={styles.picture} />
  </Tappable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: {flex: 1, gap: space.xs},
  picture: {width: 56, height: 56},
});
