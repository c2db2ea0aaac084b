import type { ReactNode } from 'react';
import { PlaceField } from '#src/components/form/PlaceField';
import { Button } from '#src/components/ui/Button';
import { Icon } from '#src/components/ui/Icon';
import { Row, Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { useT } from '#src/utils/hooks/useT';
import type { LocationChoice } from './useLocationChoice';

export function LocationFields({ choice, error }: { choice: LocationChoice; error?: string }): ReactNode {
  const t = useT();
  const { known, place, device, askDevice, forget } = choice;
  if (known) {
    return (
      <Row>
        <Icon name="map-pin" tone="muted" />
        <Stack fill>
          <Text strong>{known.label || t('browse.yourLocation')}</Text>
        </Stack>
        <Button look="quiet" label={t('ui.change')} onPress={forget} />
      </Row>
    );
  }
  return (
    <Stack gap="s">
      <PlaceField input={place} error={error} hint={device === 'refused' ? t('browse.locationRefused') : undefined} />
      {device !== 'refused' && (
        <Button
          look="secondary"
          icon="navigation"
          label={t('browse.useLocation')}
          busy={device === 'locating'}
          onPress={askDevice}
        />
      )}
    </Stack>
  );
}
