import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AdContent } from '#src/components/adContent/AdContent';
import { GameLink } from '#src/components/game/GameLink';
import { Badge } from '#src/components/ui/Badge';
import { BottomBar, Row, Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { WishButton } from '#src/components/wishlist/WishButton';
import { useT } from '#src/utils/hooks/useT';
import type { Ad } from '#src/utils/rules/ad/adViews';
import type { Translator } from '#src/utils/text/translator';
import { SPACE } from '#src/utils/theme/tokens';
import { column, useIsWide } from '#src/utils/theme/useTheme';
import { PriceNote } from './PriceNote';

interface Props {
  ad: Ad;
  note?: ReactNode;
  /** Apart from the buttons, so that it stays open when a change of width moves them. */
  sheet?: ReactNode;
  /** Stays by the price on a phone too, whose bar has room for two buttons. */
  aside?: ReactNode;
  /** The buttons. */
  children?: ReactNode;
}

/** The ad, with its buttons beside the price on a desktop and in a bar that stays in view on a phone. */
export function AdLayout({ ad, note, sheet, aside, children }: Props): ReactNode {
  const t = useT();
  const isWide = useIsWide();
  const actions = (
    <Stack gap="s">
      {typeof note === 'string' ? (
        <Text size="small" tone="muted">
          {note}
        </Text>
      ) : (
        note
      )}
      {children && <Row wrap>{children}</Row>}
    </Stack>
  );
  // An item can only name a platform that the catalogue has the game on.
  const platformId = ad.game.platforms.includes(ad.platformId) ? ad.platformId : null;
  const wishButton = !ad.own && (
    <WishButton look="secondary" label={t('adPage.wish')} wish={{ gameId: ad.gameId, platformId }} />
  );
  const byThePrice = (
    <Stack gap="s">
      {isWide && actions}
      {aside}
      {wishButton}
      <GameLink gameId={ad.gameId} platformId={ad.platformId} />
    </Stack>
  );
  return (
    <>
      {/* An ad with one picture and little text has nothing else by which a keyboard could scroll it. */}
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <AdContent
          ad={ad}
          badge={stateBadge(t, ad)}
          priceNote={<PriceNote ad={ad} />}
          actions={byThePrice}
          sideBySide={isWide}
          headingLevel={1}
        />
      </ScrollView>
      {!isWide && <BottomBar width="page">{actions}</BottomBar>}
      {sheet}
    </>
  );
}

function stateBadge(t: Translator, { status, reserved, own }: Ad): ReactNode {
  if (status === 'sold') return <Badge label={t('ad.state.sold')} tone="text" />;
  if (status === 'paused') return <Badge label={own?.expiredAt ? t('ad.expired') : t('adPage.paused')} />;
  if (status === 'hidden') return <Badge label={t('ad.takenDown')} tone="danger" />;
  return reserved && <Badge label={t('ad.reserved')} tone="text" />;
}

const styles = StyleSheet.create({
  content: { ...column('page'), paddingHorizontal: SPACE.l, paddingBottom: SPACE.xl },
});
