import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Icon } from '#src/components/ui/Icon';
import { Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { Touchable } from '#src/components/ui/Touchable';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import { SPACE } from '#src/utils/theme/tokens';

/** The other party's e-mail address, or nothing while the offer does not show it. */
export function ContactLink({ offer: { ad, contactEmail } }: { offer: Offer }): ReactNode {
  if (!contactEmail) return null;
  const address = encodeURIComponent(contactEmail).replace('%40', '@');
  return (
    <Touchable
      role="link"
      onPress={() => Linking.openURL(`mailto:${address}?subject=${encodeURIComponent(ad.title)}`)}
      style={styles.contact}
    >
      <Icon name="mail" size={16} tone="muted" />
      <Stack fill>
        <Text size="small" tone="muted" selectable>
          {contactEmail}
        </Text>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  contact: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
});
