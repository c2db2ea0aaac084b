import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { longDate } from '../../utils/format/time';
import { useAppNavigation } from '../../utils/navigation/routes';
import { OBJECTION_DAYS } from '../../utils/rules/moderationTerms';
import { PAGE_PATHS } from '../../utils/rules/pagePaths';
import type { User } from '../../utils/rules/views';
import { useFreshProfile } from '../../utils/state/useFreshProfile';
import { TOUCH_TARGET } from '../../utils/theme/tokens';
import { Stack } from '../Layout';
import { Notice } from '../Notice';
import { PageLink } from '../PageLink';
import { Heading, Text } from '../Text';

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
