import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '#src/components/ui/Layout';
import { PageLink } from '#src/components/ui/PageLink';
import { Text } from '#src/components/ui/Text';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';
import { LEGAL_SCREENS } from '#src/utils/rules/core/legalViews';
import { PAGE_PATHS } from '#src/utils/rules/core/pagePaths';
import { TOUCH_TARGET } from '#src/utils/theme/tokens';

export function LegalLinks(): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  return (
    <Row wrap gap="l" style={styles.links}>
      {LEGAL_SCREENS.map(screen => (
        <PageLink key={screen} path={PAGE_PATHS[screen]} onOpen={() => navigation.navigate(screen)} style={styles.link}>
          <Text size="small" tone="accent" strong>
            {t(`screen.${screen}`)}{' '}
          </Text>
        </PageLink>
      ))}
    </Row>
  );
}

/** Goes with every button that signs in. */
export function TermsNotice(): ReactNode {
  const t = useT();
  return (
    <Stack>
      <Text size="small" tone="muted">
        {t('account.acceptTerms')}
      </Text>
      <LegalLinks />
    </Stack>
  );
}

const styles = StyleSheet.create({
  links: { rowGap: 0 },
  link: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
});
