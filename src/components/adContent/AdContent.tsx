import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { dotted, priceText } from '../../utils/format/ad';
import { PLATFORMS } from '../../utils/rules/platforms';
import type { Ad } from '../../utils/rules/views';
import { Cover } from '../Cover';
import { Row, Stack } from '../Layout';
import { Heading, Price, Text } from '../Text';
import { AboutGame } from './AboutGame';
import { AdTerms, type Terms } from './AdTerms';
import { Gallery } from './Gallery';

export type ShownAd = Terms & Pick<Ad, 'game' | 'platformId' | 'edition' | 'description' | 'gallery'>;

interface Props {
  ad: ShownAd;
  badge?: ReactNode;
  sideBySide?: boolean;
  /** 1 where the ad is the whole page. */
  headingLevel?: 1 | 2;
}

/** An ad as buyers see it, on its own page and in the wizard's preview. */
export function AdContent({ ad, badge, sideBySide, headingLevel }: Props): ReactNode {
  const { game, platformId } = ad;
  const hasPictures = ad.gallery.length + game.screenshotUrls.length > 0;
  const coverAt = (width: number): ReactNode => (
    <Cover game={game} platformId={platformId} width={width} label={`Cover of ${game.title}`} />
  );

  const gallery = (
    <Gallery photos={ad.gallery} screenshotUrls={game.screenshotUrls} placeholder={coverAt(sideBySide ? 210 : 150)} />
  );
  const about = <AboutGame game={game} />;
  const details = (
    <>
      <Row gap="l">
        {hasPictures && coverAt(96)}
        <Stack fill gap="xs" style={styles.summary}>
          {badge}
          <Heading level={headingLevel}>{game.title}</Heading>
          <Text size="small" tone="muted">
            {dotted(PLATFORMS[platformId].name, game.releaseYear, ad.edition)}
          </Text>
          <Price size="title">{priceText(ad)}</Price>
        </Stack>
      </Row>
      <AdTerms ad={ad} />
      {ad.description !== '' && (
        <Stack gap="s">
          <Heading>From the seller</Heading>
          <Text selectable>{ad.description}</Text>
        </Stack>
      )}
    </>
  );

  if (!sideBySide)
    return (
      <Stack gap="xl">
        {gallery}
        {details}
        {about}
      </Stack>
    );
  return (
    <Row gap="xxl" style={styles.columns}>
      <Stack gap="xl" style={styles.wider}>
        {gallery}
        {about}
      </Stack>
      <Stack gap="xl" fill>
        {details}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start' },
  columns: { alignItems: 'flex-start' },
  wider: { flex: 1.3 },
});
