import type { ReactNode } from 'react';
import { GameRow } from '#src/components/game/GameRow';
import { Icon } from '#src/components/ui/Icon';
import { Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { Touchable } from '#src/components/ui/Touchable';
import { age } from '#src/utils/format/time';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';
import { copyFacts, priceText } from '#src/utils/rules/ad/adWording';
import type { Alert } from '#src/utils/rules/wish/wishViews';
import { dotted } from '#src/utils/text/isolate';

function fateOf({ status, reason, awaitsDigest }: Alert): Alert['status'] | 'consent' | 'digest' | 'inDigest' {
  if (status !== 'skipped') return status;
  if (reason === 'digest') return awaitsDigest ? 'digest' : 'inDigest';
  return reason === 'consent' ? reason : status;
}

export function AlertRow({ alert }: { alert: Alert }): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const { ad, title, about, sentAt, isOtherGameNow } = alert;
  const gone = isOtherGameNow ? 'otherGameNow' : about === 'sold' ? 'wasSold' : 'noLongerOnSale';
  const outcome = (
    <Text size="caption" tone="muted">
      {dotted(
        age(t, sentAt),
        about === 'cheaper' && t('wish.cheaper'),
        about === 'search' && t('wishlistPage.fromSearch'),
        t(`wishlistPage.alert.${fateOf(alert)}`),
      )}
    </Text>
  );
  if (!ad) {
    return (
      <Stack>
        <Text tone="muted">{t(`wishlistPage.${gone}`, { title })}</Text>
        {outcome}
      </Stack>
    );
  }
  return (
    <Touchable role="link" onPress={() => navigation.navigate('Ad', { id: ad.id })}>
      <GameRow
        game={ad}
        platformId={ad.platformId}
        facts={dotted(priceText(t, ad), copyFacts(t, ad), ad.distanceKm === null ? ad.town : `${ad.distanceKm} km`)}
        trailing={<Icon name="chevron-right" tone="muted" />}
      >
        {outcome}
      </GameRow>
    </Touchable>
  );
}
