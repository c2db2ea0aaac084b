import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '#src/components/ui/Icon';
import { Row, Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Heading, Text } from '#src/components/ui/Text';
import { monthAndYear } from '#src/utils/format/time';
import { useT } from '#src/utils/hooks/useT';
import type { Member } from '#src/utils/rules/member/memberViews';
import { standingText } from '#src/utils/rules/member/standingWording';
import { dotted } from '#src/utils/text/isolate';
import { RADIUS } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';

export function MemberSummary({ member }: { member: Member }): ReactNode {
  const t = useT();
  const styles = useStyles();
  return (
    <Stack gap="l">
      <Row gap="l">
        <View style={styles.disc}>
          <Icon name="user" size={28} tone="accent" />
        </View>
        <Stack fill gap="xs">
          <Heading level={1} size="title">
            {member.displayName}
          </Heading>
          <Text strong>{standingText(t, member)}</Text>
          <Text size="small" tone="muted">
            {dotted(member.town, t('member.since', { month: monthAndYear(t, member.createdAt) }))}
          </Text>
        </Stack>
      </Row>
      {!member.isPublic && <Notice icon="eye-off">{t('memberPage.private')}</Notice>}
    </Stack>
  );
}

const useStyles = themed(colors => ({
  disc: {
    width: 64,
    height: 64,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
  },
}));
