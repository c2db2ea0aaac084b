import { useState } from 'react';
import { locate } from '#src/utils/device/locate';
import { placeText } from '#src/utils/format/place';
import { type PlaceInput, usePlaceInput } from '#src/utils/hooks/usePlaceInput';
import { deviceLocation, type ViewerLocation } from '#src/utils/state/browse';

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
  // Until it is changed here it follows the saved one, which moves with the device.
  const [changed, setKnown] = useState<ViewerLocation | null>();
  const [device, setDevice] = useState<LocationChoice['device']>('unasked');
  const place = usePlaceInput<never>(null);
  const known = changed === undefined && place.text === '' ? saved : (changed ?? null);
  return {
    known,
    place,
    device,
    async askDevice() {
      setDevice('locating');
      const position = await locate();
      setDevice(typeof position === 'string' ? 'refused' : 'unasked');
      if (typeof position !== 'string') setKnown(deviceLocation(position));
    },
    forget: () => setKnown(null),
    async resolve() {
      if (known || place.text.trim() === '') return { location: known };
      const found = await place.resolve();
      if ('error' in found) return found;
      const { lat, lng } = found.place;
      return { location: { lat, lng, label: placeText(found.place) } };
    },
  };
}
