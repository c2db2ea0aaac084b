import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '#src/components/ui/Button';
import { Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { useAppSelector, useIsOffline } from '#src/utils/state/store';
import { SPACE } from '#src/utils/theme/tokens';
import { needsPlace } from './filters';

/** Asks for a place when the device's is not to be had, or a shared address filters by distance. */
export function PlaceNotice({ onChoose }: { onChoose: () => void }): ReactNode {
  const { filters, location, device } = useAppSelector(state => state.browse);
  const isOffline = useIsOffline();
  const isNeeded = needsPlace(filters);
  if (location || device === 'locating' || (device === 'unused' && !isNeeded)) return null;
  const cause = device === 'failed' ? 'Your location could not be found' : 'No place is set';
  const effect = isNeeded ? 'these ads are from everywhere' : 'distances are not shown';
  return (
    <Stack gap="s" style={styles.notice}>
      <Notice icon="map-pin">{`${cause}, so ${effect}.`}</Notice>
      <Button look="secondary" label="Choose a place" disabled={isOffline} onPress={onChoose} style={styles.action} />
    </Stack>
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: SPACE.l }, action: { alignSelf: 'flex-start' } });
