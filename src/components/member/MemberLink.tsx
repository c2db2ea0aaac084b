import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '#src/components/ui/Icon';
import { Row } from '#src/components/ui/Layout';
import { PageLink } from '#src/components/ui/PageLink';
import { Text } from '#src/components/ui/Text';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';
import { memberPath } from '#src/utils/rules/core/pagePaths';
import type { Standing } from '#src/utils/rules/member/memberViews';
import { standingText } from '#src/utils/rules/member/standingWording';
import { TOUCH_TARGET } from '#src/utils/theme/tokens';

interface Props {
  /** Null for a member who has left. */
  id: string | null;
  name: string;
  /** Without it, the name stands alone. */
  standing?: Standing;
  /** For a header, which must not grow with a long name. */
  isCompact?: boolean;
}

/** A member's name and record, leading to their page. */
export function MemberLink({ id, name, standing, isCompact }: Props): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  if (id === null) return <Text strong>{name}</Text>;
  return (
    // Pushed, so that Back leads from one member's page to the one before.
    <PageLink path={memberPath(id)} onOpen={() => navigation.push('Member', { id })} style={styles.link}>
      <Row gap="xs">
        <Text strong tone="accent" numberOfLines={isCompact ? 1 : undefined} style={styles.name}>
          {name}
        </Text>
        <Icon name="chevron-right" size={16} tone="accent" />
      </Row>
      {standing && (
        <Text size="small" tone="muted" numberOfLines={isCompact ? 2 : undefined}>
          {standingText(t, standing)}
        </Text>
      )}
    </PageLink>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_TARGET, maxWidth: '100%', flexShrink: 1, alignSelf: 'flex-start', justifyContent: 'center' },
  name: { flexShrink: 1 },
});
