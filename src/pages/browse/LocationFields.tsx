import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { PlaceField } from '../../components/PlaceField';
import { Text } from '../../components/Text';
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
