import { useEffect, useState } from 'react';

/**
 * Answers and timers update the app at any moment, and React reports an update that comes while a test waits without
 * Testing Library. This updates all the time, so such a wait fails at once, not now and then, unless it is
 * over within a few milliseconds.
 * If React names this component, wrap the wait: `await meanwhile(ana.offers('received'))`.
 */
export function WaitNeedsMeanwhile() {
  const [ticks, setTicks] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setTicks(ticks + 1), 2);
    return () => clearTimeout(timer);
  }, [ticks]);
  return null;
}
