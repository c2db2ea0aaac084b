import { useState, type ReactNode } from 'react';
import { Field, MoneyField } from '#src/components/form/Field';
import { Option } from '#src/components/form/Option';
import { Button } from '#src/components/ui/Button';
import { Icon } from '#src/components/ui/Icon';
import { Row, Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { placeText } from '#src/utils/format/place';
import { useT } from '#src/utils/hooks/useT';
import type { PlaceName } from '#src/utils/rules/place/placeViews';
import type { FormProps } from './formProps';
import { PlaceSheet } from './PlaceSheet';

export function HandoverFields({ form, errors, onChange }: FormProps): ReactNode {
  const t = useT();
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
            label={t('method.in_person')}
            hint={place ? t('adForm.meetIn', { town: place.town }) : t('adForm.meetAtHome')}
            isOn={inPerson}
            onPress={() => onChange({ inPerson: !inPerson })}
          />
          <Option
            role="checkbox"
            label={t('method.cod')}
            hint={t('adForm.codHint')}
            isOn={codEnabled}
            onPress={() => onChange({ codEnabled: !codEnabled })}
          />
        </Stack>
      </Field>
      {codEnabled && (
        <MoneyField
          label={t('adForm.deliveryCost')}
          hint={t('adForm.deliveryCostHint')}
          value={form.deliveryCost}
          error={errors.deliveryCost}
          onChangeText={deliveryCost => onChange({ deliveryCost })}
        />
      )}
      <Field label={t('adForm.place')} hint={t('adForm.placeHint')} error={errors.placeId}>
        <Row>
          <Icon name="map-pin" tone="muted" />
          <Stack fill>
            <Text>{place && placeText(place)}</Text>
          </Stack>
          <Button look="quiet" label={t('ui.change')} onPress={() => setMoving(true)} />
        </Row>
      </Field>
      {isMoving && <PlaceSheet onChoose={move} onClose={() => setMoving(false)} />}
    </>
  );
}
