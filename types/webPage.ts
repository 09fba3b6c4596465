export interface WebPageProps {
  source: {uri: string} | {html: string; baseUrl: string};
  /** Read out by screen readers. */
  label: string;
  /** From 0 to 1. */
  onProgress?(share: number): void;
  onFail(): void;
  /** What the page gave to `window.ReactNativeWebView.postMessage`. */
  onMessage?(message: string): void;
  /** When set, the view stays on its page and links go here. */
  onLeave?(url: string): void;
}
