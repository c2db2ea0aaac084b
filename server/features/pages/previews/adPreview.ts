import type { Context } from '#server/context';
import { readAd } from '#server/features/ads/read';
import { markup, type Markup } from '#server/features/pages/markup';
import { VISITOR } from '#server/infra/http/access';
import type { Ad } from '#src/utils/rules/ad/adViews';
import { adStateNote, conditionOn, copyFacts, priceText } from '#src/utils/rules/ad/adWording';
import { adPath } from '#src/utils/rules/core/pagePaths';
import { inSize, screenshotsOn } from '#src/utils/rules/game/pictureUrls';
import { platformName } from '#src/utils/rules/game/platforms';
import { dotted, isolate } from '#src/utils/text/isolate';
import type { Translator } from '#src/utils/text/translator';
import { cover, picture } from './firstView';
import { absolute, DEFAULT_PICTURE, type Preview } from './preview';

export async function adPreview(context: Context, id: number): Promise<Preview> {
  const { t } = context;
  const ad = await readAd(context, id, VISITOR);
  const pictureUrl = ad.gallery[0]?.url ?? (ad.coverUrl && inSize(ad.coverUrl, 'large'));
  const facts = dotted(copyFacts(t, ad), ad.town, ad.exchangeMode !== 'off' && t('preview.openToExchange'));
  return {
    title: dotted(adStateNote(t, ad), `${isolate(ad.title)} (${platformName(t, ad.platformId)})`, priceText(t, ad)),
    description: dotted(facts, ad.description),
    isIndexed: ad.status === 'active',
    path: adPath(ad.id),
    picture: pictureUrl,
    // Search engines reject a Product without a price, and the lowest offer that the seller will look at is none.
    structuredData:
      ad.price === null
        ? undefined
        : {
            '@context': 'https://schema.org',
            '@type': 'Product',
            name: ad.title,
            description: ad.description || facts,
            image: absolute(context.settings, pictureUrl ?? DEFAULT_PICTURE),
            offers: { ...offerData(ad), url: absolute(context.settings, adPath(ad.id)) },
          },
    firstView: adView(t, ad),
    requests: [`/ads/${ad.id}`],
  };
}

function offerData({ price, condition, status, reserved }: Ad): object {
  const availability = status === 'sold' ? 'SoldOut' : reserved ? 'LimitedAvailability' : 'InStock';
  return {
    '@type': 'Offer',
    price,
    priceCurrency: 'EUR',
    itemCondition: `https://schema.org/${condition === 'new_sealed' ? 'New' : 'Used'}Condition`,
    availability: `https://schema.org/${availability}`,
  };
}

/** Laid out as AdContent is. */
function adView(t: Translator, ad: Ad): Markup {
  const { game, gallery, platformId } = ad;
  const slides = [...gallery.map(photo => photo.url), ...screenshotsOn(game.screenshotUrls, platformId)];
  const state = adStateNote(t, ad);
  const condition = conditionOn(t, platformId, ad.condition);
  const terms = [
    [condition.label, condition.hint],
    [ad.sellerName, ad.town],
  ];
  const stageShape = gallery.length === 0 ? 'screenshot' : 'photo';
  const pictures = (): Markup => markup`<div class="gallery">
<div class="stage ${stageShape}">${picture(slides[0])}</div>
${slides.length > 1 && markup`<div class="thumbnails">${slides.map(() => markup`<span></span>`)}</div>`}
</div>`;
  return markup`<div class="columns ${slides.length === 0 && 'plain'}">
${slides.length > 0 ? pictures() : cover(ad.coverUrl)}
<div class="details">
<div class="summary">${cover(ad.coverUrl)}<div>
${state && markup`<p class="badge">${state}</p>`}
<h1>${game.title}</h1>
<p class="muted">${dotted(platformName(t, platformId, 'name'), game.releaseYear, ad.edition)}</p>
<p class="price">${priceText(t, ad)}</p>
${ad.price !== null && markup`<p class="muted">&nbsp;</p>`}
</div></div>
<dl>${terms.map(([term, detail]) => markup`<dt>${term}</dt><dd class="muted">${detail}</dd>`)}</dl>
<div class="buttons"><span></span><span></span><span></span></div>
</div>
</div>`;
}
