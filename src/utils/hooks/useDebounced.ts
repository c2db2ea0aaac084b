import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';

const TYPING_PAUSE_MS = 120;

/** Follows a typed value once the typing pauses, and at intervals while it goes on. */
export function useDebounced<Value>(value: Value): Value {
  const [settled, setSettled] = useState(value);
  const settle = useMemo(() => debounce(setSettled, TYPING_PAUSE_MS, { maxWait: 3 * TYPING_PAUSE_MS }), []);
  useEffect(() => settle(value), [settle, value]);
  useEffect(() => () => settle.cancel(), [settle]);
  return settled;
}
