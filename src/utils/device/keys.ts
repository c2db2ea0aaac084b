/** What each key does, by its `KeyboardEvent.key`. */
export type KeyActions = Record<string, (() => void) | undefined>;

/** Only a browser reports keys that are pressed outside a field. */
export const useKeys: (actions: KeyActions) => void = () => {};
