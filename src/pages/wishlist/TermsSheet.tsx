import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { ChooseOne } from '../../components/Chips';
import { MoneyField } from '../../components/Field';
import { BottomBar, FormScroll, Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { PlaceField } from '../../components/PlaceField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useSaveProfileMutation } from '../../utils/api/account';
import { useChangeWishMutation, type WishTerms } from '../../utils/api/wishlist';
import { fieldErrors } from '../../utils/rules/fields';
import { moneyText } from '../../utils/rules/money';
import { platformName } from '../../utils/rules/platforms';
import { DISTANCES_KM } from '../../utils/rules/searchTerms';
import type { User } from '../../utils/rules/views';
import { wishChanges } from '../../utils/rules/wishInput';
import type { WishlistItem } from '../../utils/rules/wishViews';
import { profileChanged } from '../../utils/state/session';
import { useAppDispatch } from '../../utils/state/store';
import { usePlaceInput } from '../../utils/state/usePlaceInput';
import { useSubmit } from '../../utils/state/useSubmit';

interface Props {
  item: WishlistItem;
  user: User;
  onClose: () => void;
}

/** Sends only what was edited here, so another device's changes survive. */
export function TermsSheet({ item, user, onClose }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const [changeWish] = useChangeWishMutation();
  const [saveProfile] = useSaveProfileMutation();
  const [edits, setEdits] = useState<WishTerms & { maxPrice?: string }>({});
  const { platformId = item.platformId, maxPrice = moneyText(item.maxPrice), maxKm = item.maxKm } = edits;
  const place = usePlaceInput(null);
  const needsPlace = maxKm !== null && !user.placeId;
  // Only an edit clears a refusal. The item itself is read again after one, and may have changed elsewhere.
  const { busy, errors, summary, submit } = useSubmit({
    platformId: edits.platformId,
    maxPrice: edits.maxPrice,
    maxKm: edits.maxKm,
    placeId: needsPlace && [place.text, place.chosen?.id].join(),
  });

  const save = (): void =>
    submit(async () => {
      const { error } = wishChanges.safeParse(edits);
      if (error) return fieldErrors(error);
      if (needsPlace) {
        const found = await place.resolve();
        if ('error' in found) return { placeId: found.error };
        dispatch(profileChanged(await saveProfile({ placeId: found.place.id }).unwrap()));
      }
      await changeWish({ id: item.id, changes: edits }).unwrap();
      onClose();
    });

  return (
    <Sheet title={item.game.title} onClose={onClose}>
      <FormScroll>
        <ChooseOne
          label="Platform"
          options={[...new Set([...item.game.platforms, item.platformId, null])]}
          nameOf={id => (id ? platformName(id) : 'Any platform')}
          value={platformId}
          error={errors.platformId}
          onChange={chosen => setEdits({ ...edits, platformId: chosen })}
        />
        <MoneyField
          label="Highest price (optional)"
          value={maxPrice}
          error={errors.maxPrice}
          onChangeText={typed => setEdits({ ...edits, maxPrice: typed })}
          onSubmitEditing={save}
        />
        <Stack gap="xs">
          <ChooseOne
            label={user.town ? `Distance from ${user.town}` : 'Distance'}
            options={[...new Set([...DISTANCES_KM, item.maxKm, null])]}
            nameOf={km => (km ? `${km} km` : 'Any distance')}
            value={maxKm}
            error={errors.maxKm}
            onChange={chosen => setEdits({ ...edits, maxKm: chosen })}
          />
          <Text size="small" tone="muted">
            An ad with cash on delivery is always in reach
          </Text>
        </Stack>
        {needsPlace && (
          <PlaceField
            input={place}
            hint="Distances count from here. It goes into your profile"
            error={errors.placeId}
          />
        )}
      </FormScroll>
      <BottomBar>
        <Notice isError>{summary}</Notice>
        <Button label="Save" busy={busy} onPress={save} />
      </BottomBar>
    </Sheet>
  );
}
