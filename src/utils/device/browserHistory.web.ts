let hasEntryBehind = false;

/** Puts Browse behind a page that was opened by its address, where Back would otherwise leave the app unasked. */
export function addEntryBehind(): void {
  const [load] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  // A page that was reloaded or returned to has its entry from before.
  if (hasEntryBehind || load?.type !== 'navigate') return;
  hasEntryBehind = true;
  const [{ state }, { href }] = [window.history, window.location];
  window.history.replaceState(null, '', '/');
  window.history.pushState(state, '', href);
}

export function undoBack(): void {
  window.history.forward();
}
