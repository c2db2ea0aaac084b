import type { ReactNode } from 'react';
import { BannerAd, BannerAdSize } from 'react-native-google-mobile-ads';
import { bannerUnitId } from '#src/utils/device/adMob';

export interface BannerProps {
  width: number;
  height: number;
  hasLoaded: boolean;
  onLoad: () => void;
  onError: () => void;
}

/** Asks AdMob for a banner as soon as it is mounted. It tells AdMob nothing of the search or the member. */
export function Banner({ width, height, onLoad, onError }: BannerProps): ReactNode {
  return (
    <BannerAd
      unitId={bannerUnitId()}
      size={BannerAdSize.INLINE_ADAPTIVE_BANNER}
      width={width}
      maxHeight={height}
      onAdLoaded={onLoad}
      onAdFailedToLoad={onError}
    />
  );
}
