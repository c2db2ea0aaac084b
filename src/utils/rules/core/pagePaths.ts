/** The app's addresses: the navigator reads them, the server serves them and mail links to them. */
export const PAGE_PATHS = {
  Browse: '/',
  Wishlist: '/wishlist',
  Wish: '/wishlist/:id',
  MyAds: '/my-ads',
  Offers: '/offers',
  Account: '/account',
  SignIn: '/sign-in',
  Wizard: '/sell',
  SellSeveral: '/sell-several',
  Ad: '/ad/:id',
  Game: '/game/:id',
  Swaps: '/swaps',
  Conversation: '/conversation/:id',
  Member: '/member/:id',
  Moderation: '/moderation',
  Case: '/moderation/case/:id',
  Terms: '/terms',
  Privacy: '/privacy',
  Imprint: '/imprint',
} as const;

export function casePath(id: string): string {
  return PAGE_PATHS.Case.replace(':id', id);
}

export function adPath(id: string): string {
  return PAGE_PATHS.Ad.replace(':id', id);
}

export function gamePath(id: string, platformId?: string | null): string {
  return PAGE_PATHS.Game.replace(':id', id) + (platformId ? `?platform=${platformId}` : '');
}

export function memberPath(id: string): string {
  return PAGE_PATHS.Member.replace(':id', id);
}

export function conversationPath(id: string): string {
  return PAGE_PATHS.Conversation.replace(':id', id);
}

const PAGES = Object.values(PAGE_PATHS).map(path => path.replace(':id', '\\d+'));
const WITH_PUNCTUATION = new RegExp(`^(${PAGES.join('|')})(?:[^\\w?%]|%[\\da-f]{2})+(\\?.*)?$`, 'i');

/** The page's own address, for one that has taken a slash, a full stop or a bracket along from a sentence. */
export function pageMeantBy(address: string): string | null {
  const [, path, query = ''] = WITH_PUNCTUATION.exec(address) ?? [];
  return path ? path + query : null;
}
