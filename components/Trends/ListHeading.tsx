import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {makeStyles} from '../../styles/theme';
import {space} from '../../styles/tokens';
import {AppText} from '../Common/AppText';

interface ListHeadingProps {
  title: string;
}

/** Names a group of rows, and says what their figures are. */
export const ListHeading = ({title}: ListHeadingProps) => {
  const {t} = useTranslation('trends');
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      <AppText variant="caption" color="muted">
        {t('columns')}
      </AppText>
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
    backgroundColor: colors.page,
  },
}));
