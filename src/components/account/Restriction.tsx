import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { PageLink } from '#src/components/ui/PageLink';
import { Heading, Text } from '#src/components/ui/Text';
import { longDate } from '#src/utils/format/time';
import { useFreshProfile } from '#src/utils/hooks/useFreshProfile';
import { useAppNavigation } from '#src/utils/navigation/routes';
import { PAGE_PATHS } from '#src/utils/rules/core/pagePaths';
import type { User } from '#src/utils/rules/member/accountViews';
import { OBJECTION_DAYS } from '#src/utils/rules/moderation/moderationTerms';
import { TOUCH_TARGET } from '#src/utils/theme/tokens';

/** Why the marketplace took something away, and how to object. */
export function Restriction({ reason }: { reason: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Stack gap="s">
      <Notice icon="alert-circle">{reason}</Notice>
      <Text size="small" tone="muted">
        If this is a mistake, you can object within {OBJECTION_DAYS} days. Write to the address in the imprint.
      </Text>
      <PageLink path={PAGE_PATHS.Imprint} onOpen={() => navigation.navigate('Imprint')} style={styles.link}>
        <Text strong tone="accent">
          Open the imprint
        </Text>
      </PageLink>
    </Stack>
  );
}

export function Suspension({ reason, since }: NonNullable<User['suspension']>): ReactNode {
  // It may have been lifted.
  useFreshProfile();
  return (
    <Stack gap="s">
      <Heading>Your account is suspended</Heading>
      <Text>Since {longDate(since)} you cannot sell, offer or write. You can still download or delete your data.</Text>
      <Restriction reason={`Reason: ${reason}`} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_TARGET, alignSelf: 'flex-start', justifyContent: 'center' },
});
