/** Unless the operator has set another. */
export const DEFAULT_SITE_NAME = 'Game Classifieds';

export function iconPath(purpose: 'any' | 'maskable', size: number): string {
  return `/icons/${purpose}-${size}.png`;
}

/**
 * Where a page has the browser fetch a visitor's first answer while the scripts load. It is an address of its own, so
 * that the browser gives that answer to no later request and to none with a token.
 */
export function preloadAddress(path: string): string {
  return `${path}?preload`;
}
