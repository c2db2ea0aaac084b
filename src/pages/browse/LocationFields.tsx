import type { ReactNode } from 'react';
import { PlaceField } from '#src/components/form/PlaceField';
import { Button } from '#src/components/ui/Button';
import { Icon } from '#src/components/ui/Icon';
import { Row, Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import type { LocationChoice } from './useLocationChoice';

export function LocationFields({ choice, error }: { choice: LocationChoice; error?: string }): ReactNode {
  const { known, place, device, askDevice, forget } = choice;
  if (known) {
    return (
      <Row>
        <Icon name="map-pin" tone="muted" />
        <Stack fill>
          <Text strong>{known.label}</Text>
        </Stack>
        <Button look="quiet" label="Change" onPress={forget} />
      </Row>
    );
  }
  return (
    <Stack gap="s">
      <PlaceField
        input={place}
        error={error}
        hint={device === 'refused' ? 'This device did not share its location, so type where you are' : undefined}
      />
      {device !== 'refused' && (
        <Button
          look="secondary"
          icon="navigation"
          label="Use my location"
          busy={device === 'locating'}
          onPress={askDevice}
        />
      )}
    </Stack>
  );
}
