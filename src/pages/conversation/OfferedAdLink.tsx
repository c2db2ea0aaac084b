import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '#src/components/ui/Icon';
import { Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { Touchable } from '#src/components/ui/Touchable';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';
import { adStateNote } from '#src/utils/rules/ad/adWording';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import { dotted } from '#src/utils/text/isolate';
import { SPACE, TOUCH_TARGET } from '#src/utils/theme/tokens';

/** Leads to the ad of the copy that is offered, which has its photos. Nothing for a copy without one. */
export function OfferedAdLink({ offer }: { offer: Offer }): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const { offeredAdId: id, offeredAd, role, otherName: name } = offer;
  const title = offer.offeredGameTitle ?? '';
  if (!id || !offeredAd) return null;
  const label = dotted(
    role === 'buyer' ? t('offer.yourAdFor', { title }) : t('offer.theirAdFor', { name, title }),
    adStateNote(t, offeredAd),
  );
  if (offeredAd.status === 'deleted' || (offeredAd.status === 'hidden' && role === 'seller')) {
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

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
});
