import type { Translator } from '#src/utils/text/translator';
import type { Draft, DraftsState, Progress, ShelfPlace } from './drafts';

export function inShelfOrder(drafts: Draft[]): Draft[] {
  return [...drafts].sort((a, b) => (a.shelf?.position ?? 0) - (b.shelf?.position ?? 0));
}

export function rowsOf({ byId }: DraftsState, shelfId: string, ownerId?: string): Draft[] {
  return inShelfOrder(Object.values(byId).filter(draft => draft.shelf?.id === shelfId && draft.ownerId === ownerId));
}

export function asRow(draft: Draft, shelfId: string, position: number, pasted?: ShelfPlace['pasted']): Draft {
  return { ...draft, savedAt: Date.now(), shelf: { id: shelfId, position, refusal: null, pasted } };
}

export function progressText(t: Translator, { done, total }: Progress): string {
  return t('adForm.publishing', { number: done + 1, total });
}
