/** YouTube refuses a player that has no referrer (error 153), and asks apps to send their id as one. */
const PLAYER_BASE_URL = 'https://com.dialtide/';

export const PLAYER_EVENTS = ['ready', 'refused', 'failed'] as const;

/** A page that plays one video and reports one of PLAYER_EVENTS. */
export function playerPageOf(videoId: string) {
  const html = `<!DOCTYPE html><html lang="en"><head>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>html, body, iframe {display: block; width: 100%; height: 100%; margin: 0; border: 0; background: #000}</style>
</head><body>
<iframe id="player" title="YouTube" allow="encrypted-media; fullscreen; picture-in-picture"
  referrerpolicy="strict-origin-when-cross-origin"
  src="https://www.youtube.com/embed/${encodeURIComponent(
    videoId,
  )}?playsinline=1&amp;rel=0&amp;enablejsapi=1"></iframe>
<script>
  function report(event) { window.ReactNativeWebView.postMessage(event); }
  function onYouTubeIframeAPIReady() {
    new YT.Player('player', {events: {
      onReady: function () { report('ready'); },
      onError: function () { report('refused'); }
    }});
  }
</script>
<script src="https://www.youtube.com/iframe_api" onerror="report('failed')"></script>
</body></html>`;
  return {html, baseUrl: PLAYER_BASE_URL};
}
