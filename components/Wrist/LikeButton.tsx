import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {LikeState} from '../../lib/Helpers/likeHelper';
import {useColors} from '../../styles/theme';
import {space} from '../../styles/tokens';
import {AppText} from '../Common/AppText';
import {Tappable} from '../Common/Tappable';

// The solid icon set has no hollow heart, and colour alone must not tell the state.
const HEART =
  'M12 20.5C6.5 16.5 2.5 13 2.5 8.7a5 5 0 0 1 9.5-2.2a5 5 0 0 1 9.5 2.2c0 4.3-4 7.8-9.5 11.8z';

interface LikeButtonProps extends LikeState {
  isDisabled: boolean;
  onPress(): void;
}

export const LikeButton = ({
  isLiked,
  likeCount,
  isDisabled,
  onPress,
}: LikeButtonProps) => {
  const {t} = useTranslation('wrist');
  const colors = useColors();
  const count = t('likes', {count: likeCount});
  return (
    <Tappable
      aria-label={`${t(isLiked ? 'unlike' : 'like')}, ${count}`}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}>
      <AppText variant="detail" color="muted" isFigure>
        {count}
      </AppText>
      <Svg aria-hidden width={24} height={24} viewBox="0 0 24 24">
        <Path
          d={HEART}
          fill={isLiked ? colors.danger : 'none'}
          stroke={isLiked ? colors.danger : colors.text}
          strokeWidth={1.8}
          strokeLinejoin="round"
        />
      </Svg>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 10,
  },
});
