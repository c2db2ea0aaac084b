// A form's button and its fields lie apart, so the one tells the others through this module that it was refused.
import { createContext, type RefObject, useContext, useEffect, useReducer, useRef, useState } from 'react';
import type { ScrollView, View } from 'react-native';

/** How much of a form shows above the end of an error: enough for a field and its label, also over a keyboard. */
const ROOM_ABOVE = 160;

const forms = new Set<() => void>();

export const InvalidFields = createContext<Set<View> | null>(null);

/** Gives a function that scrolls each form to its first error, once the errors set along with the call are drawn. */
export function useRevealErrors(): () => void {
  const [calls, reveal] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (calls > 0) forms.forEach(scrollToError => scrollToError());
  }, [calls]);
  return reveal;
}

export function useInvalidField(isInvalid: boolean): RefObject<View | null> {
  const view = useRef<View>(null);
  const invalidFields = useContext(InvalidFields);
  useEffect(() => {
    const field = view.current;
    if (!isInvalid || !field) return;
    invalidFields?.add(field);
    return () => void invalidFields?.delete(field);
  }, [isInvalid, invalidFields]);
  return view;
}

interface ScrollingForm {
  scroll: RefObject<ScrollView | null>;
  content: RefObject<View | null>;
  invalidFields: Set<View>;
}

export function useScrollToError(): ScrollingForm {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<View>());
  useEffect(() => {
    async function scrollToError(): Promise<void> {
      const within = content.current;
      if (!within || invalidFields.size === 0) return;
      const ends = await Promise.all([...invalidFields].map(field => endOf(field, within)));
      scroll.current?.scrollTo({ y: Math.max(0, Math.min(...ends) - ROOM_ABOVE) });
    }
    forms.add(scrollToError);
    return () => void forms.delete(scrollToError);
  }, [invalidFields]);
  return { scroll, content, invalidFields };
}

function endOf(field: View, within: View): Promise<number> {
  return new Promise(resolve => field.measureLayout(within, (_x, y, _width, height) => resolve(y + height)));
}
