import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {statusOf} from '../../lib/Helpers/finderHelper';
import {useRuntime} from '../../lib/Services/runtimeService';
import {describeAge} from '../../locales/phrases';
import {makeStyles} from '../../styles/theme';
import {space} from '../../styles/tokens';
import type {FinderQuery} from '../../types/finder';
import {AppText} from '../Common/AppText';
import {Badge} from '../Common/Badge';
import {Tappable} from '../Common/Tappable';
import {describeWishes} from './describeWishes';

interface FinderHistoryRowProps {
  query: FinderQuery;
  onPress(): void;
}

export const FinderHistoryRow = ({query, onPress}: FinderHistoryRowProps) => {
  const {t} = useTranslation('finder');
  const styles = useStyles();
  const {locale} = useRuntime().region;
  const now = Date.now();
  const status = statusOf(query, now);
  const [title, ...details] = [
    query.input.style,
    describeWishes(query.input, locale),
    query.recommendations.map(watch => watch.referenceName).join(', '),
  ].filter(Boolean);

  return (
    <Tappable onPress={onPress} style={styles.row}>
      <View style={styles.heading}>
        <AppText variant="caption" color="muted">
          {describeAge(query.createdAt, now)}
        </AppText>
        {status !== 'done' && (
          <Badge tone="notice" label={t(`history.${status}`)} />
        )}
      </View>
      <AppText variant="headline" numberOfLines={2}>
        {title}
      </AppText>
      {details.map(detail => (
        <AppText key={detail} variant="detail" color="muted" numberOfLines={2}>
          {detail}
        </AppText>
      ))}
    </Tappable>
  );
};

const useStyles = makeStyles(colors => ({
  row: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.card,
  },
  heading: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
}));
