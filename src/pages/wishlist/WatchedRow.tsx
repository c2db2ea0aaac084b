import type { ReactNode } from 'react';
import { GameRow } from '#src/components/game/GameRow';
import { IconButton } from '#src/components/ui/Button';
import { Price } from '#src/components/ui/Text';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';
import { adStateNote, copyFacts, priceText } from '#src/utils/rules/ad/adWording';
import type { Watched } from '#src/utils/rules/wish/wishViews';
import { dotted } from '#src/utils/text/isolate';
import { FollowedRow } from './FollowedRow';

export function WatchedRow({ ad, onRemove }: { ad: Watched; onRemove: () => void }): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const state = adStateNote(t, { status: ad.isSold ? 'sold' : 'active', reserved: ad.reserved });
  return (
    <FollowedRow
      onOpen={() => navigation.navigate('Ad', { id: ad.id })}
      onRemove={onRemove}
      action={
        <IconButton label={t('wishlistPage.remove', { name: ad.title })} icon="x" tone="muted" onPress={onRemove} />
      }
    >
      <GameRow game={ad} platformId={ad.platformId} facts={dotted(copyFacts(t, ad), ad.town)}>
        <Price size="small" tone={ad.isSold ? 'muted' : 'text'}>
          {dotted(state, priceText(t, ad))}
        </Price>
      </GameRow>
    </FollowedRow>
  );
}
