import type { ReactNode } from 'react';
import { GameRow } from '#src/components/game/GameRow';
import { Icon } from '#src/components/ui/Icon';
import { Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { Touchable } from '#src/components/ui/Touchable';
import { age } from '#src/utils/format/time';
import { useAppNavigation } from '#src/utils/navigation/routes';
import { copyFacts, dotted, priceText } from '#src/utils/rules/ad/adWording';
import type { Alert, SkipReason } from '#src/utils/rules/wish/wishViews';

const OUTCOMES: Record<Alert['status'], string> = {
  sent: 'E-mailed',
  failed: 'The e-mail could not be sent',
  skipped: 'Not e-mailed',
};
const SKIPS: Partial<Record<SkipReason, string>> = {
  consent: 'Not e-mailed: alerts were off',
  digest: 'Kept for the morning digest',
};

export function AlertRow({ alert: { ad, title, status, reason, sentAt } }: { alert: Alert }): ReactNode {
  const navigation = useAppNavigation();
  const outcome = (
    <Text size="caption" tone="muted">
      {dotted(age(sentAt), (status === 'skipped' && reason && SKIPS[reason]) || OUTCOMES[status])}
    </Text>
  );
  if (!ad) {
    return (
      <Stack>
        <Text tone="muted">{`${title} is no longer on sale`}</Text>
        {outcome}
      </Stack>
    );
  }
  return (
    <Touchable role="link" onPress={() => navigation.navigate('Ad', { id: ad.id })}>
      <GameRow
        game={ad}
        platformId={ad.platformId}
        facts={dotted(priceText(ad), copyFacts(ad), ad.distanceKm === null ? ad.town : `${ad.distanceKm} km`)}
        trailing={<Icon name="chevron-right" tone="muted" />}
      >
        {outcome}
      </GameRow>
    </Touchable>
  );
}
