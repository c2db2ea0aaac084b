import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '#src/components/ui/Icon';
import { Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { Touchable } from '#src/components/ui/Touchable';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';
import { adStateNote } from '#src/utils/rules/ad/adWording';
import type { Offer, OfferItem } from '#src/utils/rules/offer/offerViews';
import { itemsOf } from '#src/utils/rules/offer/offerWording';
import { dotted } from '#src/utils/text/isolate';
import { SPACE } from '#src/utils/theme/tokens';

/** Leads to the ads in an offer, which have their photos. The conversation's header has a single game's already. */
export function ItemLinks({ offer }: { offer: Offer }): ReactNode {
  const isBundle = itemsOf(offer, 'seller').length > 1;
  const linked = offer.items.filter(item => isBundle || item.owner === 'buyer');
  return (
    <Stack>
      {linked.map(item => (
        <ItemLink key={item.adId} item={item} offer={offer} />
      ))}
    </Stack>
  );
}

function ItemLink({
  item: { adId: id, ad, owner, title },
  offer: { role, otherName: name },
}: {
  item: OfferItem;
  offer: Offer;
}): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  if (!id || !ad) return null;

  const label = dotted(
    owner === role ? t('offer.yourAdFor', { title }) : t('offer.theirAdFor', { name, title }),
    adStateNote(t, ad),
  );
  if (ad.status === 'deleted' || (ad.status === 'hidden' && owner !== role)) {
    return (
      <Text size="small" tone="muted">
        {label}
      </Text>
    );
  }
  return (
    <Touchable role="link" onPress={() => navigation.navigate('Ad', { id })} style={styles.link}>
      <Stack fill>
        <Text size="small" strong tone="accent">
          {label}
        </Text>
      </Stack>
      <Icon name="chevron-right" tone="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: SPACE.s } });
