import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { lazy, type ReactElement, type ReactNode, useEffect } from 'react';
import { Platform, StatusBar } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { CrashBoundary } from './src/components/CrashBoundary';
import { TabBar, TABS } from './src/components/TabBar';
import { Toasts } from './src/components/Toasts';
import { AccountPage } from './src/pages/account/AccountPage';
import { SignInPage } from './src/pages/account/SignInPage';
import { BrowsePage } from './src/pages/browse/BrowsePage';
import { LegalPage } from './src/pages/legal/LegalPage';
import { MyAdsPage } from './src/pages/myAds/MyAdsPage';
import { OffersPage } from './src/pages/offers/OffersPage';
import { WishPage } from './src/pages/wishlist/WishPage';
import { KeyboardProvider } from './src/utils/device/keyboard';
import { downloaded } from './src/utils/navigation/downloaded';
import { linking, type StackParams, type TabParams, useAppNavigation } from './src/utils/navigation/routes';
import { LEGAL_SCREENS } from './src/utils/rules/legalViews';
import { useAppSelector } from './src/utils/state/store';
import { useStartedStore } from './src/utils/state/useStartedStore';
import { DARK } from './src/utils/theme/tokens';
import { useColors, useIsWide } from './src/utils/theme/useTheme';

// Browse should not wait for these on the web. Most bring the gesture and animation libraries.
const loadAdPage = () => downloaded(import('./src/pages/ad/AdPage'));
const loadConversationPage = () => downloaded(import('./src/pages/conversation/ConversationPage'));
const loadWizardPage = () => downloaded(import('./src/pages/wizard/WizardPage'));
const loadSellSeveralPage = () => downloaded(import('./src/pages/sellSeveral/SellSeveralPage'));
const loadWishlistPage = () => downloaded(import('./src/pages/wishlist/WishlistPage'));
const loadMemberPage = () => downloaded(import('./src/pages/member/MemberPage'));
const AdPage = lazy(async () => ({ default: (await loadAdPage()).AdPage }));
const ConversationPage = lazy(async () => ({ default: (await loadConversationPage()).ConversationPage }));
const WizardPage = lazy(async () => ({ default: (await loadWizardPage()).WizardPage }));
const SellSeveralPage = lazy(async () => ({ default: (await loadSellSeveralPage()).SellSeveralPage }));
const WishlistPage = lazy(async () => ({ default: (await loadWishlistPage()).WishlistPage }));
const MemberPage = lazy(async () => ({ default: (await loadMemberPage()).MemberPage }));
// Few people ever need these, so they are not preloaded.
const loadModeration = () => downloaded(import('./src/pages/moderation/moderationPages'));
const ModerationPage = lazy(async () => ({ default: (await loadModeration()).ModerationPage }));
const CasePage = lazy(async () => ({ default: (await loadModeration()).CasePage }));
const PRELOAD_AFTER_MS = 2_000;

const Stack = createStackNavigator<StackParams>();
const Tabs = createBottomTabNavigator<TabParams>();

export function App(): ReactNode {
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
            documentTitle={{ formatter: options => `${options?.title ?? 'Browse'} · Game Classifieds` }}
          >
            <Stack.Navigator
              // A browser measures a detached screen as 0 px, so a list under an ad would lose its rows and its place.
              detachInactiveScreens={Platform.OS !== 'web'}
              screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}
              screenLayout={guarded}
            >
              <Stack.Screen name="Tabs" component={TabScreens} />
              <Stack.Screen name="Ad" component={AdPage} options={{ title: 'Ad' }} />
              <Stack.Screen name="Conversation" component={ConversationPage} options={{ title: 'Messages' }} />
              <Stack.Screen name="Wizard" component={WizardPage} options={{ title: 'Sell a game' }} />
              <Stack.Screen name="SellSeveral" component={SellSeveralPage} options={{ title: 'Sell several' }} />
              <Stack.Screen name="Wish" component={WishPage} options={{ title: 'On sale now' }} />
              <Stack.Screen name="Member" component={MemberPage} options={{ title: 'Member' }} />
              <Stack.Screen name="Moderation" component={ModerationPage} options={{ title: 'Moderation' }} />
              <Stack.Screen name="Case" component={CasePage} options={{ title: 'Report' }} />
              <Stack.Screen name="Account" component={AccountPage} options={{ title: 'Account' }} />
              <Stack.Screen name="SignIn" component={SignInPage} options={{ title: 'Account' }} />
              {LEGAL_SCREENS.map(name => (
                <Stack.Screen key={name} name={name} component={LegalPage} options={{ title: name }} />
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
  const navigation = useAppNavigation();
  const tabBarPosition = useIsWide() ? 'top' : 'bottom';
  const hasSessionExpired = useAppSelector(state => state.session.expired);
  useEffect(() => {
    if (hasSessionExpired) navigation.navigate('SignIn');
  }, [hasSessionExpired, navigation]);
  useEffect(() => {
    const timer = setTimeout(
      () =>
        Promise.allSettled([
          loadAdPage(),
          loadConversationPage(),
          loadWizardPage(),
          loadSellSeveralPage(),
          loadWishlistPage(),
          loadMemberPage(),
        ]),
      PRELOAD_AFTER_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  return (
    <Tabs.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={({ route }) => ({ headerShown: false, tabBarPosition, title: TABS[route.name].title })}
    >
      <Tabs.Screen name="Browse" component={BrowsePage} />
      <Tabs.Screen name="Wishlist" component={WishlistPage} layout={bounded} />
      <Tabs.Screen name="Offers" component={OffersPage} />
      <Tabs.Screen name="MyAds" component={MyAdsPage} />
    </Tabs.Navigator>
  );
}
