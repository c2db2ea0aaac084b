import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import type { TabParams } from '#src/utils/navigation/routes';
import { addressOf } from '#src/utils/navigation/searchAddress';
import type { Search } from '#src/utils/state/browse';

export type BrowseProps = BottomTabScreenProps<TabParams, 'Browse'>;

/**
 * Writes the search into the address, in place of its present entry in the history. An address is read only when the
 * page loads, so going Back cannot bring up the search of someone who has signed out.
 */
export function useSearchInAddress({ navigation, route: { params } }: BrowseProps, { text, filters }: Search): void {
  useEffect(() => {
    const address = addressOf({ text, filters });
    if (!shallowEqual(address, params ?? {})) navigation.replaceParams(address);
  }, [navigation, params, text, filters]);
}
