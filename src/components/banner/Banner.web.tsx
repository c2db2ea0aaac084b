import type { ReactNode } from 'react';
import { Touchable } from '#src/components/ui/Touchable';
import { api } from '#src/utils/api/api';
import { pictureUrl } from '#src/utils/api/http';
import { useT } from '#src/utils/hooks/useT';
import { RADIUS } from '#src/utils/theme/tokens';
import type { BannerProps } from './Banner';

// The page's address holds the search, so neither the picture's host nor the link's gets a referrer.
const NEW_TAB = { target: '_blank', rel: 'noopener noreferrer sponsored' };
const PICTURE = { maxWidth: '100%', maxHeight: '100%', margin: 'auto', objectFit: 'contain' } as const;

/** The operator's own banner. Its link is out of reach until the picture is there. */
export function Banner({ width, height, hasLoaded, onLoad, onError }: BannerProps): ReactNode {
  const t = useT();
  const banner = api.endpoints.meta.useQueryState().data?.banner;
  if (!banner) return null;
  const link = { href: banner.linkUrl, hrefAttrs: NEW_TAB };
  return (
    <Touchable
      role="link"
      {...link}
      aria-label={t('ui.opensNewTab', { name: banner.description })}
      style={{ width, height, borderRadius: RADIUS.cover, overflow: 'hidden', display: hasLoaded ? 'flex' : 'none' }}
    >
      <img
        src={pictureUrl(banner.imageUrl)}
        alt={banner.description}
        referrerPolicy="no-referrer"
        draggable={false}
        onLoad={onLoad}
        onError={onError}
        style={PICTURE}
      />
    </Touchable>
  );
}
