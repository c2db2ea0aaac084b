import { useState } from 'react';
import { useLazyPlacesQuery } from '#src/utils/api/catalogue';
import { placeText } from '#src/utils/format/place';
import { unknownPlace } from '#src/utils/rules/place/placeTerms';
import type { Place, PlaceName } from '#src/utils/rules/place/placeViews';
import { useT } from './useT';

export interface PlaceInput<Initial = never> {
  text: string;
  chosen: Place | Initial | null;
  type: (text: string) => void;
  choose: (place: Place) => void;
  reset: () => void;
  /** The chosen place, or else the one that the typed text clearly means, or else what is wrong. */
  resolve: () => Promise<{ place: Place | Initial } | { error: string }>;
}

export function usePlaceInput<Initial extends PlaceName = never>(initial: Initial | null): PlaceInput<Initial> {
  const t = useT();
  // Until it is edited, the field follows `initial`.
  const [edit, setEdit] = useState<{ text: string; chosen: Place | null } | null>(null);
  const { text, chosen } = edit ?? { text: initial ? placeText(initial) : '', chosen: initial };
  const [findPlaces] = useLazyPlacesQuery();
  const choose = (place: Place): void => setEdit({ text: placeText(place), chosen: place });

  return {
    text,
    chosen,
    choose,
    type: typed => setEdit({ text: typed, chosen: null }),
    reset: () => setEdit(null),
    async resolve() {
      if (chosen) return { place: chosen };
      const typed = text.trim();
      if (!typed) return { error: t('place.missing') };
      const { items, meantId } = await findPlaces(typed, true).unwrap();
      if (items.length === 0) return { error: t(unknownPlace(typed)) };
      const place = items.length === 1 ? items[0] : items.find(({ id }) => id === meantId);
      if (!place) return { error: t('place.chooseFromList') };
      choose(place);
      return { place };
    },
  };
}
