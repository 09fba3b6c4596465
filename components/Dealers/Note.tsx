import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import {View} from 'react-native';
import {makeStyles} from '../../styles/theme';
import {space} from '../../styles/tokens';
import {AppText} from '../Common/AppText';
import {Icon} from '../Common/Icon';

interface NoteProps {
  text: string;
}

export const Note = ({text}: NoteProps) => {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.note}>
      <Icon icon={faCircleInfo} color="action" size={14} />
      <AppText variant="detail" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.sunken,
  },
  text: {flex: 1},
}));
