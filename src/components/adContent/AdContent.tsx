import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Cover } from '#src/components/game/Cover';
import { Row, Stack } from '#src/components/ui/Layout';
import { Heading, Price, Text } from '#src/components/ui/Text';
import { useT } from '#src/utils/hooks/useT';
import type { Ad } from '#src/utils/rules/ad/adViews';
import { priceText } from '#src/utils/rules/ad/adWording';
import { screenshotsOn } from '#src/utils/rules/game/pictureUrls';
import { platformName } from '#src/utils/rules/game/platforms';
import { dotted } from '#src/utils/text/isolate';
import { WIDTH } from '#src/utils/theme/tokens';
import { AboutGame } from './AboutGame';
import { AdTerms, type Terms } from './AdTerms';
import { Gallery } from './Gallery';

export type ShownAd = Terms & Pick<Ad, 'game' | 'edition' | 'description' | 'gallery'>;

interface Props {
  ad: ShownAd;
  badge?: ReactNode;
  priceNote?: ReactNode;
  /** Shown under the copy's condition, place and seller. */
  actions?: ReactNode;
  sideBySide?: boolean;
  /** 1 where the ad is the whole page. */
  headingLevel?: 1 | 2;
}

/** An ad as buyers see it, on its own page and in the wizard's preview. */
export function AdContent({ ad, badge, priceNote, actions, sideBySide, headingLevel }: Props): ReactNode {
  const t = useT();
  const { game, platformId } = ad;
  const screenshotUrls = useMemo(
    () => screenshotsOn(game.screenshotUrls, platformId),
    [game.screenshotUrls, platformId],
  );
  const hasPictures = ad.gallery.length + screenshotUrls.length > 0;
  const coverAt = (width: number): ReactNode => (
    <Cover game={game} platformId={platformId} width={width} label={t('game.cover', { title: game.title })} />
  );

  // One tree for both widths, so that turning a phone keeps the picture and a playing video.
  return (
    <Stack gap="xl">
      <Stack gap={sideBySide ? 'xxl' : 'l'} style={sideBySide && styles.columns}>
        {hasPictures ? (
          <Stack style={sideBySide && styles.wider}>
            <Gallery photos={ad.gallery} screenshotUrls={screenshotUrls} />
          </Stack>
        ) : (
          sideBySide && coverAt(240)
        )}
        <Stack gap="l" fill={sideBySide} style={sideBySide && styles.texts}>
          <Row gap="l">
            {(hasPictures || !sideBySide) && coverAt(96)}
            <Stack fill gap="xs" style={styles.summary}>
              {badge}
              <Heading level={headingLevel}>{game.title}</Heading>
              <Text size="small" tone="muted">
                {dotted(platformName(t, platformId, 'name'), game.releaseYear, ad.edition)}
              </Text>
              <Price size="title">{priceText(t, ad)}</Price>
              {priceNote}
            </Stack>
          </Row>
          <AdTerms ad={ad} part="copy" />
          {actions}
          <AdTerms ad={ad} part="deal" />
        </Stack>
      </Stack>
      <Stack gap="xl" style={styles.texts}>
        {ad.description !== '' && (
          <Stack gap="s">
            <Heading>{t('ad.fromSeller')}</Heading>
            <Text selectable>{ad.description}</Text>
          </Stack>
        )}
        <AboutGame game={game} platformId={platformId} />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start' },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  wider: { flex: 1.3 },
  texts: { maxWidth: WIDTH.form },
});
