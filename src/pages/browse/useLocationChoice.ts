import { useState } from 'react';
import { locate } from '../../utils/device/locate';
import { placeText } from '../../utils/format/place';
import { blur } from '../../utils/rules/distance';
import type { ViewerLocation } from '../../utils/state/browse';
import { type PlaceInput, usePlaceInput } from '../../utils/state/usePlaceInput';

export interface LocationChoice {
  /** The saved or the device's location; while there is none, the place field shows. */
  known: ViewerLocation | null;
  place: PlaceInput;
  device: 'unasked' | 'locating' | 'refused';
  askDevice: () => Promise<void>;
  forget: () => void;
  resolve: () => Promise<{ location: ViewerLocation | null } | { error: string }>;
}

export function useLocationChoice(saved: ViewerLocation | null): LocationChoice {
  const [known, setKnown] = useState(saved);
  const [device, setDevice] = useState<LocationChoice['device']>('unasked');
  const place = usePlaceInput<never>(null);
  return {
    known,
    place,
    device,
    async askDevice() {
      setDevice('locating');
      const position = await locate();
      setDevice(position ? 'unasked' : 'refused');
      if (position) setKnown({ ...position, label: 'Your location' });
    },
    forget: () => setKnown(null),
    async resolve() {
      if (known || place.text.trim() === '') return { location: known };
      const found = await place.resolve();
      return 'error' in found ? found : { location: { ...blur(found.place), label: placeText(found.place) } };
    },
  };
}
