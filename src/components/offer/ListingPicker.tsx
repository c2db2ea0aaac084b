import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GameRow } from '#src/components/game/GameRow';
import { PagedList } from '#src/components/list/PagedList';
import { Button } from '#src/components/ui/Button';
import { EmptyState } from '#src/components/ui/EmptyState';
import { Icon } from '#src/components/ui/Icon';
import { BottomBar } from '#src/components/ui/Layout';
import { Touchable } from '#src/components/ui/Touchable';
import { useAllListingsInfiniteQuery } from '#src/utils/api/members';
import { useT } from '#src/utils/hooks/useT';
import { copyFacts, priceText } from '#src/utils/rules/ad/adWording';
import type { Listing } from '#src/utils/rules/ad/cardViews';
import { dotted } from '#src/utils/text/isolate';
import { SPACE } from '#src/utils/theme/tokens';

interface Props {
  memberId: string;
  chosen: Listing[];
  most: number;
  /** Whether an ad can go with those that are ticked. The others are left out. */
  fits: (ad: Listing, ticked: Listing[]) => boolean;
  onDone: (chosen: Listing[]) => void;
}

/** Fills a sheet with one member's ads, to tick several. */
export function ListingPicker({ memberId, chosen, most, fits, onDone }: Props): ReactNode {
  const t = useT();
  const query = useAllListingsInfiniteQuery(memberId, { refetchOnMountOrArgChange: true });
  const [ticked, setTicked] = useState(chosen);
  const pages = query.currentData?.pages.map(page => ({ ...page, items: page.items.filter(ad => fits(ad, [])) }));

  function renderAd(ad: Listing): ReactElement {
    const isOn = ticked.some(({ id }) => id === ad.id);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isOn}
        disabled={!isOn && (ticked.length >= most || !fits(ad, ticked))}
        onPress={() => setTicked(isOn ? ticked.filter(({ id }) => id !== ad.id) : [...ticked, ad])}
      >
        <GameRow
          game={ad}
          platformId={ad.platformId}
          facts={dotted(priceText(t, ad), copyFacts(t, ad))}
          trailing={<Icon name={isOn ? 'check-square' : 'square'} size={22} tone={isOn ? 'accent' : 'outline'} />}
        />
      </Touchable>
    );
  }

  return (
    <>
      <View style={styles.room}>
        <PagedList
          query={{ ...query, currentData: pages && { pages } }}
          extraData={ticked}
          empty={<EmptyState icon="tag" message={t('offer.nothingToAdd')} />}
          renderItem={({ item }) => renderAd(item)}
          contentContainerStyle={styles.list}
        />
      </View>
      <BottomBar>
        <Button
          label={ticked.length > 0 ? t('offer.goOnWith', { count: ticked.length }) : t('offer.goOn')}
          onPress={() => onDone(ticked)}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({ room: { height: 440, flexShrink: 1 }, list: { padding: SPACE.l, gap: SPACE.m } });
