// react-native-web's hook keeps a copy of the scheme in each component, and some of them can miss a change.
import { useSyncExternalStore } from 'react';

const query = window.matchMedia('(prefers-color-scheme: dark)');
let isDark = query.matches;
query.addEventListener('change', event => (isDark = event.matches));

function subscribe(onChange: () => void): () => void {
  query.addEventListener('change', onChange);
  return () => query.removeEventListener('change', onChange);
}

export function useIsDark(): boolean {
  return useSyncExternalStore(subscribe, () => isDark);
}
