import {WebView, type WebViewProps} from 'react-native-webview';
import type {WebPageProps} from '../../types/webPage';

const WEB_ADDRESS = /^https?:\/\//i;
// With a narrower list, the library hands other addresses to other apps without asking.
const EVERY_ORIGIN = ['*'];
// 403 and 503 are left out, as bot checks answer with them and then let the reader through.
const FAILED_STATUSES = [404, 410, 500, 502, 504];

export const PhoneWebPage = ({
  source,
  label,
  onProgress,
  onFail,
  onMessage,
  onLeave,
}: WebPageProps) => {
  const home = 'uri' in source ? source.uri : source.baseUrl;

  const leaveFor = (url: string) => {
    if (WEB_ADDRESS.test(url)) {
      onLeave?.(url);
    }
  };

  const mayLoad: WebViewProps['onShouldStartLoadWithRequest'] = ({
    url,
    isTopFrame,
  }) => {
    if (isTopFrame === false || url === home || url === 'about:blank') {
      return true;
    }
    leaveFor(url);
    return !onLeave && WEB_ADDRESS.test(url);
  };

  return (
    <WebView<object>
      source={source}
      accessibilityLabel={label}
      originWhitelist={EVERY_ORIGIN}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      allowsBackForwardNavigationGestures
      mediaPlaybackRequiresUserAction={'uri' in source}
      onShouldStartLoadWithRequest={mayLoad}
      onOpenWindow={onLeave && (event => leaveFor(event.nativeEvent.targetUrl))}
      onLoadProgress={event => onProgress?.(event.nativeEvent.progress)}
      onLoad={() => onProgress?.(1)}
      onError={onFail}
      onHttpError={event => {
        if (FAILED_STATUSES.includes(event.nativeEvent.statusCode)) {
          onFail();
        }
      }}
      onRenderProcessGone={onFail}
      onContentProcessDidTerminate={onFail}
      onMessage={onMessage && (event => onMessage(event.nativeEvent.data))}
    />
  );
};
