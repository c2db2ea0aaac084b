import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Restriction } from '#src/components/account/Restriction';
import { Icon } from '#src/components/ui/Icon';
import { Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { Touchable } from '#src/components/ui/Touchable';
import type { OfferFilter } from '#src/utils/api/offers';
import { pendingText } from '#src/utils/format/ad';
import { longDate } from '#src/utils/format/time';
import { showTab, useAppNavigation } from '#src/utils/navigation/routes';
import type { Ad, OwnDeal } from '#src/utils/rules/ad/adViews';
import { dotted } from '#src/utils/rules/ad/adWording';
import { SPACE, TOUCH_TARGET } from '#src/utils/theme/tokens';

function dealText({ buyerName, otherAdId }: OwnDeal, isSold: boolean): string {
  if (otherAdId) return `${isSold ? 'Swapped' : 'Reserved for a swap'} with ${buyerName}`;
  return `${isSold ? 'Sold to' : 'Reserved for'} ${buyerName}`;
}

/** How the ad stands. While it has offers or a deal, this leads to them. */
export function OwnerNote({ ad: { id, status, own } }: { ad: Ad }): ReactNode {
  const dates = dotted(
    own?.expiresAt && `Expires on ${longDate(own.expiresAt)}`,
    own?.expiredAt && `Expired on ${longDate(own.expiredAt)}`,
  );
  const deal = own?.deal && dealText(own.deal, status === 'sold');
  // A deal that the owner proposed with this ad is among their sent offers, on the other ad.
  const sentFor = own?.deal?.role === 'buyer' ? own.deal.otherAdId : null;
  const received = dotted(!sentFor && deal, own?.pendingOffers ? pendingText(own.pendingOffers) : null);
  if (status === 'hidden' || (!deal && !received)) {
    return (
      <Text size="small" tone="muted">
        {status === 'hidden' ? 'The marketplace took this ad down' : dotted('Your ad', dates)}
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
  if (own?.isHiddenWithSeller) return <Restriction reason="It is down for as long as your account is suspended." />;
  return <Restriction reason={own?.hiddenReason ? `Reason: ${own.hiddenReason}` : 'No reason was recorded.'} />;
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
});
