import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { MemberGate } from '../../components/account/MemberGate';
import { Button } from '../../components/Button';
import { GamePicker } from '../../components/gamePicker/GamePicker';
import type { OnPick } from '../../components/gamePicker/purposes';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { Sheet } from '../../components/Sheet';
import { SwapsLink } from '../../components/SwapsLink';
import { useAddWish } from '../../components/wishlist/useAddWish';
import type { TabParams } from '../../utils/navigation/routes';
import { LIMITS } from '../../utils/rules/limits';
import { useUser } from '../../utils/state/store';
import { useFreshProfile } from '../../utils/state/useFreshProfile';
import { AlertList } from './AlertList';
import { WishedGames } from './WishedGames';

const TAB_NAMES = { games: 'Games', alerts: 'Recent alerts' };

export function WishlistPage({ route, navigation }: BottomTabScreenProps<TabParams, 'Wishlist'>): ReactNode {
  const tab = route.params?.tab === 'alerts' ? 'alerts' : 'games';
  // An address can hold anything.
  const pickerText = route.params?.add?.toString().slice(0, LIMITS.queryLength);
  const isMember = useUser() !== null;
  const { add, busy, sheet } = useAddWish();
  useFreshProfile();

  const openPicker = (): void => navigation.setParams({ tab: undefined, add: '' });
  const closePicker = (): void => navigation.setParams({ add: undefined });
  const pick: OnPick = (game, platformId) => {
    closePicker();
    add({ gameId: game.id, platformId });
  };
  return (
    <Screen
      title="Wishlist"
      width="form"
      trailing={
        isMember && (
          <>
            <SwapsLink />
            <Button look="secondary" icon="plus" label="Add" busy={busy} onPress={openPicker} />
          </>
        )
      }
    >
      <MemberGate signInTitle="Sign in to hear when a game you want is listed">
        {user => (
          <>
            <Segments
              width="form"
              labels={TAB_NAMES}
              value={tab}
              onChange={chosen => navigation.setParams({ tab: chosen })}
            />
            {tab === 'games' ? <WishedGames user={user} onAdd={openPicker} /> : <AlertList onAdd={openPicker} />}
            {pickerText !== undefined && (
              <Sheet tall title="Add to wishlist" onClose={closePicker}>
                <GamePicker purpose="wish" startText={pickerText} onPick={pick} />
              </Sheet>
            )}
            {sheet}
          </>
        )}
      </MemberGate>
    </Screen>
  );
}
