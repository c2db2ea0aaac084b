import {
  getStateFromPath,
  useNavigation,
  type LinkingOptions,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { Linking } from 'react-native';
import type { SignInLink } from '#src/utils/api/account';
import { startingPushPath, whenPushIsTapped } from '#src/utils/device/push';
import { serverUrl } from '#src/utils/device/serverUrl';
import type { MyAdTab } from '#src/utils/rules/ad/adStates';
import { PAGE_PATHS, pageMeantBy } from '#src/utils/rules/core/pagePaths';
import type { OfferBox } from '#src/utils/rules/offer/offerStates';
import type { SearchAddress } from './searchAddress';

export const ACCOUNT_PARTS = ['profile', 'signIn', 'contact', 'devices'] as const;
export type AccountPart = (typeof ACCOUNT_PARTS)[number];

export type TabParams = {
  Browse: SearchAddress | undefined;
  /** `add` opens the picker, with that text. */
  Wishlist: { tab?: 'games' | 'alerts'; add?: string } | undefined;
  MyAds: { tab?: MyAdTab } | undefined;
  /** Each narrows the list. */
  Offers: { box?: OfferBox; ad?: string } | undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams>;
  Ad: { id: string };
  /** The view `copies` folds the game's media away. */
  Game: { id: string; platform?: string; view?: string };
  Conversation: { id: string };
  Member: { id: string };
  Moderation: { tab?: string; status?: string } | undefined;
  Case: { id: string };
  /** `game` and `platform` are what a new ad starts with. */
  Wizard: { draft?: string; ad?: string; game?: string; platform?: string } | undefined;
  SellSeveral: { draft?: string } | undefined;
  Wish: { id: string };
  Swaps: undefined;
  Account: { part?: AccountPart } | undefined;
  Terms: undefined;
  Privacy: undefined;
  Imprint: undefined;
  SignIn: Partial<SignInLink> | undefined;
};

export type Navigation = StackNavigationProp<StackParams>;

export function useAppNavigation(): Navigation {
  return useNavigation<Navigation>();
}

/** Closes whatever lies over the tabs, and shows one of them. */
export function showTab(navigation: Navigation, tab: NavigatorScreenParams<TabParams>): void {
  navigation.navigate('Tabs', tab, { pop: true });
}

const { Browse, Wishlist, Offers, MyAds, Account, Ad, Conversation, Member, Wish, Wizard, SignIn } = PAGE_PATHS;

export const APP_SCHEME = 'gameclassifieds://';

const linkTo = (path: string): string => APP_SCHEME + path.slice(1);

export const linking: LinkingOptions<StackParams> = {
  prefixes: [APP_SCHEME, serverUrl],
  // React Navigation's own gives up after 150 ms, which a phone that is starting cold can miss.
  getInitialURL: async () => (await Linking.getInitialURL()) ?? startingPushPath().then(path => path && linkTo(path)),
  subscribe(open) {
    const links = Linking.addEventListener('url', ({ url }) => open(url));
    const stopTaps = whenPushIsTapped(path => open(linkTo(path)));
    return () => {
      links.remove();
      stopTaps();
    };
  },
  getStateFromPath: (path, config) => getStateFromPath(pageMeantBy(path.replace(/^\/?/, '/')) ?? path, config),
  config: {
    // A shared link opens over Browse, so that Back leads somewhere.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Browse, Wishlist, Offers, MyAds } },
      Ad,
      Game: PAGE_PATHS.Game,
      Conversation,
      Member,
      Moderation: PAGE_PATHS.Moderation,
      Case: PAGE_PATHS.Case,
      Wish,
      Swaps: PAGE_PATHS.Swaps,
      Wizard,
      SellSeveral: PAGE_PATHS.SellSeveral,
      Account,
      Terms: PAGE_PATHS.Terms,
      Privacy: PAGE_PATHS.Privacy,
      Imprint: PAGE_PATHS.Imprint,
      SignIn,
    },
  },
};
