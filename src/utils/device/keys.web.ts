import { useEffect } from 'react';
import type { KeyActions } from './keys';

export function useKeys(actions: KeyActions): void {
  useEffect(() => {
    const act = (event: KeyboardEvent): void => {
      const action = actions[event.key];
      // With a modifier, the key is one of the browser's own shortcuts.
      if (!action || event.ctrlKey || event.metaKey || event.altKey) return;
      event.preventDefault();
      action();
    };
    document.addEventListener('keydown', act);
    return () => document.removeEventListener('keydown', act);
  }, [actions]);
}
