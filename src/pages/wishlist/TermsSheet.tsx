import { useState, type ReactNode } from 'react';
import { Chip, ChooseAtMostOne, ChooseOne } from '#src/components/form/Chips';
import { MoneyField } from '#src/components/form/Field';
import { PlaceField } from '#src/components/form/PlaceField';
import { Toggle } from '#src/components/form/Toggle';
import { Button } from '#src/components/ui/Button';
import { BottomBar, FormScroll, Row, Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Sheet } from '#src/components/ui/Sheet';
import { Text } from '#src/components/ui/Text';
import { useSaveProfileMutation } from '#src/utils/api/account';
import { useChangeWishMutation, type WishTerms } from '#src/utils/api/wishlist';
import { usePlaceInput } from '#src/utils/hooks/usePlaceInput';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import { REGION_NAMES, regionMatters, REGIONS } from '#src/utils/rules/ad/copyFacts';
import { fieldErrors } from '#src/utils/rules/core/fields';
import { platformName } from '#src/utils/rules/game/platforms';
import type { User } from '#src/utils/rules/member/accountViews';
import { DISTANCES_KM } from '#src/utils/rules/search/searchTerms';
import { wishChanges } from '#src/utils/rules/wish/wishInput';
import type { WishlistItem } from '#src/utils/rules/wish/wishViews';
import { profileChanged } from '#src/utils/state/session';
import { useAppDispatch } from '#src/utils/state/store';
import { moneyText } from '#src/utils/text/translator';

interface Props {
  item: WishlistItem;
  user: User;
  onRemove?: () => void;
  onClose: () => void;
}

/** Sends only what was edited here, so another device's changes survive. */
export function TermsSheet({ item, user, onRemove, onClose }: Props): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const [changeWish] = useChangeWishMutation();
  const [saveProfile] = useSaveProfileMutation();
  const [edits, setEdits] = useState<WishTerms & { maxPrice?: string }>({});
  const { platformId = item.platformId, maxPrice = moneyText(t, item.maxPrice), maxKm = item.maxKm } = edits;
  const { region = item.region, boxedOnly = item.boxedOnly, near = item.near } = edits;
  const hasRegions = (platformId ? [platformId] : item.game.platforms).some(regionMatters);
  const place = usePlaceInput(null);
  const needsPlace = maxKm !== null && !user.placeId && !near;
  const town = near ? near.label || t('wishlistPage.savedPlace') : user.town;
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
      if (error) return fieldErrors(t, error);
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
        <Toggle
          label={t('wishlistPage.alerts')}
          isOn={item.alertsOn}
          save={alertsOn => changeWish({ id: item.id, changes: { alertsOn } }).unwrap()}
        />
        <ChooseOne
          label={t('game.platform')}
          options={[...new Set([...item.game.platforms, item.platformId, null])]}
          nameOf={id => (id ? platformName(t, id) : t('game.anyPlatform'))}
          value={platformId}
          error={errors.platformId}
          onChange={chosen => setEdits({ ...edits, platformId: chosen })}
        />
        {(hasRegions || region) && (
          <ChooseAtMostOne
            label={t('ad.region')}
            hint={t('wishlistPage.regionHint')}
            options={REGIONS}
            nameOf={id => REGION_NAMES[id]}
            value={region}
            onChange={chosen => setEdits({ ...edits, region: chosen })}
          />
        )}
        <Row>
          <Chip
            label={t('wish.boxedOnly')}
            isOn={boxedOnly}
            onPress={() => setEdits({ ...edits, boxedOnly: !boxedOnly })}
          />
        </Row>
        <MoneyField
          label={t('wishlistPage.highestPrice')}
          value={maxPrice}
          error={errors.maxPrice}
          onChangeText={typed => setEdits({ ...edits, maxPrice: typed })}
          onSubmitEditing={save}
        />
        <Stack gap="xs">
          <ChooseOne
            label={town ? t('wishlistPage.distanceFrom', { town }) : t('wish.distance')}
            options={[...new Set([...DISTANCES_KM, item.maxKm, null])]}
            nameOf={km => (km ? `${km} km` : t('wishlistPage.anyDistance'))}
            value={maxKm}
            error={errors.maxKm}
            onChange={chosen => setEdits({ ...edits, maxKm: chosen })}
          />
          <Text size="small" tone="muted">
            {t('wishlistPage.codInReach')}
          </Text>
        </Stack>
        {near && user.town && (
          <Button
            look="quiet"
            label={t('wishlistPage.countFromHome', { town: user.town })}
            onPress={() => setEdits({ ...edits, near: null })}
          />
        )}
        {needsPlace && <PlaceField input={place} hint={t('wishlistPage.placeHint')} error={errors.placeId} />}
      </FormScroll>
      <BottomBar>
        <Notice isError>{summary}</Notice>
        <Row>
          {onRemove && (
            <Button
              look="quietDanger"
              label={t('wishlistPage.removeIt')}
              onPress={() => {
                onRemove();
                onClose();
              }}
            />
          )}
          <Button grow label={t('ui.save')} busy={busy} onPress={save} />
        </Row>
      </BottomBar>
    </Sheet>
  );
}
