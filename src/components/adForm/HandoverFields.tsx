import { type ReactNode, useState } from 'react';
import { Field, MoneyField } from '#src/components/form/Field';
import { Option } from '#src/components/form/Option';
import { Button } from '#src/components/ui/Button';
import { Icon } from '#src/components/ui/Icon';
import { Row, Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { placeText } from '#src/utils/format/place';
import { HANDOVERS } from '#src/utils/rules/ad/adTerms';
import type { PlaceName } from '#src/utils/rules/place/placeViews';
import type { FormProps } from './formProps';
import { PlaceSheet } from './PlaceSheet';

export function HandoverFields({ form, errors, onChange }: FormProps): ReactNode {
  const [isMoving, setMoving] = useState(false);
  const { inPerson, codEnabled, place } = form;
  const move = (chosen: PlaceName): void => {
    setMoving(false);
    onChange({ place: chosen });
  };
  return (
    <>
      <Field error={errors.inPerson}>
        <Stack gap="s">
          <Option
            role="checkbox"
            label={HANDOVERS.in_person}
            hint={`Meet the buyer in ${place?.town ?? 'your town'}`}
            isOn={inPerson}
            onPress={() => onChange({ inPerson: !inPerson })}
          />
          <Option
            role="checkbox"
            label={HANDOVERS.cod}
            hint="You post it, and the buyer pays the carrier"
            isOn={codEnabled}
            onPress={() => onChange({ codEnabled: !codEnabled })}
          />
        </Stack>
      </Field>
      {codEnabled && (
        <MoneyField
          label="Delivery cost"
          hint="Enter 0 for free delivery"
          value={form.deliveryCost}
          error={errors.deliveryCost}
          onChangeText={deliveryCost => onChange({ deliveryCost })}
        />
      )}
      <Field label="Where the game is" hint="Buyers see the town and a rough distance" error={errors.placeId}>
        <Row>
          <Icon name="map-pin" tone="muted" />
          <Stack fill>
            <Text>{place && placeText(place)}</Text>
          </Stack>
          <Button look="quiet" label="Change" onPress={() => setMoving(true)} />
        </Row>
      </Field>
      {isMoving && <PlaceSheet onChoose={move} onClose={() => setMoving(false)} />}
    </>
  );
}
