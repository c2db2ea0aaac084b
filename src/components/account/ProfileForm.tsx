import { type ReactNode, useState } from 'react';
import { useSaveProfileMutation } from '../../utils/api/account';
import { toast } from '../../utils/device/toast';
import { placeOfUser } from '../../utils/format/place';
import { LIMITS } from '../../utils/rules/limits';
import type { User } from '../../utils/rules/views';
import { profileChanged } from '../../utils/state/session';
import { useAppDispatch } from '../../utils/state/store';
import { usePlaceInput } from '../../utils/state/usePlaceInput';
import { useSubmit } from '../../utils/state/useSubmit';
import { Button } from '../Button';
import { TextField } from '../Field';
import { Stack } from '../Layout';
import { Notice } from '../Notice';
import { PlaceField } from '../PlaceField';

/** `brief` asks only for what a first ad or offer needs. */
export function ProfileForm({ user, brief }: { user: User; brief?: boolean }): ReactNode {
  const dispatch = useAppDispatch();
  const [saveProfile] = useSaveProfileMutation();
  const { busy, errors, failure, submit } = useSubmit(['displayName', 'placeId', 'contactEmail']);
  const [displayName, setDisplayName] = useState(user.displayName ?? '');
  const [contactEmail, setContactEmail] = useState(user.contactEmail);
  const place = usePlaceInput(placeOfUser(user));

  const save = (): void =>
    submit(async () => {
      const found = await place.resolve();
      if ('error' in found) return { placeId: found.error };
      dispatch(profileChanged(await saveProfile({ displayName, contactEmail, placeId: found.place.id }).unwrap()));
      if (!brief) toast('Profile saved');
    });

  return (
    <Stack gap="l">
      <TextField
        label="Display name"
        hint="Shown on your ads and offers"
        autoComplete="nickname"
        maxLength={LIMITS.maxNameLength}
        value={displayName}
        error={errors.displayName}
        onChangeText={setDisplayName}
      />
      <PlaceField
        input={place}
        hint="Others see the town and a rough distance, never an address"
        error={errors.placeId}
      />
      {!brief && (
        <TextField
          label="Contact e-mail"
          hint="Shown only to the other side of an accepted offer"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          value={contactEmail}
          error={errors.contactEmail}
          onChangeText={setContactEmail}
        />
      )}
      <Notice isError>{failure}</Notice>
      <Button label={brief ? 'Continue' : 'Save profile'} busy={busy} onPress={save} />
    </Stack>
  );
}
