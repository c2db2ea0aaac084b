import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { GameRow } from '../../components/GameRow';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Price } from '../../components/Text';
import { Toggle } from '../../components/Toggle';
import { Touchable } from '../../components/Touchable';
import { useChangeWishMutation } from '../../utils/api/wishlist';
import { titleOn } from '../../utils/format/ad';
import { onSaleText, termsText } from '../../utils/format/wish';
import { useAppNavigation } from '../../utils/navigation/routes';
import type { WishlistItem } from '../../utils/rules/wishViews';
import { SPACE } from '../../utils/theme/tokens';
import { themed } from '../../utils/theme/useTheme';
import { SwipeToRemove } from './SwipeToRemove';

interface Props {
  item: WishlistItem;
  onEdit: () => void;
  onRemove: () => void;
}

export function WishCard({ item, onEdit, onRemove }: Props): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [changeWish] = useChangeWishMutation();
  const { id, game, platformId, onSale } = item;
  const name = titleOn(game.title, platformId);
  return (
    <SwipeToRemove onRemove={onRemove}>
      <View role="article" style={styles.card}>
        <Touchable role="link" onPress={() => navigation.navigate('Wish', { id })} style={styles.game}>
          <GameRow
            game={game}
            platformId={platformId ?? game.platforms[0]}
            facts={termsText(item)}
            trailing={<Icon name="chevron-right" tone="muted" />}
          >
            <Price size="small" strong={onSale.count > 0} tone={onSale.count > 0 ? 'accent' : 'muted'}>
              {onSaleText(onSale)}
            </Price>
          </GameRow>
        </Touchable>
        <Row style={styles.controls}>
          <Toggle
            label="Alerts"
            name={`Alerts for ${name}`}
            isOn={item.alertsOn}
            save={alertsOn => changeWish({ id, changes: { alertsOn } }).unwrap()}
          />
          <Row gap="xs">
            <IconButton label={`Edit ${name}`} icon="edit-2" onPress={onEdit} />
            <IconButton label={`Remove ${name}`} icon="trash-2" onPress={onRemove} />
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
