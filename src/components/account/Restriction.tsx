import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { PageLink } from '#src/components/ui/PageLink';
import { Heading, Text } from '#src/components/ui/Text';
import { longDate } from '#src/utils/format/time';
import { useFreshProfile } from '#src/utils/hooks/useFreshProfile';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';
import { PAGE_PATHS } from '#src/utils/rules/core/pagePaths';
import type { User } from '#src/utils/rules/member/accountViews';
import { OBJECTION_DAYS } from '#src/utils/rules/moderation/moderationTerms';
import { TOUCH_TARGET } from '#src/utils/theme/tokens';

/** Why the marketplace took something away, and how to object. */
export function Restriction({ reason }: { reason: string }): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  return (
    <Stack gap="s">
      <Notice icon="alert-circle">{reason}</Notice>
      <Text size="small" tone="muted">
        {t('account.howToObject', { days: OBJECTION_DAYS })}
      </Text>
      <PageLink path={PAGE_PATHS.Imprint} onOpen={() => navigation.navigate('Imprint')} style={styles.link}>
        <Text strong tone="accent">
          {t('account.openImprint')}
        </Text>
      </PageLink>
    </Stack>
  );
}

export function Suspension({ reason, since }: NonNullable<User['suspension']>): ReactNode {
  const t = useT();
  // It may have been lifted.
  useFreshProfile();
  return (
    <Stack gap="s">
      <Heading>{t('account.suspended')}</Heading>
      <Text>{t('account.suspendedSince', { date: longDate(t, since) })}</Text>
      <Restriction reason={t('account.reason', { reason })} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_TARGET, alignSelf: 'flex-start', justifyContent: 'center' },
});
