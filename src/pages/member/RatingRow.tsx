import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MemberLink } from '#src/components/member/MemberLink';
import { Verdict } from '#src/components/member/Verdict';
import { ReportButton } from '#src/components/safety/ReportButton';
import { Row, Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { longDate } from '#src/utils/format/time';
import { useT } from '#src/utils/hooks/useT';
import type { Rating } from '#src/utils/rules/member/memberViews';
import { useUser } from '#src/utils/state/store';
import { dotted } from '#src/utils/text/isolate';
import type { Translator } from '#src/utils/text/translator';
import { TOUCH_TARGET } from '#src/utils/theme/tokens';

function outcomeOf(t: Translator, { completed, calledOff }: Rating): string {
  if (completed) return t('memberPage.completed');
  return calledOff ? t('memberPage.calledOff') : t('memberPage.notCompleted');
}

export function RatingRow({ rating }: { rating: Rating }): ReactNode {
  const t = useT();
  const isMine = useUser()?.id === rating.raterId;
  const { id, positive, text, raterId, raterName, raterRole, createdAt } = rating;
  return (
    <Stack gap="xs">
      <Row style={styles.top}>
        <Stack fill>
          <MemberLink id={raterId} name={raterName} />
        </Stack>
        <Verdict positive={positive}>{positive ? t('rating.good') : t('rating.bad')}</Verdict>
      </Row>
      {text !== '' && <Text selectable>{text}</Text>}
      <Row>
        <Stack fill>
          <Text size="small" tone="muted">
            {dotted(t(`offer.party.${raterRole}`), outcomeOf(t, rating), longDate(t, createdAt))}
          </Text>
        </Stack>
        {!isMine && <ReportButton key={id} subject={{ kind: 'rating', id }} />}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ top: { minHeight: TOUCH_TARGET } });
