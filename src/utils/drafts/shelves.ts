import type { Translator } from '#src/utils/text/translator';
import type { Draft, DraftsState, Progress } from './drafts';

export function inShelfOrder(drafts: Draft[]): Draft[] {
  return [...drafts].sort((a, b) => (a.shelf?.position ?? 0) - (b.shelf?.position ?? 0));
}

export function rowsOf({ byId }: DraftsState, shelfId: string, ownerId?: string): Draft[] {
  return inShelfOrder(Object.values(byId).filter(draft => draft.shelf?.id === shelfId && draft.ownerId === ownerId));
}

/** The draft as a shelf's row. The list has one price for each, so that price is fixed. */
export function asRow(draft: Draft, shelfId: string, position: number): Draft {
  return {
    ...draft,
    savedAt: Date.now(),
    form: { ...draft.form, priceMode: 'fixed' },
    shelf: { id: shelfId, position, refusal: null },
  };
}

/** Whether the draft may have become an ad without this device hearing of it. */
export function isUnanswered({ adId, sent }: Draft): boolean {
  return !adId && sent.length > 0;
}

export function progressText(t: Translator, { done, total }: Progress): string {
  return t('adForm.publishing', { number: done + 1, total });
}
