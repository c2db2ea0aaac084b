import type { ReactNode } from 'react';
import { Verdict } from '#src/components/member/Verdict';
import { Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Price, Text } from '#src/components/ui/Text';
import { age, clockTime, dayName } from '#src/utils/format/time';
import { useT } from '#src/utils/hooks/useT';
import { copyFacts, priceText } from '#src/utils/rules/ad/adWording';
import type { ReportKind } from '#src/utils/rules/moderation/moderationTerms';
import type { Evidence } from '#src/utils/rules/moderation/moderationViews';
import { dotted } from '#src/utils/text/isolate';
import { RADIUS, SPACE } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';
import type { Copy } from './copies';
import { PrivatePhotos } from '#src/components/safety/PrivatePhotos';
import { Panel } from './Panel';

interface Props {
  copy: Copy;
  kind: ReportKind;
  /** Where the subject changed between reports. */
  number: number | null;
}

export function EvidencePanel({ copy: { evidence, reports }, kind, number }: Props): ReactNode {
  const t = useT();
  const count = reports.filter(report => report.isCounted).length;
  const numbered = reports[0].source === 'edit' ? 'moderationPage.asEditedVersion' : 'moderationPage.asReportedVersion';
  return (
    <Panel
      title={number ? t(numbered, { number }) : t('moderationPage.asReported')}
      aside={dotted(number && count && t('moderationPage.reportCount', { count }), age(t, reports[0].createdAt))}
    >
      {evidence ? (
        <>
          {kind === 'conversation' && <Messages evidence={evidence} />}
          {kind === 'conversation' && evidence.ad && (
            <Text size="small" strong tone="muted">
              {t('moderationPage.adOfConversation')}
            </Text>
          )}
          {evidence.ad && <ReportedAd ad={evidence.ad} />}
          {evidence.rating && (
            <Stack gap="xs">
              <Verdict positive={evidence.rating.positive}>
                {t(evidence.rating.positive ? 'rating.good' : 'rating.bad')}
              </Verdict>
              <Text selectable>{evidence.rating.text}</Text>
            </Stack>
          )}
          <Text tone="muted" size="small">
            {t('account.displayName')}:{' '}
            <Text strong size={kind === 'member' ? 'heading' : 'small'}>
              {evidence.displayName}
            </Text>
          </Text>
        </>
      ) : (
        <Notice icon="clock">{t('moderationPage.erased')}</Notice>
      )}
    </Panel>
  );
}

function ReportedAd({ ad }: { ad: NonNullable<Evidence['ad']> }): ReactNode {
  const t = useT();
  return (
    <>
      <Stack>
        <Text strong>{ad.title}</Text>
        <Text size="small" tone="muted">
          <Price size="small">{priceText(t, ad)}</Price> · {dotted(copyFacts(t, ad), ad.town)}
        </Text>
      </Stack>
      {ad.description !== '' && <Text selectable>{ad.description}</Text>}
      {ad.gallery.length > 0 && <PrivatePhotos photos={ad.gallery} label={t('moderationPage.reportedPhoto')} />}
    </>
  );
}

function Messages({ evidence: { messages, displayName } }: { evidence: Evidence }): ReactNode {
  const t = useT();
  const styles = useStyles();
  if (messages.length === 0) return <Text tone="muted">{t('moderationPage.nothingWritten')}</Text>;
  return (
    <Stack gap="s">
      {messages.map(({ isByReported, text, photo, createdAt }, index) => (
        <Stack key={index} style={[styles.message, isByReported ? styles.reported : styles.other]}>
          <Text size="caption" tone="muted" strong={isByReported}>
            {dotted(
              isByReported ? displayName : t('moderationPage.reporter'),
              `${dayName(t, createdAt)}, ${clockTime(t, createdAt)}`,
            )}
          </Text>
          {photo && <PrivatePhotos photos={[photo]} label={t('moderationPage.reportedPhoto')} />}
          {text !== '' && <Text selectable>{text}</Text>}
        </Stack>
      ))}
    </Stack>
  );
}

const useStyles = themed(colors => ({
  message: {
    maxWidth: '88%',
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.cover,
    borderWidth: 1,
    borderColor: colors.fill,
  },
  reported: { alignSelf: 'flex-start', backgroundColor: colors.fill },
  other: { alignSelf: 'flex-end' },
}));
