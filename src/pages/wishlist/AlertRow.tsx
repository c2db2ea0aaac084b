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

export function AlertRow({ alert: { ad, title, status, reason, sentAt } }: { alert: Alert }): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const fate = status === 'skipped' && (reason === 'consent' || reason === 'digest') ? reason : status;
  const outcome = (
    <Text size="caption" tone="muted">
      {dotted(age(t, sentAt), t(`wishlistPage.alert.${fate}`))}
    </Text>
  );
  if (!ad) {
    return (
      <Stack>
        <Text tone="muted">{t('wishlistPage.noLongerOnSale', { title })}</Text>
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
