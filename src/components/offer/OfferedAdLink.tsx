import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../utils/navigation/routes';
import { adStateNote, dotted } from '../../utils/rules/adWording';
import type { Offer } from '../../utils/rules/views';
import { SPACE, TOUCH_TARGET } from '../../utils/theme/tokens';
import { Icon } from '../Icon';
import { Stack } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Leads to the ad of the copy that is offered, which has its photos. Nothing for a copy without one. */
export function OfferedAdLink({ offer }: { offer: Offer }): ReactNode {
  const navigation = useAppNavigation();
  const { offeredAdId: id, offeredAd, role, otherName, offeredGameTitle } = offer;
  if (!id || !offeredAd) return null;
  const label = dotted(
    `${role === 'buyer' ? 'Your' : `${otherName}’s`} ad for ${offeredGameTitle}`,
    adStateNote(offeredAd),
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
