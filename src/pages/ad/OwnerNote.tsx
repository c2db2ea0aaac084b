import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Restriction } from '#src/components/account/Restriction';
import { Icon } from '#src/components/ui/Icon';
import { Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { Touchable } from '#src/components/ui/Touchable';
import { longDate } from '#src/utils/format/time';
import { useT } from '#src/utils/hooks/useT';
import { showTab, useAppNavigation } from '#src/utils/navigation/routes';
import type { Ad, OwnDeal } from '#src/utils/rules/ad/adViews';
import { dotted } from '#src/utils/text/isolate';
import type { Translator } from '#src/utils/text/translator';
import { SPACE, TOUCH_TARGET } from '#src/utils/theme/tokens';

function dealText(t: Translator, { buyerName, otherAdId }: OwnDeal, isSold: boolean): string {
  return t(`adPage.${isSold ? 'done' : 'reserved'}.${otherAdId ? 'exchange' : 'sale'}`, { name: buyerName });
}

/** How the ad stands. While it has offers or a deal, this leads to them. */
export function OwnerNote({ ad: { id, status, own } }: { ad: Ad }): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const dates = dotted(
    own?.expiresAt && t('adPage.expiresOn', { date: longDate(t, own.expiresAt) }),
    own?.expiredAt && t('adPage.expiredOn', { date: longDate(t, own.expiredAt) }),
  );
  const deal = own?.deal;
  const pending = own?.pendingOffers ?? 0;
  if (status === 'hidden' || (!deal && !pending)) {
    return (
      <Text size="small" tone="muted">
        {status === 'hidden' ? t('adPage.takenDown') : dotted(t('adPage.yours'), dates)}
      </Text>
    );
  }
  return (
    <Stack>
      {deal && (
        <NoteLink
          label={dealText(t, deal, status === 'sold')}
          dates={pending ? '' : dates}
          onPress={() => navigation.navigate('Conversation', { id: deal.conversationId })}
        />
      )}
      {pending > 0 && (
        <NoteLink
          label={t('ad.pendingOffers', { count: pending })}
          dates={dates}
          onPress={() => showTab(navigation, { screen: 'Offers', params: { ad: id } })}
        />
      )}
    </Stack>
  );
}

function NoteLink({ label, dates, onPress }: { label: string; dates: string; onPress: () => void }): ReactNode {
  return (
    <Touchable role="link" onPress={onPress} style={styles.link}>
      <Stack fill>
        <Text size="small" tone="muted">
          <Text size="small" strong tone="accent">
            {label}
          </Text>
          {dates && ` · ${dates}`}
        </Text>
      </Stack>
      <Icon name="chevron-right" tone="accent" />
    </Touchable>
  );
}

/** Apart from the note, since a reason can be too long for the bar that holds it. */
export function TakedownReason({ ad: { own } }: { ad: Ad }): ReactNode {
  const t = useT();
  if (own?.isHiddenWithSeller) return <Restriction reason={t('adPage.downWithSeller')} />;
  return (
    <Restriction
      reason={own?.hiddenReason ? t('account.reason', { reason: own.hiddenReason }) : t('adPage.noReason')}
    />
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
});
