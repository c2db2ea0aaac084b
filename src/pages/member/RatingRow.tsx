import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MemberLink } from '#src/components/member/MemberLink';
import { Verdict } from '#src/components/member/Verdict';
import { Row, Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { longDate } from '#src/utils/format/time';
import { dotted } from '#src/utils/rules/ad/adWording';
import type { Rating } from '#src/utils/rules/member/memberViews';
import { TOUCH_TARGET } from '#src/utils/theme/tokens';

const ROLES = { buyer: 'Buyer', seller: 'Seller' };

function outcomeOf({ completed, calledOff }: Rating): string {
  if (completed) return 'Deal completed';
  return calledOff ? 'Deal called off' : 'Deal not completed';
}

export function RatingRow({ rating }: { rating: Rating }): ReactNode {
  const { positive, text, raterId, raterName, raterRole, createdAt } = rating;
  return (
    <Stack gap="xs">
      <Row style={styles.top}>
        <Stack fill>
          <MemberLink id={raterId} name={raterName} />
        </Stack>
        <Verdict positive={positive}>{positive ? 'Good' : 'Bad'}</Verdict>
      </Row>
      {text !== '' && <Text selectable>{text}</Text>}
      <Text size="small" tone="muted">
        {dotted(ROLES[raterRole], outcomeOf(rating), longDate(createdAt))}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ top: { minHeight: TOUCH_TARGET } });
