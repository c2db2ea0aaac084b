import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Icon } from '#src/components/ui/Icon';
import { Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { Touchable } from '#src/components/ui/Touchable';
import { useT } from '#src/utils/hooks/useT';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import { RADIUS, SPACE } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';

/** The other party's e-mail address, or nothing while the offer does not show it. */
export function ContactLink({ offer: { ad, otherName, contactEmail } }: { offer: Offer }): ReactNode {
  const t = useT();
  const styles = useStyles();
  if (!contactEmail) return null;
  const address = encodeURIComponent(contactEmail).replace('%40', '@');

  return (
    <Touchable
      role="link"
      onPress={() => Linking.openURL(`mailto:${address}?subject=${encodeURIComponent(ad.title)}`)}
      style={styles.contact}
    >
      <Icon name="mail" tone="exchange" />
      <Stack fill>
        <Text size="small" tone="muted">
          {t(ad.sold ? 'offer.writeTo' : 'offer.writeToArrange', { name: otherName })}
        </Text>
        <Text strong tone="exchange" selectable>
          {contactEmail}
        </Text>
      </Stack>
    </Touchable>
  );
}

const useStyles = themed(colors => ({
  contact: {
    padding: SPACE.m,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    borderRadius: RADIUS.cover,
    borderWidth: 1,
    borderColor: colors.exchange,
  },
}));
