import { useState } from 'react';
import { useLazyPlacesQuery } from '../api/catalogue';
import { placeText } from '../format/place';
import { unknownPlace } from '../rules/placeTerms';
import type { Place, PlaceName } from '../rules/views';

export interface PlaceInput<Initial = never> {
  text: string;
  chosen: Place | Initial | null;
  type: (text: string) => void;
  choose: (place: Place) => void;
  /** The chosen place, or else the only one that the typed text can mean, or else what is wrong. */
  resolve: () => Promise<{ place: Place | Initial } | { error: string }>;
}

export function usePlaceInput<Initial extends PlaceName = never>(initial: Initial | null): PlaceInput<Initial> {
  const [text, setText] = useState(initial ? placeText(initial) : '');
  const [chosen, setChosen] = useState<Place | Initial | null>(initial);
  const [findPlaces] = useLazyPlacesQuery();

  function choose(place: Place): void {
    setChosen(place);
    setText(placeText(place));
  }

  return {
    text,
    chosen,
    choose,
    type(typed) {
      setText(typed);
      setChosen(null);
    },
    async resolve() {
      if (chosen) return { place: chosen };
      const typed = text.trim().toLowerCase();
      if (!typed) return { error: 'Enter your postcode or town' };
      const { items } = await findPlaces(typed, true).unwrap();
      if (items.length === 0) return { error: unknownPlace(typed) };
      const likely =
        items.length === 1 ? items : items.filter(({ postcode, town }) => (postcode ?? town).toLowerCase() === typed);
      if (likely.length !== 1) return { error: 'Choose your place from the list' };
      choose(likely[0]);
      return { place: likely[0] };
    },
  };
}
