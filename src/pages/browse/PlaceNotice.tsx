import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '#src/components/ui/Button';
import { Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { useT } from '#src/utils/hooks/useT';
import { useViewerLocation } from '#src/utils/hooks/useViewerLocation';
import { useAppSelector, useIsOffline } from '#src/utils/state/store';
import { SPACE } from '#src/utils/theme/tokens';
import { needsPlace } from './filters';

/** Asks for a place when the device's is not to be had, or a shared address filters by distance. */
export function PlaceNotice({ onChoose }: { onChoose: () => void }): ReactNode {
  const t = useT();
  const { filters, device } = useAppSelector(state => state.browse);
  const { location, isPending } = useViewerLocation();
  const isOffline = useIsOffline();
  const isNeeded = needsPlace(filters);
  if (location || isPending || device === 'locating' || (device === 'unused' && !isNeeded)) return null;
  const cause = device === 'failed' ? 'notLocated' : 'noPlace';
  const effect = isNeeded ? 'unfiltered' : 'noDistances';
  return (
    <Stack gap="s" style={styles.notice}>
      <Notice icon="map-pin">{t(`browse.${cause}.${effect}`)}</Notice>
      <Button
        look="secondary"
        label={t('browse.choosePlace')}
        disabled={isOffline}
        onPress={onChoose}
        style={styles.action}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: SPACE.l }, action: { alignSelf: 'flex-start' } });
