import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Icon } from '#src/components/ui/Icon';
import { Stack } from '#src/components/ui/Layout';
import { Heading, Text } from '#src/components/ui/Text';
import { Touchable } from '#src/components/ui/Touchable';
import { SPACE, TOUCH_TARGET } from '#src/utils/theme/tokens';

const SOURCES = [
  { credit: 'Towns, populations and postcodes: GeoNames, CC BY 4.0', url: 'https://www.geonames.org' },
  { credit: 'Game information, where an ad says so: IGDB.com', url: 'https://www.igdb.com' },
];

export function Credits(): ReactNode {
  return (
    <Stack>
      <Heading size="small">Data credits</Heading>
      {SOURCES.map(({ credit, url }) => (
        <Touchable key={url} role="link" onPress={() => Linking.openURL(url)} style={styles.link}>
          <Stack fill>
            <Text size="small" tone="muted">
              {credit}
            </Text>
          </Stack>
          <Icon name="external-link" size={16} tone="muted" />
        </Touchable>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
});
