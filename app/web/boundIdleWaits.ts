const LONGEST_WAIT_MS = 20;

/**
 * react-native-web's lists draw further rows, and ask for the next page, when
 * the browser is next idle. Chromium can put that off for seconds.
 */
export function boundIdleWaits(): void {
  // Safari has none, and the lists use a timer there.
  const whenIdle = window.requestIdleCallback?.bind(window);
  if (whenIdle) {
    window.requestIdleCallback = (work, options) =>
      whenIdle(work, {timeout: LONGEST_WAIT_MS, ...options});
  }
}
