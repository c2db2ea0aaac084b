// What only a browser has. A phone learns that it is offline from a request that gets no answer.

/** The parameters of the address that Browse was opened with. */
export const openedQuery: Record<string, string> = {};

/** Returns the function that stops listening. */
export const onNetworkChange: (listener: (isOnline: boolean) => void) => () => void = () => () => {};
