import type { ReactNode } from 'react';
import { PlaceField } from '#src/components/form/PlaceField';
import { Button } from '#src/components/ui/Button';
import { FormScroll, Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Sheet } from '#src/components/ui/Sheet';
import { usePlaceInput } from '#src/utils/hooks/usePlaceInput';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import type { PlaceName } from '#src/utils/rules/place/placeViews';

interface Props {
  onChoose: (place: PlaceName) => void;
  onClose: () => void;
}

export function PlaceSheet({ onChoose, onClose }: Props): ReactNode {
  const t = useT();
  const input = usePlaceInput(null);
  const { busy, errors, failure, submit } = useSubmit({ place: input.text });
  const takeTyped = (): void =>
    submit(async () => {
      const found = await input.resolve();
      if ('error' in found) return { place: found.error };
      onChoose(found.place);
    });

  return (
    <Sheet tall title={t('adForm.place')} onClose={onClose}>
      <FormScroll>
        <Stack gap="l">
          <PlaceField input={{ ...input, choose: onChoose }} error={errors.place} onSubmit={takeTyped} />
          <Notice isError>{failure}</Notice>
          <Button label={t('place.use')} busy={busy} onPress={takeTyped} />
        </Stack>
      </FormScroll>
    </Sheet>
  );
}
