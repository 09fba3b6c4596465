import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SECOND} from '../../lib/Helpers/timeHelper';
import {useRuntime} from '../../lib/Services/runtimeService';
import {makeStyles} from '../../styles/theme';
import {EmptyState} from '../Common/EmptyState';
import {Page} from '../Common/Page';

const STALLED_MS = 15 * SECOND;
const FIRST_PROGRESS = 0.1;
// Past this, the text is on screen, and what still loads is mostly advertising.
const READABLE_PROGRESS = 0.5;

interface WebPageViewProps {
  url: string;
  /** Shown above the message when the page fails. */
  fallback?: ReactNode;
}

export const WebPageView = ({url, fallback}: WebPageViewProps) => {
  const {t} = useTranslation(['news', 'common']);
  const styles = useStyles();
  const {WebPage} = useRuntime();
  const [progress, setProgress] = useState(0);
  const [failedUrl, setFailedUrl] = useState<string>();
  const hasFailed = failedUrl === url || !/^https?:\/\//i.test(url);

  useEffect(() => {
    if (!hasFailed && progress < 1) {
      const timer = setTimeout(
        () =>
          progress < READABLE_PROGRESS ? setFailedUrl(url) : setProgress(1),
        STALLED_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [hasFailed, progress, url]);

  const handleRetry = () => {
    setProgress(0);
    setFailedUrl(undefined);
  };

  if (hasFailed) {
    return (
      <Page>
        {fallback}
        <EmptyState
          icon={faTriangleExclamation}
          title={t('page.failedTitle')}
          hint={t('page.failedHint')}
          action={{label: t('common:retry'), onPress: handleRetry}}
        />
      </Page>
    );
  }

  const percent = Math.round(Math.max(progress, FIRST_PROGRESS) * 100);
  return (
    <View style={styles.fill}>
      <WebPage
        source={{uri: url}}
        label={t('page.label')}
        onProgress={setProgress}
        onFail={() => setFailedUrl(url)}
      />
      {progress < 1 && (
        <View
          accessible
          role="progressbar"
          aria-label={t('common:loading')}
          aria-valuenow={percent}
          style={[styles.bar, {width: `${percent}%`}]}
        />
      )}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  fill: {flex: 1},
  bar: {position: 'absolute', height: 3, backgroundColor: colors.accent},
}));
