import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Toggle } from '#src/components/form/Toggle';
import { GameRow } from '#src/components/game/GameRow';
import { IconButton } from '#src/components/ui/Button';
import { Icon } from '#src/components/ui/Icon';
import { Row } from '#src/components/ui/Layout';
import { Price } from '#src/components/ui/Text';
import { Touchable } from '#src/components/ui/Touchable';
import { useChangeWishMutation } from '#src/utils/api/wishlist';
import { titleOn } from '#src/utils/format/ad';
import { onSaleText, termsText } from '#src/utils/format/wish';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';
import type { WishlistItem } from '#src/utils/rules/wish/wishViews';
import { SPACE } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';
import { SwipeToRemove } from './SwipeToRemove';

interface Props {
  item: WishlistItem;
  onEdit: () => void;
  onRemove: () => void;
}

export function WishCard({ item, onEdit, onRemove }: Props): ReactNode {
  const t = useT();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [changeWish] = useChangeWishMutation();
  const { id, game, platformId, onSale } = item;
  const name = titleOn(t, game.title, platformId);
  return (
    <SwipeToRemove onRemove={onRemove}>
      <View role="article" style={styles.card}>
        <Touchable role="link" onPress={() => navigation.navigate('Wish', { id })} style={styles.game}>
          <GameRow
            game={game}
            platformId={platformId ?? game.platforms[0]}
            facts={termsText(t, item)}
            trailing={<Icon name="chevron-right" tone="muted" />}
          >
            <Price size="small" strong={onSale.count > 0} tone={onSale.count > 0 ? 'accent' : 'muted'}>
              {onSaleText(t, onSale)}
            </Price>
          </GameRow>
        </Touchable>
        <Row style={styles.controls}>
          <Toggle
            label={t('wishlistPage.alerts')}
            name={t('wishlistPage.alertsFor', { name })}
            isOn={item.alertsOn}
            save={alertsOn => changeWish({ id, changes: { alertsOn } }).unwrap()}
          />
          <Row gap="xs">
            <IconButton label={t('wishlistPage.edit', { name })} icon="edit-2" onPress={onEdit} />
            <IconButton label={t('wishlistPage.remove', { name })} icon="trash-2" onPress={onRemove} />
          </Row>
        </Row>
      </View>
    </SwipeToRemove>
  );
}

const useStyles = themed(colors => ({
  card: { backgroundColor: colors.surface },
  game: { padding: SPACE.m },
  controls: { justifyContent: 'space-between', paddingLeft: SPACE.l, borderTopWidth: 1, borderColor: colors.fill },
}));
