import { useState, type ReactNode } from 'react';
import { TextField } from '#src/components/form/Field';
import { PlaceField } from '#src/components/form/PlaceField';
import { Button } from '#src/components/ui/Button';
import { Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { useSaveProfileMutation, type ProfileChanges } from '#src/utils/api/account';
import { placeOfUser } from '#src/utils/format/place';
import { usePlaceInput } from '#src/utils/hooks/usePlaceInput';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import type { User } from '#src/utils/rules/member/accountViews';
import { profileChanged } from '#src/utils/state/session';
import { useAppDispatch } from '#src/utils/state/store';

interface Props {
  user: User;
  /** It stands before a first ad or offer. */
  brief?: boolean;
  onSaved?: (saved: User) => unknown;
}

/** Sends only what was edited here, and shows the rest as the server has it, so another device's changes survive. */
export function ProfileForm({ user, brief, onSaved }: Props): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const [saveProfile] = useSaveProfileMutation();
  const [edits, setEdits] = useState<ProfileChanges>({});
  const { displayName = user.displayName ?? '' } = edits;
  const place = usePlaceInput(placeOfUser(user));
  const { busy, errors, failure, submit } = useSubmit({ displayName, placeId: place.text });

  const save = (): void =>
    submit(async () => {
      const found = await place.resolve();
      if ('error' in found) return { placeId: found.error };
      const saved = await saveProfile({
        // A missing name is sent too, for the server to refuse beside its field.
        ...(!user.displayName && { displayName }),
        ...edits,
        ...(found.place.id !== user.placeId && { placeId: found.place.id }),
      }).unwrap();
      dispatch(profileChanged(saved));
      setEdits({});
      place.reset();
      await onSaved?.(saved);
    });

  return (
    <Stack gap="l">
      <TextField
        label={t('account.displayName')}
        hint={t('account.displayNameHint')}
        autoComplete="nickname"

        value={displayName}
        error={errors.displayName}
        readOnly={busy}
        onChangeText={typed => setEdits({ ...edits, displayName: typed })}
      />
      <PlaceField input={place} hint={t('account.placeHint')} error={errors.placeId} />

      <Notice isError>{failure}</Notice>
      <Button label={brief ? t('ui.continue') : t('account.saveProfile')} busy={busy} onPress={save} />
    </Stack>
  );
}
