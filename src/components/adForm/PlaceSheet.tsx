import type { ReactNode } from 'react';
import type { PlaceName } from '../../utils/rules/views';
import { usePlaceInput } from '../../utils/state/usePlaceInput';
import { useSubmit } from '../../utils/state/useSubmit';
import { Button } from '../Button';
import { FormScroll, Stack } from '../Layout';
import { Notice } from '../Notice';
import { PlaceField } from '../PlaceField';
import { Sheet } from '../Sheet';

interface Props {
  onChoose: (place: PlaceName) => void;
  onClose: () => void;
}

export function PlaceSheet({ onChoose, onClose }: Props): ReactNode {
  const input = usePlaceInput(null);
  const { busy, errors, failure, submit } = useSubmit({ place: input.text });
  const takeTyped = (): void =>
    submit(async () => {
      const found = await input.resolve();
      if ('error' in found) return { place: found.error };
      onChoose(found.place);
    });

  return (
    <Sheet tall title="Where the game is" onClose={onClose}>
      <FormScroll>
        <Stack gap="l">
          <PlaceField input={{ ...input, choose: onChoose }} error={errors.place} onSubmit={takeTyped} />
          <Notice isError>{failure}</Notice>
          <Button label="Use this place" busy={busy} onPress={takeTyped} />
        </Stack>
      </FormScroll>
    </Sheet>
  );
}
