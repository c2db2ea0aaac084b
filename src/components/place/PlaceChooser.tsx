import { useState, type ReactNode } from 'react';
import { Button } from '#src/components/ui/Button';
import { BottomBar, FormScroll } from '#src/components/ui/Layout';
import { Sheet } from '#src/components/ui/Sheet';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import { useViewerLocation } from '#src/utils/hooks/useViewerLocation';
import { locationChanged } from '#src/utils/state/browse';
import { useAppDispatch, useAppSelector } from '#src/utils/state/store';
import { LocationButton } from './LocationButton';
import { LocationFields } from './LocationFields';
import { useLocationChoice } from './useLocationChoice';

/** Shows where distances count from, and lets that be changed. */
export function PlaceChooser(): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const isLocating = useAppSelector(state => state.browse.device === 'locating');
  return (
    <>
      <LocationButton
        location={useViewerLocation().location}
        maxKm={null}
        isLocating={isLocating}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ChooserSheet onClose={() => setOpen(false)} />}
    </>
  );
}

function ChooserSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const where = useLocationChoice(null);
  const { busy, errors, submit } = useSubmit({ place: where.place.text });
  const apply = (): void =>
    submit(async () => {
      const found = await where.resolve();
      if ('error' in found) return { place: found.error };
      if (found.location) dispatch(locationChanged(found.location));
      onClose();
    });
  return (
    <Sheet title={t('browse.choosePlace')} onClose={onClose}>
      <FormScroll>
        <LocationFields choice={where} error={errors.place} />
      </FormScroll>
      <BottomBar>
        <Button label={t('ui.done')} busy={busy} onPress={apply} />
      </BottomBar>
    </Sheet>
  );
}
