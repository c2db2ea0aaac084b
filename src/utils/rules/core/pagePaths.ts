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

export function gamePath(id: string): string {
  return PAGE_PATHS.Game.replace(':id', id);
}

export function memberPath(id: string): string {
  return PAGE_PATHS.Member.replace(':id', id);
}

export function conversationPath(id: string): string {
  return PAGE_PATHS.Conversation.replace(':id', id);
}
