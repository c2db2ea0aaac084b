import { useEffect, useState } from 'react';

/** How long old results stay while new ones load. */
export const HOLD_OVER_MS = 400;

/** True once the condition has held for this long, so that a short wait shows nothing. */
export function useLasting(condition: boolean, ms: number): boolean {
  const [hasLasted, setLasted] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setLasted(true), ms);
    return () => {
      clearTimeout(timer);
      setLasted(false);
    };
  }, [condition, ms]);
  return condition && hasLasted;
}
