import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, getPathFromState, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Platform, StatusBar } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { useT } from '#src/utils/hooks/useT';
import { isolate } from '#src/utils/text/isolate';
import { CrashBoundary } from './src/components/shell/CrashBoundary';
import { TabBar } from './src/components/shell/TabBar';
import { Toasts } from './src/components/shell/Toasts';
import { BrowsePage } from './src/pages/browse/BrowsePage';
import { KeyboardProvider } from './src/utils/device/keyboard';
import { noteAddress, noteReady, servedSiteName } from './src/utils/device/servedPage';
import { useStartedStore } from './src/utils/hooks/useStartedStore';
import { lazyPage, type LazyPage } from './src/utils/navigation/lazyPage';
import { linking, type StackParams, type TabParams } from './src/utils/navigation/routes';
import { useIsOffline } from './src/utils/state/store';
import { DARK } from './src/utils/theme/tokens';
import { useColors, useIsWide } from './src/utils/theme/useTheme';

// Every screen but Browse, which should not wait for them on the web: its title, sentences, export and file.
const TAB_PAGES = {
  Wishlist: lazyPage(
    'screen.Wishlist',
    'wishlistPage',
    'WishlistPage',
    () => import('./src/pages/wishlist/WishlistPage'),
  ),
  Offers: lazyPage('screen.Offers', 'offersPage', 'OffersPage', () => import('./src/pages/offers/OffersPage')),
  MyAds: lazyPage('screen.MyAds', 'myAdsPage', 'MyAdsPage', () => import('./src/pages/myAds/MyAdsPage')),
} satisfies Partial<Record<keyof TabParams, LazyPage>>;
const PAGES = {
  Account: lazyPage('screen.Account', 'accountPage', 'AccountPage', () => import('./src/pages/account/AccountPage')),
  SignIn: lazyPage('screen.Account', 'accountPage', 'SignInPage', () => import('./src/pages/account/SignInPage')),
  Ad: lazyPage('screen.Ad', 'adPage', 'AdPage', () => import('./src/pages/ad/AdPage')),
  Game: lazyPage('screen.Game', 'gamePage', 'GamePage', () => import('./src/pages/game/GamePage')),
  Conversation: lazyPage(
    'screen.Conversation',
    'conversationPage',
    'ConversationPage',
    () => import('./src/pages/conversation/ConversationPage'),
  ),
  Member: lazyPage('screen.Member', 'memberPage', 'MemberPage', () => import('./src/pages/member/MemberPage')),
  Wish: lazyPage('screen.Wish', 'wishlistPage', 'WishPage', () => import('./src/pages/wishlist/WishPage')),
  Swaps: lazyPage('screen.Swaps', 'swapsPage', 'SwapsPage', () => import('./src/pages/swaps/SwapsPage')),
  Wizard: lazyPage('screen.Wizard', 'wizardPage', 'WizardPage', () => import('./src/pages/wizard/WizardPage')),
  SellSeveral: lazyPage(
    'screen.SellSeveral',
    'sellSeveralPage',
    'SellSeveralPage',
    () => import('./src/pages/sellSeveral/SellSeveralPage'),
  ),
  Terms: lazyPage('screen.Terms', 'legalPage', 'LegalPage', () => import('./src/pages/legal/LegalPage')),
  Privacy: lazyPage('screen.Privacy', 'legalPage', 'LegalPage', () => import('./src/pages/legal/LegalPage')),
  Imprint: lazyPage('screen.Imprint', 'legalPage', 'LegalPage', () => import('./src/pages/legal/LegalPage')),
} satisfies Partial<Record<keyof StackParams, LazyPage>>;
// Few people ever need these, so they are not preloaded.
const RARE_PAGES = {
  Moderation: lazyPage(
    'screen.Moderation',
    'moderationPage',
    'ModerationPage',
    () => import('./src/pages/moderation/moderationPages'),
  ),
  Case: lazyPage('screen.Case', 'moderationPage', 'CasePage', () => import('./src/pages/moderation/moderationPages')),
} satisfies Partial<Record<keyof StackParams, LazyPage>>;
const PRELOAD_AFTER_MS = 2_000;

const Stack = createStackNavigator<StackParams>();
const Tabs = createBottomTabNavigator<TabParams>();

export function App(): ReactNode {
  const t = useT();
  const store = useStartedStore();
  const colors = useColors();
  const base = colors === DARK ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: colors.background, primary: colors.accent } };
  if (!store) return null;

  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar barStyle={colors === DARK ? 'light-content' : 'dark-content'} />
          <NavigationContainer
            linking={linking}
            theme={theme}
            onReady={noteReady}
            onStateChange={state => state && noteAddress(() => getPathFromState(state, linking.config))}
            documentTitle={{
              formatter: options => `${isolate(options?.title ?? t('screen.Browse'))} · ${servedSiteName}`,
            }}
          >
            <Stack.Navigator
              // A browser measures a detached screen as 0 px, so a list under an ad would lose its rows and its place.
              detachInactiveScreens={Platform.OS !== 'web'}
              screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}
              screenLayout={guarded}
            >
              <Stack.Screen name="Tabs" component={TabScreens} />
              {Object.entries({ ...PAGES, ...RARE_PAGES }).map(([name, { title, Page }]) => (
                <Stack.Screen
                  key={name}
                  name={name as keyof StackParams}
                  component={Page}
                  options={{ title: t(title) }}
                />
              ))}
            </Stack.Navigator>
          </NavigationContainer>
          <Toasts />
        </KeyboardProvider>
      </SafeAreaProvider>
    </Provider>
  );
}

function guarded({ children }: { children: ReactNode }): ReactElement {
  // On a phone that lies on its side, Android's navigation bar is at the left or the right.
  return (
    <SafeAreaView edges={['left', 'right']} style={{ flex: 1 }}>
      <CrashBoundary>{children}</CrashBoundary>
    </SafeAreaView>
  );
}

/** Keeps the tab bar in view while a tab's code is on its way, or fails to come. */
function bounded({ children }: { children: ReactNode }): ReactElement {
  return <CrashBoundary>{children}</CrashBoundary>;
}

function TabScreens(): ReactNode {
  const t = useT();
  const tabBarPosition = useIsWide() ? 'top' : 'bottom';

  const isOffline = useIsOffline();
  useEffect(() => {
    // A browser remembers a failed download until the page is loaded again.
    if (isOffline) return;
    const pages = Object.values({ ...TAB_PAGES, ...PAGES });
    const timer = setTimeout(() => Promise.allSettled(pages.map(page => page.load())), PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isOffline]);

  return (
    <Tabs.Navigator tabBar={props => <TabBar {...props} />} screenOptions={{ headerShown: false, tabBarPosition }}>
      <Tabs.Screen name="Browse" component={BrowsePage} options={{ title: t('screen.Browse') }} />
      {Object.entries(TAB_PAGES).map(([name, { title, Page }]) => (
        <Tabs.Screen
          key={name}
          name={name as keyof TabParams}
          component={Page}
          options={{ title: t(title) }}
          layout={bounded}
        />
      ))}
    </Tabs.Navigator>
  );
}
