import { markup, scriptJson, type Markup } from '#server/features/pages/markup';
import type { Settings } from '#server/settings';
import { beginningOf, lengthOf } from '#src/utils/rules/core/text';
import { absolute, DEFAULT_PICTURE, type Preview } from './preview';

const DESCRIPTION_LENGTH = 200;

function shortened(text: string): string {
  const line = text.replace(/\s+/g, ' ').trim();
  return lengthOf(line) <= DESCRIPTION_LENGTH ? line : `${beginningOf(line, DESCRIPTION_LENGTH - 1)}…`;
}

/** The app removes what has `data-page` once it shows another page, since a browser's own Share goes by these tags. */
export function headTags(preview: Preview, settings: Settings): Markup {
  const { siteName } = settings;
  const { title, path, picture, structuredData, isIndexed } = preview;
  const description = shortened(preview.description);
  const url = path && absolute(settings, path);
  const image = absolute(settings, picture ?? DEFAULT_PICTURE);
  const openGraph = { type: 'website', site_name: siteName, title, description, url, image };
  const named = {
    description,
    robots: !isIndexed && 'noindex',
    'twitter:card': 'summary_large_image',
    'twitter:title': title,
    'twitter:description': description,
    'twitter:image': image,
  };
  return markup`${[
    markup`<title>${title === siteName ? title : `${title} · ${siteName}`}</title>`,
    markup`<meta name="application-name" content="${siteName}">`,
    Object.entries(named).map(([name, text]) => text && markup`<meta name="${name}" content="${text}" data-page>`),
    Object.entries(openGraph).map(
      ([name, text]) => text && markup`<meta property="og:${name}" content="${text}" data-page>`,
    ),
    url && markup`<link rel="canonical" href="${url}" data-page>`,
    structuredData && markup`<script type="application/ld+json" data-page>${scriptJson(structuredData)}</script>`,
  ]}`;
}
