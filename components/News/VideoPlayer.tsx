import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SECOND} from '../../lib/Helpers/timeHelper';
import {PLAYER_EVENTS, playerPageOf} from '../../lib/Helpers/videoPlayerHelper';
import {useRuntime} from '../../lib/Services/runtimeService';
import {useOpenOutside} from '../../lib/Services/linksService';
import {makeStyles} from '../../styles/theme';
import {space} from '../../styles/tokens';
import {AppText} from '../Common/AppText';
import {Button} from '../Common/Button';

const READY_WITHIN_MS = 20 * SECOND;

type PlayerState = 'loading' | (typeof PLAYER_EVENTS)[number];

interface VideoPlayerProps {
  videoId: string;
}

export const VideoPlayer = ({videoId}: VideoPlayerProps) => {
  const {t} = useTranslation(['news', 'common']);
  const styles = useStyles();
  const {WebPage} = useRuntime();
  const openOutside = useOpenOutside();
  // A player left under another screen would go on sounding.
  const isFocused = useIsFocused();
  const [state, setState] = useState<PlayerState>('loading');
  const source = useMemo(() => playerPageOf(videoId), [videoId]);

  useEffect(() => {
    if (state === 'loading' && isFocused) {
      const timer = setTimeout(() => setState('failed'), READY_WITHIN_MS);
      return () => clearTimeout(timer);
    }
  }, [isFocused, state]);

  const handleMessage = (message: string) =>
    setState(
      before => PLAYER_EVENTS.find(event => event === message) ?? before,
    );

  if (state === 'refused' || state === 'failed') {
    return (
      <View style={[styles.frame, styles.notice]}>
        <AppText role="alert" color="muted" isCentered>
          {t(`video.${state}`)}
        </AppText>
        <Button
          kind="quiet"
          label={t('common:retry')}
          onPress={() => setState('loading')}
        />
      </View>
    );
  }
  return (
    <View style={styles.frame}>
      {isFocused && (
        <WebPage
          source={source}
          label={t('video.label')}
          onMessage={handleMessage}
          onFail={() => setState('failed')}
          onLeave={openOutside}
        />
      )}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  // YouTube asks for a player of at least 200 by 200.
  frame: {
    width: '100%',
    height: '32%',
    minHeight: 200,
    backgroundColor: colors.sunken,
  },
  notice: {alignItems: 'center', justifyContent: 'center', padding: space.lg},
}));
