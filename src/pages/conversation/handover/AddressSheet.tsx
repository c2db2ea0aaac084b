import { useState, type ReactNode } from 'react';
import { TextField } from '#src/components/form/Field';
import { Option } from '#src/components/form/Option';
import { useT } from '#src/utils/hooks/useT';
import { ADDRESS_FIELDS, addressInput, type Address } from '#src/utils/rules/offer/handoverInput';
import { ADDRESS_KEPT_DAYS, parcelTo } from '#src/utils/rules/offer/handoverSteps';
import { addressKept } from '#src/utils/state/kept';
import { useAppDispatch, useAppSelector, useUser } from '#src/utils/state/store';
import { StepSheet, type StepProps } from './StepSheet';

/** Browsers and phones have no name for the town in common. */
const AUTOFILL = {
  name: 'name',
  street: 'street-address',
  postcode: 'postal-code',
  town: undefined,
  country: 'country',
} as const;

export function AddressSheet({ typed, onType, ...props }: StepProps<Address>): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const { offer, onSend } = props;
  const user = useUser();
  const remembered = useAppSelector(state => state.kept.address);
  const fromProfile = {
    name: '',
    street: '',
    postcode: user?.postcode ?? '',
    town: user?.town ?? '',
    country: user?.country ?? '',
  };
  const address = { ...(parcelTo(offer.role, offer)?.address ?? remembered ?? fromProfile), ...typed };
  const [remembers, setRemembers] = useState(remembered !== null);

  async function send(body: object): Promise<void> {
    await onSend(body);
    dispatch(addressKept(remembers ? address : null));
  }

  return (
    <StepSheet
      {...props}
      onSend={send}
      title={t('conversationPage.step.address')}
      note={t('conversationPage.addressNote', { name: offer.otherName, days: ADDRESS_KEPT_DAYS })}
      sendLabel={t('conversationPage.sendAddress')}
      schema={addressInput}
      values={address}
    >
      {errors => (
        <>
          {ADDRESS_FIELDS.map(field => (
            <TextField
              key={field}
              label={t(`conversationPage.address.${field}`)}
              autoComplete={AUTOFILL[field]}
              value={address[field]}
              error={errors[field]}
              onChangeText={text => onType({ [field]: text })}
            />
          ))}
          <Option
            role="checkbox"
            label={t('conversationPage.remember')}
            hint={t('conversationPage.rememberHint')}
            isOn={remembers}
            onPress={() => setRemembers(!remembers)}
          />
        </>
      )}
    </StepSheet>
  );
}
