import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '../../components/Layout';
import { MemberLink } from '../../components/MemberLink';
import { Text } from '../../components/Text';
import { Verdict } from '../../components/Verdict';
import { longDate } from '../../utils/format/time';
import { dotted } from '../../utils/rules/adWording';
import type { Rating } from '../../utils/rules/memberViews';
import { TOUCH_TARGET } from '../../utils/theme/tokens';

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
