import {useEffect, useEffectEvent, useRef} from 'react';
import type {WebPageProps} from '../../types/webPage';
import {originAt} from '../addresses';
import {ports} from './ports';

const FRAME_STYLE = {flex: 1, width: '100%', minHeight: 0, border: 0};
const BRIDGE =
  '<script>window.ReactNativeWebView = {postMessage: text => parent.postMessage(text, "*")}</script>';

/** Sample videos exist only on the feeds stand-in. */
function framedHtml(html: string) {
  const page = html.replace('<head>', `<head>${BRIDGE}`);
  return page.includes('/embed/sample')
    ? page.replace(
        /https:\/\/www\.youtube\.com/g,
        `${originAt(ports.feeds)}/player`,
      )
    : page;
}

export const FramedWebPage = ({
  source,
  label,
  onProgress,
  onFail,
  onMessage,
}: WebPageProps) => {
  const frame = useRef<HTMLIFrameElement>(null);
  const uri = 'uri' in source ? source.uri : undefined;
  const fail = useEffectEvent(onFail);
  const receive = useEffectEvent((event: MessageEvent) => {
    if (event.source === frame.current?.contentWindow) {
      onMessage?.(String(event.data));
    }
  });

  useEffect(() => {
    const leaving = new AbortController();
    const {signal} = leaving;
    window.addEventListener('message', event => receive(event), {signal});
    if (uri) {
      // A frame reports no failures, so the address is also tried directly.
      fetch(uri, {method: 'HEAD', mode: 'no-cors', signal}).catch(
        () => signal.aborted || fail(),
      );
    }
    return () => leaving.abort();
  }, [uri]);

  return (
    <iframe
      ref={frame}
      title={label}
      src={uri}
      srcDoc={'html' in source ? framedHtml(source.html) : undefined}
      sandbox="allow-scripts"
      onLoad={() => onProgress?.(1)}
      style={FRAME_STYLE}
    />
  );
};
