import { DEFAULT_SITE_NAME } from '#src/utils/rules/core/site';

// What the server wrote into the page that a browser opened. A phone has no such page.

/** Keeps the server's first view over the app, until the function that it returns is called. */
export const holdFirstView: () => () => void = () => () => {};

/** Call once the navigator has drawn its first screens. */
export const noteReady: () => void = () => {};

/** Call with the app's address each time that it may have changed. */
export const noteAddress: (address: () => string) => void = () => {};

/** Whether the browser was told to fetch this API path early. True at most once for each. */
export const takePreload: (path: string) => boolean = () => false;

/** Calls back with the text of the first view's search field when the app takes over, if that field was in use. */
export const whenSearchIsHandedOver: (take: (text: string) => void) => () => void = () => () => {};

/** The marketplace's name, before `/meta` has given it. */
export const servedSiteName: string = DEFAULT_SITE_NAME;
