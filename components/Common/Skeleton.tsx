import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {makeStyles} from '../../styles/theme';
import {radius, space} from '../../styles/tokens';

interface SkeletonProps {
  rows?: number;
}

export const Skeleton = ({rows = 7}: SkeletonProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={styles.list}>
      {Array.from({length: rows}, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
          <View style={styles.block} />
        </View>
      ))}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  list: {flexShrink: 1, overflow: 'hidden', padding: space.lg, gap: space.xl},
  row: {flexDirection: 'row', alignItems: 'center', gap: space.lg},
  lines: {flex: 1, gap: space.md},
  line: {height: 14, borderRadius: radius.sm, backgroundColor: colors.hairline},
  shortLine: {width: '55%'},
  block: {
    width: 64,
    height: 64,
    borderRadius: radius.md,
    backgroundColor: colors.hairline,
  },
}));
