import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Icon } from '#src/components/ui/Icon';
import { Stack } from '#src/components/ui/Layout';
import { Heading, Text } from '#src/components/ui/Text';
import { Touchable } from '#src/components/ui/Touchable';
import { useT } from '#src/utils/hooks/useT';
import { SPACE, TOUCH_TARGET } from '#src/utils/theme/tokens';

const SOURCES = [
  { credit: 'accountPage.placesCredit', url: 'https://www.geonames.org' },
  { credit: 'accountPage.gamesCredit', url: 'https://www.igdb.com' },
] as const;

export function Credits(): ReactNode {
  const t = useT();
  return (
    <Stack>
      <Heading size="small">{t('accountPage.credits')}</Heading>
      {SOURCES.map(({ credit, url }) => (
        <Touchable key={url} role="link" onPress={() => Linking.openURL(url)} style={styles.link}>
          <Stack fill>
            <Text size="small" tone="muted">
              {t(credit)}{' '}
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
