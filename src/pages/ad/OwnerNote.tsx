import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Restriction } from '#src/components/account/Restriction';
import { Icon } from '#src/components/ui/Icon';
import { Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { Touchable } from '#src/components/ui/Touchable';
import type { OfferFilter } from '#src/utils/api/offers';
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
  const dates = dotted(
    own?.expiresAt && t('adPage.expiresOn', { date: longDate(t, own.expiresAt) }),
    own?.expiredAt && t('adPage.expiredOn', { date: longDate(t, own.expiredAt) }),
  );
  const deal = own?.deal && dealText(t, own.deal, status === 'sold');
  // A deal that the owner proposed with this ad is among their sent offers, on the other ad.
  const sentFor = own?.deal?.role === 'buyer' ? own.deal.otherAdId : null;
  const received = dotted(
    !sentFor && deal,
    own?.pendingOffers ? t('ad.pendingOffers', { count: own.pendingOffers }) : null,
  );
  if (status === 'hidden' || (!deal && !received)) {
    return (
      <Text size="small" tone="muted">
        {status === 'hidden' ? t('adPage.takenDown') : dotted(t('adPage.yours'), dates)}
      </Text>
    );
  }
  return (
    <Stack>
      {sentFor && deal && <OffersLink box="sent" adId={sentFor} label={deal} dates={received ? '' : dates} />}
      {received !== '' && <OffersLink box="received" adId={id} label={received} dates={dates} />}
    </Stack>
  );
}

function OffersLink({ box, adId, label, dates }: Required<OfferFilter> & { label: string; dates: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Touchable
      role="link"
      onPress={() => showTab(navigation, { screen: 'Offers', params: { box, ad: adId } })}
      style={styles.link}
    >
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
