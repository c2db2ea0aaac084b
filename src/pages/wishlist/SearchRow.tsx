import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '#src/components/ui/Button';
import { Icon } from '#src/components/ui/Icon';
import { Row, Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { api } from '#src/utils/api/api';
import { useMarkSearchSeenMutation } from '#src/utils/api/saved';
import { searchText } from '#src/utils/format/search';
import { useT } from '#src/utils/hooks/useT';
import { useViewerLocation } from '#src/utils/hooks/useViewerLocation';
import { showTab, useAppNavigation } from '#src/utils/navigation/routes';
import { searchInAddress } from '#src/utils/navigation/searchAddress';
import { asParams, type SavedSearch } from '#src/utils/rules/search/savedSearch';
import { locationChanged, NO_SEARCH, savedSearchOpened, type Search } from '#src/utils/state/browse';
import { useAppDispatch } from '#src/utils/state/store';
import type { Translator } from '#src/utils/text/translator';
import { TOUCH_TARGET } from '#src/utils/theme/tokens';
import { FollowedRow } from './FollowedRow';

const searchIn = (saved: SavedSearch): Search => searchInAddress(asParams(saved)) ?? NO_SEARCH;

export function savedSearchText(t: Translator, saved: SavedSearch): string {
  return searchText(t, searchIn(saved), saved.label) || t('wishlistPage.allAds');
}

export function SearchRow({ saved, onRemove }: { saved: SavedSearch; onRemove: () => void }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { location } = useViewerLocation();
  const [markSeen] = useMarkSearchSeenMutation();
  const { id, lat, lng, label, newCount } = saved;
  const name = savedSearchText(t, saved);

  function open(): void {
    if (lat !== null && lng !== null && (lat !== location?.lat || lng !== location.lng))
      dispatch(locationChanged({ lat, lng, label: label || t('wishlistPage.savedPlace') }));
    dispatch(savedSearchOpened({ ...searchIn(saved), seenAt: Date.parse(saved.seenAt) }));
    // Browse may hold this very search, without its new ads.
    dispatch(api.util.invalidateTags(['Search']));
    void markSeen(id);
    showTab(navigation, { screen: 'Browse' });
  }
  return (
    <FollowedRow
      onOpen={open}
      onRemove={onRemove}
      action={<IconButton label={t('wishlistPage.remove', { name })} icon="x" tone="muted" onPress={onRemove} />}
    >
      <Row gap="m">
        <Row style={styles.icon}>
          <Icon name="search" size={22} tone={newCount > 0 ? 'accent' : 'muted'} />
        </Row>
        <Stack fill>
          <Text strong>{name}</Text>
          <Text size="small" strong={newCount > 0} tone={newCount > 0 ? 'accent' : 'muted'}>
            {newCount > 0 ? t('wishlistPage.newAds', { count: newCount }) : t('wishlistPage.noNewAds')}
          </Text>
        </Stack>
      </Row>
    </FollowedRow>
  );
}

const styles = StyleSheet.create({ icon: { width: TOUCH_TARGET, justifyContent: 'center' } });
