import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactNode } from 'react';
import { MemberGate } from '#src/components/account/MemberGate';
import { SwapsLink } from '#src/components/ad/SwapsLink';
import { GamePicker } from '#src/components/gamePicker/GamePicker';
import type { OnPick } from '#src/components/gamePicker/purposes';
import { Screen } from '#src/components/shell/Screen';
import { IconButton } from '#src/components/ui/Button';
import { Segments } from '#src/components/ui/Segments';
import { Sheet } from '#src/components/ui/Sheet';
import { useAddWish } from '#src/components/wishlist/useAddWish';
import { toast } from '#src/utils/device/toast';
import { useFreshProfile } from '#src/utils/hooks/useFreshProfile';
import { useNews } from '#src/utils/hooks/useNews';
import { useT } from '#src/utils/hooks/useT';
import type { TabParams } from '#src/utils/navigation/routes';
import { LIMITS } from '#src/utils/rules/core/limits';
import type { ResolvedList } from '#src/utils/rules/list/listViews';
import { useUser } from '#src/utils/state/store';
import { AlertList } from './AlertList';
import { PastedWishes } from './PastedWishes';
import { WishedGames } from './WishedGames';

const TABS = ['games', 'alerts'] as const;

export function WishlistPage({ route, navigation }: BottomTabScreenProps<TabParams, 'Wishlist'>): ReactNode {
  const t = useT();
  const tab = route.params?.tab === 'alerts' ? 'alerts' : 'games';
  // An address can hold anything.
  const pickerText = route.params?.add?.toString().slice(0, LIMITS.queryLength);
  const isMember = useUser() !== null;
  const { add, busy, sheet, askConsent } = useAddWish(item => toast(t('wish.added', { terms: item.game.title })));
  const { wishHits } = useNews();
  useFreshProfile();

  const openPicker = (): void => navigation.setParams({ tab: undefined, add: '' });
  const [pasted, setPasted] = useState<ResolvedList | null>(null);
  function closePicker(): void {
    navigation.setParams({ add: undefined });
    setPasted(null);
  }
  const pick: OnPick = (game, platformId) => {
    closePicker();
    add({ gameId: game.id, platformId });
  };
  return (
    <Screen
      title={t('screen.Wishlist')}
      width="form"
      trailing={
        isMember && (
          <>
            <SwapsLink />
            <IconButton
              icon="plus"
              label={t('wishlistPage.add')}
              aria-busy={busy}
              disabled={busy}
              onPress={openPicker}
            />
          </>
        )
      }
    >
      <MemberGate signInTitle={t('wishlistPage.signIn')}>
        {user => (
          <>
            <Segments
              width="form"
              tabs={TABS}
              nameOf={name => t(`wishlistPage.tab.${name}`)}
              counts={{ games: 0, alerts: wishHits }}
              value={tab}
              onChange={chosen => navigation.setParams({ tab: chosen })}
            />
            {tab === 'games' ? <WishedGames user={user} onAdd={openPicker} /> : <AlertList onAdd={openPicker} />}
            {pickerText !== undefined && (
              <Sheet tall title={t('wish.add')} onClose={closePicker}>
                {pasted ? (
                  <PastedWishes
                    list={pasted}
                    onDone={() => {
                      closePicker();
                      askConsent();
                    }}
                  />
                ) : (
                  <GamePicker
                    purpose="wish"
                    startText={pickerText}
                    onPick={pick}
                    list={{ limit: LIMITS.wishlistItems, onList: setPasted }}
                  />
                )}
              </Sheet>
            )}
            {sheet}
          </>
        )}
      </MemberGate>
    </Screen>
  );
}
