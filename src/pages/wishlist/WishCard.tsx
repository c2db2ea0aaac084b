import type { ReactNode } from 'react';
import { GameRow } from '#src/components/game/GameRow';
import { IconButton } from '#src/components/ui/Button';
import { Price } from '#src/components/ui/Text';
import { onSaleText, termsText } from '#src/utils/format/wish';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';
import { titleOn } from '#src/utils/rules/game/platforms';
import type { WishlistItem } from '#src/utils/rules/wish/wishViews';
import { dotted } from '#src/utils/text/isolate';
import { FollowedRow } from './FollowedRow';

interface Props {
  item: WishlistItem;
  onEdit: () => void;
  onRemove: () => void;
}

export function WishCard({ item, onEdit, onRemove }: Props): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const { id, game, platformId, onSale, alertsOn } = item;
  const label = t('wishlistPage.edit', { name: titleOn(t, game.title, platformId) });
  return (
    <FollowedRow
      onOpen={() => navigation.navigate('Wish', { id })}
      onRemove={onRemove}
      action={<IconButton label={label} icon="more-vertical" tone="muted" onPress={onEdit} />}
    >
      <GameRow
        game={game}
        platformId={platformId ?? game.platforms[0]}
        facts={dotted(termsText(t, item), !alertsOn && t('wishlistPage.alertsOff'))}
      >
        <Price size="small" strong={onSale.count > 0} tone={onSale.count > 0 ? 'accent' : 'muted'}>
          {onSaleText(t, item)}
        </Price>
      </GameRow>
    </FollowedRow>
  );
}
